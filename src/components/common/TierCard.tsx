import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PLAN_NAMES, PLANS, type PlanCode } from '@galet/contract/plans';
import { useFormat } from '../../hooks/common/useFormat';
import { windowDays } from '../../utils/plans';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TickList } from './TickList';
import { accentOf, TierSurface } from './TierSurface';

interface Props {
  plan: PlanCode;
  /** Before the name, such as a tick or the mark. */
  leading?: ReactNode;
  children?: ReactNode;
}

/** A tier's price, limits and cover. */
export function TierCard({ plan, leading, children }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const terms = PLANS[plan];
  const accent = accentOf(plan);
  const features = [
    t('tiers.payments', {
      amount: format.euros(terms.paymentLimitMaxCents),
      days: windowDays('payment'),
    }),
    t('tiers.withdrawals', {
      amount: format.euros(terms.withdrawalLimitMaxCents),
      days: windowDays('withdrawal'),
    }),
    terms.foreignFeeBps > 0
      ? t('tiers.foreignFee', { percent: format.percent(terms.foreignFeeBps) })
      : t('tiers.noForeignFee'),
    t(terms.insurance ? 'tiers.coverIncluded' : 'tiers.coverOptional'),
  ];

  return (
    <TierSurface plan={plan}>
      <Column gap="sm">
        <Column gap="xs">
          <Row gap="sm" justify="space-between" wrap>
            <Row gap="sm">
              {leading}
              <Text variant="title" color={accent}>
                {PLAN_NAMES[plan]}
              </Text>
            </Row>
            <Text variant="heading" color={accent}>
              {t('tiers.price', {
                amount: format.euros(terms.monthlyFeeCents),
              })}
            </Text>
          </Row>
          <Text color="onDark">{t(`tiers.pitch.${plan}`)}</Text>
        </Column>
        <TickList lines={features} color="onDark" tickColor={accent} />
      </Column>
      {children}
    </TierSurface>
  );
}
