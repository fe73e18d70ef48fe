import { expect, test, vi } from 'vitest';
import { fakeBackend } from '../support/fakeBackend';
import { openStream } from '../support/openStream';

const send = vi.fn(async (token: string, _notification: object) =>
  token === 'dead' ? 'gone' : 'delivered',
);
const backend = fakeBackend({ parts: { push: { send } } });
const pushedTo = (token: string) =>
  send.mock.calls
    .filter(([to]) => to === token)
    .map(([, notification]) => notification);
const register = (customer: any, apnsToken?: string) =>
  customer.call('PUT /push/device', {
    body: { installationId: `installation-${apnsToken}`, apnsToken },
  });

test('the unread count is true, and an alert reads in the language asked for', async () => {
  const customer = await backend.customer();
  await Promise.all([1, 2, 3].map(() => customer.receive(12_50, 'Zoé')));
  const unread = async () => (await customer.call('GET /home')).unreadAlerts;
  const { items } = await customer.call('GET /alerts', {
    headers: { 'accept-language': 'fr' },
  });
  expect([await unread(), items[0].message]).toEqual([
    3,
    'Zoé vous a envoyé 12,50\u00a0€.',
  ]);
  await Promise.all(
    [1, 2].map(() =>
      customer.call('POST /alerts/read', { body: { ids: [items[0].id] } }),
    ),
  );
  expect(await unread()).toBe(2);
  await customer.call('POST /alerts/read');
  expect(await unread()).toBe(0);
});

test('a notification has no amount, outlives the idle session, and stops at sign-out', async () => {
  const customer = await backend.customer();
  await register(customer, 'aaaa');
  await backend.wait({ hours: 2 });
  await customer.receive(12_50, 'Zoé');
  expect(pushedTo('aaaa')).toEqual([
    {
      id: expect.any(String),
      title: 'Money received',
      body: 'Open Galet to see the details.',
    },
  ]);
  await register(customer, 'aaaa');
  await customer.call('POST /auth/sign-out');
  await customer.receive(1);
  expect(pushedTo('aaaa')).toHaveLength(1);
});

test("a dead token is dropped, and a phone is its last user's", async () => {
  const [first, second] = [await backend.customer(), await backend.customer()];
  await register(first, 'dead');
  await register(first, 'bbbb');
  await register(second, 'bbbb');
  await first.receive(1);
  await first.receive(1);
  expect([pushedTo('dead').length, pushedTo('bbbb').length]).toEqual([1, 0]);
});

test("Android's feed gives what is new and wanted, oldest first", async () => {
  const customer = await backend.customer();
  await customer.receive(1);
  const phone = backend.visitor();
  phone.token = (await register(customer)).token;
  await customer.receive(1);
  await customer.buy(5_00);
  const { items } = await phone.call('GET /push/notifications');
  expect(items.map(item => item.title)).toEqual([
    'Money received',
    'Card declined',
  ]);
  expect(
    (
      await phone.call('GET /push/notifications', {
        query: { after: items[0].id },
      })
    ).items,
  ).toEqual([items[1]]);

  const settings = await customer.call('GET /alerts/settings');
  await customer.call('PUT /alerts/settings', {
    body: { ...settings, push: { ...settings.push, cards: false } },
  });
  expect((await phone.call('GET /push/notifications')).items).toEqual([
    items[0],
  ]);
});

test("a stream hears its own customer's changes alone", async () => {
  const [customer, other] = [
    await backend.customer(),
    await backend.customer(),
  ];
  const [stream, otherStream] = [
    await openStream(backend.url, customer.token),
    await openStream(backend.url, other.token),
  ];
  await customer.receive(1_00);
  await expect
    .poll(() => stream.topics)
    .toEqual(expect.arrayContaining(['account', 'alerts']));
  expect(otherStream.topics).not.toContain('alerts');
});

test('a stream ends at sign-out, when its session idles out, and when five newer ones open', async () => {
  const customer = await backend.customer();
  const signedOut = await openStream(backend.url, customer.token);
  await customer.call('POST /auth/sign-out');
  await signedOut.ended;

  await customer.signIn(customer.id);
  const streams = [];
  while (streams.length < 6) {
    streams.push(await openStream(backend.url, customer.token));
  }
  await streams[0].ended;
  await backend.wait({ minutes: 5 });
  await Promise.all(streams.map(stream => stream.ended));
  expect((await customer.send('GET /home')).status).toBe(401);
});
