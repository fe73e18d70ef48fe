import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanOverview } from '@galet/contract/api';
import { PLAN_NAMES } from '@galet/contract/plans';
import { useFormat } from '../../hooks/common/useFormat';
import { usePlanWithdrawal } from '../../hooks/plans/usePlan';
import { CommandButton } from '../common/CommandButton';
import { Notice } from '../common/Notice';

export function PendingChange({
  overview,
}: {
  overview: PlanOverview;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const withdrawal = usePlanWithdrawal();
  const { plan, pendingPlan, renewsOn } = overview;
  return (
    pendingPlan && (
      <Notice
        icon={CalendarClock}
        title={t('plan.pending.title', {
          plan: PLAN_NAMES[pendingPlan],
          day: format.day(renewsOn),
        })}
        message={t('plan.pending.message')}
      >
        <CommandButton
          command={withdrawal}
          label={t('plan.pending.withdraw', { plan: PLAN_NAMES[plan] })}
          variant="secondary"
          compact
          onPress={() => withdrawal.run({})}
        />
      </Notice>
    )
  );
}
