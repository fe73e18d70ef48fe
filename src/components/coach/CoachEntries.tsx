import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForecast, useGoals } from '../../hooks/coach/useCoach';
import { useFormat } from '../../hooks/common/useFormat';
import { useHiddenAmounts } from '../../hooks/common/useHiddenAmounts';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { headlineOf, needsAttention } from '../../utils/coach';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';

export function CoachEntries(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { mask } = useHiddenAmounts();
  const navigation = useAppNavigation();
  const outlook = useForecast().data?.outlook;
  const goals = useGoals().data?.items ?? [];

  function outlookLine(): string {
    if (!outlook) {
      return t('forecast.caption');
    }
    const amount = format.euros(Math.abs(outlook.leftToSpendCents));
    return mask(
      t('forecast.headline', {
        label: t(`forecast.${headlineOf(outlook)}`),
        amount,
      }),
    );
  }

  function goalsLine(): string {
    if (goals.length === 0) {
      return t('goals.caption');
    }
    const count = goals.filter(needsAttention).length;
    return count > 0
      ? t('goals.toWatch', { count })
      : t('goals.onTrack', { count: goals.length });
  }

  return (
    <RowGroup>
      <ListRow
        icon={CalendarRange}
        tone="sky"
        title={t('forecast.title')}
        caption={outlookLine()}
        onPress={() => navigation.navigate('Forecast')}
      />
      <ListRow
        icon={Target}
        tone="pink"
        title={t('goals.title')}
        caption={goalsLine()}
        onPress={() => navigation.navigate('Goals')}
      />
    </RowGroup>
  );
}
