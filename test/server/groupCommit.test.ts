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

test.each([
  [12, [12]],
  [64, [22, 22, 20]],
  [1000, [256, 256, 256]],
])(
  '%i items that arrive together leave in order, first as %o',
  async (count, sizes) => {
    const commit = vi.fn(async (items: number[]) => items);
    const line = new GroupCommit(commit, () => false);
    const items = [...Array(count).keys()];
    await Promise.all(items.map(item => line.submit(item)));
    const batches = commit.mock.calls.map(([batch]) => batch);
    expect(batches.slice(0, 3).map(batch => batch.length)).toEqual(sizes);
    expect(batches.flat()).toEqual(items);
  },
);
