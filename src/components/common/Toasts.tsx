import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import type { ToastKind } from '../../utils/toast';
import { Notice, type NoticeTone } from './Notice';

function toastIn(tone: NoticeTone): ToastConfig[string] {
  return ({ text1 = '', isVisible }) => (
    <View role="status" style={styles.slot}>
      {isVisible && (
        <View style={styles.toast}>
          <Notice tone={tone} message={text1} />
        </View>
      )}
    </View>
  );
}

const CONFIG: Record<ToastKind, ToastConfig[string]> = {
  success: toastIn('success'),
  error: toastIn('danger'),
  info: toastIn('primary'),
};

export function Toasts(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Toast config={CONFIG} topOffset={top + spacing.sm} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Taps go through, so a toast never stands between the user and Back.
  layer: { pointerEvents: 'none', overflow: 'hidden' },
  slot: {
    width: '100%',
    maxWidth: sizes.reading,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'none',
  },
  toast: { borderRadius: radii.md, boxShadow: shadows.raised },
});
