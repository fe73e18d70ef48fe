import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, tones, type Tone } from '../../theme/tokens';
import { Column, Row } from '../common/Layout';
import { Money } from '../common/Money';
import { Text } from '../common/Text';

interface Figure {
  label: string;
  cents: number;
  icon: LucideIcon;
  tone: Tone;
}

export function FigureTiles({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <Row gap="sm" align="stretch" wrap>
      {figures.map(({ label, cents, icon: Icon, tone }) => (
        <Column
          key={label}
          gap="xs"
          accessible
          style={[styles.tile, { backgroundColor: tones[tone].tint }]}
        >
          <Row gap="xs">
            <Icon color={tones[tone].text} size={sizes.iconSmall} />
            <Text variant="caption" style={{ color: tones[tone].text }}>
              {label}
            </Text>
          </Row>
          <Money cents={cents} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
});
