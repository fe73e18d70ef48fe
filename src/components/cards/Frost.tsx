import Lock from 'lucide-react-native/icons/lock';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../hooks/common/useDevice';
import {
  colors,
  frostGradient,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../theme/tokens';
import { Appear } from '../common/Appear';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

const FLAKES = [
  { size: 168, place: { top: -48, right: -44 } },
  { size: 112, place: { bottom: -36, left: -32 } },
];

/** The ice over a blocked card. */
export function Frost(): ReactNode {
  const { t } = useTranslation();
  const { Gradient } = useDevice();
  return (
    <Gradient
      colors={frostGradient}
      style={[StyleSheet.absoluteFill, styles.ice]}
    >
      {FLAKES.map(({ size, place }) => (
        <View key={size} style={[styles.flake, place]}>
          <Snowflake color={colors.card} size={size} strokeWidth={0.5} />
        </View>
      ))}
      <Appear>
        <Row gap="sm" style={styles.badge}>
          <Lock color={colors.primary} size={sizes.icon} />
          <Text variant="button" color="primary">
            {t('cards.status.blocked')}
          </Text>
        </Row>
      </Appear>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  ice: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.xl,
    overflow: 'hidden',
  },
  flake: { position: 'absolute', opacity: 0.3 },
  badge: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
});
