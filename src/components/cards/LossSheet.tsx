import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Card } from '@galet/contract/api';
import { useCardReplacement } from '../../hooks/cards/useCards';
import { whenDone } from '../../hooks/data/useCommand';
import { ChoiceList } from '../common/ChoiceList';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';

interface Props {
  card: Card;
  onReplaced(replacement: Card): void;
  onClose(): void;
}

const REASONS = ['lost', 'stolen', 'worn'] as const;

export function LossSheet({ card, onReplaced, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const replacement = useCardReplacement();
  const [reason, setReason] = useState<(typeof REASONS)[number]>('lost');
  return (
    <ConfirmSheet
      title={t('cards.loss.title')}
      message={t(`cards.loss.message.${card.kind}`)}
      confirmLabel={t('cards.loss.submit')}
      destructive
      command={replacement}
      onConfirm={() =>
        replacement
          .run({
            params: { id: card.id },
            body: { reason: reason === 'worn' ? 'lost' : reason },
          })
          .then(whenDone(onReplaced))
      }
      onClose={onClose}
    >
      <ChoiceList
        label={t('cards.loss.title')}
        choices={REASONS.map(value => ({
          value,
          label: t(`cards.loss.${value}`),
        }))}
        value={reason}
        onChange={setReason}
      />
      {card.status === 'active' && reason === 'lost' && (
        <Notice message={t('cards.loss.blockInstead')} />
      )}
    </ConfirmSheet>
  );
}
