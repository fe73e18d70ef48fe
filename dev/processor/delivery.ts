import type { RefusalBody } from '@galet/contract/api';
import type {
  EventAnswer,
  ProcessorEvent,
} from '@galet/server/processor/events';
import { createSigner } from '@galet/server/processor/signing';
import {
  refusalFrom,
  type Outgoing,
  type Transport,
} from '../actors/transports';
import { SANDBOX_SETTINGS } from '../sandbox/standInParts';

const signer = createSigner(SANDBOX_SETTINGS.processorEventSecret);

export function signedRequest(event: ProcessorEvent): Outgoing {
  const body = JSON.stringify(event);
  return {
    method: 'POST',
    path: '/processor/events',
    headers: signer.headersFor(event.id, body),
    body,
  };
}

export function signedDelivery(
  transport: Transport,
): (event: ProcessorEvent) => Promise<EventAnswer> {
  return async event => {
    const { status, bytes } = await transport(signedRequest(event));
    const answer: unknown = JSON.parse(bytes.toString());
    if (status !== 200) {
      throw refusalFrom(status, answer as RefusalBody);
    }
    return answer as EventAnswer;
  };
}
