import {
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON as CreationOptions,
  type PublicKeyCredentialRequestOptionsJSON as RequestOptions,
} from '@simplewebauthn/browser';
import type { PasskeyClient } from '../../../src/device/PasskeyClient';
import { createSandboxPasskeyClient } from '../../client/sandboxPasskeyClient';
import { controls } from '../controls';

function nullIfCancelled(error: Error): null {
  if (error.name !== 'NotAllowedError') {
    throw error;
  }
  return null;
}

const browsersOwn: PasskeyClient = {
  create: options =>
    startRegistration({ optionsJSON: options as CreationOptions }).catch(
      nullIfCancelled,
    ),
  sign: options =>
    startAuthentication({ optionsJSON: options as RequestOptions }).catch(
      nullIfCancelled,
    ),
};

function chosen(): PasskeyClient {
  const { passkey: answer, customerId: userId } = controls.get();
  return answer === 'browser'
    ? browsersOwn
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
