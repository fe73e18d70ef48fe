import type { ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  colors,
  maxTextScales,
  type,
  type ColorName,
  type TypeVariant,
} from '../../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Makes it a heading of that level for screen readers. */
  heading?: 1 | 2 | 3;
  /** Takes the room left in its row. */
  fill?: boolean;
  tabular?: boolean;
}

/** French amounts are grouped with it, and Figtree has no glyph for it. */
const NARROW_SPACE = /\u202f/g;

export function Text({
  variant = 'body',
  color = 'text',
  align,
  heading,
  fill,
  tabular,
  style,
  children,
  ...rest
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={maxTextScales[variant]}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        type[variant],
        { color: colors[color], textAlign: align },
        fill ? styles.fill : styles.shrink,
        tabular && styles.tabular,
        style,
      ]}
    >
      {typeof children === 'string'
        ? children.replace(NARROW_SPACE, '\u00a0')
        : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
});
