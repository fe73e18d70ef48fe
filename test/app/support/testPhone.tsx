import { jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, View, type AppStateStatus } from 'react-native';
import type { Home } from '@galet/contract/api';
import { App } from '../../../src/App';
import type { Device, Push, SecretName } from '../../../src/device/Device';
import { createTestPasskeyClient } from '../../support/testPasskeyClient';
import { createScriptedApi } from './scriptedApi';

export const MINUTE = 60_000;

export const wait = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
  await wait();
}

export function homeOf(firstName: string, balanceCents: number): Home {
  return {
    firstName,
    iban: 'FR7630006000011234567890189',
    planCode: 'basic',
    status: 'open',
    today: '2027-01-12',
    openedOn: '2027-01-04',
    balanceCents,
    availableCents: balanceCents,
    savingsCents: null,
    card: null,
    unreadAlerts: 0,
    firstSteps: { funded: true, recoveryCode: true, paid: true },
    transactions: [],
    tip: { kind: 'none', message: 'All is well.', link: { to: 'coach' } },
  };
}

function controlAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state: AppStateStatus) =>
    act(async () => [...listeners].forEach(listener => listener(state)));
}

/** A fresh install on a phone whose time, network, prompts and notifications the test drives. */
export async function createTestPhone() {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  const api = createScriptedApi();
  const passkeys = createTestPasskeyClient();
  const secrets = new Map<SecretName, string>();
  const push = {
    permission: jest.fn<Push['permission']>(async () => 'granted'),
    askPermission: jest.fn<Push['askPermission']>(),
    start: jest.fn<Push['start']>(async register => {
      await register();
    }),
    stop: jest.fn<Push['stop']>(),
    onOpened: jest.fn<Push['onOpened']>(() => () => {}),
  };
  const device = {
    passkeys,
    push,
    keychain: {
      read: async name => secrets.get(name) ?? null,
      async write(name, secret) {
        secrets.set(name, secret);
      },
      async remove(name) {
        secrets.delete(name);
      },
      unlock: async () => true,
    },
    wallet: { add: async () => 'unavailable' },
    connectivity: { watch: () => () => {} },
    Gradient: ({ children }) => <View>{children}</View>,
  } as Partial<Device> as Device;

  api.on('POST /auth/passkey/options', () => ({ data: { challenge: 'in' } }));
  api.on('PUT /push/device', () => ({ data: { token: 'push-token' } }));
  api.on('GET /home', () => ({ data: homeOf('Ada', 1111_00) }));
  api.on('GET /me', () => new Promise(() => {}));

  return {
    api,
    passkeys,
    push,
    secrets,
    device,
    setAppState: controlAppState(),
    stored: async () =>
      JSON.stringify(
        await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
      ),
    async launch() {
      render(<App api={api} device={device} />);
      await wait();
      await wait();
    },
    async signIn(userId: string) {
      api.on('POST /auth/passkey/assert', () => ({
        data: { userId, token: `${userId}-token`, role: 'customer' },
      }));
      await tap('Sign in');
      passkeys.approve();
      await wait();
      await wait();
    },
    async signOut() {
      await tap('More', 'tab');
      await tap(/Profile and settings/);
      await tap('Sign out');
    },
  };
}
