import type { Device } from '../Device';
import type { PasskeyClient } from '../PasskeyClient';
import { connectivity } from './connectivity';
import { dictation } from './dictation';
import { Gradient } from './Gradient';
import { keychain } from './keychain';
import { pages } from './pages';
import { photos } from './photos';
import { platform } from './platform';
import { sharing } from './sharing';

export function createNativeDevice(settings: {
  serverUrl: string;
  passkeys: PasskeyClient;
}): Device {
  return {
    name: platform.deviceName,
    passkeys: settings.passkeys,
    keychain,
    photos,
    connectivity,
    sharing,
    pages,
    dictation,
    wallet: platform.wallet,
    push: platform.createPush(settings.serverUrl),
    Gradient,
    DatePicker: platform.DatePicker,
  };
}
