import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Appear } from '../../components/common/Appear';
import { RemoteView } from '../../components/common/RemoteView';
import { TabScreen } from '../../components/common/TabScreen';
import { AlertBell } from '../../components/home/AlertBell';
import { BalanceCard } from '../../components/home/BalanceCard';
import { ClosingNotice } from '../../components/home/ClosingNotice';
import { FirstSteps } from '../../components/home/FirstSteps';
import { QuickActions } from '../../components/home/QuickActions';
import { RecentTransactions } from '../../components/home/RecentTransactions';
import { TipCard } from '../../components/home/TipCard';
import { VirtualCardRow } from '../../components/home/VirtualCardRow';
import { useHome } from '../../hooks/home/useHome';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const remote = useHome();
  const name = remote.data?.firstName.split(' ')[0];
  return (
    <TabScreen
      title={name ? t('home.greeting', { name }) : t('tabs.Home')}
      action={<AlertBell unread={remote.data?.unreadAlerts ?? 0} />}
      remote={remote}
    >
      <RemoteView remote={remote} skeleton={{ blocks: [176, 92, 76] }}>
        {home => (
          <>
            <Appear>
              <BalanceCard home={home} updatedAt={remote.updatedAt} />
            </Appear>
            {home.status !== 'open' && <ClosingNotice status={home.status} />}
            {home.status !== 'closed' && (
              <>
                <Appear order={1}>
                  <QuickActions />
                </Appear>
                <VirtualCardRow home={home} />
                <FirstSteps home={home} />
                <Appear order={2}>
                  <TipCard tip={home.tip} />
                </Appear>
              </>
            )}
            <Appear order={3}>
              <RecentTransactions home={home} />
            </Appear>
          </>
        )}
      </RemoteView>
    </TabScreen>
  );
}
