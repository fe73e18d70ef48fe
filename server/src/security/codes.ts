import type { EmergencyCode } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { raiseAlerts } from '../alerts/raise';
import { digestPrintedCode, newPrintedCode } from '../auth/secrets';
import { endAllSessions } from '../auth/sessions';
import type { Reader, Tx } from '../bank';
import { blockAllCards } from '../cards/controls';
import { customerOf, updateCustomer } from '../customers/customers';
import { qrCode } from '../documents/formats/qrCode';
import { openBooks } from '../ledger/Books';
import { stopRecoveries } from '../recovery/recovery';
import { warnBySms } from '../sms/texts';
import { en, fr } from '../text/words';
import { after } from '../time/clock';
import { releaseHeldTransfers } from '../transfers/orders';
import { alertOfChange } from './access';
import { refuse } from './refusals';

export async function renewRecoveryCode(
  tx: Tx,
  customerId: string,
): Promise<{ code: string }> {
  const code = newPrintedCode();
  await updateCustomer(tx, customerId, {
    recoveryCodeHash: digestPrintedCode(code),
    recoveryCodeSetAt: tx.now,
  });
  await stopRecoveries(tx, customerId);
  await alertOfChange(tx, customerId, 'recovery_code_set', {
    en: 'A new recovery code was made.',
    fr: 'Un nouveau code de récupération a été créé.',
  });
  return { code };
}

/** The QR code carries the code after a #, which browsers send to no server and no log. */
function presentEmergencyCode(
  { settings }: Reader,
  code: string,
): EmergencyCode {
  const url = new URL('/emergency', settings.publicUrl).href;
  return { code, url, qr: qrCode(`${url}#${code}`) };
}

export async function renewEmergencyCode(
  tx: Tx,
  customerId: string,
): Promise<EmergencyCode> {
  const code = newPrintedCode();
  await updateCustomer(tx, customerId, {
    emergencyCodeHash: digestPrintedCode(code),
    emergencyCodeSetAt: tx.now,
  });
  await alertOfChange(tx, customerId, 'emergency_code_set', {
    en: 'A new emergency code was made.',
    fr: 'Un nouveau code d’urgence a été créé.',
  });
  return presentEmergencyCode(tx, code);
}

/** Only its digest is kept, so the app hands the code back to have it printed. */
export async function ownEmergencyCode(
  reader: Reader,
  customerId: string,
  code: string,
): Promise<EmergencyCode> {
  if (
    (await customerOf(reader, customerId)).emergencyCodeHash !==
    digestPrintedCode(code)
  ) {
    throw refuse('wrong_emergency_code');
  }
  return presentEmergencyCode(reader, code);
}

export async function blockInEmergency(tx: Tx, code: string): Promise<void> {
  const customer = await tx.db
    .selectFrom('customers')
    .select(['id', 'emergencyHoldUntil'])
    .where('emergencyCodeHash', '=', digestPrintedCode(code))
    .executeTakeFirst();
  if (!customer) {
    throw refuse('wrong_emergency_code');
  }
  const until = after(tx.now, { hours: TERMS.emergencyHoldHours });
  await openBooks(tx, [customer.id]);
  await updateCustomer(tx, customer.id, { emergencyHoldUntil: until });
  await blockAllCards(tx, customer.id);
  await endAllSessions(tx, customer.id);
  await stopRecoveries(tx, customer.id);
  if (!customer.emergencyHoldUntil || customer.emergencyHoldUntil <= tx.now) {
    await warnBySms(tx, customer.id, {
      en: 'Your Galet emergency code was used. Your cards are blocked and your devices signed out.',
      fr: 'Votre code d’urgence Galet a été utilisé. Vos cartes sont bloquées et vos appareils déconnectés.',
    });
  }
  await raiseAlerts(tx, {
    customerId: customer.id,
    type: 'emergency_block',
    link: { to: 'security' },
    en: `Your emergency code blocked your cards. Unblocking and transfers wait until ${en.moment(until)}, or for your recovery code.`,
    fr: `Votre code d’urgence a bloqué vos cartes. Déblocage et virements attendront le ${fr.moment(until)}, ou votre code de récupération.`,
  });
}

export async function endEmergencyHold(
  tx: Tx,
  customerId: string,
): Promise<void> {
  await updateCustomer(tx, customerId, { emergencyHoldUntil: null });
  await releaseHeldTransfers(tx, customerId);
  tx.announce(customerId, 'security');
}

export async function releaseWithRecoveryCode(
  tx: Tx,
  customerId: string,
  recoveryCode: string,
): Promise<void> {
  await openBooks(tx, [customerId]);
  if (
    (await customerOf(tx, customerId)).recoveryCodeHash !==
    digestPrintedCode(recoveryCode)
  ) {
    throw refuse('wrong_recovery_code');
  }
  await endEmergencyHold(tx, customerId);
}
