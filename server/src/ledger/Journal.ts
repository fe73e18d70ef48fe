import { isSpending } from '@galet/contract/categories';
import type { Tx } from '../bank';
import { insertRows, updateRows } from '../db/bulk';
import { newId } from '../db/ids';
import type { Statement } from '../db/statements';
import { fold } from '../text/fold';
import { monthOf } from '../time/days';
import { dayOf } from '../time/paris';
import { writeDigests } from '../transactions/digests';
import { TITLES } from '../transactions/titles';
import type { Account } from './accounts';
import { MONEY_RECEIVED, SPENDING_CHANGED } from './followUps';
import type { MonthTotal, TransactionRow } from './tables';

type Optional =
  | 'merchant'
  | 'label'
  | 'title'
  | 'sourceId'
  | 'refundOfId'
  | 'feeCents'
  | 'conversion';
export type Movement = Pick<
  TransactionRow,
  'kind' | 'category' | 'amountCents'
> &
  Partial<Pick<TransactionRow, Optional>>;

type Revision = Partial<
  Pick<
    TransactionRow,
    | 'status'
    | 'bookedAt'
    | 'amountCents'
    | 'feeCents'
    | 'category'
    | 'conversion'
    | 'failure'
  >
>;

export function newRow(
  account: Account,
  now: Date,
  movement: Movement,
): TransactionRow {
  const { merchant = '', label = '', title = null } = movement;
  const names = title ? Object.values(TITLES[title]).join(' ') : merchant;
  return {
    id: newId(),
    accountId: account.id,
    customerId: account.customerId,
    sourceId: movement.sourceId ?? null,
    refundOfId: movement.refundOfId ?? null,
    occurredAt: now,
    bookedAt: now,
    amountCents: movement.amountCents,
    feeCents: movement.feeCents ?? 0,
    day: dayOf(now),
    kind: movement.kind,
    status: 'booked',
    category: movement.category,
    merchant,
    label,
    title,
    searchText: fold(label ? `${names} ${label}` : names),
    conversion: movement.conversion ?? null,
    failure: null,
  };
}

function isSpendingDebit(row: TransactionRow): boolean {
  return (
    row.status !== 'failed' && row.amountCents < 0 && isSpending(row.category)
  );
}

function followUp(
  tx: Tx,
  job: typeof SPENDING_CHANGED,
  rows: TransactionRow[],
): void {
  if (rows.length > 0) {
    tx.enqueue(job, { transactionIds: rows.map(row => row.id) });
  }
}

const ADD_TO_TOTALS = `on conflict (account_id, month, category) do update set
  net_cents = month_totals.net_cents + excluded.net_cents,
  debit_cents = month_totals.debit_cents + excluded.debit_cents,
  debit_count = month_totals.debit_count + excluded.debit_count`;

/** The rows that customers see, and the monthly totals that spare Home and the coach from adding them up. */
export class Journal {
  private readonly added = new Set<TransactionRow>();
  private readonly revised = new Set<TransactionRow>();
  private readonly totals = new Map<string, MonthTotal>();

  add(row: TransactionRow): TransactionRow {
    this.added.add(row);
    this.count(row, 1);
    return row;
  }

  revise(row: TransactionRow, revision: Revision): void {
    this.count(row, -1);
    this.count(Object.assign(row, revision), 1);
    if (!this.added.has(row)) {
      this.revised.add(row);
    }
  }

  /** The digests read the rows, so they must follow them. */
  takeWrites(tx: Tx): Statement[] {
    const rows = [...this.added, ...this.revised];
    followUp(tx, SPENDING_CHANGED, rows.filter(isSpendingDebit));
    followUp(
      tx,
      MONEY_RECEIVED,
      rows.filter(row => row.kind === 'transfer_in'),
    );
    rows.forEach(row => tx.announce(row.customerId, 'account', 'coach'));

    const totals = [...this.totals.values()];
    const thisMonth = monthOf(dayOf(tx.clock.now()));
    const pastMonths = new Set(
      totals.map(total => total.month).filter(month => month < thisMonth),
    );
    const writes = [
      ...insertRows('transactions', [...this.added]),
      ...updateRows('transactions', [...this.revised]),
      ...insertRows('monthTotals', totals, ADD_TO_TOTALS),
      ...Array.from(pastMonths, month =>
        writeDigests(
          totals
            .filter(total => total.month === month)
            .map(total => total.accountId),
          month,
        ),
      ),
    ];
    this.added.clear();
    this.revised.clear();
    this.totals.clear();
    return writes;
  }

  private count(row: TransactionRow, sign: 1 | -1): void {
    const { accountId, customerId, category, amountCents, feeCents } = row;
    const month = monthOf(row.day);
    const key = accountId + month + category;
    const total = this.totals.get(key) ?? {
      accountId,
      customerId,
      month,
      category,
      netCents: 0,
      debitCents: 0,
      debitCount: 0,
    };
    this.totals.set(key, total);
    if (row.status !== 'failed') {
      total.netCents +=
        sign *
        (amountCents < 0 ? amountCents - feeCents : amountCents + feeCents);
    }
    if (isSpendingDebit(row)) {
      total.debitCents -= sign * amountCents;
      total.debitCount += sign;
    }
  }
}
