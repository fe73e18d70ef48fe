import type { SecretName } from '../device/Device';
import type { Secrets } from './types';

/** Every request needs a token, and the keychain is too slow to ask each time. */
export function remembering(keychain: Secrets): Secrets {
  const known = new Map<SecretName, Promise<string | null>>();
  return {
    read(name) {
      const secret = known.get(name) ?? keychain.read(name).catch(() => null);
      known.set(name, secret);
      return secret;
    },
    write(name, secret) {
      known.set(name, Promise.resolve(secret));
      return keychain.write(name, secret);
    },
    remove(name) {
      known.set(name, Promise.resolve(null));
      return keychain.remove(name);
    },
  };
}
