import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceChart } from '../../components/coach/BalanceChart';
import { ExpectedMovements } from '../../components/coach/ExpectedMovements';
import { OutlookCard } from '../../components/coach/OutlookCard';
import { Subscriptions } from '../../components/coach/Subscriptions';
import { Appear } from '../../components/common/Appear';
import { HeroCard } from '../../components/common/HeroCard';
import { RemoteView } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { useForecast } from '../../hooks/coach/useCoach';

export function ForecastScreen(): ReactNode {
  const { t } = useTranslation();
  const remote = useForecast();
  return (
    <Screen title={t('forecast.title')} remote={remote}>
      <RemoteView remote={remote} skeleton={{ blocks: [200, 240] }}>
        {({ outlook, expected, subscriptions }) => (
          <>
            {outlook ? (
              <>
                <Appear>
                  <OutlookCard outlook={outlook} />
                </Appear>
                <BalanceChart line={outlook.line} />
              </>
            ) : (
              <HeroCard
                icon={Sprout}
                tone="success"
                title={t('forecast.earlyTitle')}
                message={t('forecast.earlyMessage')}
              />
            )}
            {expected.length > 0 && <ExpectedMovements expected={expected} />}
            {subscriptions.length > 0 && (
              <Subscriptions subscriptions={subscriptions} />
            )}
          </>
        )}
      </RemoteView>
    </Screen>
  );
}
