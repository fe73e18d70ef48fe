import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBack } from '../../hooks/navigation/useBack';
import { spacing } from '../../theme/tokens';
import { Frame, type FrameProps } from './Frame';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ScreenFrameProps extends FrameProps {
  title: string;
  /** In place of leaving the screen, for the arrow and for Android's Back. */
  onBack?(): void;
  /** At the end of the title's row. */
  action?: ReactNode;
  /** Stays under the title. */
  header?: ReactNode;
  /** The main buttons, kept above the keyboard. */
  footer?: ReactNode;
}

export function Footer({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" style={styles.footer}>
      {children}
    </Column>
  );
}

/** An inner screen: a back button, a title, content that scrolls and a sticky footer. */
export function Screen({
  title,
  onBack,
  action,
  header,
  footer,
  ...frame
}: ScreenFrameProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useBack(onBack);
  return (
    <Frame
      {...frame}
      header={
        <>
          <Row gap="sm">
            <IconButton
              icon={ArrowLeft}
              label={t('common.back')}
              onPress={goBack}
            />
            <Text variant="title" heading={1} fill>
              {title}
            </Text>
            {action}
          </Row>
          {header && (
            <Column gap="sm" style={styles.header}>
              {header}
            </Column>
          )}
        </>
      }
      bottom={footer && <Footer>{footer}</Footer>}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
