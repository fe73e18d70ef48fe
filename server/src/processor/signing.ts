import { createHmac, createSecretKey, timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

const TOLERANCE_SECONDS = 300;

export interface Signer {
  headersFor(id: string, body: string): Record<string, string>;
  /** What is wrong with the signature, or null. Its timestamp is held to the wall clock. */
  faultOf(body: string, headers: IncomingHttpHeaders): string | null;
}

/**
 * Standard Webhooks, for one direction of the protocol. Its reference library hashes in
 * JavaScript, which took a tenth of an authorisation's time; the tests check this against it.
 */
export function createSigner(secret: string): Signer {
  const key = createSecretKey(secret.replace('whsec_', ''), 'base64');
  const sign = (content: string): string =>
    `v1,${createHmac('sha256', key).update(content).digest('base64')}`;
  return {
    headersFor(id, body) {
      const timestamp = String(Math.floor(Date.now() / 1000));
      return {
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': timestamp,
        'webhook-signature': sign(`${id}.${timestamp}.${body}`),
      };
    },
    faultOf(
      body,
      {
        'webhook-id': id,
        'webhook-timestamp': timestamp,
        'webhook-signature': signatures,
      },
    ) {
      if (!id || !timestamp || !signatures) {
        return 'A signature header is missing';
      }
      if (
        !(Math.abs(Date.now() / 1000 - Number(timestamp)) <= TOLERANCE_SECONDS)
      ) {
        return 'The timestamp is too far from now';
      }
      const expected = Buffer.from(sign(`${id}.${timestamp}.${body}`));
      const given = String(signatures)
        .split(' ')
        .map(signature => Buffer.from(signature));
      return given.some(
        each =>
          each.length === expected.length && timingSafeEqual(each, expected),
      )
        ? null
        : 'No signature matches';
    },
  };
}
