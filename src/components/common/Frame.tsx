import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Remote } from '../../hooks/data/useRemote';
import { layout } from '../../theme/layout';
import { colors, spacing } from '../../theme/tokens';
import { FreshnessBanner } from './FreshnessBanner';
import { Column } from './Layout';
import { PullToRefresh } from './PullToRefresh';

export interface FrameProps {
  /** What the screen shows: it gives pull to refresh, and "last updated" offline. */
  remote?: Remote<unknown>;
  /** False when the children scroll by themselves. They then get no padding. */
  scroll?: boolean;
  children: ReactNode;
}

interface Props extends FrameProps {
  header: ReactNode;
  /** Stays under the content and above the keyboard, on white. */
  bottom?: ReactNode;
}

export function Frame({
  header,
  bottom,
  remote,
  scroll = true,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.frame, { paddingTop: insets.top }]}
    >
      <Column gap="sm" style={styles.header}>
        {header}
      </Column>
      <FreshnessBanner remote={remote} />
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layout.content, styles.spaced]}
          refreshControl={remote && <PullToRefresh refresh={remote.refresh} />}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      <View
        style={[
          bottom ? styles.bottom : null,
          { paddingBottom: insets.bottom },
        ]}
      >
        {bottom}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  spaced: { gap: spacing.lg },
  bottom: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
