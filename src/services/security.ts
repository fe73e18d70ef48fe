import { defineMutation, defineQuery } from './define';

export type Revocation = `DELETE /security/${'passkeys' | 'devices'}/:id`;

export const getSecurity = defineQuery('GET /security', ['security']);
export const startExtraPasskey = defineMutation(
  'POST /security/passkey-options',
);
export const saveExtraPasskey = defineMutation('POST /security/passkeys', [
  'security',
]);
export const revokeAccess = {
  passkeys: defineMutation<Revocation>('DELETE /security/passkeys/:id', [
    'security',
  ]),
  devices: defineMutation<Revocation>('DELETE /security/devices/:id', [
    'security',
  ]),
};
export const makeRecoveryCode = defineMutation('POST /security/recovery-code', [
  'security',
]);
export const makeEmergencyCode = defineMutation(
  'POST /security/emergency-code',
  ['security'],
);
export const downloadEmergencySheet = defineMutation(
  'POST /security/emergency-sheet',
);
export const releaseEmergencyHold = defineMutation(
  'POST /security/emergency-release',
  ['security'],
);
