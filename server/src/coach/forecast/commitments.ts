import type { ExpectedMovement, Subscription } from '@galet/contract/api';
import { median } from 'simple-statistics';
import { daysBetween } from '../../time/days';
import {
  counterpartyKey,
  displayName,
  isSameCounterparty,
} from './counterparties';
import { pricingOf, WAGE_MIN_CENTS, type Series } from './evidence';
import { amountGap } from './movements';
import { timesPerYear } from './rhythm';
import { dueDays } from './schedule';

/** A series that is still running. */
export interface Commitment {
  series: Series;
  next: ExpectedMovement;
  /** Its coming movements. Where one is announced or scheduled, it is that very object. */
  ahead: ExpectedMovement[];
}

const RECENT_AMOUNTS = 3;
const RENT_MIN_CENTS = 200_00;
const PRICE_RISE_NEWS_DAYS = 62;
const SAME_TRANSFER_GAP = 0.25;

export function commitmentsOf(
  allSeries: Series[],
  known: ExpectedMovement[],
  today: string,
  until: string,
): Commitment[] {
  const guesses = allSeries
    .filter(series => !isStandingOrder(series))
    .map(series => ({ series, guessed: guessAhead(series, today, until) }));
  const confirmed = pairWithKnown(guesses, known);
  return guesses.flatMap(({ series, guessed }) => {
    const ahead = guessed.map(guess => confirmed.get(guess) ?? guess);
    const [first] = guessed;
    return first
      ? { series, ahead, next: { ...first, day: ahead[0]?.day ?? first.day } }
      : [];
  });
}

/** Subscriptions and bills, the dearest first. */
export function subscriptionsOf(commitments: Commitment[]): Subscription[] {
  return commitments
    .filter(({ next }) => ['subscription', 'bill'].includes(next.source))
    .map(({ series, next }) => ({
      name: next.name,
      category: series.last.category,
      cadence: series.rhythm.cadence,
      amountCents: -next.amountCents,
      yearlyCents: -next.amountCents * timesPerYear(series.rhythm),
      nextOn: next.day,
      previousAmountCents: priceBeforeRise(series),
    }))
    .sort((a, b) => b.yearlyCents - a.yearlyCents);
}

/** Its runs are among the known movements, or else the customer has cancelled them. */
function isStandingOrder({ movements }: Series): boolean {
  return movements.slice(-2).every(({ planned }) => planned);
}

function guessAhead(
  series: Series,
  today: string,
  until: string,
): ExpectedMovement[] {
  const name = displayName(series.movements);
  const amountCents = nextAmount(series);
  const source = sourceOf(series, amountCents);
  return dueDays(series, today, until).map(day => ({
    day,
    name,
    amountCents,
    source,
  }));
}

function nextAmount({ movements, last }: Series): number {
  // A new price is there to stay, whereas a bonus or a cold month is not.
  if (last.amountCents < 0 && pricingOf(movements.slice(0, -1)) === 'fixed') {
    return last.amountCents;
  }
  return Math.round(
    median(movements.slice(-RECENT_AMOUNTS).map(m => m.amountCents)),
  );
}

function sourceOf(
  { last, rhythm }: Series,
  amountCents: number,
): ExpectedMovement['source'] {
  if (amountCents > 0) {
    return amountCents >= WAGE_MIN_CENTS && rhythm.cadence === 'monthly'
      ? 'salary'
      : 'income';
  }
  if (last.category === 'housing' && -amountCents >= RENT_MIN_CENTS) {
    return 'rent';
  }
  if (last.kind === 'transfer_out') {
    return 'transfer';
  }
  const isBill =
    last.kind === 'card'
      ? last.category === 'bills'
      : !['subscriptions', 'leisure'].includes(last.category);
  return isBill ? 'bill' : 'subscription';
}

function priceBeforeRise({ movements, last }: Series): number | null {
  const change = movements.findLastIndex(
    ({ amountCents }) => amountCents !== last.amountCents,
  );
  const [before, after] = [movements[change], movements[change + 1]];
  return before &&
    after &&
    after.daysAgo <= PRICE_RISE_NEWS_DAYS &&
    after.amountCents < before.amountCents &&
    before.amountCents === movements[change - 1]?.amountCents
    ? -before.amountCents
    : null;
}

/** Gives each known movement the one guess that it replaces, the closest amounts first. */
function pairWithKnown(
  guesses: { series: Series; guessed: ExpectedMovement[] }[],
  known: ExpectedMovement[],
): Map<ExpectedMovement, ExpectedMovement> {
  const facts = known.map(fact => ({
    fact,
    factKey: counterpartyKey(fact.name),
  }));
  const candidates = guesses.flatMap(({ series, guessed }) => {
    const key = counterpartyKey(series.last.name);
    return facts
      .filter(({ factKey }) => isSameCounterparty(key, factKey))
      .flatMap(({ fact }) =>
        guessed
          .filter(guess => mayReplace(fact, guess, series))
          .map(guess => ({ fact, guess, gap: amountGap(fact, guess) })),
      );
  });
  const pairs = new Map<ExpectedMovement, ExpectedMovement>();
  const unpaired = new Set(known);
  for (const { fact, guess } of candidates.sort((a, b) => a.gap - b.gap)) {
    if (!pairs.has(guess) && unpaired.delete(fact)) {
      pairs.set(guess, fact);
    }
  }
  return pairs;
}

function mayReplace(
  fact: ExpectedMovement,
  guess: ExpectedMovement,
  { rhythm }: Series,
): boolean {
  const widestGap = fact.source === 'direct_debit' ? 1 : SAME_TRANSFER_GAP;
  return (
    amountGap(fact, guess) < widestGap &&
    Math.abs(daysBetween(guess.day, fact.day)) < rhythm.days / 2
  );
}
