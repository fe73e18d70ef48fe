import { expect, test } from 'vitest';
import { sumOf } from '@galet/contract/money';
import { unusualAmong } from '@galet/server/coach/unusualSpends';
import { transact } from '@galet/server/db/transaction';
import { openCustomerBooks } from '@galet/server/ledger/Books';
import type { TransactionRow } from '@galet/server/ledger/tables';
import { after } from '@galet/server/time/clock';
import { instantOf } from '@galet/server/time/paris';
import { Dice } from '../../dev/Dice';
import { fakeBackend } from '../support/fakeBackend';

const backend = fakeBackend();

test('a year of spends around midnight is weighed as a row-by-row sum would', async () => {
  const { id } = await backend.customer();
  const dice = new Dice(1);
  const spends: TransactionRow[] = [];
  for (let days = 0; days < 365; days++) {
    const at = after(instantOf('2027-01-15'), {
      days,
      minutes: dice.int(-90, 30),
    });
    const amountCents = -dice.int(1_00, dice.chance(0.3) ? 200_00 : 5_00);
    await transact(
      backend.bank,
      async tx => {
        const { books, account } = await openCustomerBooks(tx, id);
        const spend = {
          kind: 'card',
          category: 'groceries',
          amountCents,
        } as const;
        spends.push(books.book(`spend:${days}`, account, 'exchange', spend));
        books.save();
      },
      at,
    );
  }

  const expected = spends.flatMap((spend, index) => {
    const earlier = spends
      .slice(0, index)
      .filter(row => row.occurredAt >= after(spend.occurredAt, { days: -90 }));
    const earlierCents = -sumOf(earlier, row => row.amountCents);
    return -spend.amountCents * earlier.length > 3 * earlierCents
      ? { id: spend.id, earlierCents, earlierCount: earlier.length }
      : [];
  });
  const { rows } = await unusualAmong(spends.map(spend => spend.id)).execute(
    backend.bank.db,
  );
  expect(expected.length).toBeGreaterThan(30);
  expect(rows.toSorted((a, b) => a.id.localeCompare(b.id))).toMatchObject(
    expected,
  );
});
