import { z } from 'zod';
import { Empty, Id, type DetailRow, type RouteTable } from './common';
import type { Topic } from '../topics';

export const StaffRole = z.enum(['agent', 'reviewer', 'supervisor']);
export type StaffRole = z.infer<typeof StaffRole>;

const Encoded = z
  .string()
  .max(20_000)
  .regex(/^[\w+/=-]*$/);
const CredentialRef = z.looseObject({ id: z.string(), type: z.string() });

/** WebAuthn's request options, as JSON. */
export const AssertionOptions = z.looseObject({
  challenge: z.string(),
  rpId: z.string().optional(),
  timeout: z.number().optional(),
  userVerification: z.string().optional(),
  allowCredentials: z.array(CredentialRef).optional(),
});
export type AssertionOptions = z.infer<typeof AssertionOptions>;

/** WebAuthn's creation options, as JSON. */
export const RegistrationOptions = z.looseObject({
  challenge: z.string(),
  rp: z.object({ id: z.string().optional(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(
    z.object({ alg: z.int(), type: z.literal('public-key') }),
  ),
  excludeCredentials: z.array(CredentialRef).optional(),
});
export type RegistrationOptions = z.infer<typeof RegistrationOptions>;

const Credential = z.object({
  id: Encoded.max(1400),
  rawId: Encoded,
  type: z.literal('public-key'),
});

export const Assertion = Credential.extend({
  response: z.object({
    clientDataJSON: Encoded,
    authenticatorData: Encoded,
    signature: Encoded,
    userHandle: Encoded.nullish(),
  }),
});
export type Assertion = z.infer<typeof Assertion>;

export const Registration = Credential.extend({
  response: z.object({ clientDataJSON: Encoded, attestationObject: Encoded }),
});
export type Registration = z.infer<typeof Registration>;

export const SignedIn = z.object({
  token: z.string(),
  /** The customer's or the staff member's id. */
  userId: Id,
  role: z.enum(['applicant', 'customer', ...StaffRole.options]),
});
export type SignedIn = z.infer<typeof SignedIn>;

export interface ConfirmationWarning {
  code: string;
  message: string;
}

/** The body of a 428: the request as the server understood it, and what to sign. */
export interface ConfirmationRequest {
  code: 'confirmation_required';
  message: string;
  details: DetailRow[];
  warnings: ConfirmationWarning[];
  options: AssertionOptions;
}

/** The data of each message on `GET /events`. */
export interface LiveEvent {
  topics: Topic[];
}

export const authRoutes = {
  'POST /auth/passkey/options': {
    summary: 'Start signing in',
    body: Empty,
    response: AssertionOptions,
  },
  'POST /auth/passkey/assert': {
    summary: 'Sign in with a passkey',
    body: Assertion,
    response: SignedIn,
  },
  'POST /auth/passkey/register': {
    summary:
      'Save the first passkey of an applicant or an invited staff member',
    body: Registration,
    response: SignedIn,
  },
  'POST /auth/keep-alive': {
    summary: 'Say that the user is still touching the app',
    body: Empty,
  },
  'POST /auth/sign-out': {
    summary: 'End this session, its stream and its push token',
    body: Empty,
  },
  'GET /events': {
    summary:
      'Server-sent events that name what changed. The stream closes when its session ends, and never keeps it alive',
    produces: ['text/event-stream'],
  },
} as const satisfies RouteTable;
