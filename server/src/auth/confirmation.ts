import {
  Assertion,
  type ConfirmationRequest,
  type DetailRow,
} from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import type { Reader, Tx } from '../bank';
import { parseJson, validated } from '../http/validation';
import type { Words } from '../text/words';
import { offerChallenge, spendChallenge } from './challenges';
import {
  findPasskey,
  passkeysOf,
  recordUse,
  verifyAssertion,
  type Signature,
} from './passkeys';
import type { Session } from './sessions';

export interface Warning extends Words {
  code: string;
}

export type Detail = [label: Words, value: Words | string];

/** What the customer is asked to sign, as the server understood the request. */
export interface Prompt extends Words {
  details?: Detail[];
  warnings?: Warning[];
}

export function presentDetails(
  { details = [] }: Prompt,
  language: Language,
): DetailRow[] {
  return details.map(([label, value]) => ({
    label: label[language],
    value: typeof value === 'string' ? value : value[language],
  }));
}

function purposeOf(session: Session, fingerprint: string): string {
  return `confirm ${session.id} ${fingerprint}`;
}

export async function askConfirmation(
  reader: Reader,
  session: Session,
  fingerprint: string,
  prompt: Prompt,
  language: Language,
): Promise<ConfirmationRequest> {
  const passkeys = await passkeysOf(reader, session.loginId);
  return {
    code: 'confirmation_required',
    message: prompt[language],
    details: presentDetails(prompt, language),
    warnings: (prompt.warnings ?? []).map(warning => ({
      code: warning.code,
      message: warning[language],
    })),
    options: await offerChallenge(
      reader,
      purposeOf(session, fingerprint),
      passkeys.map(passkey => passkey.credentialId),
    ),
  };
}

/** Checks a Passkey-Assertion header before any lock is taken. */
export async function verifySignature(
  reader: Reader,
  session: Session,
  header?: string,
): Promise<Signature | undefined> {
  if (!header) {
    return undefined;
  }
  const assertion = validated(
    Assertion,
    parseJson(Buffer.from(header, 'base64url').toString()),
  );
  const passkey = await findPasskey(reader, assertion.id);
  return passkey?.loginId === session.loginId
    ? verifyAssertion(reader, passkey, assertion)
    : undefined;
}

/** True once, if the signature answers the challenge given to this session for this very request. */
export async function spendSignature(
  tx: Tx,
  session: Session,
  fingerprint: string,
  signature: Signature,
): Promise<boolean> {
  return (
    (await spendChallenge(
      tx,
      signature.challenge,
      purposeOf(session, fingerprint),
    )) && recordUse(tx, signature)
  );
}
