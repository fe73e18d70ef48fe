import { sql, type Expression, type SqlBool } from 'kysely';
import type { List, Notification } from '@galet/contract/api';
import { PUSH_ALERT } from '../alerts/raise';
import { alertSettingsOf } from '../alerts/settings';
import { ALERT_TYPES } from '../alerts/types';
import type { Session } from '../auth/sessions';
import type { Reader } from '../bank';
import { wholeList } from '../db/paging';
import { eachJob } from '../jobs/job';
import type { Words } from '../text/words';

export interface PushSender {
  send(
    deviceToken: string,
    notification: Notification,
  ): Promise<'delivered' | 'gone'>;
}

const BODY: Words = {
  en: 'Open Galet to see the details.',
  fr: 'Ouvrez Galet pour voir le détail.',
};
const MOST_AT_ONCE = 50;

/** The unread alerts, among those chosen, that their customer wants on the phone. Oldest first. */
async function notificationsWhere(
  { db }: Reader,
  chosen: Expression<SqlBool>,
): Promise<Notification[]> {
  const rows = await db
    .selectFrom('alerts')
    .innerJoin('customers', 'customers.id', 'alerts.customerId')
    .select(['alerts.id', 'type', 'language', 'alertSettings'])
    .where(chosen)
    .where(sql<boolean>`not read and not quiet`)
    .orderBy('alerts.id', 'desc')
    .limit(MOST_AT_ONCE)
    .execute();
  return rows.toReversed().flatMap(row => {
    const { group, [row.language]: title } = ALERT_TYPES[row.type];
    const wanted = group === 'security' || alertSettingsOf(row).push[group];
    return wanted ? [{ id: row.id, title, body: BODY[row.language] }] : [];
  });
}

/** Ids grow with time, so a phone's feed starts at its own registration. */
export async function notificationsAfter(
  reader: Reader,
  session: Session,
  afterId = session.id,
): Promise<List<Notification>> {
  return wholeList(
    await notificationsWhere(
      reader,
      sql`customer_id = ${session.loginId} and alerts.id > ${afterId}`,
    ),
  );
}

export const pushWorker = eachJob(PUSH_ALERT, async (bank, { alertId }) => {
  const [notification] = await notificationsWhere(
    bank,
    sql`alerts.id = ${alertId}`,
  );
  const devices = await bank.db
    .selectFrom('alerts')
    .innerJoin('pushDevices', 'pushDevices.customerId', 'alerts.customerId')
    .select(['sessionId', 'apnsToken'])
    .where('alerts.id', '=', alertId)
    .execute();
  for (const { sessionId, apnsToken } of devices) {
    if (
      notification &&
      apnsToken &&
      (await bank.push.send(apnsToken, notification)) === 'gone'
    ) {
      await bank.db
        .deleteFrom('sessions')
        .where('id', '=', sessionId)
        .execute();
    }
  }
});
