import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import type { PasskeyClient } from '../PasskeyClient';

interface Credential<Response> {
  id: string;
  rawId: string;
  type: 'public-key';
  response: Response;
}

function credentialOf<Response>(
  prompt: Promise<{ id: string; response: Response }>,
): Promise<Credential<Response> | null> {
  return prompt.then(
    ({ id, response }) => ({ id, rawId: id, type: 'public-key', response }),
    ({ error, message }: PasskeyError) => {
      if (error === 'UserCancelled') {
        return null;
      }
      throw new Error(`${error}: ${message}`);
    },
  );
}

/** Signs only for the domain that the app was built for. */
export function createPasskeyClient(domain: string): PasskeyClient {
  return {
    create(options) {
      const request = { ...options, rp: { ...options.rp, id: domain } };
      return credentialOf(Passkey.create(request as PasskeyCreateRequest));
    },
    sign(options) {
      const request = { ...options, rpId: domain };
      return credentialOf(Passkey.get(request as PasskeyGetRequest));
    },
  };
}
