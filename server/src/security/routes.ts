import { offerRegistration } from '../auth/passkeys';
import { fullName } from '../customers/customers';
import { requireNoHold } from '../customers/holds';
import { transact } from '../db/transaction';
import { emergencyPdf } from '../documents/formats/emergencyPdf';
import { CUSTOMER } from '../http/access';
import { command } from '../http/command';
import { deviceNameOf } from '../http/headers';
import { countUse } from '../http/rates';
import { publicRoute, query, type Route } from '../http/route';
import {
  addPasskey,
  checkPasskeyAddition,
  checkPasskeyRemoval,
  removePasskey,
  securityOf,
  signOutDevice,
} from './access';
import {
  blockInEmergency,
  ownEmergencyCode,
  releaseWithRecoveryCode,
  renewEmergencyCode,
  renewRecoveryCode,
} from './codes';
import { emergencyPage } from './emergencyPage';

export const securityRoutes: Route[] = [
  query('GET /security', {
    access: CUSTOMER,
    run: (bank, { session }) => securityOf(bank, session),
  }),
  command('POST /security/passkey-options', {
    access: CUSTOMER,
    secret: true,
    check: (tx, { userId }) => checkPasskeyAddition(tx, userId),
    passkey: () => ({ en: 'Add a passkey', fr: 'Ajouter une clé d’accès' }),
    run: (tx, { session }, { id, identity }) =>
      offerRegistration(tx, session, { id, name: fullName(identity) }),
  }),
  command('POST /security/passkeys', {
    access: CUSTOMER,
    run: (tx, { session, body, request }) =>
      addPasskey(tx, session, body, deviceNameOf(request)),
  }),
  command('DELETE /security/passkeys/:id', {
    access: CUSTOMER,
    owns: 'passkeys',
    check: (tx, { userId, params }) =>
      checkPasskeyRemoval(tx, userId, params.id),
    passkey: ({ name }) => ({
      en: `Remove the passkey made on ${name}`,
      fr: `Supprimer la clé d’accès créée sur ${name}`,
    }),
    run: (tx, { session }, passkey) => removePasskey(tx, session, passkey),
  }),
  command('DELETE /security/devices/:id', {
    access: CUSTOMER,
    owns: 'sessions',
    run: (tx, { session, params }) => signOutDevice(tx, session, params.id),
  }),
  command('POST /security/recovery-code', {
    access: CUSTOMER,
    secret: true,
    // A new code would lift the emergency hold for whoever holds the phone.
    check: (tx, { userId }) => requireNoHold(tx, userId, 'emergency'),
    passkey: () => ({
      en: 'Make a recovery code',
      fr: 'Créer un code de récupération',
    }),
    run: (tx, { userId }) => renewRecoveryCode(tx, userId),
  }),
  command('POST /security/emergency-code', {
    access: CUSTOMER,
    secret: true,
    passkey: () => ({
      en: 'Make an emergency code',
      fr: 'Créer un code d’urgence',
    }),
    run: (tx, { userId }) => renewEmergencyCode(tx, userId),
  }),
  query('POST /security/emergency-sheet', {
    access: CUSTOMER,
    run: async (bank, { userId, body, language }) => ({
      type: 'application/pdf',
      name: 'galet-sos.pdf',
      content: emergencyPdf(
        await ownEmergencyCode(bank, userId, body.code),
        language,
      ),
    }),
  }),
  command('POST /security/emergency-release', {
    access: CUSTOMER,
    prepare: (bank, { userId }) =>
      countUse(bank, 'codeGuessesByCaller', userId),
    run: (tx, { userId, body }) =>
      releaseWithRecoveryCode(tx, userId, body.recoveryCode),
  }),
  publicRoute('GET /emergency', (_, { language }) => emergencyPage(language)),
  publicRoute('POST /emergency', (bank, { body }) =>
    transact(bank, tx => blockInEmergency(tx, body.code)),
  ),
];
