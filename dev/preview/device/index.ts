import type {
  Connectivity,
  Device,
  Keychain,
  Pages,
  Sharing,
  Unsubscribe,
  Wallet,
} from '../../../src/device/Device';
import { controls } from '../controls';
import { sandbox } from '../sandbox';
import { dictation } from './dictation';
import { passkeys } from './passkeys';
import { photos } from './photos';
import { push } from './push';
import { DatePicker, Gradient } from './views';

function onWindow(event: string, listener: () => void): Unsubscribe {
  window.addEventListener(event, listener);
  return () => window.removeEventListener(event, listener);
}

const keychain: Keychain = {
  read: async name => localStorage.getItem(`keychain.${name}`),
  write: async (name, secret) =>
    localStorage.setItem(`keychain.${name}`, secret),
  remove: async name => localStorage.removeItem(`keychain.${name}`),
  unlock: async () => controls.get().unlock === 'granted',
};

const connectivity: Connectivity = {
  watch(listener) {
    const tell = (): void =>
      listener(navigator.onLine && controls.get().network === 'online');
    const stops = [
      onWindow('online', tell),
      onWindow('offline', tell),
      controls.subscribe(tell),
    ];
    tell();
    return () => stops.forEach(stop => stop());
  },
};

const sharing: Sharing = {
  async shareFile({ name, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(content);
    link.download = name;
    link.click();
  },
  shareText: text =>
    sharing.shareFile({
      name: 'galet.txt',
      mimeType: 'text/plain',
      content: new Blob([text]),
    }),
};

const pages: Pages = {
  async open(url) {
    window.open(url, 'outside', 'width=420,height=720');
  },
  onLinkBack: listener => onWindow('focus', listener),
  openSettings: async () =>
    controls.set({
      camera: 'granted',
      microphone: 'granted',
      notifications: 'granted',
    }),
};

const wallet: Wallet = {
  async add(card) {
    if (controls.get().wallet === 'unavailable') {
      return 'unavailable';
    }
    await sandbox.post('/wallet', { cardId: card.id });
    return 'handed_over';
  },
};

export const browserDevice: Device = {
  name: 'Browser preview',
  passkeys,
  keychain,
  photos,
  connectivity,
  sharing,
  pages,
  dictation,
  wallet,
  push,
  Gradient,
  DatePicker,
};
