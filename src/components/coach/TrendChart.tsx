import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';
import type { MonthTotals } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { tones } from '../../theme/tokens';
import { capitalize } from '../../utils/format';
import { Row } from '../common/Layout';
import { ChartSection } from './ChartSection';
import { LegendKey } from './LegendKey';
import { Plot } from './Plot';

const BAR = 12;
const SERIES = [
  { name: 'income', field: 'incomeCents', tone: 'success', offset: -BAR - 1 },
  { name: 'spending', field: 'spentCents', tone: 'primary', offset: 1 },
] as const;

export function TrendChart({ trend }: { trend: MonthTotals[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const rows = trend.map(totals => ({
    label: capitalize(format.month(totals.month, 'name')),
    amounts: SERIES.map(({ field }) => totals[field]),
  }));
  const values = rows.flatMap(row => row.amounts);
  if (values.every(cents => cents === 0)) {
    return null;
  }
  const sentences = trend.map(({ month, incomeCents, spentCents }) =>
    t('coach.trendMonth', {
      month: format.month(month),
      income: format.euros(incomeCents),
      spent: format.euros(spentCents),
    }),
  );
  return (
    <ChartSection
      title={t('coach.trend', { months: trend.length })}
      columns={SERIES.map(({ name }) => t(`coach.${name}`))}
      rows={rows}
    >
      <Plot
        summary={sentences.join(' ')}
        values={values}
        labels={trend.map(({ month }) => format.month(month, 'short'))}
        inColumns
      >
        {({ width, yOf }) =>
          trend.map((totals, index) => (
            <G key={totals.month}>
              {SERIES.map(({ field, tone, offset }) => (
                <Rect
                  key={field}
                  x={((index + 0.5) * width) / trend.length + offset}
                  y={Math.min(yOf(totals[field]), yOf(0))}
                  width={BAR}
                  height={Math.abs(yOf(totals[field]) - yOf(0))}
                  rx={BAR / 4}
                  fill={tones[tone].fill}
                />
              ))}
            </G>
          ))
        }
      </Plot>
      <Row gap="lg" justify="center" wrap>
        {SERIES.map(({ name, tone }) => (
          <LegendKey key={name} tone={tone} label={t(`coach.${name}`)} />
        ))}
      </Row>
    </ChartSection>
  );
}
