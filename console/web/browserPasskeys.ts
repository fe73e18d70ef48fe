import {
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON as CreationOptions,
  type PublicKeyCredentialRequestOptionsJSON as RequestOptions,
} from '@simplewebauthn/browser';
import type { PasskeyClient } from '../../src/device/PasskeyClient';

function nullIfCancelled(error: Error): null {
  if (error.name !== 'NotAllowedError') {
    throw error;
  }
  return null;
}

export const browserPasskeys: PasskeyClient = {
  create: options =>
    startRegistration({ optionsJSON: options as CreationOptions }).catch(
      nullIfCancelled,
    ),
  sign: options =>
    startAuthentication({ optionsJSON: options as RequestOptions }).catch(
      nullIfCancelled,
    ),
};
