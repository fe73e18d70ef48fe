import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Answer } from '@galet/contract/api';
import type { SpendingCategory } from '@galet/contract/categories';
import { useFormat } from '../../hooks/common/useFormat';
import { useHiddenAmounts } from '../../hooks/common/useHiddenAmounts';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { CATEGORY_LOOKS } from '../../theme/categories';
import { ListRow } from '../common/ListRow';
import { RowSection } from '../common/Section';

const SHOWN = 3;
/** A cap would change nothing about these. */
const FIXED_COSTS: SpendingCategory[] = [
  'housing',
  'bills',
  'taxes_fees',
  'transfers',
];

export function SuggestedCaps({
  items,
  suggestions,
}: Answer<'GET /goals'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { mask } = useHiddenAmounts();
  const navigation = useAppNavigation();
  const uncapped = suggestions.filter(
    ({ category }) =>
      !FIXED_COSTS.includes(category) &&
      !items.some(goal => goal.category === category),
  );
  return (
    uncapped.length > 0 && (
      <RowSection title={t('goals.suggested')}>
        {uncapped
          .slice(0, SHOWN)
          .map(({ category, amountCents, averageCents }) => (
            <ListRow
              key={category}
              {...CATEGORY_LOOKS[category]}
              title={t('goals.suggestion', {
                category: t(`categories.${category}`),
                amount: format.euros(amountCents),
              })}
              caption={mask(
                t('goals.average', { amount: format.euros(averageCents) }),
              )}
              onPress={() =>
                navigation.navigate('Goal', { category, amountCents })
              }
            />
          ))}
      </RowSection>
    )
  );
}
