import { z } from 'zod';
import { Registration, RegistrationOptions, SignedIn } from './auth';
import {
  ById,
  Empty,
  Id,
  Instant,
  QrCode,
  TypedCode,
  TypedPhone,
  type RouteTable,
} from './common';
import { Identity } from './onboarding';

const Access = z.object({
  id: Id,
  /** From the `Device-Name` header, percent-encoded, of the request that made it. */
  name: z.string(),
  createdAt: Instant,
  lastUsedAt: Instant,
  /** The one behind this request. */
  current: z.boolean(),
});

export const Security = z.object({
  passkeys: z.array(Access),
  devices: z.array(Access),
  recoveryCodeSetAt: Instant.nullable(),
  emergencyCodeSetAt: Instant.nullable(),
  /** Set while a recovery forbids a new payee, a higher limit and a phone change. */
  recoveryHoldUntil: Instant.nullable(),
  /** Set while an emergency block forbids unblocking and transfers. */
  emergencyHoldUntil: Instant.nullable(),
});
export type Security = z.infer<typeof Security>;

export const EmergencyCode = z.object({
  code: z.string(),
  /** The page where the code is typed. The QR code opens it filled in. */
  url: z.string(),
  qr: QrCode,
});
export type EmergencyCode = z.infer<typeof EmergencyCode>;

export const Recovery = z.object({
  status: z.enum(['documents', 'review', 'approved', 'refused']),
  reviewReason: z.string().nullable(),
});
export type Recovery = z.infer<typeof Recovery>;

export const CodeRecovery = z.object({
  phone: TypedPhone,
  code: TypedCode,
  recoveryCode: TypedCode,
});
export type CodeRecovery = z.infer<typeof CodeRecovery>;

export const IdentityRecovery = Identity.pick({
  firstName: true,
  lastName: true,
  birthDate: true,
  phone: true,
}).extend({ code: TypedCode });
export type IdentityRecovery = z.infer<typeof IdentityRecovery>;

export const StartedRecovery = Recovery.extend({ token: z.string() });
export type StartedRecovery = z.infer<typeof StartedRecovery>;

const WithCode = z.object({ code: TypedCode });

export const securityRoutes = {
  'GET /security': {
    summary: 'Passkeys, devices, codes and holds',
    response: Security,
  },
  'POST /security/passkey-options': {
    summary: 'Start adding a passkey',
    body: Empty,
    response: RegistrationOptions,
  },
  'POST /security/passkeys': {
    summary: 'Save the added passkey',
    body: Registration,
  },
  'DELETE /security/passkeys/:id': {
    summary: 'Revoke a passkey, and end the other sessions that it opened',
    params: ById,
  },
  'DELETE /security/devices/:id': {
    summary: 'Sign a device out',
    params: ById,
  },
  'POST /security/recovery-code': {
    summary: 'Make the recovery code, shown once. It replaces the last',
    body: Empty,
    response: z.object({ code: z.string() }),
  },
  'POST /security/emergency-code': {
    summary: 'Make the emergency code, shown once. It replaces the last',
    body: Empty,
    response: EmergencyCode,
  },
  'POST /security/emergency-sheet': {
    summary: 'The emergency code as a page to print',
    body: WithCode,
    produces: ['application/pdf'],
  },
  'POST /security/emergency-release': {
    summary: "End an emergency block's wait with the recovery code",
    body: z.object({ recoveryCode: TypedCode }),
  },
  'GET /emergency': {
    summary: 'The emergency block page',
    produces: ['text/html'],
  },
  'POST /emergency': {
    summary: 'Block the cards and end the sessions',
    body: WithCode,
  },
  'POST /recovery/phone-code': {
    summary:
      'Text a code to any number; without a calling code it is read as French',
    body: z.object({ phone: TypedPhone }),
  },
  'POST /recovery/by-code': {
    summary: 'Recover with the SMS code and the recovery code',
    body: CodeRecovery,
    response: StartedRecovery,
  },
  'POST /recovery/by-identity': {
    summary:
      'Recover with photos that staff review; send them to /kyc/documents with the token',
    body: IdentityRecovery,
    response: StartedRecovery,
  },
  'GET /recovery': { summary: 'Where the recovery stands', response: Recovery },
  'POST /recovery/passkey-options': {
    summary: 'Start making the new passkey',
    body: Empty,
    response: RegistrationOptions,
  },
  'POST /recovery/passkey': {
    summary: 'Save the new passkey, revoke the others and sign in',
    body: Registration,
    response: SignedIn,
  },
} as const satisfies RouteTable;
