import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanCost, PlanWorth } from '@galet/contract/api';
import { PLAN_NAMES } from '@galet/contract/plans';
import { useFormat } from '../../hooks/common/useFormat';
import { Card } from '../common/Card';
import { DetailRows } from '../common/DetailRows';
import { Column, Row } from '../common/Layout';
import { Pill } from '../common/Pill';
import { ProgressBar } from '../common/ProgressBar';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

const COST_PARTS = ['plan', 'option', 'foreign'] as const;

export function TierCosts({ worth }: { worth: PlanWorth }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const dearestCents = Math.max(1, ...worth.tiers.map(tier => tier.totalCents));

  function partsOf(cost: PlanCost): string {
    return COST_PARTS.filter(part => cost[`${part}FeesCents`] !== 0)
      .map(
        part =>
          `${t(`worth.parts.${part}`)} ${format.euros(cost[`${part}FeesCents`])}`,
      )
      .join(' · ');
  }

  return (
    <>
      <Section title={t('worth.onEachPlan')}>
        <Card gap="xl">
          {worth.tiers.map(({ plan, ...cost }) => (
            <Column key={plan} gap="sm">
              <Row>
                <Row gap="sm" fill wrap>
                  <Text variant="heading">{PLAN_NAMES[plan]}</Text>
                  {plan === worth.plan && <Pill label={t('plan.current')} />}
                  {plan === worth.cheapest && plan !== worth.plan && (
                    <Pill tone="success" label={t('worth.cheapest')} />
                  )}
                </Row>
                <Text variant="heading" tabular>
                  {format.money(cost.totalCents)}
                </Text>
              </Row>
              <ProgressBar
                label={PLAN_NAMES[plan]}
                share={cost.totalCents / dearestCents}
                tone={plan === worth.cheapest ? 'success' : 'neutral'}
              />
              <Text variant="small" color="secondary">
                {partsOf(cost) || t('worth.nothing')}
              </Text>
            </Column>
          ))}
        </Card>
      </Section>
      <Section title={t('worth.paid', { day: format.day(worth.since) })}>
        <DetailRows
          rows={[
            ...COST_PARTS.map(part => ({
              label: t(`worth.parts.${part}`),
              value: format.money(worth.paid[`${part}FeesCents`]),
            })),
            {
              label: t('worth.total'),
              value: format.money(worth.paid.totalCents),
            },
          ]}
        />
      </Section>
      <Text variant="small" color="secondary" align="center">
        {t('worth.basis', {
          count: worth.billedMonths,
          amount: format.euros(worth.foreignSpendCents),
        })}
      </Text>
    </>
  );
}
