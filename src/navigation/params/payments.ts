import type { NewTransfer } from '@galet/contract/api';

type WantedTransfer = Partial<
  Pick<NewTransfer, 'payeeId' | 'amountCents' | 'label' | 'mode'>
>;

export type PaymentsParams = {
  Payees: undefined;
  Payee: { id: string };
  AddPayee: { forTransfer: true } | undefined;
  Transfer: WantedTransfer | undefined;
  TransferDetail: { id: string };
  Upcoming: undefined;
  Debits: undefined;
  Mandate: { id: string };
  DebitDetail: { id: string };
  Receive: undefined;
  Statements: undefined;
  Security: undefined;
  RecoveryCode: undefined;
  EmergencyCode: undefined;
  ChangePhone: undefined;
  ChangeAddress: undefined;
  Recovery: undefined;
};
