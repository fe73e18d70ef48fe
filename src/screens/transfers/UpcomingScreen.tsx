import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { HeroCard } from '../../components/common/HeroCard';
import { RemoteView } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { UpcomingDayCard } from '../../components/transfers/UpcomingDayCard';
import { useSavings } from '../../hooks/savings/useSavings';
import { useUpcoming } from '../../hooks/transfers/useTransfer';
import type { ScreenProps } from '../../navigation/types';
import { daysOf } from '../../utils/upcoming';

export function UpcomingScreen({
  navigation,
}: ScreenProps<'Upcoming'>): ReactNode {
  const { t } = useTranslation();
  const remote = useUpcoming();
  const autoSaving = useSavings()?.data?.auto;
  return (
    <Screen
      title={t('menu.Upcoming')}
      remote={remote}
      footer={
        <Button
          label={t('upcoming.schedule')}
          icon={Plus}
          onPress={() => navigation.navigate('Transfer', { mode: 'scheduled' })}
        />
      }
    >
      <RemoteView remote={remote}>
        {upcoming => {
          const days = daysOf(upcoming, autoSaving);
          return days.length === 0 ? (
            <HeroCard
              icon={CalendarClock}
              tone="orange"
              title={t('upcoming.emptyTitle')}
              message={t('upcoming.emptyMessage')}
            />
          ) : (
            days.map(day => (
              <UpcomingDayCard key={day.day} {...day} today={upcoming.today} />
            ))
          );
        }}
      </RemoteView>
    </Screen>
  );
}
