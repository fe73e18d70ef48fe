import { z } from 'zod';
import {
  ById,
  Cents,
  Label,
  listOf,
  Month,
  QrCode,
  type RouteTable,
} from './common';

const EPC_MAX_CENTS = 999_999_999_99;

export const PaymentRequest = z.object({
  amountCents: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(EPC_MAX_CENTS)
    .optional(),
  label: Label.optional(),
});
export type PaymentRequest = z.infer<typeof PaymentRequest>;

export const BankDetails = z.object({
  holder: z.string(),
  iban: z.string(),
  bic: z.string(),
  qr: QrCode,
});
export type BankDetails = z.infer<typeof BankDetails>;

export const Statement = z.object({
  month: Month,
  openingCents: Cents,
  creditsCents: Cents,
  /** Positive. */
  debitsCents: Cents,
  closingCents: Cents,
});
export type Statement = z.infer<typeof Statement>;

export const StatementFormat = z.enum(['pdf', 'csv', 'ofx']);
export type StatementFormat = z.infer<typeof StatementFormat>;

const WhichAccount = z.object({
  account: z.enum(['current', 'savings']).default('current'),
});

export const documentRoutes = {
  'GET /receive': {
    summary: 'The IBAN, the BIC and an EPC payment QR code',
    query: PaymentRequest,
    response: BankDetails,
  },
  'GET /rib': {
    summary: 'Bank details to hand over',
    produces: ['application/pdf'],
  },
  'GET /statements': {
    summary: 'Sealed months, newest first, a year at a time',
    query: WhichAccount.extend({ cursor: Month.optional() }),
    response: listOf(Statement),
  },
  'GET /statements/:month': {
    summary: "A sealed month's statement",
    params: z.object({ month: Month }),
    query: WhichAccount.extend({ format: StatementFormat.default('pdf') }),
    produces: ['application/pdf', 'text/csv', 'application/x-ofx'],
  },
  'GET /transfers/:id/receipt': {
    summary: 'The receipt of a transfer that has left',
    params: ById,
    produces: ['application/pdf'],
  },
  'GET /me/export': {
    summary: 'Download my data',
    produces: ['application/json'],
  },
} as const satisfies RouteTable;
