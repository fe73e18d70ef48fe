import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Keychain from 'react-native-keychain';
import { Passkey } from 'react-native-passkey';
import { keychain } from '../../src/device/native/keychain';
import { createPasskeyClient } from '../../src/device/native/passkeys';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device',
    WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'this device, with a code',
  },
  ACCESS_CONTROL: { USER_PRESENCE: 'owner' },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
}));

const PROMPT = { title: 'Unlock', cancel: 'Cancel' };
const library = jest.mocked(Keychain);
const entries = new Map<unknown, Keychain.SetOptions & { password: string }>();
const askOwner = jest.fn<(prompt: unknown) => Promise<void>>();

beforeEach(() => {
  entries.clear();
  askOwner.mockReset();
  library.isPasscodeAuthAvailable.mockResolvedValue(true);
  library.resetGenericPassword.mockImplementation(async options =>
    entries.delete(options?.service),
  );
  library.setGenericPassword.mockImplementation(
    async (_, password, options) => {
      entries.set(options?.service, { ...options, password });
      return options as Keychain.Result;
    },
  );
  library.getGenericPassword.mockImplementation(async options => {
    const entry = entries.get(options?.service);
    if (entry?.accessControl) {
      await askOwner(options?.authenticationPrompt);
    }
    return (entry as Keychain.UserCredentials) ?? false;
  });
});

test('secrets are kept apart, on this device alone', async () => {
  await keychain.write('session', 'first');
  await keychain.write('draft', 'second');
  await keychain.remove('session');
  expect(await keychain.read('session')).toBeNull();
  expect(await keychain.read('draft')).toBe('second');
  expect(entries.get('draft')?.accessible).toBe('this device');
});

test('each unlock asks the owner, and a refusal keeps it locked', async () => {
  expect(await keychain.unlock(PROMPT)).toBe(true);
  expect(askOwner).toHaveBeenCalledWith(PROMPT);
  askOwner.mockRejectedValue(new Error('E_AUTH_CANCELED'));
  expect(await keychain.unlock(PROMPT)).toBe(false);
});

test('a phone with no screen lock never unlocks', async () => {
  library.isPasscodeAuthAvailable.mockResolvedValue(false);
  expect(await keychain.unlock(PROMPT)).toBe(false);
});

const passkeys = createPasskeyClient('bank.example');

test('a passkey signs for the built-in domain, whatever the server names', async () => {
  const response = {
    authenticatorData: 'a',
    clientDataJSON: 'c',
    signature: 's',
  };
  const prompt = jest
    .spyOn(Passkey, 'get')
    .mockResolvedValue({ id: 'key', response });
  expect(
    await passkeys.sign({ challenge: 'abc', rpId: 'other.example' }),
  ).toEqual({
    id: 'key',
    rawId: 'key',
    type: 'public-key',
    response,
  });
  expect(prompt).toHaveBeenCalledWith({
    challenge: 'abc',
    rpId: 'bank.example',
  });
});

test('a cancelled passkey prompt gives null, and any other failure throws', async () => {
  jest
    .spyOn(Passkey, 'get')
    .mockRejectedValueOnce({ error: 'UserCancelled', message: '' })
    .mockRejectedValueOnce({ error: 'NoCredentials', message: '' });
  expect(await passkeys.sign({ challenge: 'abc' })).toBeNull();
  await expect(passkeys.sign({ challenge: 'abc' })).rejects.toThrow(
    'NoCredentials',
  );
});
