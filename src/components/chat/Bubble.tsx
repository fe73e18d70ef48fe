import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat';
import { colors, radii, sizes, spacing, tones } from '../../theme/tokens';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

/** An aside is ours, and the other side does not see it. */
export type Voice = 'ours' | 'theirs' | 'aside';

interface Props {
  voice: Voice;
  text: string | ReactElement;
  /** Who wrote it, or how its sending is going. */
  caption: string;
  sentAt?: string;
  failed?: boolean;
  /** Cards that come with the text. */
  children?: ReactNode;
}

export function Bubble({
  voice,
  text,
  caption,
  sentAt,
  failed,
  children,
}: Props): ReactNode {
  const format = useFormat();
  const side = voice === 'theirs' ? 'flex-start' : 'flex-end';
  return (
    <Column gap="xs" align={side} style={[styles.lane, { alignSelf: side }]}>
      <Column style={[styles.bubble, styles[voice]]}>
        {typeof text === 'string' ? (
          <Text
            variant="message"
            color={voice === 'ours' ? 'onDark' : 'text'}
            selectable
          >
            {text}
          </Text>
        ) : (
          text
        )}
      </Column>
      {children}
      <Text
        variant="caption"
        color={failed ? 'danger' : 'secondary'}
        style={styles.caption}
      >
        {sentAt ? `${caption} · ${format.time(sentAt)}` : caption}
      </Text>
    </Column>
  );
}

/** A card under a bubble's text. */
export function Enclosure({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="none" style={styles.enclosure}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  lane: { width: '88%', maxWidth: sizes.reading },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  ours: {
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  theirs: {
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  aside: {
    borderBottomRightRadius: spacing.xs,
    borderStyle: 'dashed',
    borderColor: tones.warning.fill,
    backgroundColor: tones.warning.tint,
  },
  caption: { paddingHorizontal: spacing.xs },
  enclosure: {
    width: '100%',
    maxWidth: 400,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
