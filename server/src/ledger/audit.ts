import pg from 'pg';

/** Each query lists what breaks its claim. They restate the rules in SQL on purpose: a second opinion. */
const CLAIMS: Record<string, string> = {
  'every entry balances': `
    select entry_key from postings group by entry_key having sum(amount_cents) <> 0`,
  'each balance equals its postings': `
    select id from accounts
    left join (select account_id as id, sum(amount_cents) as cents from postings group by 1) posted using (id)
    where balance_cents <> coalesce(cents, 0)`,
  'each held amount equals its open card payments': `
    select id from accounts
    left join (select customer_id, sum(held_cents) as cents from card_payments group by 1) held using (customer_id)
    where kind = 'current' and held_cents <> coalesce(cents, 0)`,
  'each available balance equals the transactions shown': `
    select id from accounts
    left join (select account_id as id, sum(amount_cents + sign(amount_cents)::int * fee_cents) as cents
               from transactions where status <> 'failed' group by 1) shown using (id)
    where iban is not null and balance_cents - held_cents <> coalesce(cents, 0)`,
  'each limit’s usage equals its payments': `
    select cards.id from cards
    left join card_payments on card_id = cards.id and counts_until > usage_at
    group by cards.id
    having payment_used_cents <> coalesce(sum(counted_cents) filter (where limit_kind = 'payment'), 0)
        or withdrawal_used_cents <> coalesce(sum(counted_cents) filter (where limit_kind = 'withdrawal'), 0)`,
  'each monthly total equals its transactions': `
    select account_id from month_totals
    full join (select account_id, to_char(day, 'YYYY-MM') collate "C" as month, category collate "C",
                      sum(amount_cents + sign(amount_cents)::int * fee_cents) as cents
               from transactions where status <> 'failed' group by 1, 2, 3) shown using (account_id, month, category)
    where coalesce(net_cents, 0) <> coalesce(cents, 0)`,
  'each statement equals its postings': `
    select account_id from statements
    left join (select account_id, to_char(value_day, 'YYYY-MM') collate "C" as month, sum(amount_cents) as cents
               from postings group by 1, 2) posted using (account_id, month)
    where closing_cents - opening_cents <> coalesce(cents, 0)`,
  'no savings account is below zero': `
    select id from accounts where kind = 'savings' and balance_cents < 0`,
};

export interface Finding {
  claim: string;
  /** The first few rows that break it. */
  offenders: string[];
}

/** Reads one snapshot, so it can run beside a live bank. */
export async function audit(connectionString: string): Promise<Finding[]> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    await client.query('begin isolation level repeatable read read only');
    const findings: Finding[] = [];
    for (const [claim, text] of Object.entries(CLAIMS)) {
      const { rows } = await client.query<[string]>({
        text: `${text} limit 10`,
        rowMode: 'array',
      });
      findings.push({ claim, offenders: rows.flat() });
    }
    return findings;
  } finally {
    await client.end();
  }
}

export function isClean(findings: Finding[]): boolean {
  return findings.every(({ offenders }) => offenders.length === 0);
}

export function describeAudit(findings: Finding[]): string {
  const lines = findings.map(({ claim, offenders }) =>
    offenders.length === 0
      ? `ok    ${claim}`
      : `FAIL  ${claim}: ${offenders.join(', ')}`,
  );
  return [
    ...lines,
    isClean(findings) ? 'The books balance.' : 'The books do not balance.',
  ].join('\n');
}
