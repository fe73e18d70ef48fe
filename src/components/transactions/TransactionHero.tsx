import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '@galet/contract/api';
import { CATEGORY_LOOKS } from '../../theme/categories';
import { totalCentsOf } from '../../utils/transactions';
import { HeroCard } from '../common/HeroCard';
import { Money } from '../common/Money';
import { Pill } from '../common/Pill';

const STATUS_TONES = {
  pending: 'warning',
  booked: 'success',
  failed: 'neutral',
} as const;

export function TransactionHero({
  transaction,
}: {
  transaction: Transaction;
}): ReactNode {
  const { t } = useTranslation();
  const { category, merchant, label, status } = transaction;
  return (
    <HeroCard {...CATEGORY_LOOKS[category]} title={merchant} message={label}>
      <Money
        cents={totalCentsOf(transaction)}
        variant="balance"
        signed
        voided={status === 'failed'}
      />
      <Pill
        label={t(`transactions.status.${status}`)}
        tone={STATUS_TONES[status]}
      />
    </HeroCard>
  );
}
