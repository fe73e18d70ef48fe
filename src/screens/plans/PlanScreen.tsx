import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RemoteView } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { CurrentPlan } from '../../components/plans/CurrentPlan';
import { OtherPlans } from '../../components/plans/OtherPlans';
import { PlanOptions } from '../../components/plans/PlanOptions';
import { usePlan } from '../../hooks/plans/usePlan';

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  const remote = usePlan();
  return (
    <Screen title={t('menu.Plan')} remote={remote}>
      <RemoteView remote={remote} skeleton={{ blocks: [220] }}>
        {overview => (
          <>
            <CurrentPlan overview={overview} />
            <PlanOptions overview={overview} included />
            <PlanOptions overview={overview} included={false} />
            <OtherPlans overview={overview} />
          </>
        )}
      </RemoteView>
    </Screen>
  );
}
