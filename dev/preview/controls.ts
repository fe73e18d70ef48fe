import type { PushPermission, Unsubscribe } from '../../src/device/Device';
import type { PasskeyAnswer } from '../client/sandboxPasskeyClient';

type Permission = 'granted' | 'denied';

/** How the pretend phone, and whoever holds it, behave. */
export interface Controls {
  customerId?: string;
  passkey: PasskeyAnswer | 'browser';
  network: 'online' | 'offline';
  unlock: Permission;
  camera: Permission;
  microphone: Permission;
  /** Asking turns `undecided` into `granted`. */
  notifications: PushPermission;
  wallet: 'available' | 'unavailable';
  dictated: string;
}

const STORAGE_KEY = 'sandbox.controls';
const listeners = new Set<() => void>();

let current: Controls = {
  passkey: 'approve',
  network: 'online',
  unlock: 'granted',
  camera: 'granted',
  microphone: 'granted',
  notifications: 'undecided',
  wallet: 'available',
  dictated: 'What is my balance?',
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
};

export const controls = {
  get: (): Controls => current,
  set(change: Partial<Controls>): void {
    current = { ...current, ...change };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(current));
    listeners.forEach(listener => listener());
  },
  subscribe(listener: () => void): Unsubscribe {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

declare global {
  interface Window {
    /** For browser journeys, which run without the panel. */
    phoneControls: typeof controls;
  }
}
window.phoneControls = controls;
