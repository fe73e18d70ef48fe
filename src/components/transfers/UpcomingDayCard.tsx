import Gem from 'lucide-react-native/icons/gem';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import type { UpcomingDay } from '../../utils/upcoming';
import { AmountRow } from '../common/AmountRow';
import { RowGroup } from '../common/Card';
import { DayHeading } from '../common/DayHeading';
import { DebitRow } from '../debits/DebitRow';
import { UpcomingTransfer } from './UpcomingTransfer';

export function UpcomingDayCard({
  day,
  today,
  transfers,
  debits,
  planFeeCents,
  savingCents,
}: UpcomingDay & { today: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View>
      <DayHeading day={day} today={today} />
      <RowGroup>
        {planFeeCents !== null && (
          <AmountRow
            icon={Gem}
            tone="indigo"
            title={t('upcoming.planFee')}
            caption={t('transfer.recurrence.monthly')}
            cents={planFeeCents}
            onPress={() => navigation.navigate('Plan')}
          />
        )}
        {savingCents !== null && (
          <AmountRow
            icon={PiggyBank}
            tone="teal"
            title={t('savings.auto.title')}
            caption={t('transfer.recurrence.monthly')}
            cents={savingCents}
            onPress={() => navigation.navigate('Savings')}
          />
        )}
        {transfers.map(transfer => (
          <UpcomingTransfer key={transfer.id} transfer={transfer} />
        ))}
        {debits.map(debit => (
          <DebitRow key={debit.id} debit={debit} caption={t('debits.one')} />
        ))}
      </RowGroup>
    </View>
  );
}
