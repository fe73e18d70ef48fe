import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { FreshnessBanner } from '../../../src/components/common/FreshnessBanner';
import { LanguagePill } from '../../../src/components/common/LanguagePill';
import { Column, Row } from '../../../src/components/common/Layout';
import { colors, spacing } from '../../../src/theme/tokens';
import { Brand } from './Brand';

/** The frame of the pages that come before a session. */
export function Doorway({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView role="main" contentContainerStyle={styles.page}>
      <Column gap="xl" style={styles.door}>
        <Row justify="space-between">
          <Brand />
          <LanguagePill />
        </Row>
        {children}
        <FreshnessBanner />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: colors.page,
  },
  door: { width: '100%', maxWidth: 420 },
});
