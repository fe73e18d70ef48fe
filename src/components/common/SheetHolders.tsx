import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/common/useReducedMotion';
import { colors, radii, sizes } from '../../theme/tokens';
import { Column } from './Layout';

interface Props {
  onClose(): void;
  children: ReactNode;
}

const SCRIM_OPACITY = 0.4;
const UNREACHABLE = { accessible: false, focusable: false };

/** Dims what lies behind. Keyboards and screen readers use the close button instead. */
export function Scrim({ onPress }: { onPress(): void }): ReactNode {
  return (
    <Pressable
      {...UNREACHABLE}
      tabIndex={-1}
      style={[StyleSheet.absoluteFill, styles.scrim]}
      onPress={onPress}
    />
  );
}

export function Drawer({ onClose, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  const sheet = useRef<ActionSheetRef>(null);
  useEffect(() => sheet.current?.show(), []);

  return (
    <ActionSheet
      ref={sheet}
      isModal={false}
      animated={!still}
      closeOnPressBack={false}
      closeOnTouchBackdrop={false}
      onTouchBackdrop={onClose}
      backdropProps={UNREACHABLE}
      drawUnderStatusBar={false}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={SCRIM_OPACITY}
      safeAreaInsets={insets}
      containerStyle={styles.drawer}
    >
      {children}
    </ActionSheet>
  );
}

export function Dialog({ onClose, children }: Props): ReactNode {
  return (
    <Column fill align="center" justify="center">
      <Scrim onPress={onClose} />
      <View style={styles.dialog}>{children}</View>
    </Column>
  );
}

const styles = StyleSheet.create({
  drawer: {
    backgroundColor: colors.page,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  scrim: { backgroundColor: colors.scrim, opacity: SCRIM_OPACITY },
  dialog: {
    width: sizes.reading,
    borderRadius: radii.xl,
    backgroundColor: colors.page,
  },
});
