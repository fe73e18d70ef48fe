import { z } from 'zod';
import { RegistrationOptions, StaffRole } from './auth';
import {
  ById,
  Cents,
  Day,
  Empty,
  Id,
  Instant,
  listOf,
  Name,
  Paging,
  type RouteTable,
} from './common';

export const StaffMember = z.object({
  id: Id,
  name: z.string(),
  role: StaffRole,
  status: z.enum(['invited', 'active']),
  createdAt: Instant,
});
export type StaffMember = z.infer<typeof StaffMember>;

export const NewStaffMember = z.object({ name: Name, role: StaffRole });
export type NewStaffMember = z.infer<typeof NewStaffMember>;

export const Invitation = z.object({
  /** The console's address, ending in `#invitation=<token>`. */
  url: z.string(),
  expiresAt: Instant,
});
export type Invitation = z.infer<typeof Invitation>;

export const StaffAction = z.enum([
  'view_review',
  'view_document',
  'view_thread',
  'view_customer',
  'approve',
  'ask_again',
  'refuse',
  'claim_thread',
  'reply',
  'note',
  'close_thread',
  'block_card',
  'add_saved_reply',
  'remove_saved_reply',
  'add_closure',
  'remove_closure',
  'invite_staff',
  'remove_staff',
]);
export type StaffAction = z.infer<typeof StaffAction>;

export const StaffLogEntry = z.object({
  id: Id,
  at: Instant,
  staffName: z.string(),
  action: StaffAction,
  /** The customer or colleague concerned. */
  subjectName: z.string().nullable(),
});
export type StaffLogEntry = z.infer<typeof StaffLogEntry>;

export const SettlementAccount = z.enum([
  'card_settlement',
  'sepa_settlement',
  'deposit_settlement',
]);
export type SettlementAccount = z.infer<typeof SettlementAccount>;

export const Reconciliation = z.object({
  /** The last day compared with the processor's report. */
  checkedThrough: Day.nullable(),
  differences: z.array(
    z.object({
      day: Day,
      account: SettlementAccount,
      reference: z.string(),
      oursCents: Cents,
      theirsCents: Cents,
    }),
  ),
  stuckTransfers: z.array(
    z.object({ id: Id, amountCents: Cents, sentAt: Instant }),
  ),
});
export type Reconciliation = z.infer<typeof Reconciliation>;

export const staffRoutes = {
  'POST /staff/passkey-options': {
    summary:
      "With an invitation's token: start making the passkey, then call /auth/passkey/register",
    body: Empty,
    response: RegistrationOptions,
  },
  'GET /staff/me': {
    summary: 'Who is signed in, or invited',
    response: StaffMember,
  },
  'GET /staff/members': { summary: 'The team', response: listOf(StaffMember) },
  'POST /staff/members': {
    summary: 'Invite a colleague',
    body: NewStaffMember,
    response: Invitation,
  },
  'DELETE /staff/members/:id': { summary: 'Remove a colleague', params: ById },
  'GET /staff/log': {
    summary: 'What staff saw and did, newest first',
    query: Paging,
    response: listOf(StaffLogEntry),
  },
  'GET /staff/reconciliation': {
    summary: "Differences with the processor's reports, and stuck transfers",
    response: Reconciliation,
  },
} as const satisfies RouteTable;
