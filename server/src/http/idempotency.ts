import type { FastifyRequest } from 'fastify';
import { sql, type RawBuilder } from 'kysely';
import type { RouteName } from '@galet/contract/api';
import type { Reader, Tx } from '../bank';
import { insertRows } from '../db/bulk';
import { inOrder, takeTurns } from '../db/statements';
import { LIMITS } from '../limits';
import { headerOf } from './headers';
import { refuseRequest } from './refusals';

interface Key {
  loginId: string;
  route: RouteName;
  key: string;
}

interface Intent extends Key {
  fingerprint: string;
}

interface Stored {
  fingerprint: string;
  answer: unknown;
}

export function intentOf(
  request: FastifyRequest,
  route: RouteName,
  fingerprint: string,
  required = false,
): Intent | undefined {
  const key = headerOf(request, 'idempotency-key');
  if (key ? key.length > LIMITS.idempotencyKeyLength : required) {
    throw refuseRequest('idempotency_key_required');
  }
  return key
    ? { loginId: request.session.loginId, route, key, fingerprint }
    : undefined;
}

function storedUnder({ loginId, route, key }: Key): RawBuilder<Stored> {
  return sql`select fingerprint, answer from idempotency_keys where login_id = ${loginId} and route = ${route} and key = ${key}`;
}

/** Waits for any request in flight with the same key, then reads what it left. */
async function claim(tx: Tx, key: Key): Promise<Stored | undefined> {
  const [, [stored]] = await inOrder(tx, [
    takeTurns(`${key.loginId} ${key.route} ${key.key}`),
    storedUnder(key),
  ]);
  return stored;
}

export async function isAnswered({ db }: Reader, key: Key): Promise<boolean> {
  return (await storedUnder(key).execute(db)).rows.length > 0;
}

export async function findAnswer(
  tx: Tx,
  intent: Intent,
): Promise<{ answer: unknown } | undefined> {
  const stored = await claim(tx, intent);
  if (stored && stored.fingerprint !== intent.fingerprint) {
    throw refuseRequest('idempotency_conflict');
  }
  return stored && { answer: stored.answer ?? undefined };
}

export function storeAnswer(tx: Tx, intent: Intent, answer: unknown): void {
  tx.write(...insertRows('idempotencyKeys', [{ ...intent, answer }]));
}

/** Gives the key's answer or, if it has none, makes sure that it never will. */
export async function settleKey(tx: Tx, key: Key): Promise<unknown> {
  const stored = await claim(tx, key);
  if (!stored) {
    storeAnswer(tx, { ...key, fingerprint: 'retired' }, null);
  }
  return stored?.answer ?? null;
}
