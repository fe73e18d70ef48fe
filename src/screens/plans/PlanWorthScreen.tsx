import Hourglass from 'lucide-react-native/icons/hourglass';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanWorth } from '@galet/contract/api';
import { PLAN_NAMES } from '@galet/contract/plans';
import { Button } from '../../components/common/Button';
import { HeroCard } from '../../components/common/HeroCard';
import { RemoteView } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { TierCosts } from '../../components/plans/TierCosts';
import { usePlanWorth } from '../../hooks/plans/usePlan';
import type { ScreenProps } from '../../navigation/types';

const LOOKS = {
  early: { icon: Hourglass, tone: 'primary' },
  right: { icon: ThumbsUp, tone: 'success' },
  dear: { icon: Lightbulb, tone: 'warning' },
} as const;

function findingOf({
  billedMonths,
  savingCents,
}: PlanWorth): keyof typeof LOOKS {
  if (billedMonths === 0) {
    return 'early';
  }
  return savingCents > 0 ? 'dear' : 'right';
}

export function PlanWorthScreen({
  navigation,
}: ScreenProps<'PlanWorth'>): ReactNode {
  const { t } = useTranslation();
  const remote = usePlanWorth();
  return (
    <Screen title={t('worth.title')} remote={remote}>
      <RemoteView remote={remote} skeleton={{ blocks: [190], rows: 3 }}>
        {worth => {
          const finding = findingOf(worth);
          return (
            <>
              <HeroCard
                {...LOOKS[finding]}
                title={t(`worth.${finding}`)}
                message={worth.verdict}
              >
                {finding === 'dear' && (
                  <Button
                    label={t('worth.see', { plan: PLAN_NAMES[worth.cheapest] })}
                    variant="secondary"
                    onPress={() =>
                      navigation.navigate('PlanChange', {
                        plan: worth.cheapest,
                      })
                    }
                  />
                )}
              </HeroCard>
              {finding !== 'early' && <TierCosts worth={worth} />}
              <Button
                label={t('worth.allPlans')}
                variant="quiet"
                onPress={() => navigation.popTo('Plan')}
              />
            </>
          );
        }}
      </RemoteView>
    </Screen>
  );
}
