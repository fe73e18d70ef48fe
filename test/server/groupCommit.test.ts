import { expect, test, vi } from 'vitest';
import { LIMITS } from '@galet/server/limits';
import { GroupCommit } from '@galet/server/processor/GroupCommit';

test('a full queue refuses at once with 503, and what it holds is still served', async () => {
  const line = new GroupCommit(
    async (items: number[]) => items,
    () => false,
  );
  const accepted = Array.from({ length: LIMITS.waitingEvents }, (_, item) =>
    line.submit(item),
  );
  expect(() => line.submit(-1)).toThrow(
    expect.objectContaining({
      grounds: expect.objectContaining({ status: 503, retryAfterSeconds: 1 }),
    }),
  );
  expect(await Promise.all(accepted)).toEqual([...accepted.keys()]);
});

test("a batch whose outcome is unknown is left to its senders' retries", async () => {
  const commit = vi.fn(() => Promise.reject(new Error('Connection lost')));
  const line = new GroupCommit(commit, () => false);
  const outcomes = await Promise.allSettled([line.submit(1), line.submit(2)]);
  expect([outcomes.map(({ status }) => status), commit.mock.calls]).toEqual([
    ['rejected', 'rejected'],
    [[[1, 2]]],
  ]);
});
