import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { Money } from './Money';

interface Props extends Omit<ListRowProps, 'aside' | 'trailing'> {
  /** What leaves the account. */
  cents: number;
  voided?: boolean;
}

export function AmountRow({ cents, voided, ...row }: Props): ReactNode {
  return (
    <ListRow
      {...row}
      aside={<Money cents={-cents} voided={voided} />}
      trailing={null}
    />
  );
}
