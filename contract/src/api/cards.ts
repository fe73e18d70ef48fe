import { z } from 'zod';
import { LIMIT_KINDS } from '../plans';
import {
  Amount,
  AmountOrZero,
  ById,
  Cents,
  Currency,
  Empty,
  Id,
  Instant,
  listOf,
  Tier,
  TypedCode,
  namesAField,
  type RouteTable,
} from './common';
import { Failure } from './transactions';

export const LimitUsage = z.object({
  usedCents: Cents,
  ceilingCents: Cents,
  /** What can still be spent, under both this card's limit and the ceiling on all cards. */
  roomCents: Cents,
  /** The oldest payment in the window, and when it stops counting. */
  nextRelease: z.object({ amountCents: Cents, at: Instant }).nullable(),
});
export type LimitUsage = z.infer<typeof LimitUsage>;

export const Card = z.object({
  id: Id,
  accountId: Id,
  kind: z.enum(['virtual', 'physical']),
  tier: Tier,
  holder: z.string(),
  /** Empty while the card is in the post and, like `expiry`, until the processor has numbered it. */
  last4: z.string(),
  /** MM/YY */
  expiry: z.string(),
  status: z.enum(['active', 'blocked', 'ordered', 'cancelled']),
  walletTokenized: z.boolean(),
  paymentLimitCents: Cents,
  withdrawalLimitCents: Cents,
  online: z.boolean(),
  contactless: z.boolean(),
  abroad: z.boolean(),
  usage: z.object({ payment: LimitUsage, withdrawal: LimitUsage }),
});
export type Card = z.infer<typeof Card>;

export const CardChange = z
  .object({
    status: z.enum(['active', 'blocked']),
    paymentLimitCents: AmountOrZero,
    withdrawalLimitCents: AmountOrZero,
    online: z.boolean(),
    contactless: z.boolean(),
    abroad: z.boolean(),
  })
  .partial()
  .refine(namesAField);
export type CardChange = z.infer<typeof CardChange>;

export const CardSecrets = z.object({
  number: z.string(),
  expiry: z.string(),
  code: z.string(),
});
export type CardSecrets = z.infer<typeof CardSecrets>;

const Base64 = z.base64().max(10_000);
export const WalletChallenge = z.object({
  certificates: z.array(Base64).min(1).max(5),
  nonce: Base64,
  nonceSignature: Base64,
});
export type WalletChallenge = z.infer<typeof WalletChallenge>;

export const WalletPass = z.object({
  encryptedPassData: Base64,
  activationData: Base64,
  ephemeralPublicKey: Base64,
});
export type WalletPass = z.infer<typeof WalletPass>;

export const PaymentQuestion = z.object({
  /** In the currency's minor units. */
  amount: z.coerce.number<number>().pipe(Amount),
  currency: Currency.default('EUR'),
  kind: z.enum(LIMIT_KINDS).default('payment'),
  channel: z.enum(['chip', 'contactless', 'online']).default('chip'),
});
export type PaymentQuestion = z.infer<typeof PaymentQuestion>;

export const PaymentCheck = z.object({
  approved: z.boolean(),
  euroCents: Cents,
  feeCents: Cents,
  totalCents: Cents,
  fxRate: z.number().nullable(),
  /** What stands in the way, and when it clears if time alone will do it. */
  obstacle: Failure.extend({ clearsAt: Instant.nullable() }).nullable(),
});
export type PaymentCheck = z.infer<typeof PaymentCheck>;

export const CurrencyName = z.object({ code: z.string(), name: z.string() });
export type CurrencyName = z.infer<typeof CurrencyName>;

export const cardRoutes = {
  'GET /cards': { summary: 'Cards in use or on order', response: listOf(Card) },
  'POST /cards': {
    summary: 'Order the physical card',
    body: Empty,
    response: Card,
  },
  'PATCH /cards/:id': {
    summary:
      'Block, unblock, set limits and switches. Whatever loosens the card needs the passkey',
    params: ById,
    body: CardChange,
    response: Card,
  },
  'POST /cards/:id/details': {
    summary: 'Fetch the number and the code from the processor',
    params: ById,
    body: Empty,
    response: CardSecrets,
  },
  'POST /cards/:id/activation': {
    summary: 'Activate a physical card',
    params: ById,
    body: z.object({ last4: TypedCode }),
    response: Card,
  },
  'POST /cards/:id/replacement': {
    summary:
      'Cancel a lost or stolen card for good, and get a new one of its kind',
    params: ById,
    body: z.object({ reason: z.enum(['lost', 'stolen']) }),
    response: Card,
  },
  'POST /cards/:id/wallet': {
    summary: 'Allow the card into a phone wallet for the next few minutes',
    params: ById,
    body: Empty,
    response: Card,
  },
  'POST /cards/:id/wallet/pass': {
    summary: "Answer Apple Wallet's challenge for a card just allowed",
    params: ById,
    body: WalletChallenge,
    response: WalletPass,
  },
  'GET /cards/:id/payment-check': {
    summary: 'Will it go through? A dry run of the rule that authorises',
    params: ById,
    query: PaymentQuestion,
    response: PaymentCheck,
  },
  'GET /currencies': {
    summary: 'The euro, then each currency that has a fresh rate',
    response: listOf(CurrencyName),
  },
} as const satisfies RouteTable;
