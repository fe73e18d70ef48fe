import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones, type Tone } from '../../theme/tokens';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
  thin?: boolean;
}

export function ProgressBar({
  label,
  share,
  tone = 'primary',
  thin,
}: Props): ReactNode {
  const percent = Math.round(Math.min(Math.max(share, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, thin && styles.thin]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: tones[tone].fill },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  thin: { height: 4 },
  fill: { height: '100%', borderRadius: radii.pill },
});
