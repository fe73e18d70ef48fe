import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../src/components/common/IconButton';
import { Column, Row } from '../../../src/components/common/Layout';
import { Text } from '../../../src/components/common/Text';
import { colors, sizes, spacing } from '../../../src/theme/tokens';
import { PANE_MIN_WIDTHS, useColumns } from '../../hooks/useColumns';
import { useWords } from '../../hooks/useWords';

interface Props {
  title: string;
  caption?: string;
  /** Where it stands beside the main pane, which it is by default. */
  place?: 'start' | 'main' | 'end';
  /** Each time this turns true, the keyboard goes on from here. */
  focused?: boolean;
  /** Offered when the queue has given way to this pane. */
  onBack?(): void;
  /** At the end of the title's row. */
  actions?: ReactNode;
  /** Stays under the title. */
  header?: ReactNode;
  /** False when the children scroll by themselves. */
  scroll?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function PaneFooter({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" style={[styles.strip, styles.footer]}>
      {children}
    </Column>
  );
}

/** One of a page's columns, each of which scrolls alone. */
export function Pane(props: Props): ReactNode {
  const { title, place = 'main', focused, scroll = true } = props;
  const t = useWords();
  const columns = useColumns();
  const pane = useRef<View>(null);
  useEffect(() => {
    if (focused) {
      pane.current?.focus();
    }
  }, [focused]);

  return (
    <View
      ref={pane}
      role="region"
      aria-label={title}
      tabIndex={-1}
      style={[
        styles.pane,
        columns > 1 ? styles[place] : !scroll && styles.stackedChat,
      ]}
    >
      <Row gap="sm" style={[styles.strip, styles.title]}>
        {props.onBack && columns < 3 && (
          <IconButton
            icon={ArrowLeft}
            label={t('translation:common.back')}
            onPress={props.onBack}
          />
        )}
        <Column gap="none" fill>
          <Text variant="heading" heading={2} numberOfLines={2}>
            {title}
          </Text>
          {props.caption && (
            <Text variant="small" color="secondary">
              {props.caption}
            </Text>
          )}
        </Column>
        <Row gap="sm">{props.actions}</Row>
      </Row>
      {props.header && <View style={styles.header}>{props.header}</View>}
      {scroll ? (
        <ScrollView
          role="group"
          aria-label={title}
          tabIndex={place === 'start' ? undefined : 0}
          contentContainerStyle={styles.content}
        >
          {props.children}
        </ScrollView>
      ) : (
        props.children
      )}
      {props.footer && <PaneFooter>{props.footer}</PaneFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { borderColor: colors.border },
  start: {
    width: '24%',
    minWidth: PANE_MIN_WIDTHS.start,
    maxWidth: 380,
    borderRightWidth: 1,
  },
  main: { flex: 1, minWidth: PANE_MIN_WIDTHS.main },
  end: {
    width: '28%',
    minWidth: PANE_MIN_WIDTHS.end,
    maxWidth: 440,
    borderLeftWidth: 1,
  },
  stackedChat: { height: 560 },
  strip: {
    paddingHorizontal: spacing.gutter,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: {
    minHeight: sizes.bottomBar,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
  header: { padding: spacing.gutter, paddingBottom: spacing.none },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter },
  footer: { paddingVertical: spacing.md, borderTopWidth: 1 },
});
