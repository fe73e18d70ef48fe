import type { List, Notification } from '@galet/contract/api';
import type { Push } from '../../../src/device/Device';
import { controls } from '../controls';

const listeners = new Set<(alertId: string) => void>();
let token: string | null = null;

export const push: Push = {
  permission: async () => controls.get().notifications,
  async askPermission() {
    if (controls.get().notifications === 'undecided') {
      controls.set({ notifications: 'granted' });
    }
    return controls.get().notifications;
  },
  async start(register) {
    token = await register();
  },
  async stop() {
    token = null;
  },
  onOpened(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** Asks for notifications as Android's worker does, and taps the last. */
export async function tapNotification(): Promise<string> {
  if (!token) {
    throw new Error('Sign in and allow notifications first.');
  }
  const response = await fetch('/push/notifications', {
    headers: { Authorization: `Bearer ${token}` },
  });
  const { items = [] }: Partial<List<Notification>> = await response.json();
  const last = items.at(-1);
  if (!last) {
    throw new Error('There is no unread notification.');
  }
  listeners.forEach(listener => listener(last.id));
  return `Tapped “${last.title}”.`;
}
