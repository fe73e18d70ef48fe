import type { Application, RouteName } from '@galet/contract/api';
import { offerRegistration } from '../auth/passkeys';
import type { Tx } from '../bank';
import { fullName } from '../customers/customers';
import { wholeList } from '../db/paging';
import { transact } from '../db/transaction';
import { APPLICANT } from '../http/access';
import { command } from '../http/command';
import { found } from '../http/refusals';
import { publicRoute, query, type Call, type Route } from '../http/route';
import { checkCode, countSms, sendCode } from '../sms/codes';
import { dayOf } from '../time/paris';
import { applicationOf, draftAt } from './application';
import { consentText } from './consent';
import { openDepositPage, replaceDeposit } from './deposits';
import { COUNTRIES, readIdentity } from './identity';
import {
  choosePlan,
  giveConsent,
  phoneProof,
  provePhone,
  saveIdentity,
  startApplication,
  submitApplication,
} from './steps';

/** Each step answers with the application as it leaves it. */
async function afterStep<Name extends RouteName>(
  tx: Tx,
  { userId, language }: Call<Name>,
  step: Promise<void>,
): Promise<Application> {
  await step;
  return applicationOf(tx, userId, language);
}

export const onboardingRoutes: Route[] = [
  publicRoute('GET /countries', (_, { language }) =>
    wholeList(COUNTRIES[language]),
  ),
  publicRoute('GET /consent', (_, { language }) => consentText(language)),
  publicRoute('POST /applications', (bank, { body, language }) =>
    transact(bank, async tx => {
      const { id, token } = await startApplication(tx, body.plan, language);
      return { token, application: await applicationOf(tx, id, language) };
    }),
  ),
  query('GET /application', {
    access: APPLICANT,
    run: (bank, { userId, language }) => applicationOf(bank, userId, language),
  }),
  command('PATCH /application', {
    access: APPLICANT,
    run: (tx, call) =>
      afterStep(tx, call, choosePlan(tx, call.userId, call.body.plan)),
  }),
  command('PUT /application/identity', {
    access: APPLICANT,
    async prepare(bank, { userId, body, request }) {
      const { provedPhone } = await draftAt(bank, userId, 'identity');
      const identity = readIdentity(body, dayOf(bank.now));
      const needsCode = identity.phone !== provedPhone;
      if (needsCode) {
        await countSms(bank, identity.phone, request.ip);
      }
      return { identity, needsCode };
    },
    async run(tx, call, { identity, needsCode }) {
      if (needsCode) {
        await sendCode(
          tx,
          phoneProof({ id: call.userId, identity }),
          call.language,
        );
      }
      return afterStep(tx, call, saveIdentity(tx, call.userId, identity));
    },
  }),
  command('POST /application/phone-code', {
    access: APPLICANT,
    async prepare(bank, { userId, request }) {
      const proof = phoneProof(await draftAt(bank, userId, 'phone'));
      await countSms(bank, proof.phone, request.ip);
      return proof;
    },
    run: (tx, { language }, proof) => sendCode(tx, proof, language),
  }),
  command('POST /application/phone', {
    access: APPLICANT,
    async prepare(bank, { userId, body }) {
      const proof = phoneProof(await draftAt(bank, userId, 'phone'));
      await checkCode(bank, proof, body.code);
      return proof;
    },
    run: (tx, call, proof) =>
      afterStep(tx, call, provePhone(tx, call.userId, proof)),
  }),
  command('POST /application/consent', {
    access: APPLICANT,
    run: (tx, call) =>
      afterStep(tx, call, giveConsent(tx, call.userId, call.body.version)),
  }),
  command('POST /application/passkey-options', {
    access: ['draft'],
    secret: true,
    async run(tx, { userId, session }) {
      const { identity } = await draftAt(tx, userId, 'passkey');
      return offerRegistration(tx, session, {
        id: userId,
        name: fullName(found(identity)),
      });
    },
  }),
  command('POST /application/deposit', {
    access: APPLICANT,
    movesMoney: true,
    prepare: (bank, { userId, body, language }) =>
      openDepositPage(bank, userId, body.amountCents, language),
    run: (tx, call, deposit) =>
      afterStep(tx, call, replaceDeposit(tx, deposit)),
  }),
  command('POST /application/submit', {
    access: APPLICANT,
    run: (tx, call) => afterStep(tx, call, submitApplication(tx, call.userId)),
  }),
];
