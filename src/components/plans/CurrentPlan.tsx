import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanOverview } from '@galet/contract/api';
import { PLAN_NAMES } from '@galet/contract/plans';
import { TERMS } from '@galet/contract/terms';
import { useFormat } from '../../hooks/common/useFormat';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { Appear } from '../common/Appear';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { TierCard } from '../common/TierCard';
import { PendingChange } from './PendingChange';

export function CurrentPlan({
  overview,
}: {
  overview: PlanOverview;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { plan, owedCents, nextFeeCents } = overview;
  const day = format.day(overview.renewsOn);
  return (
    <>
      <Appear>
        <TierCard plan={plan}>
          <Row gap="sm" wrap>
            <Pill tone="success" label={t('plan.current')} />
            <Text variant="small" color="onDark">
              {nextFeeCents > 0
                ? t('plan.nextFee', { amount: format.euros(nextFeeCents), day })
                : t('plan.noFee')}
            </Text>
          </Row>
        </TierCard>
      </Appear>
      {owedCents > 0 && (
        <Notice
          tone="warning"
          title={t('plan.owed.title', { amount: format.euros(owedCents) })}
          message={t(
            plan === 'basic' ? 'plan.owed.message' : 'plan.owed.warning',
            { months: TERMS.unpaidMonthsBeforeBasic, plan: PLAN_NAMES.basic },
          )}
        >
          <Button
            label={t('plan.owed.action')}
            compact
            onPress={() => navigation.navigate('Receive')}
          />
        </Notice>
      )}
      <PendingChange overview={overview} />
    </>
  );
}
