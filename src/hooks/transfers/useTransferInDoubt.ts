import { useEffect, useEffectEvent } from 'react';
import {
  askForVerdict,
  forgetTransferKey,
  transferVerdict,
  type Verdict,
} from '../../services/transferInDoubt';
import { draftDiscarded } from '../../store/slices/cache';
import { useOffline } from '../data/useOffline';
import { useAppDispatch } from '../data/useStore';
import { useSession } from '../session/useSession';
import { TRANSFER_DRAFT } from './useTransferForm';

export interface TransferInDoubt {
  /** No signed transfer is unaccounted for, so another may be sent. */
  isClear: boolean;
  /** The server could not be asked. */
  failed: boolean;
  /** What became of it, until the user has been told. */
  verdict: Verdict | null | undefined;
  ask(): void;
  acknowledge(): Promise<void>;
}

/** A signed transfer is in doubt from the moment it leaves until the user knows what became of it. */
export function useTransferInDoubt(): TransferInDoubt {
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const { userId } = useSession();
  const {
    currentData: verdict,
    isFetching,
    isError,
  } = transferVerdict.useQuery(userId);
  const ask = (): void => dispatch(askForVerdict());

  const onOnline = useEffectEvent(() => isError && ask());
  useEffect(() => {
    if (!offline) {
      onOnline();
    }
  }, [offline]);

  return {
    isClear: verdict === null && !isFetching && !isError,
    failed: isError,
    verdict,
    ask,
    async acknowledge() {
      if (verdict?.transfer) {
        dispatch(draftDiscarded(TRANSFER_DRAFT));
      }
      await forgetTransferKey(userId);
      ask();
    },
  };
}
