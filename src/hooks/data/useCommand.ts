import { nanoid } from 'nanoid';
import { useRef, useState } from 'react';
import type { RouteName } from '@galet/contract/api';
import type {
  ApiFailure,
  ApiResult,
  Parts,
  Refusal,
  Reply,
} from '../../api/ApiClient';
import { sendConfirmed } from '../../services/confirmation';
import type { Mutation } from '../../services/define';
import { isUnanswered, retrying } from '../../services/unanswered';
import { describeFailure } from '../../utils/failures';
import { announce, dismissError, toast } from '../../utils/toast';
import { usePasskeys } from '../session/usePasskeys';
import { useOffline } from './useOffline';
import { useReview, type Review } from './useReview';
import { useAppDispatch } from './useStore';

export type Outcome<Data> =
  | { status: 'done'; data: Data }
  | { status: 'refused'; refusal: Refusal }
  | { status: 'cancelled' | 'unanswered' };

export interface CommandOptions<Data> {
  /**
   * Where the server's summary shows before the passkey. By default nowhere,
   * unless it has warnings, which open the sheet.
   */
  reviewIn?: 'sheet' | 'screen';
  /** Toasted and announced. */
  success?: string | ((data: Data) => string);
  /** Returns true when it has shown the refusal; otherwise a toast does. */
  onRefusal?(refusal: Refusal): boolean;
  /** The screen says by itself that there was no answer, so no toast does. */
  showsUnanswered?: boolean;
  /** How many times to send again by itself while there is no answer. */
  retries?: number;
  /** Awaited before a signed request leaves, to keep its key somewhere safe. */
  beforeSigned?(idempotencyKey: string): Promise<void>;
}

export interface CommandState {
  busy: boolean;
  offline: boolean;
  /** The last try got no answer. Running it again reuses its idempotency key. */
  unanswered: boolean;
  review: Review | null;
  reviewIn: 'sheet' | 'screen';
}

export interface Command<Name extends RouteName> extends CommandState {
  /** Never throws, and has told the user of any failure by the time it settles. */
  run(parts: Parts<Name>): Promise<Outcome<Reply<Name>>>;
}

/** For `run(…).then`: the step that follows a success. */
export function whenDone<Data>(
  next: (data: Data) => void,
): (outcome: Outcome<Data>) => void {
  return outcome => {
    if (outcome.status === 'done') {
      next(outcome.data);
    }
  };
}

/** The one way to change something at the bank. */
export function useCommand<Name extends RouteName>(
  mutation: Mutation<Name>,
  options: CommandOptions<Reply<Name>> = {},
): Command<Name> {
  const dispatch = useAppDispatch();
  const passkeys = usePasskeys();
  const offline = useOffline();
  const { review, ask, close } = useReview();
  const [busy, setBusy] = useState(false);
  const [unanswered, setUnanswered] = useState(false);
  const running = useRef(false);
  const openKeys = useRef(new Map<string, string>());

  function report(failure: ApiFailure | undefined): void {
    setUnanswered(isUnanswered(failure));
    const isShown =
      failure?.kind === 'refused'
        ? options.onRefusal?.(failure.refusal)
        : options.showsUnanswered && isUnanswered(failure);
    if (failure && failure.kind !== 'abandoned' && !isShown) {
      toast.error(describeFailure(failure));
    } else if (failure?.kind === 'refused') {
      announce(failure.refusal.message);
    }
  }

  function conclude(
    result: ApiResult<Reply<Name>> | null,
  ): Outcome<Reply<Name>> {
    report(result?.error);
    if (result && !result.error) {
      const { success } = options;
      if (success) {
        toast.success(
          typeof success === 'string' ? success : success(result.data),
        );
      }
      return { status: 'done', data: result.data };
    }
    return result?.error.kind === 'refused'
      ? { status: 'refused', refusal: result.error.refusal }
      : { status: isUnanswered(result?.error) ? 'unanswered' : 'cancelled' };
  }

  async function run(parts: Parts<Name>): Promise<Outcome<Reply<Name>>> {
    if (running.current) {
      return { status: 'cancelled' };
    }
    const intent = JSON.stringify(parts);
    const idempotencyKey = openKeys.current.get(intent) ?? nanoid();
    openKeys.current.set(intent, idempotencyKey);
    running.current = true;
    setBusy(true);

    const result = await sendConfirmed({
      async send(assertion) {
        dismissError();
        if (assertion) {
          await options.beforeSigned?.(idempotencyKey);
        }
        const request = mutation.send(parts, { idempotencyKey, assertion });
        return retrying(() => dispatch(request), options.retries);
      },
      sign: passkeys.sign,
      needsReview: ({ warnings }) =>
        Boolean(options.reviewIn) || warnings.length > 0,
      async review(request, setback) {
        report(setback);
        setBusy(false);
        const accepted = await ask(request);
        setBusy(accepted);
        return accepted;
      },
    }).catch((): ApiResult<never> => ({ error: { kind: 'broken' } }));

    running.current = false;
    setBusy(false);
    close();
    const outcome = conclude(result);
    if (outcome.status === 'done' || outcome.status === 'refused') {
      openKeys.current.delete(intent);
    }
    return outcome;
  }

  const { reviewIn = 'sheet' } = options;
  return { run, busy, offline, unanswered, review, reviewIn };
}
