import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteGoal } from '../../components/coach/DeleteGoal';
import { CapFields, TargetFields } from '../../components/coach/GoalFields';
import { CommandButton } from '../../components/common/CommandButton';
import { Screen } from '../../components/common/Screen';
import { SegmentedField } from '../../components/form/SegmentedField';
import { useGoalForm } from '../../hooks/coach/useGoalForm';
import type { ScreenProps } from '../../navigation/types';
import { GOAL_KINDS } from '../../utils/coach';

export function GoalScreen({
  route,
  navigation,
}: ScreenProps<'Goal'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const form = useGoalForm(route.params, navigation.goBack);
  return (
    <Screen
      title={t(id ? 'goals.edit' : 'goals.new')}
      footer={
        <CommandButton
          command={form.command}
          label={t('goals.save')}
          onPress={form.save}
        />
      }
    >
      {!id && (
        <SegmentedField
          control={form.control}
          name="kind"
          label={t('goals.kind.label')}
          choices={GOAL_KINDS.map(value => ({
            value,
            label: t(`goals.kind.${value}`),
          }))}
        />
      )}
      {form.kind === 'spend_cap' ? (
        <CapFields form={form} />
      ) : (
        <TargetFields form={form} />
      )}
      {id && <DeleteGoal id={id} onDeleted={navigation.goBack} />}
    </Screen>
  );
}
