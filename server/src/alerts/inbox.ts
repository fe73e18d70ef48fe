import { sql } from 'kysely';
import type { Alert, List } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import type { Reader, Tx } from '../bank';
import { anyOf } from '../db/bulk';
import { newestFirst, type Page } from '../db/paging';
import { ALERT_TYPES } from './types';

export function listAlerts(
  { db }: Reader,
  customerId: string,
  page: Page,
  language: Language,
): Promise<List<Alert>> {
  return newestFirst(
    db.selectFrom('alerts').selectAll().where('customerId', '=', customerId),
    'id',
    page,
    row => ({
      id: row.id,
      userId: row.customerId,
      goalId: row.goalId,
      type: row.type,
      group: ALERT_TYPES[row.type].group,
      title: ALERT_TYPES[row.type][language],
      message: row.message[language],
      link: row.link,
      createdAt: row.createdAt.toISOString(),
      read: row.read,
    }),
  );
}

export async function markRead(
  tx: Tx,
  customerId: string,
  ids?: string[],
): Promise<void> {
  const unread = tx.db
    .updateTable('alerts')
    .set({ read: true })
    .where('customerId', '=', customerId)
    .where(sql<boolean>`not read`);
  const { numUpdatedRows } = await (
    ids ? unread.where('id', '=', anyOf(ids)) : unread
  ).executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) {
    await tx.db
      .updateTable('unreadCounts')
      .set(row => ({ count: row('count', '-', Number(numUpdatedRows)) }))
      .where('customerId', '=', customerId)
      .execute();
    tx.announce(customerId, 'alerts', 'account');
  }
}
