import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalRow } from '../../components/coach/GoalRow';
import { SuggestedCaps } from '../../components/coach/SuggestedCaps';
import { Button } from '../../components/common/Button';
import { HeroCard } from '../../components/common/HeroCard';
import { RemoteView } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { RowSection } from '../../components/common/Section';
import { useGoals } from '../../hooks/coach/useCoach';
import type { ScreenProps } from '../../navigation/types';
import { GOAL_KINDS } from '../../utils/coach';

export function GoalsScreen({ navigation }: ScreenProps<'Goals'>): ReactNode {
  const { t } = useTranslation();
  const remote = useGoals();
  return (
    <Screen
      title={t('goals.title')}
      remote={remote}
      footer={
        <Button
          label={t('goals.new')}
          icon={Plus}
          onPress={() => navigation.navigate('Goal', {})}
        />
      }
    >
      <RemoteView remote={remote}>
        {goals => (
          <>
            {goals.items.length === 0 && (
              <HeroCard
                icon={Target}
                tone="pink"
                title={t('goals.emptyTitle')}
                message={t('goals.emptyMessage')}
              />
            )}
            {GOAL_KINDS.map(kind => {
              const ofKind = goals.items.filter(goal => goal.kind === kind);
              return (
                ofKind.length > 0 && (
                  <RowSection key={kind} title={t(`goals.list.${kind}`)}>
                    {ofKind.map(goal => (
                      <GoalRow key={goal.id} goal={goal} />
                    ))}
                  </RowSection>
                )
              );
            })}
            <SuggestedCaps {...goals} />
          </>
        )}
      </RemoteView>
    </Screen>
  );
}
