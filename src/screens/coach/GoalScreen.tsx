import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CapFields, TargetFields } from '../../components/coach/GoalFields';
import { CommandButton } from '../../components/common/CommandButton';
import { GuardedButton } from '../../components/common/GuardedButton';
import { Screen } from '../../components/common/Screen';
import { SegmentedField } from '../../components/form/SegmentedField';
import { useGoalDeletion, useGoalForm } from '../../hooks/coach/useGoalForm';
import type { ScreenProps } from '../../navigation/types';
import { GOAL_KINDS } from '../../utils/coach';

export function GoalScreen({
  route,
  navigation,
}: ScreenProps<'Goal'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const form = useGoalForm(route.params, navigation.goBack);
  const deletion = useGoalDeletion();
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
      {id && (
        <GuardedButton
          label={t('goals.delete')}
          question={t('goals.delete')}
          consequence={t('goals.deleteMessage')}
          confirmLabel={t('goals.deleteSubmit')}
          command={deletion}
          request={{ params: { id } }}
          onDone={navigation.goBack}
        />
      )}
    </Screen>
  );
}
