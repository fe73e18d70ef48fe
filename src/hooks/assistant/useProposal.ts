import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '../../api/ApiClient';
import { confirmAction, rejectAction } from '../../services/assistant';
import { invalidate } from '../../services/invalidation';
import { useCommand, type Command } from '../data/useCommand';
import { useAppDispatch } from '../data/useStore';

interface Proposal {
  confirm: Command<'POST /assistant/messages/:id/confirm'>;
  reject: Command<'POST /assistant/messages/:id/reject'>;
  /** Why the bank, checking again, would not carry it out. */
  refusal: string | null;
}

export function useProposal(): Proposal {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [refusal, setRefusal] = useState<string | null>(null);

  function onRefusal({ message }: Refusal): boolean {
    setRefusal(message);
    // No event says that a card has expired.
    dispatch(invalidate(['assistant']));
    return true;
  }

  return {
    confirm: useCommand(confirmAction, {
      success: t('assistant.card.done'),
      onRefusal,
    }),
    reject: useCommand(rejectAction, { onRefusal }),
    refusal,
  };
}
