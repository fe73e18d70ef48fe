import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../theme/tokens';
import type { ChoiceProps } from './ChoiceList';
import { Text } from './Text';
import { Touchable } from './Touchable';

const RIM = 3;

export function Segmented<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map(choice => {
        const checked = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={checked}
            aria-label={choice.caption}
            style={styles.target}
            onPress={() => onChange(choice.value)}
          >
            <View style={[styles.segment, checked && styles.checked]}>
              <Text
                variant="label"
                align="center"
                color={checked ? 'primary' : 'secondary'}
              >
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: sizes.touch / 2,
    backgroundColor: colors.border,
  },
  target: {
    flexGrow: 1,
    minHeight: sizes.touch,
    padding: RIM,
    borderRadius: radii.pill,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md - RIM,
    paddingVertical: spacing.xs,
    minWidth: sizes.tile,
    borderRadius: radii.pill,
  },
  checked: { backgroundColor: colors.card, boxShadow: shadows.card },
});
