import type {
  Registration,
  RegistrationOptions,
  SignedIn,
} from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { raiseAlerts } from '../alerts/raise';
import { offerRegistration, registerPasskey } from '../auth/passkeys';
import { revokeAllAccess, startSession, type Session } from '../auth/sessions';
import type { Tx } from '../bank';
import { amendIdentity } from '../customers/contactDetails';
import { customerOf, fullName, updateCustomer } from '../customers/customers';
import { anyOf } from '../db/bulk';
import { dueWork } from '../due/dueWork';
import { found } from '../http/refusals';
import { endEmergencyHold } from '../security/codes';
import { warnBySms } from '../sms/texts';
import { en, fr } from '../text/words';
import { after } from '../time/clock';
import { advance, recoveryRowOf, stopRecoveries } from './recovery';
import { refuse } from './refusals';

export async function offerNewPasskey(
  tx: Tx,
  session: Session,
): Promise<RegistrationOptions> {
  const { customerId } = await recoveryRowOf(tx, session.loginId);
  if (!customerId) {
    throw refuse('wrong_recovery_step');
  }
  const { identity } = await customerOf(tx, customerId);
  return offerRegistration(tx, session, {
    id: customerId,
    name: fullName(identity),
  });
}

/** The finished recovery and its photos stay on file until the customer is erased. */
export async function finishRecovery(
  tx: Tx,
  session: Session,
  registration: Registration,
  deviceName: string,
): Promise<SignedIn> {
  const { claim, ...recovery } = await advance(
    tx,
    session.loginId,
    'approved',
    { purgeAt: null },
  );
  const customerId = found(recovery.customerId);
  const holdUntil = after(tx.now, { hours: TERMS.recoveryHoldHours });

  await warnBySms(tx, customerId, {
    en: 'Your Galet account was recovered on a new phone. If this was not you, recover it with your ID from the app’s first screen.',
    fr: 'Votre compte Galet a été récupéré sur un nouveau téléphone. Si ce n’était pas vous, récupérez-le avec votre pièce d’identité depuis l’écran d’accueil.',
  });
  await amendIdentity(tx, customerId, claim ? { phone: claim.phone } : {});
  await updateCustomer(tx, customerId, {
    recoveryHoldUntil: holdUntil,
    // Whoever took the passkey may have made these codes.
    recoveryCodeHash: null,
    recoveryCodeSetAt: null,
    emergencyCodeHash: null,
    emergencyCodeSetAt: null,
  });
  if (!claim) {
    await endEmergencyHold(tx, customerId);
  }
  await revokeAllAccess(tx, customerId);
  const passkeyId = await registerPasskey(tx, session, registration, {
    loginId: customerId,
    name: deviceName,
  });
  await stopRecoveries(tx, customerId);
  await raiseAlerts(tx, {
    customerId,
    type: 'account_recovered',
    link: { to: 'security' },
    en: `Your old passkeys and codes no longer work: make new codes. New payees, higher limits and a phone change wait until ${en.moment(holdUntil)}.`,
    fr: `Vos anciennes clés d’accès et vos codes ne sont plus valables : créez de nouveaux codes. Nouveaux bénéficiaires, hausses de plafond et changement de numéro attendront le ${fr.moment(holdUntil)}.`,
  });
  return startSession(tx, customerId, passkeyId, deviceName);
}

export const purgeStaleRecoveries = dueWork(
  'recoveries',
  'purgeAt',
  async ({ db }, ids) => {
    const stale = await db
      .deleteFrom('recoveries')
      .where('id', '=', anyOf(ids))
      .where('purgeAt', 'is not', null)
      .returning('id')
      .execute();
    await db
      .deleteFrom('logins')
      .where('id', '=', anyOf(stale.map(({ id }) => id)))
      .execute();
  },
);
