import { dayOfMonthOf } from '../../time/days';
import { byCounterparty } from './counterparties';
import { isCommitment, type Series } from './evidence';
import { amountGap, groupBy, type Movement } from './movements';
import { isOneBeat, rhythmOf } from './rhythm';

type Split = (movements: Movement[]) => Movement[][];

const PAYMENTS: Movement['kind'][] = ['card', 'direct_debit', 'transfer_out'];
const PRICE_CHANGE_GAP = 0.35;
/** The wide band keeps a salary with its bonus and leaves out expense claims. */
const AMOUNT_BAND_GAPS = [0.55, 0.2];
const DAY_BAND_GAP = 4;
const LONGEST_MONTH = 31;
/** More than four monthly series would make in the whole history. */
const BUSY_PAYMENTS = 56;

/** Ways to tell apart the series at one counterparty, the plainest first. */
const SPLITS: Split[] = [
  all => [all],
  byPrice,
  ...AMOUNT_BAND_GAPS.map(byAmountBand),
  byDayOfMonth,
];

/** Every recurring payment and income in the history, stopped ones included. */
export function findSeries(history: Movement[]): Series[] {
  return [
    history.filter(({ kind }) => kind === 'transfer_in'),
    history.filter(({ kind }) => PAYMENTS.includes(kind)),
  ]
    .flatMap(byCounterparty)
    .flatMap(seriesAtCounterparty);
}

function seriesAtCounterparty(all: Movement[]): Series[] {
  const found: Series[] = [];
  let rest = all;
  for (const split of SPLITS) {
    for (const movements of rest.length > 1 ? split(rest) : []) {
      const series = asSeries(movements);
      if (series && isCommitment(series, rest.length)) {
        found.push(series);
        const taken = new Set(movements);
        rest = rest.filter(movement => !taken.has(movement));
      }
    }
  }
  return found;
}

function asSeries(movements: Movement[]): Series | undefined {
  const last = movements.at(-1);
  const rhythm = movements.length > 1 ? rhythmOf(movements) : undefined;
  return last && rhythm && { rhythm, movements, last };
}

/** One group for each price, joined to the price that took over from it on the next beat. */
function byPrice(movements: Movement[]): Movement[][] {
  const runs: Series[] = [];
  for (const group of groupBy(movements, m => m.amountCents).values()) {
    const earlier = runs.find(run => takesOver(group, run));
    const run = asSeries(earlier ? [...earlier.movements, ...group] : group);
    if (run) {
      runs[earlier ? runs.indexOf(earlier) : runs.length] = run;
    }
  }
  return runs.map(run => run.movements);
}

function takesOver([first]: Movement[], { rhythm, last }: Series): boolean {
  return (
    first !== undefined &&
    isOneBeat(rhythm, last.daysAgo - first.daysAgo) &&
    amountGap(last, first) <= PRICE_CHANGE_GAP
  );
}

function byAmountBand(widestGap: number): Split {
  return movements =>
    bands(
      movements,
      ({ amountCents }) => amountCents,
      (a, b) => amountGap({ amountCents: a }, { amountCents: b }) > widestGap,
    );
}

function byDayOfMonth(movements: Movement[]): Movement[][] {
  return movements.length > BUSY_PAYMENTS
    ? []
    : bands(
        movements,
        ({ day }) => dayOfMonthOf(day),
        (a, b) => (b - a + LONGEST_MONTH) % LONGEST_MONTH > DAY_BAND_GAP,
      );
}

/** Cuts the movements wherever neighbouring values are apart. The values form a ring: the 1st follows the 31st. */
function bands(
  movements: Movement[],
  valueOf: (movement: Movement) => number,
  areApart: (a: number, b: number) => boolean,
): Movement[][] {
  const values = new Float64Array(new Set(movements.map(valueOf))).sort();
  const starts = [...values].filter((value, index) =>
    areApart(values.at(index - 1) ?? value, value),
  );
  const byStart = groupBy(movements, movement => {
    const value = valueOf(movement);
    return starts.findLast(start => start <= value) ?? starts.at(-1);
  });
  return starts.map(start => byStart.get(start) ?? []);
}
