import {
  createPrivateKey,
  generateKeyPairSync,
  hash,
  randomBytes,
  sign,
} from 'node:crypto';
import { cose, isoCBOR } from '@simplewebauthn/server/helpers';
import type {
  Assertion,
  AssertionOptions,
  Registration,
  RegistrationOptions,
} from '@galet/contract/api';

export interface SoftwareKey {
  credentialId: string;
  userId: string;
  privateKey: string;
}

// User present, user verified, may be synced, is synced.
const ASSERTION_FLAGS = 0b0001_1101;
const HOLDS_A_CREDENTIAL = 0b0100_0000;

/** Like a synced passkey's, the counter stays 0. */
function authenticatorData(rpId: string | undefined, flags: number): Buffer {
  return Buffer.concat([
    hash('sha256', rpId ?? '', 'buffer'),
    Buffer.of(flags),
    Buffer.alloc(4),
  ]);
}

function clientData(type: string, challenge: string, origin: string): Buffer {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

/** A P-256 pair: the private key as a JWK, the public one as WebAuthn stores it. */
export function newKeyPair(): { privateKey: string; coseKey: Uint8Array } {
  const { privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
    publicKeyEncoding: { type: 'spki', format: 'pem' },
  });
  const jwk = createPrivateKey(privateKey).export({ format: 'jwk' });
  const point = (coordinate = ''): Uint8Array =>
    new Uint8Array(Buffer.from(coordinate, 'base64url'));
  const { COSEKEYS: field, COSEKTY, COSEALG, COSECRV } = cose;
  const coseKey = new Map<number, number | Uint8Array>([
    [field.kty, COSEKTY.EC2],
    [field.alg, COSEALG.ES256],
    [field.crv, COSECRV.P256],
    [field.x, point(jwk.x)],
    [field.y, point(jwk.y)],
  ]);
  return { privateKey: JSON.stringify(jwk), coseKey: isoCBOR.encode(coseKey) };
}

/** Makes a passkey and the real WebAuthn response that registers it. */
export function makeKey(
  options: RegistrationOptions,
  origin: string,
): { key: SoftwareKey; registration: Registration } {
  const { privateKey, coseKey } = newKeyPair();
  const rawId = randomBytes(16);
  const authData = Buffer.concat([
    authenticatorData(options.rp.id, ASSERTION_FLAGS + HOLDS_A_CREDENTIAL),
    Buffer.alloc(16),
    Buffer.of(0, rawId.length),
    rawId,
    coseKey,
  ]);
  const attestation = isoCBOR.encode(
    new Map<string, string | Map<string, string> | Uint8Array>([
      ['fmt', 'none'],
      ['attStmt', new Map()],
      ['authData', new Uint8Array(authData)],
    ]),
  );
  const id = rawId.toString('base64url');
  return {
    key: {
      credentialId: id,
      userId: Buffer.from(options.user.id, 'base64url').toString(),
      privateKey,
    },
    registration: {
      id,
      rawId: id,
      type: 'public-key',
      response: {
        clientDataJSON: clientData(
          'webauthn.create',
          options.challenge,
          origin,
        ).toString('base64url'),
        attestationObject: Buffer.from(attestation).toString('base64url'),
      },
    },
  };
}

export function signWith(
  key: SoftwareKey,
  options: AssertionOptions,
  origin: string,
  wrongly = false,
): Assertion {
  const authData = authenticatorData(options.rpId, ASSERTION_FLAGS);
  const client = clientData('webauthn.get', options.challenge, origin);
  const signed = wrongly
    ? randomBytes(32)
    : Buffer.concat([authData, hash('sha256', client, 'buffer')]);
  return {
    id: key.credentialId,
    rawId: key.credentialId,
    type: 'public-key',
    response: {
      clientDataJSON: client.toString('base64url'),
      authenticatorData: authData.toString('base64url'),
      signature: sign(
        'sha256',
        signed,
        createPrivateKey({ key: JSON.parse(key.privateKey), format: 'jwk' }),
      ).toString('base64url'),
      userHandle: Buffer.from(key.userId).toString('base64url'),
    },
  };
}
