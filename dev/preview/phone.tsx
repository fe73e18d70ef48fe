import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createHttpClient } from '../../src/api/httpClient';
import { i18n } from '../../src/i18n';
import { createStore } from '../../src/store/createStore';
import { keepSaving, restoreState } from '../../src/store/persistence';
import { beginSession } from '../../src/store/sessionThunks';
import { controls } from './controls';
import { browserDevice as device } from './device';
import { sandbox } from './sandbox';

const root = createRoot(document.getElementById('phone') as HTMLElement);
const api = createHttpClient({
  baseUrl: location.origin,
  deviceName: device.name,
});

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

export function launchApp(): void {
  root.render(<App api={api} device={device} />);
}

/** Closes the app, leaves a fresh session on the phone as a sign-in would, and opens it again. */
export async function launchAppAs(userId: string): Promise<void> {
  const { token } = await sandbox.post<{ token: string }>(
    `/customers/${userId}/session`,
  );
  flushSync(() => root.render(null));
  const { passkeys, keychain: secrets } = device;
  const store = createStore({ api, passkeys, secrets });
  await store.dispatch(restoreState());
  const stopSaving = keepSaving(store);
  await store.dispatch(beginSession({ token, userId }));
  stopSaving();
  controls.set({ customerId: userId });
  launchApp();
}
