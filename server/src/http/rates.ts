import { sql } from 'kysely';
import { digest } from '../auth/secrets';
import type { Bank } from '../bank';
import { RATES } from '../limits';
import { after } from '../time/clock';
import { refuseRequest } from './refusals';

/** Counts one use, outside any transaction so that a refusal does not give it back. */
export async function countUse(
  bank: Bank,
  rate: keyof typeof RATES,
  subject: string,
): Promise<void> {
  const { now } = bank;
  const lapsed = sql`rate_counts.expires_at <= ${now}`;
  const { count, expiresAt } = await bank.db
    .insertInto('rateCounts')
    .values({
      key: digest(`${rate} ${subject}`),
      count: 1,
      expiresAt: after(now, RATES[rate].per),
    })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else rate_counts.count + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else rate_counts.expires_at end`,
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (count > RATES[rate].count) {
    throw refuseRequest(
      'too_often',
      Math.ceil((expiresAt.getTime() - now.getTime()) / 1000),
    );
  }
}
