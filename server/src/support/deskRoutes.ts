import type { StaffAction } from '@galet/contract/api';
import type { Tx } from '../bank';
import { newId } from '../db/ids';
import { wholeList } from '../db/paging';
import { AGENT, SUPERVISOR } from '../http/access';
import { command } from '../http/command';
import { query, type Route } from '../http/route';
import { ALL_STAFF } from '../live/LiveBus';
import { logStaffAction } from '../staff/log';
import { blockForCustomer, readCustomerFile } from './customerFile';
import { comingClosures } from './hours';
import {
  claimThread,
  closeThread,
  listThreads,
  readThread,
  writeInThread,
} from './threads';

function logTeamChange(
  tx: Tx,
  staffId: string,
  action: StaffAction,
): Promise<void> {
  tx.announce(ALL_STAFF, 'support');
  return logStaffAction(tx, staffId, action);
}

export const deskRoutes: Route[] = [
  query('GET /staff/threads', {
    access: AGENT,
    run: (bank, call) => listThreads(bank, call.userId, call.query.queue),
  }),
  query('GET /staff/threads/:id', {
    access: AGENT,
    run: (bank, { userId, params, language }) =>
      readThread(bank, userId, params.id, language),
  }),
  command('POST /staff/threads/:id/claim', {
    access: AGENT,
    run: (tx, { userId, params }) => claimThread(tx, userId, params.id),
  }),
  command('POST /staff/threads/:id/messages', {
    access: AGENT,
    run: (tx, { userId, params, body }) =>
      writeInThread(tx, userId, params.id, body),
  }),
  command('POST /staff/threads/:id/close', {
    access: AGENT,
    run: (tx, { userId, params }) => closeThread(tx, userId, params.id),
  }),
  query('GET /staff/customers/:id', {
    access: AGENT,
    run: (bank, { userId, params, language }) =>
      readCustomerFile(bank, userId, params.id, language),
  }),
  command('POST /staff/cards/:id/block', {
    access: AGENT,
    run: (tx, { userId, params }) => blockForCustomer(tx, userId, params.id),
  }),

  query('GET /staff/saved-replies', {
    access: AGENT,
    run: async ({ db }) =>
      wholeList(
        await db
          .selectFrom('savedReplies')
          .selectAll()
          .orderBy('title')
          .execute(),
      ),
  }),
  command('POST /staff/saved-replies', {
    access: AGENT,
    async run(tx, { userId, body }) {
      await logTeamChange(tx, userId, 'add_saved_reply');
      return tx.db
        .insertInto('savedReplies')
        .values({ id: newId(), ...body })
        .returningAll()
        .executeTakeFirstOrThrow();
    },
  }),
  command('DELETE /staff/saved-replies/:id', {
    access: AGENT,
    async run(tx, { userId, params }) {
      await logTeamChange(tx, userId, 'remove_saved_reply');
      await tx.db
        .deleteFrom('savedReplies')
        .where('id', '=', params.id)
        .execute();
    },
  }),

  query('GET /staff/closures', {
    access: AGENT,
    run: async bank => wholeList(await comingClosures(bank)),
  }),
  command('POST /staff/closures', {
    access: SUPERVISOR,
    async run(tx, { userId, body }) {
      await logTeamChange(tx, userId, 'add_closure');
      await tx.db
        .insertInto('supportClosures')
        .values(body)
        .onConflict(conflict => conflict.column('day').doUpdateSet(body))
        .execute();
    },
  }),
  command('DELETE /staff/closures/:day', {
    access: SUPERVISOR,
    async run(tx, { userId, params }) {
      await logTeamChange(tx, userId, 'remove_closure');
      await tx.db
        .deleteFrom('supportClosures')
        .where('day', '=', params.day)
        .execute();
    },
  }),
];
