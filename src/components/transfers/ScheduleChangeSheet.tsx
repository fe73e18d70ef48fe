import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transfer } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import {
  useTransferCancelling,
  useTransferSkipping,
} from '../../hooks/transfers/useTransfer';
import type { ScheduleChange } from '../../utils/transfers';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface Props {
  transfer: Transfer;
  change: ScheduleChange;
  onClose(): void;
}

export function ScheduleChangeSheet({
  transfer,
  change,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const skipping = useTransferSkipping();
  const cancelling = useTransferCancelling();
  // The day stays the one first shown, so that a retry cannot skip the run after it.
  const [executeOn] = useState(transfer.executeOn);
  const isSkip = change === 'skip';

  async function confirm(): Promise<void> {
    const params = { id: transfer.id };
    const { status } = await (isSkip
      ? skipping.run({ params, body: { executeOn } })
      : cancelling.run({ params }));
    if (status !== 'unanswered') {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      title={t(`transfer.${change}.title`)}
      message={t(`transfer.${change}.message`, {
        amount: format.euros(transfer.amountCents),
        name: transfer.payeeName,
        day: format.day(executeOn),
      })}
      confirmLabel={t(`transfer.${change}.action`)}
      destructive={!isSkip}
      command={isSkip ? skipping : cancelling}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
