import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { ById } from '@galet/contract/api';
import type { Reader } from '../bank';
import { found } from './refusals';

const OWNER_COLUMNS = {
  transactions: 'customerId',
  cards: 'customerId',
  payees: 'customerId',
  transfers: 'customerId',
  mandates: 'customerId',
  debits: 'customerId',
  goals: 'customerId',
  assistantMessages: 'customerId',
  passkeys: 'loginId',
  sessions: 'loginId',
};

/** The tables whose rows a customer can name. */
export type OwnedTable = keyof typeof OWNER_COLUMNS;

/** Someone else's row is as absent as none. */
export async function requireOwnRow(
  { db }: Reader,
  table: OwnedTable,
  id: string,
  userId: string,
): Promise<void> {
  const { rows } = await sql<{ owner: string }>`
    select ${sql.ref(OWNER_COLUMNS[table])} as owner from ${sql.table(table)} where id = ${id}`.execute(
    db,
  );
  found(rows.find(({ owner }) => owner === userId));
}

export function requireOwnParam(
  reader: Reader,
  table: OwnedTable,
): (request: FastifyRequest) => Promise<void> {
  return async ({ params, session }) =>
    requireOwnRow(
      reader,
      table,
      found(ById.safeParse(params).data).id,
      session.loginId,
    );
}
