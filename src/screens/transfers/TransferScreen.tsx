import { useState, type ReactNode } from 'react';
import type { Transfer } from '@galet/contract/api';
import { AwaitingVerdict } from '../../components/transfers/AwaitingVerdict';
import { TransferComposer } from '../../components/transfers/TransferComposer';
import { TransferResult } from '../../components/transfers/TransferResult';
import { useTransferInDoubt } from '../../hooks/transfers/useTransferInDoubt';
import type { ScreenProps } from '../../navigation/types';

export function TransferScreen({ route }: ScreenProps<'Transfer'>): ReactNode {
  const doubt = useTransferInDoubt();
  const [sent, setSent] = useState<Transfer>();

  if (sent) {
    return <TransferResult sent={sent} />;
  }
  return doubt.isClear ? (
    <TransferComposer wanted={route.params} onSent={setSent} />
  ) : (
    <AwaitingVerdict doubt={doubt} />
  );
}
