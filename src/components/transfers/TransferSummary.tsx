import type { ReactNode } from 'react';
import type { Transfer } from '@galet/contract/api';
import { Appear } from '../common/Appear';
import { TransferActions } from './TransferActions';
import { TransferFacts } from './TransferFacts';
import { TransferHero } from './TransferHero';
import { TransferNotice } from './TransferNotice';

export function TransferSummary({
  transfer,
}: {
  transfer: Transfer;
}): ReactNode {
  return (
    <>
      <Appear key={transfer.status}>
        <TransferHero transfer={transfer} />
      </Appear>
      <TransferNotice transfer={transfer} />
      <TransferFacts transfer={transfer} />
      <TransferActions transfer={transfer} />
    </>
  );
}
