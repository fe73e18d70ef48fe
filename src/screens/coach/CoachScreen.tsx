import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CoachEntries } from '../../components/coach/CoachEntries';
import { MonthPicker } from '../../components/coach/MonthPicker';
import { MonthSpending } from '../../components/coach/MonthSpending';
import { TrendChart } from '../../components/coach/TrendChart';
import { Appear } from '../../components/common/Appear';
import { RowGroup } from '../../components/common/Card';
import { Column } from '../../components/common/Layout';
import { ListRow } from '../../components/common/ListRow';
import { RemoteView } from '../../components/common/RemoteView';
import { TabScreen } from '../../components/common/TabScreen';
import { useCoachMonth } from '../../hooks/coach/useCoach';
import { useAccountClosed } from '../../hooks/home/useHome';
import type { ScreenProps } from '../../navigation/types';

export function CoachScreen({ navigation }: ScreenProps<'Coach'>): ReactNode {
  const { t } = useTranslation();
  const { report, ...choice } = useCoachMonth();
  const closed = useAccountClosed();
  return (
    <TabScreen title={t('tabs.Coach')} remote={report}>
      {!closed && <CoachEntries />}
      <Column gap="sm">
        <MonthPicker {...choice} />
        <RemoteView remote={report} skeleton={{ blocks: [300] }}>
          {month => (
            <Appear>
              <MonthSpending report={month} />
            </Appear>
          )}
        </RemoteView>
      </Column>
      {report.data && <TrendChart trend={report.data.trend} />}
      <RowGroup>
        <ListRow
          icon={BellRing}
          tone="warning"
          title={t('coach.alerts.title')}
          caption={t('coach.alerts.caption')}
          onPress={() => navigation.navigate('CoachAlerts')}
        />
      </RowGroup>
    </TabScreen>
  );
}
