import { hash, randomBytes, randomInt } from 'node:crypto';

/** Crockford's base 32: no I, L, O or U to misread. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const PRINTED_CODE_LENGTH = 20;

export function digest(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** 100 random bits, to print or write down: 7K2M-9QXA-… */
export function newPrintedCode(): string {
  const characters = Array.from(
    { length: PRINTED_CODE_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  );
  return characters.join('').replace(/(.{4})(?=.)/g, '$1-');
}

/** The same for any case, spacing and look-alike letters. */
export function digestPrintedCode(typed: string): string {
  return digest(
    typed
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  );
}
