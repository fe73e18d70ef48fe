import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transfer } from '@galet/contract/api';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useTransfer } from '../../hooks/transfers/useTransfer';
import { stageOf } from '../../utils/transfers';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { TransferSummary } from './TransferSummary';

/** Starts from the server's answer, then follows the transfer as the other bank takes or refuses it. */
export function TransferResult({ sent }: { sent: Transfer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const remote = useTransfer(sent.id);
  const transfer = remote.data ?? sent;
  useAnnouncement(t(`transfer.stage.${stageOf(transfer)}`));
  return (
    <Screen
      title={t('shortcuts.Transfer')}
      remote={remote}
      footer={<Button label={t('common.done')} onPress={navigation.popToTop} />}
    >
      <TransferSummary transfer={transfer} />
    </Screen>
  );
}
