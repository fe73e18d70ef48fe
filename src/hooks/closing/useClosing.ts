import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Closing, Deletion } from '@galet/contract/api';
import {
  getClosing,
  getDeletion,
  requestClosing,
  requestDeletion,
  withdrawClosing,
} from '../../services/closing';
import { useCommand, type Command } from '../data/useCommand';
import { useRemote, type Remote } from '../data/useRemote';

interface DeletionRequest {
  deletion: Remote<Deletion>;
  command: Command<'POST /me/deletion'>;
  /** Why the last request was refused, for as long as something is in the way. */
  refusal: string | undefined;
}

export function useClosing(): Remote<Closing> {
  return useRemote(getClosing, {});
}

export function useClosingRequest(): Command<'POST /me/closing'> {
  const { t } = useTranslation();
  return useCommand(requestClosing, {
    reviewIn: 'sheet',
    success: t('closing.requested'),
  });
}

export function useClosingWithdrawal(): Command<'DELETE /me/closing'> {
  const { t } = useTranslation();
  return useCommand(withdrawClosing, { success: t('closing.withdrawn') });
}

export function useDeletionRequest(): DeletionRequest {
  const { t } = useTranslation();
  const deletion = useRemote(getDeletion, {});
  const [refusal, setRefusal] = useState<string>();
  const command = useCommand(requestDeletion, {
    reviewIn: 'sheet',
    success: t('deletion.requested'),
    onRefusal({ message, blockers }) {
      if (blockers) {
        setRefusal(message);
        void deletion.refresh();
      }
      return blockers !== undefined;
    },
  });
  return {
    deletion,
    command,
    refusal: deletion.data?.blockers.length ? refusal : undefined,
  };
}
