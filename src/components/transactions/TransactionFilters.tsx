import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '@galet/contract/categories';
import { useFormat } from '../../hooks/common/useFormat';
import { useHome } from '../../hooks/home/useHome';
import { useCategoryChoices } from '../../hooks/transactions/useCategoryChoices';
import type { TransactionSearch } from '../../hooks/transactions/useTransactionSearch';
import type { Choice } from '../../utils/choices';
import { monthOf, monthsBetween } from '../../utils/days';
import { capitalize } from '../../utils/format';
import { Chip } from '../common/Chip';
import { ChoiceSheet } from '../common/ChoiceSheet';
import { Row } from '../common/Layout';
import { SearchBar } from '../common/SearchBar';

interface FilterProps<Value extends string> {
  label: string;
  anyLabel: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function FilterChip<Value extends string>(
  props: FilterProps<Value>,
): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = props.choices.find(({ value }) => value === props.value);
  return (
    <>
      <Chip
        label={chosen?.label ?? props.label}
        icon={ChevronDown}
        selected={chosen !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet<Value | ''>
          label={props.label}
          choices={[{ value: '', label: props.anyLabel }, ...props.choices]}
          value={props.value ?? ''}
          onChange={value => props.onChange(value || undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function TransactionFilters({
  search,
}: {
  search: TransactionSearch;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHome().data;
  const categories = useCategoryChoices(CATEGORIES);
  const { filter, narrow } = search;
  const months = home
    ? monthsBetween(monthOf(home.openedOn), monthOf(home.today))
    : [];

  return (
    <>
      <SearchBar
        label={t('transactions.search')}
        value={filter.q ?? ''}
        onChange={q => narrow({ q })}
      />
      <Row gap="sm" wrap>
        <FilterChip
          label={t('transactions.month')}
          anyLabel={t('transactions.anyMonth')}
          choices={months.map(value => ({
            value,
            label: capitalize(format.month(value)),
          }))}
          value={filter.month}
          onChange={month => narrow({ month })}
        />
        {filter.account !== 'savings' && (
          <FilterChip
            label={t('transactions.category')}
            anyLabel={t('transactions.anyCategory')}
            choices={categories}
            value={filter.category}
            onChange={category => narrow({ category })}
          />
        )}
      </Row>
    </>
  );
}
