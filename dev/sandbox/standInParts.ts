import { hash } from 'node:crypto';
import { cachedClassifier } from '@galet/server/assistant/classifier/build';
import type { Settings } from '@galet/server/bank';
import { LIMITS } from '@galet/server/limits';
import type { BankParts } from '@galet/server/openBank';
import { createProcessorClient } from '@galet/server/processor/client';
import { dayOf } from '@galet/server/time/paris';
import { USD_PER_EURO } from '../processor/scenarios';

export const REQUEST_SECRET = `whsec_${hash('sha256', 'sandbox requests', 'base64')}`;

export const SANDBOX_SETTINGS: Omit<Settings, 'publicUrl'> = {
  bankCode: '19999',
  bic: 'GALTFRP0XXX',
  appleAppId: 'SANDBOX000.fr.galet.app',
  androidCertificateFingerprints: [Array(32).fill('5A').join(':')],
  documentKeys: [hash('sha256', 'sandbox documents', 'buffer')],
  processorEventSecret: `whsec_${hash('sha256', 'sandbox events', 'base64')}`,
  requestsPerMinute: LIMITS.requestsPerMinute,
};

/** The real processor client, pointed at the simulator, and stand-ins for the rest. */
export async function standInParts(
  given: Pick<BankParts, 'databaseUrl' | 'clock' | 'sms'>,
  publicUrl: string,
  simulatorUrl: string,
): Promise<BankParts> {
  return {
    ...given,
    processor: createProcessorClient(
      `${simulatorUrl}/requests`,
      REQUEST_SECRET,
    ),
    rates: {
      latest: async () => [
        { currency: 'USD', rate: USD_PER_EURO, day: dayOf(given.clock.now()) },
      ],
    },
    push: { send: async () => 'delivered' },
    classifier: await cachedClassifier(),
    settings: { ...SANDBOX_SETTINGS, publicUrl },
  };
}
