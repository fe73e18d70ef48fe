import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transfer } from '@galet/contract/api';
import { stageOf } from '../../utils/transfers';
import { HeroCard } from '../common/HeroCard';
import { Money } from '../common/Money';

export const STAGE_LOOKS = {
  scheduled: { icon: CalendarClock, tone: 'orange' },
  active: { icon: CalendarSync, tone: 'primary' },
  ended: { icon: CalendarSync, tone: 'neutral' },
  sent: { icon: Hourglass, tone: 'primary' },
  done: { icon: CircleCheck, tone: 'success' },
  failed: { icon: CircleAlert, tone: 'danger' },
  cancelled: { icon: Ban, tone: 'neutral' },
} as const;

export function TransferHero({ transfer }: { transfer: Transfer }): ReactNode {
  const { t } = useTranslation();
  const stage = stageOf(transfer);
  return (
    <HeroCard
      {...STAGE_LOOKS[stage]}
      title={t(`transfer.stage.${stage}`)}
      message={t('transfer.to', { name: transfer.payeeName })}
    >
      <Money
        cents={transfer.amountCents}
        variant="balance"
        voided={stage === 'failed' || stage === 'cancelled'}
      />
    </HeroCard>
  );
}
