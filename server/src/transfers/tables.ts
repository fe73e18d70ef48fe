import type { NameCheck, Transfer } from '@galet/contract/api';

export type TransferFailure =
  'insufficient_funds' | 'no_such_account' | 'rejected';

export interface PayeeRow {
  id: string;
  customerId: string;
  iban: string;
  name: string;
  nickname: string | null;
  nameCheck: NameCheck;
  cappedSince: Date;
  cappedUntil: Date;
  capUsedCents: number;
  usedAt: Date;
  deleted: boolean;
}

export interface TransferRow extends Pick<
  Transfer,
  | 'id'
  | 'payeeId'
  | 'orderId'
  | 'payeeName'
  | 'iban'
  | 'amountCents'
  | 'label'
  | 'mode'
  | 'recurrence'
  | 'executeOn'
  | 'endDate'
  | 'status'
> {
  customerId: string;
  accountId: string;
  transactionId: string | null;
  /** The day of the month that a standing order returns to after a short month. */
  anchorDay: number;
  failure: TransferFailure | null;
  acceptedWarnings: string[];
  createdAt: Date;
  sentAt: Date | null;
  warnAt: Date | null;
  runAt: Date | null;
  askAt: Date | null;
}

export interface TransferTables {
  payees: PayeeRow;
  transfers: TransferRow;
}
