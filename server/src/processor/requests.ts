import { z } from 'zod';
import {
  Amount,
  Card,
  CardSecrets,
  Day,
  Month,
  NameCheck,
  SettlementAccount,
  Tier,
  WalletChallenge,
  WalletPass,
} from '@galet/contract/api';
import { LANGUAGES } from '@galet/contract/language';

const Referenced = z.object({ reference: z.string() });
const Party = z.object({ name: z.string(), iban: z.string() });
const Done = z.object({});

/** What the bank asks of the processor. Repeating a request with the same reference is harmless. */
export const PROCESSOR_REQUESTS = {
  'card.save': {
    request: Referenced.extend({
      kind: Card.shape.kind,
      tier: Tier,
      holder: z.string(),
      deliverTo: z.string().nullable(),
      cancelled: z.boolean(),
    }),
    answer: z.object({
      cardToken: z.string(),
      last4: z.string().regex(/^\d{4}$/),
      expiresMonth: Month,
    }),
  },
  'card.reveal': {
    request: z.object({ cardToken: z.string() }),
    answer: CardSecrets,
  },
  'wallet.pass': {
    request: WalletChallenge.extend({ cardToken: z.string() }),
    answer: WalletPass,
  },
  'payout.send': {
    request: Referenced.extend({
      amountCents: Amount,
      debtor: Party,
      creditor: Party,
      label: z.string(),
    }),
    answer: z.object({ status: z.enum(['pending', 'done', 'rejected']) }),
  },
  'name.check': { request: Party, answer: NameCheck },
  'deposit.start': {
    request: Referenced.extend({
      amountCents: Amount,
      language: z.enum(LANGUAGES),
      returnUrl: z.string(),
    }),
    answer: z.object({ url: z.url({ protocol: /^https?$/ }) }),
  },
  'deposit.capture': {
    request: Referenced,
    answer: z.object({ status: z.enum(['captured', 'declined']) }),
  },
  'deposit.void': { request: Referenced, answer: Done },
  'debit.settle': {
    request: Referenced.extend({
      outcome: z.enum(['paid', 'returned', 'refunded']),
      /** An ISO 20022 return reason. */
      reason: z.string().optional(),
    }),
    answer: Done,
  },
  'report.get': {
    request: z.object({ from: Day, to: Day, cursor: z.string().optional() }),
    answer: z.object({
      lines: z.array(
        z.object({
          day: Day,
          account: SettlementAccount,
          reference: z.string(),
          amountCents: z.int(),
        }),
      ),
      nextCursor: z.string().nullable(),
    }),
  },
} as const;

export type RequestType = keyof typeof PROCESSOR_REQUESTS;
export type ProcessorRequest<Type extends RequestType> = z.infer<
  (typeof PROCESSOR_REQUESTS)[Type]['request']
>;
export type ProcessorAnswer<Type extends RequestType> = z.infer<
  (typeof PROCESSOR_REQUESTS)[Type]['answer']
>;
