import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLAN_NAMES, PLANS, type PlanCode } from '@galet/contract/plans';
import { TERMS } from '@galet/contract/terms';
import { useFormat } from '../../hooks/useFormat';
import { colors, sizes } from '../../theme/tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { accentOf, TierSurface } from './TierSurface';

interface Props {
  plan: PlanCode;
  /** Before the name, such as a tick or the mark. */
  leading?: ReactNode;
}

const HOURS_A_DAY = 24;

/** A tier's price, limits and cover. */
export function TierCard({ plan, leading }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const terms = PLANS[plan];
  const accent = accentOf(plan);
  const features = [
    t('tiers.payments', {
      amount: format.euros(terms.paymentLimitMaxCents),
      days: TERMS.paymentWindowHours / HOURS_A_DAY,
    }),
    t('tiers.withdrawals', {
      amount: format.euros(terms.withdrawalLimitMaxCents),
      days: TERMS.withdrawalWindowHours / HOURS_A_DAY,
    }),
    terms.foreignFeeBps > 0
      ? t('tiers.foreignFee', { percent: format.percent(terms.foreignFeeBps) })
      : t('tiers.noForeignFee'),
    t(terms.insurance ? 'tiers.coverIncluded' : 'tiers.coverOptional'),
  ];

  return (
    <TierSurface plan={plan}>
      <Column gap="xs">
        <Row gap="sm" justify="space-between" wrap>
          <Row gap="sm">
            {leading}
            <Text variant="title" color={accent}>
              {PLAN_NAMES[plan]}
            </Text>
          </Row>
          <Text variant="heading" color={accent}>
            {t('tiers.price', { amount: format.euros(terms.monthlyFeeCents) })}
          </Text>
        </Row>
        <Text color="onDark">{t(`tiers.pitch.${plan}`)}</Text>
      </Column>
      <Column gap="xs">
        {features.map(feature => (
          <Row key={feature} gap="sm" align="flex-start">
            <View style={styles.tick}>
              <Check color={colors[accent]} size={sizes.iconSmall} />
            </View>
            <Text variant="small" color="onDark" fill>
              {feature}
            </Text>
          </Row>
        ))}
      </Column>
    </TierSurface>
  );
}

const styles = StyleSheet.create({ tick: { paddingTop: 1 } });
