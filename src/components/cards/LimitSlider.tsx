import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeSyntheticEvent } from 'react-native';
import { PLAN_NAMES, type PlanCode } from '@galet/contract/plans';
import { useFormat } from '../../hooks/common/useFormat';
import { colors, sizes } from '../../theme/tokens';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

interface Props {
  label: string;
  plan: PlanCode;
  cents: number;
  maxCents: number;
  disabled: boolean;
  onChange(cents: number): void;
}

const STEP_CENTS = 10_00;
const STEPS_BY_KEY: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  Home: -Infinity,
  End: Infinity,
};

export function LimitSlider({
  label,
  plan,
  cents,
  maxCents,
  disabled,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const ink = disabled ? colors.outline : colors.primary;

  function moveByKey(event: NativeSyntheticEvent<{ key: string }>): void {
    const steps = STEPS_BY_KEY[event.nativeEvent.key];
    if (steps) {
      event.preventDefault();
      onChange(Math.min(Math.max(cents + steps * STEP_CENTS, 0), maxCents));
    }
  }

  return (
    <View>
      <Slider
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={maxCents}
        aria-valuenow={cents}
        aria-valuetext={format.euros(cents)}
        aria-disabled={disabled}
        value={cents}
        maximumValue={maxCents}
        step={STEP_CENTS}
        disabled={disabled}
        {...(!disabled && { tabIndex: 0, onKeyDown: moveByKey })}
        tapToSeek
        minimumTrackTintColor={ink}
        maximumTrackTintColor={colors.field}
        thumbTintColor={ink}
        style={styles.slider}
        onValueChange={value => onChange(Math.round(value))}
      />
      <Row justify="space-between">
        <Text variant="caption" color="secondary">
          {format.euros(0)}
        </Text>
        <Text variant="caption" color="secondary" align="right" fill>
          {t('limits.ceiling', {
            plan: PLAN_NAMES[plan],
            amount: format.euros(maxCents),
          })}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touch } });
