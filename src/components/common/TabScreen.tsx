import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { BottomBar } from '../frame/BottomBar';
import { Frame, type FrameProps } from './Frame';
import { Row } from './Layout';
import { Text } from './Text';

interface Props extends FrameProps {
  title: string;
  /** At the end of the title's row. */
  action?: ReactNode;
}

/** One of the four screens of the bottom bar. */
export function TabScreen({ title, action, ...frame }: Props): ReactNode {
  return (
    <Frame
      {...frame}
      header={
        <Row style={styles.header}>
          <Text variant="greeting" heading={1} fill>
            {title}
          </Text>
          {action}
        </Row>
      }
      bottom={<BottomBar />}
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touch, paddingLeft: spacing.xs },
});
