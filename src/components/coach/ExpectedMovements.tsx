import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExpectedMovement, Forecast } from '@galet/contract/api';
import type { Category } from '@galet/contract/categories';
import { useFormat } from '../../hooks/common/useFormat';
import { CATEGORY_LOOKS } from '../../theme/categories';
import { ListRow } from '../common/ListRow';
import { Money } from '../common/Money';
import { RowSection } from '../common/Section';

const LOOKS_LIKE: Record<ExpectedMovement['source'], Category> = {
  salary: 'income',
  income: 'income',
  rent: 'housing',
  subscription: 'subscriptions',
  bill: 'bills',
  transfer: 'transfers',
  direct_debit: 'bills',
  saving: 'savings',
  plan_fee: 'taxes_fees',
};

export function ExpectedMovements({
  expected,
}: Pick<Forecast, 'expected'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <RowSection title={t('forecast.expected')}>
      {expected.map(({ day, name, amountCents, source }, index) => (
        <ListRow
          key={index}
          {...CATEGORY_LOOKS[LOOKS_LIKE[source]]}
          title={name}
          aside={<Money cents={amountCents} signed />}
          caption={`${format.day(day, 'short')} · ${t(`forecast.source.${source}`)}`}
        />
      ))}
    </RowSection>
  );
}
