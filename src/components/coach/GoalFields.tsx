import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPENDING_CATEGORIES } from '@galet/contract/categories';
import { TERMS } from '@galet/contract/terms';
import { useGoals } from '../../hooks/coach/useCoach';
import type { GoalForm } from '../../hooks/coach/useGoalForm';
import { useFormat } from '../../hooks/common/useFormat';
import { useHiddenAmounts } from '../../hooks/common/useHiddenAmounts';
import { useHome } from '../../hooks/home/useHome';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useCategoryChoices } from '../../hooks/transactions/useCategoryChoices';
import { shiftDay } from '../../utils/days';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { AmountField } from '../form/AmountField';
import { DateField } from '../form/DateField';
import { SelectField } from '../form/SelectField';
import { ALL_SPENDING_LOOK } from './GoalRow';

export function CapFields({ form }: { form: GoalForm }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { mask } = useHiddenAmounts();
  const categories = useCategoryChoices(SPENDING_CATEGORIES);
  const suggestion = useGoals().data?.suggestions.find(
    ({ category }) => category === form.category,
  );
  return (
    <>
      <SelectField
        control={form.control}
        name="category"
        label={t('goals.category')}
        choices={[
          { value: 'all', label: t('goals.allSpending'), ...ALL_SPENDING_LOOK },
          ...categories,
        ]}
      />
      <AmountField
        control={form.control}
        name="amount"
        label={t('goals.capAmount')}
        hint={t('goals.capHint', {
          percent: format.percent(TERMS.capWarningPercent * 100),
        })}
      />
      {suggestion && (
        <Notice
          icon={Lightbulb}
          message={mask(
            t('goals.average', {
              amount: format.euros(suggestion.averageCents),
            }),
          )}
        >
          <Button
            label={t('goals.useSuggestion', {
              amount: format.euros(suggestion.amountCents),
            })}
            variant="secondary"
            compact
            onPress={() => form.pick(suggestion.amountCents)}
          />
        </Notice>
      )}
    </>
  );
}

export function TargetFields({ form }: { form: GoalForm }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const home = useHome().data;
  return (
    <>
      <AmountField
        control={form.control}
        name="amount"
        label={t('goals.targetAmount')}
      />
      {home && (
        <DateField
          control={form.control}
          name="targetDate"
          label={t('goals.targetDate')}
          placeholder={t('goals.everyMonth')}
          hint={t(form.targetDate ? 'goals.datedHint' : 'goals.monthlyHint')}
          min={shiftDay(home.today, 1)}
          clearable
        />
      )}
      {home?.savingsCents === null && (
        <Notice message={t('goals.needsSavings')}>
          <Button
            label={t('goals.seeSavings')}
            variant="secondary"
            compact
            onPress={() => navigation.navigate('Savings')}
          />
        </Notice>
      )}
    </>
  );
}
