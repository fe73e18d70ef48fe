import type { DirectDebit, Mandate } from '@galet/contract/api';

export type ReturnReason =
  | 'refused'
  | 'creditor_blocked'
  | 'over_cap'
  | 'insufficient_funds'
  | 'account_closed';

export interface DebitRow extends Pick<
  DirectDebit,
  'id' | 'mandateId' | 'amountCents' | 'label' | 'dueOn' | 'status'
> {
  customerId: string;
  transactionId: string | null;
  /** The id of the processor's event that announced it. */
  reference: string;
  returnReason: ReturnReason | null;
  runAt: Date | null;
}

export interface DebitTables {
  mandates: Mandate & { customerId: string };
  debits: DebitRow;
}
