import { randomUUID } from 'node:crypto';
import { request as post } from 'undici';
import {
  PROCESSOR_REQUESTS,
  type ProcessorAnswer,
  type ProcessorRequest,
  type RequestType,
} from './requests';
import { createSigner } from './signing';

const TIMEOUT_MS = 5000;

export interface Processor {
  ask<Type extends RequestType>(
    type: Type,
    request: ProcessorRequest<Type>,
  ): Promise<ProcessorAnswer<Type>>;
}

/** No usable answer came. The processor may or may not have acted. */
export class ProcessorUnavailable extends Error {}

export function createProcessorClient(url: string, secret: string): Processor {
  const signer = createSigner(secret);
  return {
    async ask(type, request) {
      const body = JSON.stringify({ type, ...request });
      try {
        const response = await post(url, {
          method: 'POST',
          headers: signer.headersFor(randomUUID(), body),
          body,
          signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        // A parser's error quotes its input, which may be a card number.
        const answer = PROCESSOR_REQUESTS[type].answer.safeParse(
          await response.body.json().catch(() => null),
        );
        if (response.statusCode >= 300 || !answer.success) {
          throw new Error(`unusable answer, status ${response.statusCode}`);
        }
        return answer.data as ProcessorAnswer<typeof type>;
      } catch (error) {
        throw new ProcessorUnavailable(`${type}: ${(error as Error).message}`);
      }
    },
  };
}
