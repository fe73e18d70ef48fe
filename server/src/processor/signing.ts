import { Webhook } from 'standardwebhooks';

/** Standard Webhooks signatures, for one direction of the protocol. */
export interface Signer {
  headersFor(id: string, body: string): Record<string, string>;
  /** What is wrong with the signature, or null. Its timestamp is held to the wall clock. */
  faultOf(body: string, headers: object): string | null;
}

export function createSigner(secret: string): Signer {
  const webhook = new Webhook(secret);
  return {
    headersFor(id, body) {
      const now = new Date();
      return {
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
        'webhook-signature': webhook.sign(id, now, body),
      };
    },
    faultOf(body, headers) {
      try {
        webhook.verify(body, headers as Record<string, string>, {
          jsonParse: false,
        });
        return null;
      } catch (error) {
        return (error as Error).message;
      }
    },
  };
}
