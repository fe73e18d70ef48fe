import type { AppThunk } from '../store/types';
import { defineMutation, defineQuery } from './define';

const AS_ANYONE = { caller: 'nobody' } as const;
const AS_RECOVERING = { caller: 'recovery' } as const;

export const recoverByCode = defineMutation(
  'POST /recovery/by-code',
  [],
  AS_ANYONE,
);
export const recoverByIdentity = defineMutation(
  'POST /recovery/by-identity',
  [],
  AS_ANYONE,
);
export const getRecovery = defineQuery(
  'GET /recovery',
  ['application'],
  AS_RECOVERING,
);
export const startRecoveryPasskey = defineMutation(
  'POST /recovery/passkey-options',
  [],
  AS_RECOVERING,
);
export const saveRecoveryPasskey = defineMutation(
  'POST /recovery/passkey',
  [],
  AS_RECOVERING,
);

export function emergencyPageUrl(): AppThunk<string> {
  return (_dispatch, _getState, { api }) => `${api.baseUrl}/emergency`;
}
