import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, tones } from '../../theme/tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ICONS = {
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};
export type NoticeTone = keyof typeof ICONS;

const BORDER_ALPHA = '33';

interface Props {
  tone?: NoticeTone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  /** An action, under the message. */
  children?: ReactNode;
}

export function Notice({
  tone = 'primary',
  icon: Icon = ICONS[tone],
  title,
  message,
  children,
}: Props): ReactNode {
  const { fill, text, tint } = tones[tone];
  return (
    <Row
      align="flex-start"
      style={[
        styles.notice,
        { backgroundColor: tint, borderColor: fill + BORDER_ALPHA },
      ]}
    >
      <Icon color={text} size={sizes.icon} />
      <Column gap="sm" fill>
        <Column gap="none">
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text>{message}</Text>
        </Column>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.md, borderWidth: 1 },
});
