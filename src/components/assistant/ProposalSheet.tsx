import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActionCard, AssistantMessage } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { useProposal } from '../../hooks/assistant/useProposal';
import { whenDone } from '../../hooks/data/useCommand';
import { useTransferInDoubt } from '../../hooks/transfers/useTransferInDoubt';
import { Button } from '../common/Button';
import { CommandButton } from '../common/CommandButton';
import { DetailRows } from '../common/DetailRows';
import { Notice } from '../common/Notice';
import { ReviewButton, ReviewSummary } from '../common/ReviewSummary';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface Props {
  message: AssistantMessage;
  onClose(): void;
}

interface CardProps {
  card: ActionCard;
  onClose(): void;
}

function HeldSheet({
  card,
  onClose,
  ...reason
}: CardProps & { title?: string; message: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet
      title={card.title}
      onClose={onClose}
      footer={<Button label={t('assistant.card.back')} onPress={onClose} />}
    >
      <Notice tone="warning" {...reason} />
    </Sheet>
  );
}

function OpenSheet({
  messageId,
  card,
  onClose,
}: CardProps & { messageId: string }): ReactNode {
  const { t } = useTranslation();
  const { confirm, reject, refusal } = useProposal();
  const proposal = { params: { id: messageId } };

  return (
    <Sheet
      title={card.title}
      locked={confirm.busy}
      onClose={onClose}
      footer={
        <>
          {confirm.review ? (
            <ReviewButton command={confirm} />
          ) : (
            <CommandButton
              command={confirm}
              label={t('common.confirm')}
              icon={Fingerprint}
              disabled={reject.busy}
              onPress={() => confirm.run(proposal).then(whenDone(onClose))}
            />
          )}
          <CommandButton
            command={reject}
            label={t('assistant.card.reject')}
            variant="quiet"
            disabled={confirm.busy}
            onPress={() => reject.run(proposal).then(whenDone(onClose))}
          />
        </>
      }
    >
      {refusal && <Notice tone="danger" message={refusal} />}
      {confirm.offline && (
        <Notice tone="warning" message={t('state.offlineActions')} />
      )}
      {confirm.review ? (
        <ReviewSummary request={confirm.review.request} />
      ) : (
        <DetailRows rows={card.details} />
      )}
      <Text variant="small" color="secondary" align="center">
        {t('assistant.card.promise')}
      </Text>
    </Sheet>
  );
}

/** The confirm card: the only way from the assistant's words to an action. */
export function ProposalSheet({ message, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const doubt = useTransferInDoubt();
  const { id, card, proposedAction } = message;

  if (!card) {
    return null;
  }
  if (card.expired) {
    const reason = t('assistant.card.expired', {
      minutes: TERMS.actionCardMinutes,
    });
    return <HeldSheet card={card} message={reason} onClose={onClose} />;
  }
  if (proposedAction?.type === 'transfer' && !doubt.isClear) {
    return (
      <HeldSheet
        card={card}
        title={t('transfer.doubt.title')}
        message={t('transfer.doubt.message')}
        onClose={() => {
          onClose();
          doubt.ask();
        }}
      />
    );
  }
  return <OpenSheet messageId={id} card={card} onClose={onClose} />;
}
