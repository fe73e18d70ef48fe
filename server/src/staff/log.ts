import { sql } from 'kysely';
import type { List, StaffAction, StaffLogEntry } from '@galet/contract/api';
import type { Reader } from '../bank';
import { newId } from '../db/ids';
import { newestFirst, type Page } from '../db/paging';

/** The log holds ids alone, so erasing a customer erases their name from it. */
export async function logStaffAction(
  { db, now }: Reader,
  staffId: string,
  action: StaffAction,
  subjectId: string | null = null,
): Promise<void> {
  await db
    .insertInto('staffLog')
    .values({ id: newId(), staffId, action, subjectId, at: now })
    .execute();
}

const SUBJECT_NAME = sql<string | null>`coalesce(
  (select name from staff where id = subject_id),
  (select (identity ->> 'firstName') || ' ' || (identity ->> 'lastName') from customers where id = subject_id),
  (select (claim ->> 'firstName') || ' ' || (claim ->> 'lastName') from recoveries where id = subject_id))`;

export function readStaffLog(
  { db }: Reader,
  page: Page,
): Promise<List<StaffLogEntry>> {
  const entries = db
    .selectFrom('staffLog')
    .innerJoin('staff', 'staff.id', 'staffLog.staffId')
    .select([
      'staffLog.id',
      'at',
      'action',
      'name as staffName',
      SUBJECT_NAME.as('subjectName'),
    ]);
  return newestFirst(entries, 'staffLog.id', page, entry => ({
    ...entry,
    at: entry.at.toISOString(),
  }));
}
