import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createTestPhone, homeOf, tap } from './support/testPhone';

const ANSWER_MS = 100;

test.each([
  ['comes before the answer', ANSWER_MS - 40],
  ['follows the answer', ANSWER_MS + 40],
  ['never comes', null],
])('a change is read once when its event %s', async (_, eventMs) => {
  const { api, launch, signIn } = await createTestPhone();
  let unreadAlerts = 1;
  api.on('GET /home', () => ({ data: { ...homeOf('Ada', 0), unreadAlerts } }));
  api.on('GET /alerts', () => ({ data: { items: [], nextCursor: null } }));
  api.on('POST /alerts/read', async () => {
    if (eventMs !== null) {
      setTimeout(
        () => api.streams.at(-1)?.onEvent({ topics: ['alerts'] }),
        eventMs,
      );
    }
    await new Promise<void>(resolve => setTimeout(resolve, ANSWER_MS));
    unreadAlerts = 0;
    return { data: null };
  });
  await launch();
  await signIn('ada');
  await tap(/unread/);
  api.calls.length = 0;

  await tap('Mark all as read');

  expect(screen.queryByRole('button', { name: 'Mark all as read' })).toBeNull();
  expect(api.callsTo('GET /home')).toHaveLength(1);
  expect(api.callsTo('GET /alerts')).toHaveLength(1);
});
