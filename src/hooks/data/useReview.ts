import { useEffect, useRef, useState } from 'react';
import type { ConfirmationRequest } from '@galet/contract/api';

/** The request as the server understood it, waiting for the user's word. */
export interface Review {
  request: ConfirmationRequest;
  accept(): void;
  decline(): void;
}

interface Reviewing {
  review: Review | null;
  /** The review stays up after the answer, through the prompt, until it is closed. */
  ask(request: ConfirmationRequest): Promise<boolean>;
  close(): void;
}

export function useReview(): Reviewing {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const answer = useRef<(accepted: boolean) => void>(undefined);
  useEffect(() => () => answer.current?.(false), []);

  return {
    review: request && {
      request,
      accept: () => answer.current?.(true),
      decline: () => answer.current?.(false),
    },
    ask(asked) {
      setRequest(asked);
      return new Promise(resolve => {
        answer.current = resolve;
      });
    },
    close: () => setRequest(null),
  };
}
