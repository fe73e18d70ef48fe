import { createHmac, randomInt } from 'node:crypto';
import { sql } from 'kysely';
import type { Language } from '@galet/contract/language';
import { TERMS } from '@galet/contract/terms';
import { digest } from '../auth/secrets';
import type { Bank, Reader, Tx } from '../bank';
import { countUse } from '../http/rates';
import { after } from '../time/clock';
import { refuse } from './refusals';
import { queueSms } from './texts';

/** A code proves one phone for one purpose. */
export interface Proof {
  purpose: string;
  phone: string;
}

function keyOf({ purpose, phone }: Proof): string {
  return digest(`${purpose} ${phone}`);
}

/** Keyed, because a plain digest of six digits is undone in a second. */
function hashCode({ settings }: Reader, key: string, code: string): string {
  return createHmac('sha256', settings.documentKeys[0])
    .update(key + code)
    .digest('base64url');
}

export async function countSms(
  bank: Bank,
  phone: string,
  caller: string,
): Promise<void> {
  await countUse(bank, 'smsByCaller', caller);
  await countUse(bank, 'smsByNumber', phone);
}

export async function sendCode(
  tx: Tx,
  proof: Proof,
  language: Language,
): Promise<void> {
  const key = keyOf(proof);
  const code = String(randomInt(10 ** TERMS.smsCodeDigits)).padStart(
    TERMS.smsCodeDigits,
    '0',
  );
  const expiresAt = after(tx.now, { minutes: TERMS.smsCodeMinutes });
  const fresh = { codeHash: hashCode(tx, key, code), tries: 0, expiresAt };
  await tx.db
    .insertInto('smsCodes')
    .values({ key, ...fresh })
    .onConflict(conflict => conflict.column('key').doUpdateSet(fresh))
    .execute();
  const text = {
    en: `${code} is your Galet code. It lasts ${TERMS.smsCodeMinutes} minutes. Never give it to anyone.`,
    fr: `${code} est votre code Galet, valable ${TERMS.smsCodeMinutes} minutes. Ne le donnez à personne.`,
  }[language];
  queueSms(tx, { to: proof.phone, text }, expiresAt);
}

/** Runs outside any transaction, so that a wrong try stays counted. */
export async function checkCode(
  bank: Bank,
  proof: Proof,
  typed: string,
): Promise<void> {
  const key = keyOf(proof);
  const codeHash = hashCode(bank, key, typed.replace(/\D/g, ''));
  const stored = await bank.db
    .updateTable('smsCodes')
    .set({ tries: sql`tries + (code_hash <> ${codeHash})::int` })
    .where('key', '=', key)
    .where('tries', '<', TERMS.smsCodeTries)
    .returningAll()
    .executeTakeFirst();
  if (
    !stored ||
    stored.expiresAt <= bank.now ||
    stored.tries === TERMS.smsCodeTries
  ) {
    throw refuse('code_expired');
  }
  if (stored.codeHash !== codeHash) {
    throw refuse('wrong_code', TERMS.smsCodeTries - stored.tries);
  }
}

/** Uses up a code that `checkCode` accepted. */
export async function spendCode(tx: Tx, proof: Proof): Promise<void> {
  const spent = await tx.db
    .deleteFrom('smsCodes')
    .where('key', '=', keyOf(proof))
    .returning('key')
    .executeTakeFirst();
  if (!spent) {
    throw refuse('code_expired');
  }
}
