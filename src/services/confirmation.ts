import type {
  Assertion,
  AssertionOptions,
  ConfirmationRequest,
} from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import type { ApiFailure, ApiResult } from '../api/ApiClient';
import { isUnanswered } from './unanswered';

/** Leaves the user half a minute for the prompt itself. */
const CHALLENGE_FRESH_MS = TERMS.confirmationMinutes * 60_000 - 30_000;

interface ConfirmationSteps<Data> {
  /** Always the same request, under the same idempotency key. */
  send(assertion?: Assertion): Promise<ApiResult<Data>>;
  sign(options: AssertionOptions): Promise<Assertion | null>;
  needsReview(request: ConfirmationRequest): boolean;
  /** Settles when the user accepts or leaves. `setback` is why they are asked again. */
  review(request: ConfirmationRequest, setback?: ApiFailure): Promise<boolean>;
}

function wordsOf({ details, warnings }: ConfirmationRequest): string {
  return JSON.stringify([details, warnings]);
}

/** The user stays on the review through a cancelled prompt, a refused signature or a lost answer. */
async function sendReviewed<Data>(
  steps: ConfirmationSteps<Data>,
  first: ConfirmationRequest,
): Promise<ApiResult<Data> | null> {
  let request = first;
  let freshUntil = Date.now() + CHALLENGE_FRESH_MS;
  let setback: ApiFailure | undefined;
  let accepted = false;

  while (accepted || (await steps.review(request, setback))) {
    const assertion: Assertion | null | undefined =
      Date.now() < freshUntil ? await steps.sign(request.options) : undefined;
    accepted = false;
    setback = undefined;
    if (assertion === null) {
      continue;
    }
    // Unsigned, this fetches either a new challenge or what a lost answer said.
    const result = await steps.send(assertion);
    const { error } = result;
    if (error?.kind === 'unconfirmed') {
      accepted = !assertion && wordsOf(error.request) === wordsOf(request);
      setback = assertion && error;
      request = error.request;
      freshUntil = Date.now() + CHALLENGE_FRESH_MS;
    } else if (isUnanswered(error)) {
      setback = error;
      freshUntil = 0;
    } else {
      return result;
    }
  }
  return setback && isUnanswered(setback) ? { error: setback } : null;
}

/** Sends a request, and again with the passkey if the server asks for it. Null when the user backs out. */
export async function sendConfirmed<Data>(
  steps: ConfirmationSteps<Data>,
): Promise<ApiResult<Data> | null> {
  const result = await steps.send();
  if (result.error?.kind !== 'unconfirmed') {
    return result;
  }
  const { request } = result.error;
  if (steps.needsReview(request)) {
    return sendReviewed(steps, request);
  }
  const assertion = await steps.sign(request.options);
  return assertion && steps.send(assertion);
}
