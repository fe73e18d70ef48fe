import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transfer } from '@galet/contract/api';
import { formatIban } from '@galet/contract/format';
import { useFormat } from '../../hooks/common/useFormat';
import { stageOf } from '../../utils/transfers';
import { DetailRows } from '../common/DetailRows';

export function TransferFacts({ transfer }: { transfer: Transfer }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { executeOn, recurrence, endDate } = transfer;
  const isActive = stageOf(transfer) === 'active';
  return (
    <DetailRows
      rows={[
        {
          label: t(isActive ? 'transfer.nextDay' : 'transfer.day'),
          value: format.day(executeOn),
        },
        {
          label: t('transfer.repeats'),
          value:
            recurrence !== 'none' && t(`transfer.recurrence.${recurrence}`),
        },
        {
          label: t('transfer.endDate'),
          value: isActive && endDate && format.day(endDate),
        },
        { label: t('payees.iban'), value: formatIban(transfer.iban) },
        { label: t('transfer.label'), value: transfer.label },
        { label: t('transaction.fee'), value: format.money(transfer.feeCents) },
      ]}
    />
  );
}
