import moment from 'moment';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../src/components/common/Avatar';
import { Column, Row } from '../../../src/components/common/Layout';
import { Text } from '../../../src/components/common/Text';
import { Touchable } from '../../../src/components/common/Touchable';
import { colors, radii, spacing } from '../../../src/theme/tokens';
import { useWords } from '../../hooks/useWords';

interface Props {
  name: string;
  caption: string;
  /** Null when nobody is waiting. */
  waitingMinutes: number | null;
  selected: boolean;
  onPress(): void;
}

const LONG_WAIT_MINUTES = 10;

function Wait({ minutes }: { minutes: number }): ReactNode {
  const t = useWords();
  const wait = moment.duration(minutes, 'minutes');
  const unit = (['days', 'hours', 'minutes'] as const).find(
    candidate => wait.as(candidate) >= 1,
  );
  return (
    <Text
      variant="caption"
      color={minutes < LONG_WAIT_MINUTES ? 'primary' : 'warning'}
    >
      {unit
        ? t(`wait.${unit}`, { amount: Math.floor(wait.as(unit)) })
        : t('wait.new')}
    </Text>
  );
}

export function QueueRow(props: Props): ReactNode {
  const { name, waitingMinutes, selected } = props;
  return (
    <Touchable
      aria-current={selected}
      style={[styles.row, selected && styles.selected]}
      onPress={props.onPress}
    >
      <Avatar name={name} />
      <Column gap="none" fill>
        <Row gap="sm">
          <Text variant="strong" numberOfLines={1} fill>
            {name}
          </Text>
          {waitingMinutes !== null && <Wait minutes={waitingMinutes} />}
        </Row>
        <Text variant="small" color="secondary" numberOfLines={2}>
          {props.caption}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
});
