import { useTranslation } from 'react-i18next';
import type { Category } from '@galet/contract/categories';
import { CATEGORY_LOOKS } from '../../theme/categories';
import type { Choice } from '../../utils/choices';

export function useCategoryChoices<Some extends Category>(
  categories: readonly Some[],
): Choice<Some>[] {
  const { t } = useTranslation();
  const nameOf = (category: Category): string => t(`categories.${category}`);
  return categories.map(value => ({
    value,
    label: nameOf(value),
    ...CATEGORY_LOOKS[value],
  }));
}
