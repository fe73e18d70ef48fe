import { sql, type RawBuilder } from 'kysely';
import type { CurrencyName } from '@galet/contract/api';
import { decimalsOf } from '@galet/contract/currencies';
import type { Language } from '@galet/contract/language';
import { divideRounded } from '@galet/contract/money';
import { TERMS } from '@galet/contract/terms';
import type { Reader } from '../bank';
import { insertRows } from '../db/bulk';
import { inOrder } from '../db/statements';
import type { Chore } from '../due/chores';
import { eachJob, type Job } from '../jobs/job';
import { addDays } from '../time/days';
import { dayOf, nextTime } from '../time/paris';
import type { Rate } from './rateSource';

/** The ECB publishes at about 16:00. */
const READ_AT_HOUR = 17;

const READ_RATES: Job<object> = { name: 'read-rates' };

export const readRatesDaily: Chore = {
  id: 'read-rates',
  nextAfter: now => nextTime(now, READ_AT_HOUR),
  run: tx => tx.enqueue(READ_RATES, {}),
};

/** A failed read changes nothing, so the last good rates stay. */
export const ratesWorker = eachJob(READ_RATES, async bank => {
  const upsert = insertRows(
    'exchangeRates',
    await bank.rates.latest(),
    'on conflict (currency) do update set rate = excluded.rate, day = excluded.day where excluded.day >= exchange_rates.day',
  );
  await inOrder(bank, upsert);
});

export function freshRates(now: Date): RawBuilder<Rate> {
  return sql`select * from exchange_rates where day >= ${addDays(dayOf(now), -TERMS.rateMaxAgeDays)} order by currency`;
}

export function toEuroCents(
  minorUnits: number,
  { currency, rate }: Omit<Rate, 'day'>,
): number {
  const [whole, fraction = ''] = rate.split('.');
  return divideRounded(
    BigInt(minorUnits) * 100n * 10n ** BigInt(fraction.length),
    BigInt(whole + fraction) * 10n ** BigInt(decimalsOf(currency)),
  );
}

export async function listCurrencies(
  { db, now }: Reader,
  language: Language,
): Promise<CurrencyName[]> {
  const { rows } = await freshRates(now).execute(db);
  const names = new Intl.DisplayNames(language, { type: 'currency' });
  return ['EUR', ...rows.map(rate => rate.currency)].map(code => ({
    code,
    name: names.of(code) ?? code,
  }));
}
