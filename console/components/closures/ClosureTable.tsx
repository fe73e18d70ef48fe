import type { ReactNode } from 'react';
import type { Closure } from '@galet/contract/api';
import { CommandButton } from '../../../src/components/common/CommandButton';
import { useFormat } from '../../../src/hooks/common/useFormat';
import { useClosureRemoval } from '../../hooks/useClosures';
import { useWords } from '../../hooks/useWords';
import { Table } from '../common/Table';

function ReopenButton({ day }: Pick<Closure, 'day'>): ReactNode {
  const t = useWords();
  const format = useFormat();
  const removal = useClosureRemoval();
  return (
    <CommandButton
      command={removal}
      label={t('closures.reopen')}
      accessibilityLabel={t('closures.reopenNamed', { day: format.day(day) })}
      variant="quiet"
      compact
      onPress={() => removal.run({ params: { day } })}
    />
  );
}

export function ClosureTable({ items }: { items: Closure[] }): ReactNode {
  const t = useWords();
  const format = useFormat();
  return (
    <Table
      label={t('sections.closures')}
      columns={[
        { title: t('day') },
        { title: t('closures.reason'), share: 2 },
        { title: t('action'), justify: 'center' },
      ]}
      rows={items.map(({ day, reason }) => ({
        key: day,
        cells: [format.day(day), reason, <ReopenButton day={day} />],
      }))}
    />
  );
}
