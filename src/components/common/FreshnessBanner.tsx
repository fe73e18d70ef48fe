import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLastUpdated } from '../../hooks/data/useLastUpdated';
import { useOffline } from '../../hooks/data/useOffline';
import type { Remote } from '../../hooks/data/useRemote';
import { spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Notice } from './Notice';

/** Says so when the screen is offline, or shows data that it failed to refresh. */
export function FreshnessBanner({
  remote,
}: {
  remote?: Remote<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const lastUpdated = useLastUpdated(remote?.updatedAt);
  const isStale = remote?.data !== undefined && remote.failure !== undefined;

  if (!offline && !isStale) {
    return null;
  }
  return (
    <View role="alert" style={styles.banner}>
      <Notice
        tone="warning"
        icon={offline ? WifiOff : undefined}
        title={t(offline ? 'state.offline' : 'state.stale')}
        message={lastUpdated ?? t('state.offlineActions')}
      >
        {remote && !offline && (
          <Button
            label={t('common.refresh')}
            variant="secondary"
            compact
            onPress={remote.refresh}
          />
        )}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
