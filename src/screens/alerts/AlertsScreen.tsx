import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertRow } from '../../components/alerts/AlertRow';
import { PushInvitation } from '../../components/alerts/PushInvitation';
import { HeroCard } from '../../components/common/HeroCard';
import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { useAlerts } from '../../hooks/alerts/useAlerts';
import { usePushConsent } from '../../hooks/alerts/usePush';
import { useHome } from '../../hooks/home/useHome';
import type { ScreenProps } from '../../navigation/types';

export function AlertsScreen({ route }: ScreenProps<'Alerts'>): ReactNode {
  const { t } = useTranslation();
  const { pages, readAll, open } = useAlerts(route.params?.openId);
  const hasUnread = Boolean(useHome().data?.unreadAlerts);
  const push = usePushConsent();
  // Notifications first matter once there is something to be told about.
  const invite = push.permission === 'undecided' && Boolean(pages.data?.length);

  return (
    <Screen
      title={t('alerts.title')}
      remote={pages}
      scroll={false}
      action={
        hasUnread && (
          <IconButton
            icon={CheckCheck}
            label={t('alerts.readAll')}
            disabled={readAll.offline || readAll.busy}
            onPress={() => readAll.run({})}
          />
        )
      }
    >
      <PagedList
        pages={pages}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AlertRow alert={item} onOpen={open} />}
        header={invite ? <PushInvitation {...push} /> : undefined}
        empty={
          <HeroCard
            icon={Bell}
            title={t('alerts.emptyTitle')}
            message={t('alerts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
