import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCovered } from '../../hooks/session/useCovered';
import { colors, sizes } from '../../theme/tokens';
import { Column } from './Layout';
import { Mark } from './Mark';

export function PrivacyCover(): ReactNode {
  const { t } = useTranslation();
  return (
    useCovered() && (
      <Column
        role="img"
        accessible
        aria-label={t('common.covered')}
        align="center"
        justify="center"
        style={[StyleSheet.absoluteFill, styles.cover]}
      >
        <Mark size={sizes.avatar} color="onDark" />
      </Column>
    )
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.primary },
});
