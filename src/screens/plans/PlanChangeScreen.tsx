import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PLAN_NAMES } from '@galet/contract/plans';
import { Button } from '../../components/common/Button';
import { CommandButton } from '../../components/common/CommandButton';
import { RemoteView } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { TierCard } from '../../components/common/TierCard';
import { ChangeEffects } from '../../components/plans/ChangeEffects';
import { PendingChange } from '../../components/plans/PendingChange';
import { usePlan, usePlanChange } from '../../hooks/plans/usePlan';
import type { ScreenProps } from '../../navigation/types';
import { planMove } from '../../utils/plans';

export function PlanChangeScreen({
  route,
  navigation,
}: ScreenProps<'PlanChange'>): ReactNode {
  const { t } = useTranslation();
  const remote = usePlan();
  const change = usePlanChange();
  const { plan } = route.params;
  const current = remote.data?.plan;
  const isChosen = plan === current || plan === remote.data?.pendingPlan;
  return (
    <Screen
      title={t('plan.change.title')}
      remote={remote}
      footer={
        isChosen ? (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        ) : (
          current && (
            <CommandButton
              command={change}
              label={t(`plan.change.${planMove(current, plan)}`, {
                plan: PLAN_NAMES[plan],
              })}
              onPress={() => change.run({ body: { plan } })}
            />
          )
        )
      }
    >
      <RemoteView remote={remote} skeleton={{ blocks: [190], rows: 3 }}>
        {overview => (
          <>
            <PendingChange overview={overview} />
            <TierCard plan={plan} />
            {plan !== current && (
              <ChangeEffects overview={overview} plan={plan} />
            )}
          </>
        )}
      </RemoteView>
    </Screen>
  );
}
