import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, type Tone } from '../../theme/tokens';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';
import { TitleLine } from './TitleLine';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  caption?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** In place of the icon tile. */
  leading?: ReactNode;
  /** In place of the chevron; null for nothing. */
  trailing?: ReactNode;
  /** At the end of the title's line. */
  aside?: ReactNode;
  /** Under the caption. */
  children?: ReactNode;
  onPress?(): void;
  busy?: boolean;
  disabled?: boolean;
  role?: 'button' | 'switch' | 'radio' | 'checkbox';
  checked?: boolean;
}

const CHEVRON = <ChevronRight color={colors.outline} size={sizes.icon} />;

export function ListRow(props: ListRowProps): ReactNode {
  const { icon, onPress, busy, trailing = onPress && CHEVRON } = props;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={props.tone} /> : props.leading}
      <Column gap="none" fill>
        <TitleLine title={props.title}>{props.aside}</TitleLine>
        {props.caption ? (
          <Text variant="small" color="secondary">
            {props.caption}
          </Text>
        ) : null}
        {props.children}
      </Column>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        trailing
      )}
    </>
  );

  return onPress ? (
    <Touchable
      role={props.role ?? 'button'}
      aria-checked={props.checked}
      aria-busy={busy}
      disabled={props.disabled || busy}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.input + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
});
