export type PaymentsParams = {
  Payees: undefined;
  Transfer:
    { payeeId?: string; amountCents?: number; label?: string } | undefined;
  TransferDetail: { id: string };
  Upcoming: undefined;
  Debits: undefined;
  DebitDetail: { id: string };
  Receive: undefined;
  Statements: undefined;
  Security: undefined;
  ChangePhone: undefined;
  ChangeAddress: undefined;
  Recovery: undefined;
};
