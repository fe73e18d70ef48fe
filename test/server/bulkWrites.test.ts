import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Tx } from '@galet/server/bank';
import { insertRows, updateRows } from '@galet/server/db/bulk';
import { newId } from '@galet/server/db/ids';
import { transact } from '@galet/server/db/transaction';
import { fakeBackend } from '../support/fakeBackend';

const backend = fakeBackend();

const awkwardText = fc.string({
  unit: fc.constantFrom(...'"\\{},\'$1 \né🙂', 'NULL'),
});

test('any text comes back as written, alone, in a list or in JSON', async () => {
  const customerId = (await backend.customer()).id;
  const content = fc.record(
    {
      text: awkwardText,
      topic: fc.option(awkwardText),
      suggestions: fc.array(awkwardText),
      memory: fc.option(fc.oneof(awkwardText, fc.array(awkwardText))),
    },
    { noNullPrototype: true },
  );
  await fc.assert(
    fc.asyncProperty(fc.array(content, { minLength: 1 }), async contents => {
      const rows = contents.map(each => ({
        ...each,
        id: newId(),
        customerId,
        createdAt: new Date(),
        sender: 'user',
      }));
      await transact(backend.bank, async tx =>
        tx.write(...insertRows('assistantMessages', rows as any)),
      );
      expect(
        await backend.sql(
          'select text, topic, suggestions, memory from assistant_messages where id = any($1) order by id',
          [rows.map(row => row.id)],
        ),
      ).toEqual(contents);
    }),
    { seed: 1, numRuns: 40 },
  );
});

const reply = (id: string) =>
  ({ id, title: 'First', language: 'en', text: '' }) as const;
const titlesOf = (id: string) =>
  backend.sql('select title from saved_replies where id = $1', [id]);

test('a write sees the one before it, and a read sees both', async () => {
  const id = newId();
  const seen = await transact(backend.bank, tx => {
    tx.write(
      ...insertRows('savedReplies', [reply(id)]),
      ...updateRows('savedReplies', [{ id, title: 'Second' }]),
    );
    return tx.db
      .selectFrom('savedReplies')
      .select('title')
      .where('id', '=', id)
      .execute();
  });
  expect([seen, await titlesOf(id)]).toEqual([
    [{ title: 'Second' }],
    [{ title: 'Second' }],
  ]);
});

test('a failed transaction writes nothing, even if a part of it runs late', async () => {
  const id = newId();
  let ended!: Tx;
  await expect(
    transact(backend.bank, async tx => {
      ended = tx;
      tx.write(...insertRows('savedReplies', [reply(id)]));
      throw new Error('refused');
    }),
  ).rejects.toThrow('refused');
  await expect(
    ended.db.selectFrom('savedReplies').selectAll().execute(),
  ).rejects.toThrow('has ended');
  expect(await titlesOf(id)).toEqual([]);
});
