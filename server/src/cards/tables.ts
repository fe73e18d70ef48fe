import type { Generated, Selectable } from 'kysely';
import type { Card, DeclineReason } from '@galet/contract/api';
import type { LimitKind } from '@galet/contract/plans';
import type { Rate } from '../exchange/rateSource';

/** Running totals and a flag that only rises: the order of a payment's events cannot change where it ends. */
export interface Payment {
  id: string;
  cardId: string;
  customerId: string;
  transactionId: string | null;
  countsUntil: Date;
  expiresAt: Date | null;
  authorizedAmount: number;
  authorizedCents: number;
  reversedAmount: number;
  capturedAmount: number;
  capturedCents: number;
  refundedAmount: number;
  refundedFeeCents: number;
  roundedCents: number;
  heldCents: number;
  countedCents: number;
  feeBps: number;
  holdDays: number;
  closed: boolean;
  limitKind: LimitKind;
  currency: string;
  decision: DeclineReason | 'approved' | null;
}

export interface CardTables {
  cards: {
    id: string;
    customerId: string;
    kind: Card['kind'];
    status: Card['status'];
    token: string | null;
    last4: Generated<string>;
    expiresMonth: string | null;
    paymentLimitCents: number;
    withdrawalLimitCents: number;
    paymentUsedCents: Generated<number>;
    withdrawalUsedCents: Generated<number>;
    usageAt: Date;
    online: Generated<boolean>;
    contactless: Generated<boolean>;
    abroad: Generated<boolean>;
    walletTokenized: Generated<boolean>;
    walletChangedAt: Date | null;
    walletAllowedUntil: Date | null;
  };
  cardPayments: Payment;
  exchangeRates: Rate;
}

export type CardRow = Selectable<CardTables['cards']>;
