import { defineMutation, defineQuery } from './define';

const AS_APPLICANT = { caller: 'draft' } as const;
const AS_ANYONE = { caller: 'nobody' } as const;

export const getConsent = defineQuery('GET /consent', [], AS_ANYONE);
export const getApplication = defineQuery(
  'GET /application',
  ['application'],
  AS_APPLICANT,
);
export const startApplication = defineMutation(
  'POST /applications',
  [],
  AS_ANYONE,
);
export const changeTier = defineMutation(
  'PATCH /application',
  [],
  AS_APPLICANT,
);
export const saveIdentity = defineMutation(
  'PUT /application/identity',
  [],
  AS_APPLICANT,
);
export const resendPhoneCode = defineMutation(
  'POST /application/phone-code',
  [],
  AS_APPLICANT,
);
export const provePhone = defineMutation(
  'POST /application/phone',
  [],
  AS_APPLICANT,
);
export const giveConsent = defineMutation(
  'POST /application/consent',
  [],
  AS_APPLICANT,
);
export const startFirstPasskey = defineMutation(
  'POST /application/passkey-options',
  [],
  AS_APPLICANT,
);
export const saveFirstPasskey = defineMutation(
  'POST /auth/passkey/register',
  [],
  AS_APPLICANT,
);
export const startDeposit = defineMutation(
  'POST /application/deposit',
  [],
  AS_APPLICANT,
);
export const submitApplication = defineMutation(
  'POST /application/submit',
  [],
  AS_APPLICANT,
);
