import { sql } from 'kysely';
import type { List, Statement } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import type { Reader } from '../bank';
import { refusals } from '../http/Refusal';
import { findAccount } from '../ledger/accounts';
import type { AccountKind, TransactionRow } from '../ledger/tables';
import { firstDayOf, lastDayOf, firstOfNextMonth } from '../time/days';
import { nameOf } from '../transactions/present';
import type { StatementContent, StatementLine } from './formats/content';
import { holderWith } from './holder';

const MONTHS_PER_PAGE = 12;
const LINES_PER_READ = 250;
const FIGURES = [
  'month',
  'openingCents',
  'creditsCents',
  'debitsCents',
  'closingCents',
] as const;

const refuse = refusals({
  no_statement: {
    status: 404,
    en: 'There is no statement for this month. Each one is ready when its month ends.',
    fr: 'Il n’y a pas de relevé pour ce mois. Chaque relevé est prêt à la fin de son mois.',
  },
});

type PostedRow = Pick<
  TransactionRow,
  | 'day'
  | 'kind'
  | 'merchant'
  | 'title'
  | 'label'
  | 'conversion'
  | 'amountCents'
  | 'feeCents'
> & {
  id: number;
  /** False for one of several captures, whose own share of the original amount is not kept. */
  whole: boolean;
};

async function* linesOf(
  { db }: Reader,
  accountId: string,
  month: string,
  language: Language,
): AsyncGenerator<StatementLine[]> {
  let last: { day: string; id: number } | undefined = {
    day: firstDayOf(month),
    id: 0,
  };
  while (last) {
    const { rows }: { rows: PostedRow[] } = await sql<PostedRow>`
      select id, value_day as day, amount_cents, fee_cents, shown.* from postings, lateral (
        select kind, merchant, title, label, conversion, abs(amount_cents) + fee_cents = abs(postings.amount_cents) as whole
        from transactions where id = transaction_id limit 1
      ) shown
      where account_id = ${accountId} and (value_day, id) > (${last.day}, ${last.id}) and value_day <= ${lastDayOf(month)}
      order by value_day, id limit ${sql.lit(LINES_PER_READ)}`.execute(db);
    yield rows.map(row => {
      const { id, day, kind, label, amountCents, feeCents } = row;
      const original = row.whole ? row.conversion : null;
      return {
        id: String(id),
        day,
        kind,
        name: nameOf(row, language),
        label,
        amountCents,
        feeCents,
        originalAmount: original && original.amount,
        originalCurrency: original && original.currency,
      };
    });
    last = rows[LINES_PER_READ - 1];
  }
}

export async function listStatements(
  reader: Reader,
  customerId: string,
  kind: AccountKind,
  before = '9999-12',
): Promise<List<Statement>> {
  const account = await findAccount(reader, customerId, kind);
  const rows = await reader.db
    .selectFrom('statements')
    .select(FIGURES)
    .where('accountId', '=', account?.id ?? null)
    .where('month', '<', before)
    .orderBy('month', 'desc')
    .limit(MONTHS_PER_PAGE + 1)
    .execute();
  const items = rows.slice(0, MONTHS_PER_PAGE);
  return {
    items,
    nextCursor:
      rows.length > items.length ? (items.at(-1)?.month ?? null) : null,
  };
}

/** The same every time: it names the holder as they were when it was sealed. */
export async function statementOf(
  reader: Reader,
  customerId: string,
  kind: AccountKind,
  month: string,
  language: Language,
): Promise<StatementContent> {
  const account = await findAccount(reader, customerId, kind);
  const sealed =
    account &&
    (await reader.db
      .selectFrom('statements')
      .select([...FIGURES, 'holder'])
      .where('accountId', '=', account.id)
      .where('month', '=', month)
      .executeTakeFirst());
  if (!account || !sealed) {
    throw refuse('no_statement');
  }
  return {
    ...sealed,
    holder: holderWith(reader.settings, sealed.holder, account.iban),
    account: kind,
    language,
    issuedOn: firstOfNextMonth(firstDayOf(month)),
    lines: linesOf(reader, account.id, month, language),
  };
}
