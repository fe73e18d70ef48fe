import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransactionDetail } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { useHiddenAmounts } from '../../hooks/common/useHiddenAmounts';
import { DetailRows } from '../common/DetailRows';
import { Notice } from '../common/Notice';

export function TransactionFacts({
  transaction,
}: {
  transaction: TransactionDetail;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { hidden, mask } = useHiddenAmounts();
  const { card, originalAmount, fxRate, fxRateDate, kind } = transaction;
  const currency = transaction.originalCurrency;
  const fee = {
    label: t(kind === 'refund' ? 'transaction.feeBack' : 'transaction.fee'),
    value: mask(format.money(transaction.feeCents)),
  };

  return (
    <>
      {transaction.status === 'pending' && card && (
        <Notice message={t('transaction.held')} />
      )}
      <DetailRows
        rows={[
          {
            label: t('transaction.type'),
            value: t(`transaction.kind.${kind}`),
          },
          {
            label: t('transaction.date'),
            value: format.instant(transaction.occurredAt),
          },
          { label: t('transaction.card'), value: card && `•••• ${card.last4}` },
          ...(currency ? [] : [fee]),
        ]}
      />
      {currency && (
        <DetailRows
          rows={[
            {
              label: t('transaction.original'),
              value:
                originalAmount !== null &&
                !hidden &&
                format.units(Math.abs(originalAmount), currency),
            },
            {
              label: t('transaction.rate'),
              value: fxRate !== null && format.rate(fxRate, currency),
            },
            {
              label: t('transaction.rateDate'),
              value: fxRateDate && format.day(fxRateDate),
            },
            {
              label: t('transaction.converted'),
              value: mask(format.money(Math.abs(transaction.amountCents))),
            },
            fee,
          ]}
        />
      )}
      {transaction.fxSource === 'processor' && (
        <Notice message={t('transaction.networkRate')} />
      )}
    </>
  );
}
