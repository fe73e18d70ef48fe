import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Ban from 'lucide-react-native/icons/ban';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import FileText from 'lucide-react-native/icons/file-text';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transfer } from '@galet/contract/api';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useReceipt } from '../../hooks/transactions/useTransaction';
import { useSendAgain } from '../../hooks/transfers/useTransfer';
import {
  changesOpenTo,
  stageOf,
  type ScheduleChange,
} from '../../utils/transfers';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { ScheduleChangeSheet } from './ScheduleChangeSheet';

const CHANGE_LOOKS = {
  skip: { icon: SkipForward },
  stop: { icon: Ban, tone: 'danger' },
  cancel: { icon: Ban, tone: 'danger' },
} as const;

export function TransferActions({
  transfer,
}: {
  transfer: Transfer;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const receipt = useReceipt();
  const sendAgain = useSendAgain(transfer);
  const [asked, setAsked] = useState<ScheduleChange | null>(null);
  const { id, orderId } = transfer;
  const hasLeft = ['sent', 'done'].includes(stageOf(transfer));
  return (
    <>
      <RowGroup>
        {hasLeft && (
          <ListRow
            icon={FileText}
            title={t('transaction.receipt')}
            busy={receipt.busy}
            disabled={receipt.offline}
            onPress={() => receipt.run({ params: { id } })}
          />
        )}
        {hasLeft && (
          <ListRow
            icon={ArrowUpRight}
            title={t('transfer.sendAgain')}
            onPress={sendAgain}
          />
        )}
        {orderId && (
          <ListRow
            icon={CalendarSync}
            title={t('transfer.seeOrder')}
            onPress={() => navigation.push('TransferDetail', { id: orderId })}
          />
        )}
        {changesOpenTo(transfer).map(change => (
          <ListRow
            key={change}
            {...CHANGE_LOOKS[change]}
            title={t(`transfer.${change}.action`)}
            disabled={receipt.offline}
            onPress={() => setAsked(change)}
          />
        ))}
      </RowGroup>
      {asked && (
        <ScheduleChangeSheet
          transfer={transfer}
          change={asked}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}
