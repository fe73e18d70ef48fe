import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { radii, spacing, tones } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

export function AlertBell({ unread }: { unread: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={Bell}
      label={unread > 0 ? t('home.unread', { unread }) : t('alerts.title')}
      onPress={() => navigation.navigate('Alerts')}
    >
      {unread > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" color="onDark" allowFontScaling={false}>
            {unread}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: tones.danger.fill,
  },
});
