import { loadClassifier } from '../assistant/classifier/classifier';
import { createEcbSource } from '../exchange/rateSource';
import type { BankParts } from '../openBank';
import { BUILT_MODEL_FILE } from '../paths';
import { createProcessorClient } from '../processor/client';
import { createApnsSender, type ApnsSender } from '../push/apns';
import { createSmsGateway } from '../sms/gateway';
import type { Environment } from './environment';

export async function productionParts(
  env: Environment,
): Promise<BankParts & { push: ApnsSender }> {
  const [teamId = '', ...bundleId] = env.APPLE_APP_ID.split('.');
  return {
    databaseUrl: env.DATABASE_URL,
    clock: { now: () => new Date() },
    processor: createProcessorClient(
      env.PROCESSOR_URL,
      env.PROCESSOR_REQUEST_SECRET,
    ),
    rates: createEcbSource(env.RATES_URL),
    sms: createSmsGateway(env.SMS_URL, env.SMS_TOKEN),
    push: createApnsSender({
      url: env.APNS_URL,
      teamId,
      keyId: env.APNS_KEY_ID,
      privateKey: env.APNS_KEY_FILE,
      topic: bundleId.join('.'),
    }),
    classifier: await loadClassifier(BUILT_MODEL_FILE),
    settings: {
      publicUrl: env.PUBLIC_URL,
      bankCode: env.BANK_CODE,
      bic: env.BANK_BIC,
      appleAppId: env.APPLE_APP_ID,
      androidCertificateFingerprints: env.ANDROID_FINGERPRINTS,
      documentKeys: env.DOCUMENT_KEYS,
      processorEventSecret: env.PROCESSOR_EVENT_SECRET,
      requestsPerMinute: env.REQUESTS_PER_MINUTE,
    },
  };
}
