import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import type { SupportMessage } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { Money } from '../common/Money';
import { Text } from '../common/Text';

interface Props extends Pick<ListRowProps, 'onPress' | 'trailing'> {
  transaction: NonNullable<SupportMessage['transaction']>;
}

export function AttachedTransaction({ transaction, ...row }: Props): ReactNode {
  const format = useFormat();
  return (
    <ListRow icon={ReceiptText} title={transaction.merchant} {...row}>
      <Text variant="small" color="secondary">
        <Money cents={transaction.amountCents} signed variant="label" />
        {` · ${format.day(transaction.day, 'short')}`}
      </Text>
    </ListRow>
  );
}
