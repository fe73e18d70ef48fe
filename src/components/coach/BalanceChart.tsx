import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';
import type { Outlook } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { useHiddenAmounts } from '../../hooks/common/useHiddenAmounts';
import { colors, tones } from '../../theme/tokens';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { ChartSection } from './ChartSection';
import { LegendKey } from './LegendKey';
import { Plot, type PlotArea } from './Plot';

const DOT = 5;
const LABEL_EVERY_DAYS = 15;

export function BalanceChart({ line }: Pick<Outlook, 'line'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { mask } = useHiddenAmounts();
  const lowest = line.reduce((low, point) =>
    point.balanceCents < low.balanceCents ? point : low,
  );
  const lowTone = lowest.balanceCents < 0 ? 'danger' : 'warning';
  const summary = t('forecast.lowest', {
    amount: format.euros(lowest.balanceCents),
    day: format.day(lowest.day, 'short'),
  });
  const rows = line.map(({ day, balanceCents }) => ({
    label: format.day(day, 'short'),
    amounts: [balanceCents],
  }));

  function draw({ width, yOf }: PlotArea): ReactNode {
    const xOf = (index: number): number =>
      DOT + (index * (width - 2 * DOT)) / (line.length - 1);
    const path = `M${line.map(({ balanceCents }, index) => `${xOf(index)} ${yOf(balanceCents)}`).join('L')}`;
    return (
      <>
        <Path
          d={`${path}V${yOf(0)}H${xOf(0)}Z`}
          fill={colors.primary}
          fillOpacity={0.08}
        />
        <Path
          d={path}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Circle
          cx={xOf(line.indexOf(lowest))}
          cy={yOf(lowest.balanceCents)}
          r={DOT}
          fill={tones[lowTone].fill}
          stroke={colors.card}
          strokeWidth={2}
        />
      </>
    );
  }

  return (
    <ChartSection
      title={t('forecast.line', { days: line.length - 1 })}
      columns={[t('forecast.balance')]}
      rows={rows}
    >
      <Plot
        summary={`${t('forecast.balance')}. ${summary}`}
        values={line.map(point => point.balanceCents)}
        labels={rows
          .filter((_, index) => index % LABEL_EVERY_DAYS === 0)
          .map(row => row.label)}
      >
        {draw}
      </Plot>
      <Column gap="xs">
        <LegendKey tone={lowTone} label={mask(summary)} />
        <Text variant="small" color="secondary">
          {t('forecast.estimate')}
        </Text>
      </Column>
    </ChartSection>
  );
}
