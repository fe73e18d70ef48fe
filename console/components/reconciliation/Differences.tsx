import type { ReactNode } from 'react';
import type { Reconciliation } from '@galet/contract/api';
import { Money } from '../../../src/components/common/Money';
import { Notice } from '../../../src/components/common/Notice';
import { useFormat } from '../../../src/hooks/common/useFormat';
import { useWords } from '../../hooks/useWords';
import { Table } from '../common/Table';

export function Differences({
  checkedThrough,
  differences,
}: Reconciliation): ReactNode {
  const t = useWords();
  const format = useFormat();

  if (checkedThrough === null) {
    return <Notice message={t('reconciliation.notYet')} />;
  }
  const day = format.day(checkedThrough);
  if (differences.length === 0) {
    return (
      <Notice tone="success" message={t('reconciliation.agree', { day })} />
    );
  }
  return (
    <>
      <Notice tone="danger" message={t('reconciliation.differ', { day })} />
      <Table
        label={t('reconciliation.differences')}
        columns={[
          { title: t('day') },
          { title: t('reconciliation.account') },
          { title: t('reconciliation.reference'), share: 2 },
          { title: t('reconciliation.ours'), justify: 'flex-end' },
          { title: t('reconciliation.theirs'), justify: 'flex-end' },
          { title: t('reconciliation.gap'), justify: 'flex-end' },
        ]}
        rows={differences.map(row => ({
          key: `${row.day} ${row.account} ${row.reference}`,
          cells: [
            format.day(row.day, 'medium'),
            t(`reconciliation.accounts.${row.account}`),
            row.reference,
            <Money cents={row.oursCents} variant="body" />,
            <Money cents={row.theirsCents} variant="body" />,
            <Money cents={row.oursCents - row.theirsCents} color="danger" />,
          ],
        }))}
      />
    </>
  );
}
