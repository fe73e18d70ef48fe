import {
  createCipheriv,
  createDecipheriv,
  hash,
  randomBytes,
} from 'node:crypto';
import type { Settings } from '../bank';

// Sealed bytes are: key id, nonce, tag, then the AES-256-GCM ciphertext.
const KEY_ID_END = 8;
const NONCE_END = KEY_ID_END + 12;
const TAG_END = NONCE_END + 16;

export function keyIdOf(key: Buffer): Buffer {
  return hash('sha256', key, 'buffer').subarray(0, KEY_ID_END);
}

export function seal(
  { documentKeys: [key] }: Pick<Settings, 'documentKeys'>,
  plain: Buffer,
): Buffer {
  const nonce = randomBytes(NONCE_END - KEY_ID_END);
  const cipher = createCipheriv('aes-256-gcm', key, nonce);
  const ciphertext = [cipher.update(plain), cipher.final()];
  return Buffer.concat([
    keyIdOf(key),
    nonce,
    cipher.getAuthTag(),
    ...ciphertext,
  ]);
}

export function unseal(
  { documentKeys }: Pick<Settings, 'documentKeys'>,
  sealed: Buffer,
): Buffer {
  const key = documentKeys.find(candidate =>
    keyIdOf(candidate).equals(sealed.subarray(0, KEY_ID_END)),
  );
  if (!key) {
    throw new Error(
      'This document was sealed with a key that is not in DOCUMENT_KEYS',
    );
  }
  const decipher = createDecipheriv(
    'aes-256-gcm',
    key,
    sealed.subarray(KEY_ID_END, NONCE_END),
  );
  decipher.setAuthTag(sealed.subarray(NONCE_END, TAG_END));
  return Buffer.concat([
    decipher.update(sealed.subarray(TAG_END)),
    decipher.final(),
  ]);
}
