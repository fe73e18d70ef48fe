import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';
import { resumeToast } from '../../utils/toast';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Dialog, Drawer } from './SheetHolders';
import { Surface, useSurfaceSize } from './Surface';
import { Text } from './Text';

interface Props {
  title: string;
  onClose(): void;
  /** Cannot be closed for now. */
  locked?: boolean;
  /** Keeps its full height, for content that grows and shrinks as the user searches. */
  tall?: boolean;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

const DESK_WIDTH = 720;

function Panel(props: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useSurfaceSize();
  const maxHeight = height - insets.top - spacing.xl;
  const Holder = width < DESK_WIDTH ? Drawer : Dialog;

  return (
    <Holder onClose={props.onClose}>
      <Column
        gap="none"
        style={[
          styles.panel,
          { maxHeight, paddingBottom: insets.bottom },
          props.tall && { height: maxHeight },
        ]}
      >
        <Column style={styles.header}>
          <Row>
            <Text variant="section" heading={1} fill>
              {props.title}
            </Text>
            <IconButton
              icon={X}
              label={t('common.close')}
              disabled={props.locked}
              onPress={props.onClose}
            />
          </Row>
          {props.header}
        </Column>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {props.children}
        </ScrollView>
        {props.footer && (
          <Column gap="sm" style={styles.footer}>
            {props.footer}
          </Column>
        )}
      </Column>
    </Holder>
  );
}

/** A bottom sheet, or a dialog at a desk, open for as long as it is mounted. */
export function Sheet(props: Props): ReactNode {
  useEffect(() => resumeToast, []);

  function close(): void {
    if (!props.locked) {
      props.onClose();
    }
  }
  // Our own Modal, unlike the library's, has a name and carries the toasts and the cover.
  return (
    <Modal
      aria-label={props.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={close}
    >
      <Surface>
        <Panel {...props} onClose={close} />
      </Surface>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1 },
  header: { padding: spacing.gutter, paddingBottom: spacing.sm },
  content: {
    gap: spacing.lg,
    padding: spacing.gutter,
    paddingTop: spacing.xs,
  },
  footer: { padding: spacing.gutter, paddingTop: spacing.xs },
});
