import { browserPasskeys } from '../../../console/web/browserPasskeys';
import type { PasskeyClient } from '../../../src/device/PasskeyClient';
import { createSandboxPasskeyClient } from '../../client/sandboxPasskeyClient';
import { controls } from '../controls';

function chosen(): PasskeyClient {
  const { passkey: answer, customerId: userId } = controls.get();
  return answer === 'browser'
    ? browserPasskeys
    : createSandboxPasskeyClient(location.origin, () => ({ answer, userId }));
}

export const passkeys: PasskeyClient = {
  create(options) {
    // Whoever makes a passkey on this phone is the next to sign in on it.
    controls.set({ customerId: undefined });
    return chosen().create(options);
  },
  sign: options => chosen().sign(options),
};
