import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DirectDebit } from '@galet/contract/api';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { AmountRow } from '../common/AmountRow';
import { Text } from '../common/Text';
import { DEBIT_LOOKS, isVoid } from './debitLooks';

interface Props {
  debit: DirectDebit;
  caption: string;
}

export function DebitRow({ debit, caption }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, status } = debit;
  return (
    <AmountRow
      {...DEBIT_LOOKS[status]}
      title={debit.creditorName}
      caption={caption}
      cents={debit.amountCents}
      voided={isVoid(debit)}
      onPress={() => navigation.push('DebitDetail', { id })}
    >
      {status === 'upcoming' && isVoid(debit) && (
        <Text variant="caption" color="warning">
          {t('debits.willReturn')}
        </Text>
      )}
    </AmountRow>
  );
}
