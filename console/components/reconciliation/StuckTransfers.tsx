import type { ReactNode } from 'react';
import type { Reconciliation } from '@galet/contract/api';
import { Money } from '../../../src/components/common/Money';
import { Notice } from '../../../src/components/common/Notice';
import { useFormat } from '../../../src/hooks/common/useFormat';
import { useWords } from '../../hooks/useWords';
import { Table } from '../common/Table';

export function StuckTransfers({ stuckTransfers }: Reconciliation): ReactNode {
  const t = useWords();
  const format = useFormat();

  if (stuckTransfers.length === 0) {
    return <Notice tone="success" message={t('reconciliation.noneStuck')} />;
  }
  return (
    <>
      <Notice tone="warning" message={t('reconciliation.someStuck')} />
      <Table
        label={t('reconciliation.stuck')}
        columns={[
          { title: t('reconciliation.sent') },
          { title: t('reconciliation.reference'), share: 2 },
          { title: t('reconciliation.amount'), justify: 'flex-end' },
        ]}
        rows={stuckTransfers.map(({ id, sentAt, amountCents }) => ({
          key: id,
          cells: [format.instant(sentAt), id, <Money cents={amountCents} />],
        }))}
      />
    </>
  );
}
