import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transfer } from '@galet/contract/api';
import { useSendAgain } from '../../hooks/transfers/useTransfer';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** What the status means, where it does not speak for itself. */
export function TransferNotice({
  transfer,
}: {
  transfer: Transfer;
}): ReactNode {
  const { t } = useTranslation();
  const sendAgain = useSendAgain(transfer);
  const { status, failureMessage, cancellable } = transfer;

  if (failureMessage) {
    return (
      <Notice tone="danger" message={failureMessage}>
        <Button label={t('transfer.sendNow')} compact onPress={sendAgain} />
      </Notice>
    );
  }
  if (status === 'sent') {
    return <Notice message={t('transfer.inFlight')} />;
  }
  return (
    status === 'scheduled' &&
    !cancellable && <Notice message={t('transfer.leavesToday')} />
  );
}
