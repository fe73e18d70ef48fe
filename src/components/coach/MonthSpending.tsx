import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CoachMonth } from '@galet/contract/api';
import { sumOf } from '@galet/contract/money';
import { Card } from '../common/Card';
import { Money } from '../common/Money';
import { Text } from '../common/Text';
import { Donut } from './Donut';
import { FigureTiles } from './FigureTiles';
import { LegendRow } from './LegendRow';

export function MonthSpending({ report }: { report: CoachMonth }): ReactNode {
  const { t } = useTranslation();
  const { month, categories, incomeCents, spentCents } = report;
  const slices = categories.filter(spend => spend.spentCents > 0);
  const slicedCents = sumOf(slices, slice => slice.spentCents);
  const netCents = incomeCents - spentCents;
  return (
    <Card gap="lg">
      <FigureTiles
        figures={[
          {
            label: t('coach.income'),
            cents: incomeCents,
            icon: ArrowDownLeft,
            tone: 'success',
          },
          {
            label: t('coach.spending'),
            cents: spentCents,
            icon: ArrowUpRight,
            tone: 'primary',
          },
          {
            label: t('coach.net'),
            cents: netCents,
            icon: Equal,
            tone: netCents < 0 ? 'warning' : 'violet',
          },
        ]}
      />
      <Donut slices={slices}>
        <Money cents={spentCents} variant="figure" allowFontScaling={false} />
        <Text variant="small" color="secondary" allowFontScaling={false}>
          {t('coach.spent')}
        </Text>
      </Donut>
      {categories.length === 0 ? (
        <Text color="secondary" align="center">
          {t('coach.empty')}
        </Text>
      ) : (
        <View>
          {categories.map(spend => (
            <LegendRow
              key={spend.category}
              month={month}
              spend={spend}
              totalCents={slicedCents}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
