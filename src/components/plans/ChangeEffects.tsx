import CreditCard from 'lucide-react-native/icons/credit-card';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UmbrellaOff from 'lucide-react-native/icons/umbrella-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanOverview } from '@galet/contract/api';
import { PLAN_NAMES, PLANS, type PlanCode } from '@galet/contract/plans';
import { useFormat } from '../../hooks/common/useFormat';
import { planMove } from '../../utils/plans';
import { ListRow } from '../common/ListRow';
import { RowSection } from '../common/Section';

interface Props {
  overview: PlanOverview;
  plan: PlanCode;
}

export function ChangeEffects({ overview, plan }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const lowered = overview.otherPlans.find(
    other => other.plan === plan,
  )?.loweredLimits;
  return (
    <RowSection
      title={t('plan.change.effects', { day: format.day(overview.renewsOn) })}
    >
      <ListRow
        icon={CreditCard}
        tone="indigo"
        title={t('plan.change.cards', { plan: PLAN_NAMES[plan] })}
        caption={t(
          overview.plan === 'basic'
            ? 'plan.change.physicalCard'
            : 'plan.change.sameNumbers',
        )}
      />
      {planMove(overview.plan, plan) === 'upgrade' && (
        <ListRow
          icon={SlidersHorizontal}
          tone="success"
          title={t('plan.change.ceilings')}
          caption={t('plan.change.ceilingsCaption')}
        />
      )}
      {PLANS[overview.plan].insurance && !PLANS[plan].insurance && (
        <ListRow
          icon={UmbrellaOff}
          tone="warning"
          title={t('plan.change.coverEnds')}
          caption={t('tiers.coverOptional')}
        />
      )}
      {lowered?.map(({ last4, limit, fromCents, toCents }, index) => (
        <ListRow
          key={index}
          icon={SlidersHorizontal}
          tone="warning"
          title={t('plan.change.lowered', {
            limit: t(`limits.${limit}.label`),
            amount: format.euros(toCents),
          })}
          caption={t(
            last4 ? 'plan.change.loweredOn' : 'plan.change.loweredOnOrdered',
            { last4, amount: format.euros(fromCents) },
          )}
        />
      ))}
    </RowSection>
  );
}
