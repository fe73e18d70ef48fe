import { z } from 'zod';
import {
  Amount,
  AmountOrZero,
  Country,
  Currency,
  Day,
  Id,
  Instant,
  Label,
  line,
} from '@galet/contract/api';

const Reference = z.string().regex(/^[\x20-\x7e]{1,100}$/);
const PartyName = line(140).min(1);
const Event = z.object({ id: Reference });
const CardEvent = Event.extend({ cardToken: Reference });

const PaymentEvent = CardEvent.extend({
  type: z.enum([
    'card.authorization',
    'card.increment',
    'card.capture',
    'card.reversal',
    'card.refund',
  ]),
  paymentId: Reference,
  /** In the currency's minor units. */
  amount: AmountOrZero,
  currency: Currency,
  /** What the processor settles for that amount. */
  euroCents: AmountOrZero,
  merchant: PartyName,
  mcc: z.string().regex(/^\d{4}$/),
  country: Country,
  channel: z.enum(['chip', 'contactless', 'online']),
  preauthorization: z.boolean().optional(),
  /** On a capture or a reversal: nothing more is coming, so what is still held is freed. */
  final: z.boolean().optional(),
});
export type PaymentEvent = z.infer<typeof PaymentEvent>;

/** What the processor tells or asks the bank. An id is applied once, and always gets its first answer. */
export const ProcessorEvent = z.discriminatedUnion('type', [
  PaymentEvent,
  CardEvent.extend({ type: z.literal('wallet.request') }),
  CardEvent.extend({
    type: z.literal('wallet.status'),
    tokenized: z.boolean(),
    at: Instant,
  }),
  Event.extend({
    type: z.literal('credit'),
    iban: Reference,
    amountCents: Amount,
    name: PartyName,
    label: Label,
  }),
  Event.extend({
    type: z.literal('payout.status'),
    reference: Id,
    status: z.enum(['done', 'rejected']),
  }),
  Event.extend({
    type: z.literal('deposit.status'),
    reference: Id,
    status: z.enum(['authorized', 'declined']),
  }),
  Event.extend({
    type: z.literal('debit.announced'),
    iban: Reference,
    amountCents: Amount,
    dueOn: Day,
    label: Label,
    creditorId: Reference,
    creditorName: PartyName,
    mandate: Reference,
  }),
]);
export type ProcessorEvent = z.infer<typeof ProcessorEvent>;
export type EventOf<Type extends ProcessorEvent['type']> = Extract<
  ProcessorEvent,
  { type: Type }
>;

/** Why an event was turned down, or null when it was approved. */
export type Verdict = string | null;

export const EventAnswer = z.object({
  approved: z.boolean(),
  reason: z.string().optional(),
});
export type EventAnswer = z.infer<typeof EventAnswer>;
