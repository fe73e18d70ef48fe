import type { List } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import { listAlerts } from '../alerts/inbox';
import { alertSettingsOf } from '../alerts/settings';
import { listAssistantMessages } from '../assistant/history';
import type { Session } from '../auth/sessions';
import type { Reader } from '../bank';
import { listCards } from '../cards/list';
import { listGoals } from '../coach/goals';
import { customerOf, profileOf } from '../customers/customers';
import { everyPage, newestFirst, type Page } from '../db/paging';
import { listDebits, listMandates } from '../debits/list';
import { listPayees } from '../payees/payees';
import { planOverviewOf } from '../plans/overview';
import { findSavings } from '../savings/savings';
import { securityOf } from '../security/access';
import { listSupportMessages } from '../support/messages';
import { searchTransactions } from '../transactions/search';
import { presentTransfer } from '../transfers/present';

/** "Download my data": one JSON object, written a page at a time. */
export async function* personalData(
  reader: Reader,
  session: Session,
  language: Language,
): AsyncGenerator<string> {
  const { db, now } = reader;
  const id = session.loginId;
  const records = {
    exportedAt: now,
    profile: await profileOf(reader, id),
    consent: await db
      .selectFrom('applications')
      .select(['consentVersion', 'consentedAt'])
      .where('id', '=', id)
      .executeTakeFirst(),
    accounts: await db
      .selectFrom('accounts')
      .select([
        'id',
        'kind',
        'iban',
        'status',
        'balanceCents',
        'openedOn',
        'closedOn',
      ])
      .where('customerId', '=', id)
      .execute(),
    savings: await findSavings(reader, id),
    plan: await planOverviewOf(reader, id),
    cards: await listCards(reader, id),
    cancelledCards: await db
      .selectFrom('cards')
      .select(['id', 'kind', 'last4'])
      .where('customerId', '=', id)
      .where('status', '=', 'cancelled')
      .execute(),
    recoveries: await db
      .selectFrom('recoveries')
      .select('claim')
      .where('customerId', '=', id)
      .execute(),
    alertSettings: alertSettingsOf(await customerOf(reader, id)),
    payees: await listPayees(reader, id),
    mandates: await listMandates(reader, id),
    goals: (await listGoals(reader, id)).items,
    security: await securityOf(reader, session),
  };
  const histories: Record<string, (page: Page) => Promise<List<unknown>>> = {
    transactions: page =>
      searchTransactions(reader, id, { ...page, account: 'current' }, language),
    savingsTransactions: page =>
      searchTransactions(reader, id, { ...page, account: 'savings' }, language),
    transfers: page =>
      newestFirst(
        db.selectFrom('transfers').selectAll().where('customerId', '=', id),
        'id',
        page,
        row => presentTransfer(row, now, language),
      ),
    directDebits: page => listDebits(reader, id, page, language),
    alerts: page => listAlerts(reader, id, page, language),
    assistantMessages: page => listAssistantMessages(reader, id, page),
    supportMessages: page => listSupportMessages(reader, id, page, language),
  };

  yield JSON.stringify(records, null, 2).slice(0, -'\n}'.length);
  for (const [name, list] of Object.entries(histories)) {
    yield `,\n  "${name}": [`;
    let separator = '';
    for await (const items of everyPage(list)) {
      yield (
        separator + items.map(item => `\n    ${JSON.stringify(item)}`).join(',')
      );
      separator = ',';
    }
    yield '\n  ]';
  }
  yield '\n}\n';
}
