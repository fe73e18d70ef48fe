import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlanOverview } from '@galet/contract/api';
import { spacing } from '../../theme/tokens';
import { RowGroup } from '../common/Card';
import { Section } from '../common/Section';
import { TickList } from '../common/TickList';
import { OptionSwitch } from './OptionSwitch';

interface Props {
  overview: PlanOverview;
  /** What the tier includes, or else its add-ons. */
  included: boolean;
}

export function PlanOptions({ overview, included }: Props): ReactNode {
  const { t } = useTranslation();
  const options = overview.options.filter(
    option => option.included === included,
  );
  return (
    options.length > 0 && (
      <Section title={t(included ? 'plan.cover' : 'plan.addOns')}>
        {options.map(option => (
          <RowGroup key={option.code}>
            <OptionSwitch option={option} hasSavings={overview.hasSavings} />
            <View style={styles.benefits}>
              <TickList
                lines={Object.values(
                  t(`plan.options.${option.code}.benefits`, {
                    returnObjects: true,
                  }),
                )}
                color="secondary"
                tickColor={option.active ? 'success' : 'outline'}
              />
            </View>
          </RowGroup>
        ))}
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  benefits: { padding: spacing.lg, paddingTop: spacing.md },
});
