import { z } from 'zod';
import {
  Amount,
  AmountOrZero,
  AssertionOptions,
  Country,
  Currency,
  Day,
  Id,
  Instant,
  Label,
  Name,
  NewPayee,
  RegistrationOptions,
  StaffRole,
  Tier,
  type Card,
  type KycStatus,
} from '@galet/contract/api';
import type { PlanCode } from '@galet/contract/plans';

export const NewCustomer = z.object({
  firstName: Name.default('Alex'),
  lastName: Name.default('Martin'),
  plan: Tier.default('basic'),
  balanceCents: AmountOrZero.default(0),
  payees: z.array(NewPayee).default([]),
});
export type NewCustomer = z.input<typeof NewCustomer>;

export interface OpenedCustomer {
  id: string;
  iban: string;
  cardId: string;
}

/** Someone whose software passkey the sandbox holds, or an applicant. */
export interface ListedCustomer {
  id: string;
  name: string;
  plan: PlanCode;
  kycStatus: KycStatus;
  iban: string | null;
  cards: Pick<Card, 'id' | 'kind' | 'last4'>[];
}

export const PasskeyToMake = z.object({ options: RegistrationOptions });

export const PasskeyToUse = z.object({
  options: AssertionOptions,
  /** Whose passkey signs in; by default the last one made. A confirmation names its own. */
  userId: Id.optional(),
  wrongSignature: z.boolean().default(false),
});
export type PasskeyToUse = z.input<typeof PasskeyToUse>;

export const StaffToSignIn = z.object({
  role: StaffRole.default('supervisor'),
  name: Name.optional(),
});
export type StaffToSignIn = z.input<typeof StaffToSignIn>;

export const CardEvent = z.object({
  type: z.enum([
    'authorization',
    'increment',
    'capture',
    'reversal',
    'refund',
    'purchase',
  ]),
  cardId: Id,
  /** In the currency's minor units. A reversal without one reverses all that is left. */
  amount: AmountOrZero.optional(),
  currency: Currency.default('EUR'),
  merchant: Name.default('Shop'),
  mcc: z.coerce
    .string<string | number>()
    .regex(/^\d{1,4}$/)
    .default('5999'),
  paymentId: z.string().min(1).max(100).optional(),
  final: z.boolean().default(true),
  euroCents: AmountOrZero.optional(),
  channel: z.enum(['chip', 'contactless', 'online']).default('chip'),
  country: Country.optional(),
  preauthorization: z.boolean().optional(),
});
export type CardEvent = z.input<typeof CardEvent>;

export interface CardEventAnswer {
  paymentId: string;
  approved: boolean;
  reason?: string;
}

export const Credit = z.object({
  iban: z.string(),
  amountCents: Amount,
  name: Name,
  label: Label.default(''),
});
export type Credit = z.input<typeof Credit>;

export const Debit = Credit.extend({
  /** Three days ahead by default. */
  dueOn: Day.optional(),
  mandate: Name.optional(),
});
export type Debit = z.input<typeof Debit>;

export const ClockMove = z.object({ now: Instant });

export const Behaviour = z
  .object({
    /** What other banks do with a transfer: `silent` accepts it and never says so unasked. */
    payouts: z.enum(['accept', 'reject', 'silent', 'down']),
    /** Holders at other banks, by IBAN. An IBAN that is not here matches any name. */
    holders: z.record(z.string(), z.string().nullable()),
  })
  .partial();
export type Behaviour = z.infer<typeof Behaviour>;

export interface SentSms {
  to: string;
  text: string;
  sentAt: string;
}
