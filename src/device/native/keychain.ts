import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type SetOptions,
} from 'react-native-keychain';
import type { Keychain } from '../Device';

const ACCOUNT = 'galet';

/** An entry that the phone opens only for its owner. Opening it is the proof; it holds nothing. */
const GUARDED_ENTRY: SetOptions = {
  service: 'unlock',
  ...Platform.select<SetOptions>({
    ios: {
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      accessControl: ACCESS_CONTROL.USER_PRESENCE,
    },
    // With no access control named, the library asks for what this Android version can offer.
    android: { storage: STORAGE_TYPE.AES_GCM },
  }),
};

export const keychain: Keychain = {
  async read(name) {
    const entry = await getGenericPassword({ service: name });
    return entry ? entry.password : null;
  },

  async write(name, secret) {
    await setGenericPassword(ACCOUNT, secret, {
      service: name,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async remove(name) {
    await resetGenericPassword({ service: name });
  },

  async unlock(authenticationPrompt) {
    const entry = { ...GUARDED_ENTRY, authenticationPrompt };
    return (
      (await isPasscodeAuthAvailable()) &&
      setGenericPassword(ACCOUNT, ACCOUNT, entry)
        .then(() => getGenericPassword(entry))
        .then(Boolean, () => false)
    );
  },
};
