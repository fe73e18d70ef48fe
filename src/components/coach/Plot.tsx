import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useFormat } from '../../hooks/common/useFormat';
import { useHiddenAmounts } from '../../hooks/common/useHiddenAmounts';
import { useWidth } from '../../hooks/common/useWidth';
import { layout } from '../../theme/layout';
import { colors, type } from '../../theme/tokens';
import { chartScale } from '../../utils/chartScale';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

export interface PlotArea {
  width: number;
  yOf(cents: number): number;
}

interface Props {
  /** What the picture says, for those who cannot see it. */
  summary: string;
  values: number[];
  labels: string[];
  /** Centres each label on a column, where by default they run from edge to edge. */
  inColumns?: boolean;
  children(area: PlotArea): ReactNode;
}

const HEIGHT = 156;
/** Half a label, so that the first and last sit level with their lines. */
const INSET = type.caption.lineHeight / 2;

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="secondary" allowFontScaling={false}>
      {text}
    </Text>
  );
}

/** The axes and the grid of a chart in euros. */
export function Plot({
  summary,
  values,
  labels,
  inColumns,
  children,
}: Props): ReactNode {
  const format = useFormat();
  const { mask } = useHiddenAmounts();
  const [width, onLayout] = useWidth();
  const { ticks, yOf } = chartScale(values, INSET, HEIGHT - INSET);
  return (
    <Row
      accessible
      role="img"
      aria-label={mask(summary)}
      gap="sm"
      align="flex-start"
    >
      <View style={styles.ticks}>
        {ticks.map(tick => (
          <AxisLabel key={tick} text={mask(format.euros(tick))} />
        ))}
      </View>
      <View style={layout.fill} onLayout={onLayout}>
        <Svg width="100%" height={HEIGHT}>
          {ticks.map(tick => (
            <Line
              key={tick}
              x2={width}
              y1={yOf(tick)}
              y2={yOf(tick)}
              stroke={tick === 0 ? colors.field : colors.divider}
            />
          ))}
          {width > 0 && children({ width, yOf })}
        </Svg>
        <Row gap="none" justify="space-between">
          {labels.map(label => (
            <Column key={label} align="center" fill={inColumns}>
              <AxisLabel text={label} />
            </Column>
          ))}
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  ticks: {
    height: HEIGHT,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
});
