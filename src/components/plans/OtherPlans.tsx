import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanOverview } from '@galet/contract/api';
import { PLAN_NAMES, PLANS } from '@galet/contract/plans';
import { useFormat } from '../../hooks/common/useFormat';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { planMove } from '../../utils/plans';
import { ListRow } from '../common/ListRow';
import { RowSection } from '../common/Section';
import { TierTile } from './TierTile';

export function OtherPlans({
  overview,
}: {
  overview: PlanOverview;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <RowSection title={t('plan.change.title')}>
      {overview.otherPlans.map(({ plan }) => (
        <ListRow
          key={plan}
          leading={<TierTile plan={plan} />}
          title={t(`plan.change.${planMove(overview.plan, plan)}`, {
            plan: PLAN_NAMES[plan],
          })}
          caption={t('tiers.price', {
            amount: format.euros(PLANS[plan].monthlyFeeCents),
          })}
          onPress={() => navigation.navigate('PlanChange', { plan })}
        />
      ))}
      <ListRow
        icon={Scale}
        tone="success"
        title={t('worth.title')}
        caption={t('worth.caption')}
        onPress={() => navigation.navigate('PlanWorth')}
      />
    </RowSection>
  );
}
