import type { StartedRecovery } from '@galet/contract/api';
import type { Bank, Tx } from '../bank';
import { transact } from '../db/transaction';
import { RECOVERING } from '../http/access';
import { command } from '../http/command';
import { deviceNameOf } from '../http/headers';
import { countUse } from '../http/rates';
import { publicRoute, query, type PublicCall, type Route } from '../http/route';
import {
  checkCode,
  countSms,
  sendCode,
  spendCode,
  type Proof,
} from '../sms/codes';
import { readPhone } from '../sms/phoneNumbers';
import { finishRecovery, offerNewPasskey } from './finish';
import { recoveryOf, startByCode, startByIdentity } from './recovery';

function proofOf(typedPhone: string): Proof {
  return { purpose: 'recovery', phone: readPhone(typedPhone) };
}

async function withProvedPhone(
  bank: Bank,
  {
    body,
    request,
  }:
    | PublicCall<'POST /recovery/by-code'>
    | PublicCall<'POST /recovery/by-identity'>,
  start: (tx: Tx, phone: string) => Promise<StartedRecovery>,
): Promise<StartedRecovery> {
  const proof = proofOf(body.phone);
  await countUse(bank, 'codeGuessesByCaller', request.ip);
  await checkCode(bank, proof, body.code);
  return transact(bank, async tx => {
    await spendCode(tx, proof);
    return start(tx, proof.phone);
  });
}

export const recoveryRoutes: Route[] = [
  publicRoute(
    'POST /recovery/phone-code',
    async (bank, { body, request, language }) => {
      const proof = proofOf(body.phone);
      await countSms(bank, proof.phone, request.ip);
      await transact(bank, tx => sendCode(tx, proof, language));
    },
  ),
  publicRoute('POST /recovery/by-code', (bank, call) =>
    withProvedPhone(bank, call, (tx, phone) =>
      startByCode(tx, phone, call.body.recoveryCode),
    ),
  ),
  publicRoute('POST /recovery/by-identity', (bank, call) => {
    const { firstName, lastName, birthDate } = call.body;
    return withProvedPhone(bank, call, (tx, phone) =>
      startByIdentity(tx, { firstName, lastName, birthDate, phone }),
    );
  }),
  query('GET /recovery', {
    access: RECOVERING,
    run: (bank, { userId, language }) => recoveryOf(bank, userId, language),
  }),
  command('POST /recovery/passkey-options', {
    access: RECOVERING,
    secret: true,
    run: (tx, { session }) => offerNewPasskey(tx, session),
  }),
  command('POST /recovery/passkey', {
    access: RECOVERING,
    secret: true,
    run: (tx, { session, body, request }) =>
      finishRecovery(tx, session, body, deviceNameOf(request)),
  }),
];
