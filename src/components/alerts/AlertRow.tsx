import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Alert } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { useHiddenAmounts } from '../../hooks/common/useHiddenAmounts';
import { colors, radii, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ALERT_LOOKS } from './alertLooks';

interface Props {
  alert: Alert;
  onOpen(alert: Alert): void;
}

export function AlertRow({ alert, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { mask } = useHiddenAmounts();
  return (
    <Touchable style={styles.alert} onPress={() => onOpen(alert)}>
      <Card style={styles.card}>
        <IconTile {...ALERT_LOOKS[alert.group]} />
        <Column gap="xs" fill>
          <Row gap="sm">
            <Text variant="button" fill>
              {mask(alert.title)}
            </Text>
            {!alert.read && (
              <View
                role="img"
                aria-label={t('alerts.unread')}
                style={styles.dot}
              />
            )}
          </Row>
          <Text color={alert.read ? 'secondary' : 'text'}>
            {mask(alert.message)}
          </Text>
          <Text variant="caption" color="secondary">
            {format.instant(alert.createdAt)}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  alert: { marginBottom: spacing.sm, borderRadius: radii.lg },
  card: { flexDirection: 'row' },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
