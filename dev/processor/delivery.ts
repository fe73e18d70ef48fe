import type { RefusalBody } from '@galet/contract/api';
import { Refusal, type Grounds } from '@galet/server/http/Refusal';
import type {
  EventAnswer,
  ProcessorEvent,
} from '@galet/server/processor/events';
import { createSigner } from '@galet/server/processor/signing';
import type { Transport } from '../actors/transports';

export function signedDelivery(
  transport: Transport,
  secret: string,
): (event: ProcessorEvent) => Promise<EventAnswer> {
  const signer = createSigner(secret);
  return async event => {
    const body = JSON.stringify(event);
    const { status, bytes } = await transport({
      method: 'POST',
      path: '/processor/events',
      headers: signer.headersFor(event.id, body),
      body,
    });
    const answer: unknown = JSON.parse(bytes.toString());
    if (status !== 200) {
      const { code, message } = answer as RefusalBody;
      throw new Refusal(code, {
        status: status as Grounds['status'],
        en: message,
        fr: message,
      });
    }
    return answer as EventAnswer;
  };
}
