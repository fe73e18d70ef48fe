import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ApiResult } from '../../src/api/ApiClient';
import { refusal } from './support/scriptedApi';
import {
  createTestPhone,
  homeOf,
  MINUTE,
  tap,
  wait,
} from './support/testPhone';

const ADAS_BALANCE = '€1,111.00';
const COVER = 'Galet is hidden while you are away';

async function signedInPhone() {
  const phone = await createTestPhone();
  await phone.launch();
  await phone.signIn('ada');
  expect(screen.getByText(ADAS_BALANCE)).toBeTruthy();
  return phone;
}

const shows = (text: string | RegExp) =>
  screen.queryAllByText(text, { includeHiddenElements: true }).length > 0;

function touch() {
  const [surface] = screen.UNSAFE_root.findAll(
    (node: { props: object }) =>
      'onStartShouldSetResponderCapture' in node.props,
  );
  fireEvent(surface!, 'startShouldSetResponderCapture');
}

test("the last user's balance never shows, even from a late reply", async () => {
  const phone = await signedInPhone();
  const slowReplies = new Map<
    string | null,
    (reply: ApiResult<unknown>) => void
  >();
  phone.api.on(
    'GET /home',
    ({ token }) => new Promise(reply => slowReplies.set(token, reply)),
  );
  act(() => phone.api.streams[0]!.onEvent({ topics: ['account'] }));
  await wait();

  await phone.signOut();
  expect(await phone.stored()).not.toMatch(/Ada|111100/);
  await phone.signIn('bo');
  expect(shows(ADAS_BALANCE)).toBe(false);

  slowReplies.get('ada-token')!({ data: homeOf('Ada', 1111_00) });
  await wait();
  expect(shows(ADAS_BALANCE)).toBe(false);
  expect(await phone.stored()).not.toMatch(/Ada|111100/);

  slowReplies.get('bo-token')!({ data: homeOf('Bo', 22_00) });
  await wait();
  expect(shows('€22.00')).toBe(true);
});

test("an expired session's cache is wiped when someone else signs in", async () => {
  const phone = await signedInPhone();
  await wait(5 * MINUTE);
  phone.api.on('GET /home', () => new Promise(() => {}));
  await phone.signIn('bo');

  expect(shows(ADAS_BALANCE)).toBe(false);
  expect(await phone.stored()).not.toMatch(/Ada/);
});

test('tokens stay out of storage, and sign-out removes them and stops push', async () => {
  const phone = await signedInPhone();
  expect(phone.secrets.get('session')).toBe('ada-token');
  expect(phone.api.callsTo('PUT /push/device')).toHaveLength(1);
  expect(await phone.stored()).not.toMatch(/-token/);

  phone.push.stop.mockClear();
  await phone.signOut();
  expect(phone.secrets.size).toBe(0);
  expect(phone.push.stop).toHaveBeenCalledTimes(1);
  expect(phone.api.callsTo('POST /auth/sign-out')).toMatchObject([
    { token: 'ada-token' },
  ]);
});

test('a relaunch paints the cached Home before any request returns', async () => {
  const phone = await signedInPhone();
  screen.unmount();
  phone.api.on('GET /home', () => new Promise(() => {}));
  await phone.launch();

  expect(shows(ADAS_BALANCE)).toBe(true);
});

test('an idle app sends nothing and closes after five minutes', async () => {
  const phone = await signedInPhone();
  phone.api.calls.length = 0;
  await wait(4 * MINUTE);
  expect(shows(ADAS_BALANCE)).toBe(true);

  await wait(MINUTE);
  expect(phone.api.calls).toEqual([]);
  expect(shows(ADAS_BALANCE)).toBe(false);
  expect(phone.secrets.has('session')).toBe(false);
});

test('touches keep the session alive, with one request for a burst', async () => {
  const phone = await signedInPhone();
  await wait(4 * MINUTE);
  touch();
  touch();
  await wait();
  await wait(4 * MINUTE);

  expect(phone.api.callsTo('POST /auth/keep-alive')).toHaveLength(1);
  expect(shows(ADAS_BALANCE)).toBe(true);
});

test('the switcher shows a cover, and a long absence ends the session', async () => {
  const phone = await signedInPhone();
  await phone.setAppState('inactive');
  expect(screen.getByLabelText(COVER)).toBeTruthy();

  jest.setSystemTime(Date.now() + 6 * MINUTE);
  await phone.setAppState('active');
  expect(screen.queryByLabelText(COVER)).toBeNull();
  expect(shows(ADAS_BALANCE)).toBe(false);
});

test('a reconnection refetches in the background, and its 401 leads to Welcome', async () => {
  const { api } = await signedInPhone();
  api.streams[0]!.end();
  await wait(1000);
  act(() => api.streams[1]!.onOpen());
  await wait();
  expect(api.callsTo('GET /home').map(call => call.background)).toEqual([
    false,
    true,
  ]);

  api.streams[1]!.end(refusal(401));
  await wait();
  expect(shows(/Your session has ended/)).toBe(true);
});

test('a server that is down counts as offline: the cache unlocks, read-only, until it is back', async () => {
  const phone = await signedInPhone();
  screen.unmount();
  await wait(6 * MINUTE);
  phone.api.server.up = false;
  await phone.launch();
  expect(shows(ADAS_BALANCE)).toBe(false);

  phone.api.calls.length = 0;
  await tap('Unlock to see your account');
  expect(shows(ADAS_BALANCE)).toBe(true);
  expect(shows("You're offline")).toBe(true);

  phone.api.server.up = true;
  await wait(20_000);
  expect(shows(ADAS_BALANCE)).toBe(false);
  expect(phone.api.calls).toEqual([]);
});

test('a notification tapped while signed out opens its subject after signing in', async () => {
  const phone = await createTestPhone();
  const alert = {
    id: 'a1',
    group: 'money',
    title: 'Money in',
    message: 'It has arrived.',
    link: { to: 'transaction', id: 't1' },
    createdAt: '2027-01-12T09:00:00Z',
    read: false,
  };
  phone.api.on('GET /alerts', () => ({
    data: { items: [alert], nextCursor: null },
  }));
  phone.api.on('GET /transactions/:id', () => new Promise(() => {}));
  await phone.launch();
  act(() => phone.push.onOpened.mock.lastCall![0]('a1'));
  await phone.signIn('ada');
  await wait();

  expect(phone.api.callsTo('POST /alerts/read')).toMatchObject([
    { parts: { body: { ids: ['a1'] } } },
  ]);
  expect(phone.api.callsTo('GET /transactions/:id')).toMatchObject([
    { parts: { params: { id: 't1' } } },
  ]);
});
