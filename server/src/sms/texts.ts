import { seal, unseal } from '../auth/sealing';
import type { Tx } from '../bank';
import { customerOf } from '../customers/customers';
import { eachJob, type Job } from '../jobs/job';
import type { Words } from '../text/words';
import { after } from '../time/clock';
import type { Sms } from './gateway';

const SMS: Job<{ sealed: string; expiresAt: string }> = { name: 'sms' };

export const smsWorker = eachJob(SMS, async (bank, { sealed, expiresAt }) => {
  if (new Date(expiresAt) > bank.now) {
    await bank.sms.send(
      JSON.parse(
        unseal(bank.settings, Buffer.from(sealed, 'base64')).toString(),
      ) as Sms,
    );
  }
});

/** It waits in the queue sealed, and is dropped if it cannot be sent in time. */
export function queueSms(tx: Tx, sms: Sms, expiresAt: Date): void {
  const sealed = seal(tx.settings, Buffer.from(JSON.stringify(sms))).toString(
    'base64',
  );
  tx.enqueue(SMS, { sealed, expiresAt: expiresAt.toISOString() });
}

/** For a change that cuts the owner off from the app, where no alert could reach them. */
export async function warnBySms(
  tx: Tx,
  customerId: string,
  warning: Words,
): Promise<void> {
  const { identity, language } = await customerOf(tx, customerId);
  queueSms(
    tx,
    { to: identity.phone, text: warning[language] },
    after(tx.now, { days: 1 }),
  );
}
