import { z } from 'zod';
import { LANGUAGES } from '../language';
import {
  Blocker,
  Cents,
  Day,
  Empty,
  Id,
  Instant,
  TypedCode,
  TypedPhone,
  type RouteTable,
} from './common';
import { Identity, KycStatus, Residence } from './onboarding';
import { Home } from './transactions';

export const User = Identity.extend({
  id: Id,
  /** The latest passkey, as `GET /security` lists it. */
  passkeyId: Id.nullable(),
  /** The phone in groups, for people to read. */
  displayPhone: z.string(),
  /** The residence on one line. */
  address: z.string(),
  language: z.enum(LANGUAGES),
  kycStatus: KycStatus,
  createdAt: Instant,
  deletionRequestedAt: Instant.nullable(),
});
export type User = z.infer<typeof User>;

export const Closing = z.object({
  status: Home.shape.status,
  /** What a closing waits for, or would wait for. */
  blockers: z.array(Blocker),
  /** What would be sent to the payee today, savings and interest included. */
  payoutCents: Cents,
  payeeName: z.string().nullable(),
  closedOn: Day.nullable(),
});
export type Closing = z.infer<typeof Closing>;

export const Deletion = z.object({
  blockers: z.array(Blocker),
  requestedAt: Instant.nullable(),
  /** Known once the account is closed. */
  erasureOn: Day.nullable(),
});
export type Deletion = z.infer<typeof Deletion>;

export const profileRoutes = {
  'GET /me': { summary: 'Personal details', response: User },
  'PATCH /me': {
    summary: 'Set the language of notifications and texts',
    body: User.pick({ language: true }),
    response: User,
  },
  'PUT /me/address': {
    summary: 'Change the address',
    body: Residence,
    response: User,
  },
  'POST /me/phone-code': {
    summary: 'Text a code to a new number',
    body: z.object({ phone: TypedPhone }),
  },
  'PUT /me/phone': {
    summary: 'Change the phone number',
    body: z.object({ phone: TypedPhone, code: TypedCode }),
    response: User,
  },
  'GET /me/closing': {
    summary: 'What closing would do, or where it stands',
    response: Closing,
  },
  'POST /me/closing': {
    summary: 'Close the accounts. A payee is needed when money is left',
    body: z.object({ payeeId: Id.optional() }),
    response: Closing,
  },
  'DELETE /me/closing': {
    summary: 'Withdraw a closing that waits',
    response: Closing,
  },
  'GET /me/deletion': {
    summary: 'What stands in the way of deletion',
    response: Deletion,
  },
  'POST /me/deletion': {
    summary: 'Request data deletion',
    body: Empty,
    response: Deletion,
  },
} as const satisfies RouteTable;
