import { once } from 'node:events';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createApnsSender, type ApnsSender } from '@galet/server/push/apns';
import { LIVE_DEVICE, startApnsMock, UNINSTALLED_DEVICE } from './apnsMock';

const notification = {
  id: '0194f0a0-7c00-7000-8000-000000000001',
  title: 'Virement reçu',
  body: 'Ouvrez Galet pour le voir.',
};

let apns: Awaited<ReturnType<typeof startApnsMock>>;
let sender: ApnsSender;
const send = (device = LIVE_DEVICE) => sender.send(device, notification);

beforeEach(async () => {
  apns = await startApnsMock();
  sender = createApnsSender(apns.settings);
});

afterEach(async () => {
  vi.useRealTimers();
  await sender.close();
  await apns.close();
});

test('delivers the text, and the id of the alert that a tap opens', async () => {
  expect(await send()).toBe('delivered');
  expect(apns.accepted).toMatchObject([
    {
      headers: { 'apns-collapse-id': notification.id },
      payload: {
        aps: { alert: { title: notification.title, body: notification.body } },
        alertId: notification.id,
      },
    },
  ]);
});

test('simultaneous notifications share one connection and one provider token', async () => {
  await Promise.all(Array.from({ length: 20 }, () => send()));
  const tokens = apns.accepted.map(({ headers }) => headers.authorization);
  expect(tokens).toEqual(Array(20).fill(tokens[0]));
  expect(apns.sessions).toHaveLength(1);
});

test('renews the provider token neither too late nor too often', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  for (let minutes = 0; minutes < 180; minutes += 5) {
    expect(await send()).toBe('delivered');
    vi.advanceTimersByTime(5 * 60_000);
  }
});

test.each([
  ['an uninstalled app', UNINSTALLED_DEVICE],
  ['an unknown device', 'c3'.repeat(32)],
  ['a malformed token', 'not/a?token'],
])('%s is gone', async (_, device) => {
  expect(await send(device)).toBe('gone');
});

test.each([
  [429, 'TooManyRequests'],
  [500, 'InternalServerError'],
  [503, 'Shutdown'],
])('%i %s throws, and a retry delivers', async (status, reason) => {
  apns.troubles.push([status, reason]);
  await expect(send()).rejects.toThrow(reason);
  expect(await send()).toBe('delivered');
});

test.each([
  [{ topic: 'fr.galet.other' }, 'DeviceTokenNotForTopic'],
  [{ keyId: 'OTHERKEY00' }, 'InvalidProviderToken'],
])(
  'the wrong setting %o throws, and loses no device',
  async (wrong, reason) => {
    sender = createApnsSender({ ...apns.settings, ...wrong });
    await expect(send()).rejects.toThrow(reason);
  },
);

test('reconnects after APNs ends an idle connection', async () => {
  await send();
  await Promise.all(
    apns.sessions.map(session => {
      session.close();
      return once(session, 'close');
    }),
  );
  expect(await send()).toBe('delivered');
  expect(apns.sessions).toHaveLength(2);
});

test('a connection cut before the answer throws, and a retry delivers', async () => {
  apns.troubles.push('hang up');
  await expect(send()).rejects.toThrow();
  expect(await send()).toBe('delivered');
});

test('gives up on a silent connection, and opens another', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  apns.troubles.push('silence');
  const unanswered = send();
  await apns.nextRequest();
  vi.runOnlyPendingTimers();
  await expect(unanswered).rejects.toThrow('did not answer');
  expect(await send()).toBe('delivered');
});

test('throws when APNs cannot be reached', async () => {
  await apns.close();
  await expect(send()).rejects.toThrow('ECONNREFUSED');
});
