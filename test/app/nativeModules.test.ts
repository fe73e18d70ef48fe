import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { appleWallet } from '../../src/device/native/appleWallet';
import { dictation } from '../../src/device/native/dictation';
import { photos } from '../../src/device/native/photos';
import { platform } from '../../src/device/native/platform';
import Recognizer from '../../src/specs/NativeDictation';
import PassKit from '../../src/specs/NativeWalletIOS';

const mockListeners = new Set<(value: unknown) => unknown>();
function mockSubscribe(listener: (value: unknown) => unknown) {
  mockListeners.add(listener);
  return { remove: () => mockListeners.delete(listener) };
}
const emit = (value: unknown) =>
  Promise.all([...mockListeners].map(listener => listener(value)));

jest.mock('../../src/specs/NativeDictation', () => ({
  listen: jest.fn(),
  stop: jest.fn(),
  onText: mockSubscribe,
}));
jest.mock('../../src/specs/NativeWalletIOS', () => ({
  add: jest.fn(),
  answer: jest.fn(),
  cancel: jest.fn(),
  onChallenge: mockSubscribe,
}));
jest.mock('../../src/device/native/platform', () => ({
  platform: { askCamera: jest.fn(), askDictation: jest.fn() },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(platform.askCamera).mockResolvedValue(true);
  jest.mocked(platform.askDictation).mockResolvedValue(true);
});

describe('dictation', () => {
  test('gives the words in the chosen language, and none after the end', async () => {
    jest
      .mocked(Recognizer.listen)
      .mockImplementation(() => emit('bloque ma carte').then(() => 'finished'));
    const onText = jest.fn();
    expect(await dictation.listen('fr', onText)).toBe('finished');
    await emit('trop tard');
    expect(Recognizer.listen).toHaveBeenCalledWith('fr-FR');
    expect(onText.mock.calls).toEqual([['bloque ma carte']]);
  });

  test('keeps the microphone shut when refused, or stopped during the prompt', async () => {
    const listening = dictation.listen('en', jest.fn());
    dictation.stop();
    expect(await listening).toBe('finished');
    jest.mocked(platform.askDictation).mockResolvedValue(false);
    expect(await dictation.listen('en', jest.fn())).toBe('denied');
    expect(Recognizer.listen).not.toHaveBeenCalled();
  });
});

describe('Apple Wallet', () => {
  const card = { id: 'card', holder: 'Ada Byron', last4: '4242' };
  const challenge = {
    certificates: ['AA=='],
    nonce: 'AQ==',
    nonceSignature: 'Ag==',
  };

  beforeEach(() => {
    jest
      .mocked(PassKit.add)
      .mockImplementation(() => emit(challenge).then(() => 'handed_over'));
  });

  test('answers the challenge with the pass from the server', async () => {
    const fetchPass = jest.fn(async (_: unknown) => ({
      encryptedPassData: 'pass',
      activationData: 'activation',
      ephemeralPublicKey: 'key',
    }));
    expect(await appleWallet.add(card, fetchPass)).toBe('handed_over');
    await emit(challenge);
    expect(fetchPass.mock.calls).toEqual([[challenge]]);
    expect(PassKit.answer).toHaveBeenCalledWith('pass', 'activation', 'key');
  });

  test('closes its sheet and says why when the server refuses', async () => {
    const refuse = () => Promise.reject(new Error('The card is blocked'));
    await expect(appleWallet.add(card, refuse)).rejects.toThrow('blocked');
    expect(PassKit.cancel).toHaveBeenCalled();
  });
});

describe('photos', () => {
  test('with the camera refused, the gallery still gives a file to upload', async () => {
    const uri = 'file:///id.jpg';
    jest.mocked(platform.askCamera).mockResolvedValue(false);
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({ assets: [{ uri, fileName: 'id.jpg' }] });
    expect(await photos.take('back')).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
    expect(await photos.pickFromGallery()).toEqual({
      status: 'picked',
      photo: { uri, file: { uri, name: 'id.jpg', type: 'image/jpeg' } },
    });
  });

  test('a closed camera is cancelled, and a missing one is denied', async () => {
    jest
      .mocked(launchCamera)
      .mockResolvedValueOnce({ didCancel: true })
      .mockResolvedValueOnce({ errorCode: 'camera_unavailable' });
    expect(await photos.take('front')).toEqual({ status: 'cancelled' });
    expect(await photos.take('front')).toEqual({ status: 'denied' });
  });
});
