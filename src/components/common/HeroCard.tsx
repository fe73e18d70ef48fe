import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme/tokens';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

export interface HeroCardProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** Leads a detail or a result, and stands in for content that is empty or failed. */
export function HeroCard({
  icon,
  tone,
  title,
  message,
  children,
}: HeroCardProps): ReactNode {
  return (
    <Card align="center" style={styles.hero}>
      <IconTile icon={icon} tone={tone} large />
      <Column gap="xs" style={styles.words}>
        <Text variant="section" heading={2} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { padding: spacing.xl },
  words: { alignSelf: 'stretch' },
});
