import { createPrivateKey } from 'node:crypto';
import {
  connect,
  type ClientHttp2Session,
  type OutgoingHttpHeaders,
} from 'node:http2';
import { SignJWT } from 'jose';
import type { Notification } from '@galet/contract/api';

/** Apple refuses a provider token older than an hour, and a new one within 20 minutes. */
const TOKEN_LIFE_MS = 40 * 60_000;
const ANSWER_TIMEOUT_MS = 10_000;

export interface ApnsSettings {
  url: string;
  teamId: string;
  keyId: string;
  /** The text of the .p8 file. */
  privateKey: string;
  /** The app's bundle id. */
  topic: string;
}

export interface ApnsSender {
  /** `gone` says to forget the device token. Any other failure throws, to be tried again. */
  send(
    deviceToken: string,
    notification: Notification,
  ): Promise<'delivered' | 'gone'>;
  close(): Promise<void>;
}

export function createApnsSender(settings: ApnsSettings): ApnsSender {
  const providerToken = createProviderToken(settings);
  let session: ClientHttp2Session | undefined;

  function connection(): ClientHttp2Session {
    if (!session || session.closed || session.destroyed) {
      // A broken connection fails the requests on it, and they report it.
      session = connect(settings.url).on('error', () => {});
    }
    return session;
  }

  return {
    async send(deviceToken, { id, title, body }) {
      const headers = {
        ':method': 'POST',
        ':path': `/3/device/${encodeURIComponent(deviceToken)}`,
        authorization: `bearer ${await providerToken()}`,
        'apns-topic': settings.topic,
        'apns-push-type': 'alert',
        // A retry then replaces the first notification on the phone.
        'apns-collapse-id': id,
      };
      const answer = await exchange(connection(), headers, {
        aps: { alert: { title, body }, sound: 'default' },
        alertId: id,
      });
      if (answer.status === 200) return 'delivered';
      if (answer.status === 410 || answer.body.includes('"BadDeviceToken"')) {
        return 'gone';
      }
      throw new Error(`APNs answered ${answer.status}: ${answer.body}`);
    },

    close: () =>
      new Promise(resolve => {
        if (!session || session.destroyed) resolve();
        else session.once('close', resolve).close();
      }),
  };
}

/** Apple checks the token against its own clock, so this reads real time and not the bank's. */
function createProviderToken(settings: ApnsSettings): () => Promise<string> {
  const key = createPrivateKey(settings.privateKey);
  let current: { token: Promise<string>; issuedAt: number } | undefined;

  return () => {
    if (!current || Date.now() - current.issuedAt >= TOKEN_LIFE_MS) {
      const token = new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: settings.keyId })
        .setIssuer(settings.teamId)
        .setIssuedAt()
        .sign(key);
      current = { token, issuedAt: Date.now() };
    }
    return current.token;
  };
}

function exchange(
  session: ClientHttp2Session,
  headers: OutgoingHttpHeaders,
  payload: object,
): Promise<{ status: number; body: string }> {
  return new Promise((resolve, reject) => {
    const request = session.request(headers).setEncoding('utf8');
    // An idle connection can die in silence: drop it, so that the retry opens another.
    const timer = setTimeout(
      () => session.destroy(new Error('APNs did not answer in time')),
      ANSWER_TIMEOUT_MS,
    );
    let status: number | undefined;
    let body = '';
    request
      .on('response', answer => (status = answer[':status']))
      .on('data', chunk => (body += chunk))
      .on('error', reject)
      .on('close', () => {
        clearTimeout(timer);
        if (status) resolve({ status, body });
        else reject(new Error('APNs closed the connection with no answer'));
      })
      .end(JSON.stringify(payload));
  });
}
