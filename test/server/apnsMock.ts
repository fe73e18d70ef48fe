import { generateKeyPairSync, verify } from 'node:crypto';
import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type ServerHttp2Session,
} from 'node:http2';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

const TEAM_ID = 'TEAM123456';
const KEY_ID = 'KEY1234567';
const TOPIC = 'fr.galet.app';
const MAX_PAYLOAD_BYTES = 4096;

export const LIVE_DEVICE = 'a1'.repeat(32);
export const UNINSTALLED_DEVICE = 'b2'.repeat(32);

type Refusal = [status: number, reason: string];

const decode = (part: string) =>
  JSON.parse(Buffer.from(part, 'base64url').toString());

/** APNs as Apple's provider documentation describes it, over cleartext HTTP/2 on loopback. */
export async function startApnsMock() {
  const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const sessions: ServerHttp2Session[] = [];
  const accepted: { headers: IncomingHttpHeaders; payload: unknown }[] = [];
  const troubles: (Refusal | 'hang up' | 'silence')[] = [];
  let lastIssuedAt = 0;

  function checkProviderToken(authorization = ''): Refusal | undefined {
    const [, head, claims, signature] =
      /^bearer ([\w-]+)\.([\w-]+)\.([\w-]+)$/.exec(authorization) ?? [];
    if (!head || !claims || !signature) return [403, 'MissingProviderToken'];
    const { alg, kid } = decode(head);
    const { iss, iat } = decode(claims);
    const signed = verify(
      'sha256',
      Buffer.from(`${head}.${claims}`),
      { key: keys.publicKey, dsaEncoding: 'ieee-p1363' },
      Buffer.from(signature, 'base64url'),
    );
    if (!signed || alg !== 'ES256' || kid !== KEY_ID || iss !== TEAM_ID) {
      return [403, 'InvalidProviderToken'];
    }
    if (Math.abs(Date.now() / 1000 - iat) > 3600)
      return [403, 'ExpiredProviderToken'];
    if (iat !== lastIssuedAt && iat - lastIssuedAt < 1200) {
      return [429, 'TooManyProviderTokenUpdates'];
    }
    lastIssuedAt = iat;
  }

  function checkRequest(
    headers: IncomingHttpHeaders,
    body: string,
  ): Refusal | undefined {
    const device = /^\/3\/device\/([^/?]+)$/.exec(headers[':path'] ?? '')?.[1];
    if (headers[':method'] !== 'POST') return [405, 'MethodNotAllowed'];
    if (!device) return [404, 'BadPath'];
    if (headers['apns-push-type'] !== 'alert') return [400, 'InvalidPushType'];
    if (headers['apns-topic'] !== TOPIC) return [400, 'DeviceTokenNotForTopic'];
    if (String(headers['apns-collapse-id']).length > 64)
      return [400, 'BadCollapseId'];
    if (Buffer.byteLength(body) > MAX_PAYLOAD_BYTES)
      return [413, 'PayloadTooLarge'];
    if (device === UNINSTALLED_DEVICE) return [410, 'Unregistered'];
    if (device !== LIVE_DEVICE) return [400, 'BadDeviceToken'];
  }

  const server = createServer(async (request, response) => {
    const { headers } = request;
    const body = await text(request);
    const trouble = troubles.shift();
    if (trouble === 'silence') return;
    if (trouble === 'hang up') return request.stream.session?.destroy();
    const refusal =
      trouble ??
      checkProviderToken(headers.authorization) ??
      checkRequest(headers, body);
    if (refusal) {
      response
        .writeHead(refusal[0])
        .end(JSON.stringify({ reason: refusal[1] }));
    } else {
      accepted.push({ headers, payload: JSON.parse(body) });
      response.writeHead(200).end();
    }
  });
  server.on('session', session => sessions.push(session));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    settings: {
      url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      teamId: TEAM_ID,
      keyId: KEY_ID,
      privateKey: keys.privateKey
        .export({ type: 'pkcs8', format: 'pem' })
        .toString(),
      topic: TOPIC,
    },
    sessions,
    accepted,
    /** Each entry spoils one coming request. */
    troubles,
    nextRequest: () => once(server, 'request'),
    async close() {
      sessions.forEach(session => session.destroy());
      await new Promise(resolve => server.close(resolve));
    },
  };
}
