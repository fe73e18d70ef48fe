import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ALERT_LOOKS } from '../../components/alerts/alertLooks';
import { PushInvitation } from '../../components/alerts/PushInvitation';
import { RowGroup } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { RemoteView } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { SwitchRow } from '../../components/common/SwitchRow';
import { Text } from '../../components/common/Text';
import { useAlertSettings } from '../../hooks/alerts/useAlertSettings';
import { usePushConsent } from '../../hooks/alerts/usePush';

const GROUPS = ['money', 'cards', 'coach', 'support'] as const;

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings, locked, save } = useAlertSettings();
  const consent = usePushConsent();
  return (
    <Screen title={t('menu.Notifications')} remote={settings}>
      <PushInvitation {...consent} />
      <Text color="secondary">{t('notifications.intro')}</Text>
      <RemoteView remote={settings} skeleton={{ rows: 5 }}>
        {({ coach, push }) => (
          <RowGroup>
            {GROUPS.map(group => (
              <SwitchRow
                key={group}
                {...ALERT_LOOKS[group]}
                title={t(`notifications.${group}.title`)}
                caption={t(`notifications.${group}.caption`)}
                value={push[group]}
                disabled={locked}
                onChange={on => save({ coach, push: { ...push, [group]: on } })}
              />
            ))}
            <ListRow
              {...ALERT_LOOKS.security}
              title={t('menu.Security')}
              caption={t('notifications.security')}
            />
          </RowGroup>
        )}
      </RemoteView>
    </Screen>
  );
}
