import { sql, type RawBuilder } from 'kysely';
import { sumOf } from '@galet/contract/money';
import {
  ceilingCents,
  type LimitKind,
  type PlanCode,
} from '@galet/contract/plans';
import type { Reader } from '../bank';
import { anyOf } from '../db/bulk';
import { amongCustomers, type Customers } from '../ledger/accounts';
import type { CardRow } from './tables';

export type CardState = Omit<CardRow, 'walletChangedAt' | 'walletAllowedUntil'>;

function usedNow(kind: LimitKind): string {
  return `case when ${kind}_used_cents = 0 then 0 else ${kind}_used_cents - (
    select coalesce(sum(counted_cents), 0) from card_payments
    where card_id = cards.id and limit_kind = '${kind}' and counted_cents > 0
      and counts_until > usage_at and counts_until <= now) end as ${kind}_used_cents`;
}

const CARD_STATE = sql.raw(`
  select id, customer_id, kind, status, token, last4, expires_month, online, contactless, abroad, wallet_tokenized,
    payment_limit_cents, withdrawal_limit_cents, ${usedNow('payment')}, ${usedNow('withdrawal')},
    greatest(usage_at, now) as usage_at`);

/**
 * These customers' cards, cancelled ones too, with their usage as of `now`. Only the payments that
 * left the window since the card was last saved are read, so the cost does not grow with its use.
 */
export function cardStates(
  customers: Customers,
  now: Date,
): RawBuilder<CardState> {
  return sql`${CARD_STATE} from cards, cast(${now} as timestamptz) as now where customer_id = ${amongCustomers(customers)}`;
}

export async function cardStatesOf(
  { db, now }: Reader,
  customerId: string,
): Promise<CardState[]> {
  return (await cardStates([customerId], now).execute(db)).rows;
}

export function roomOnCard(card: CardState, kind: LimitKind): number {
  return Math.max(card[`${kind}LimitCents`] - card[`${kind}UsedCents`], 0);
}

export function roomOnPlan(
  plan: PlanCode,
  cards: CardState[],
  kind: LimitKind,
): number {
  return Math.max(
    ceilingCents(plan, kind) - sumOf(cards, card => card[`${kind}UsedCents`]),
    0,
  );
}

/** When enough of these cards' payments will have left the window to free `cents`; null if they never will. */
export async function whenFreed(
  { db, now }: Reader,
  cards: CardState[],
  kind: LimitKind,
  cents: number,
): Promise<Date | null> {
  if (cents <= 0) {
    return now;
  }
  const { rows } = await sql<{ countsUntil: Date }>`
    select counts_until from (
      select counts_until, sum(counted_cents) over (order by counts_until) as freed from card_payments
      where card_id = ${anyOf(cards.map(card => card.id))} and limit_kind = ${kind} and counted_cents > 0 and counts_until > ${now}
    ) releases where freed >= ${cents} limit 1`.execute(db);
  return rows[0]?.countsUntil ?? null;
}

export interface Release {
  cardId: string;
  limitKind: LimitKind;
  countedCents: number;
  countsUntil: Date;
}

/** For each card and limit, the oldest payment that still counts. */
export async function nextReleases(
  { db, now }: Reader,
  customerId: string,
): Promise<Release[]> {
  const { rows } = await sql<Release>`
    select oldest.* from cards, unnest(array['payment', 'withdrawal']) wanted, lateral (
      select card_id, limit_kind, counted_cents, counts_until from card_payments
      where card_id = cards.id and limit_kind = wanted and counted_cents > 0 and counts_until > ${now}
      order by counts_until limit 1
    ) oldest where customer_id = ${customerId}`.execute(db);
  return rows;
}
