import { raiseAlerts, type NewAlert } from '../alerts/raise';
import { anyOf } from '../db/bulk';
import { transact } from '../db/transaction';
import { gatheredJobs } from '../jobs/job';
import { MONEY_RECEIVED } from '../ledger/followUps';
import { en, fr } from '../text/words';

export const moneyReceivedWorker = gatheredJobs(
  MONEY_RECEIVED,
  async (bank, jobs) => {
    const rows = await bank.db
      .selectFrom('transactions')
      .select(['id', 'customerId', 'amountCents', 'merchant'])
      .where('id', '=', anyOf(jobs.flatMap(job => job.transactionIds)))
      .execute();
    const alerts = rows.map(
      ({ id, customerId, amountCents, merchant }): NewAlert => ({
        customerId,
        type: 'money_received',
        occasion: id,
        link: { to: 'transaction', id },
        en: `${merchant} sent you ${en.euros(amountCents)}.`,
        fr: `${merchant} vous a envoyé ${fr.euros(amountCents)}.`,
      }),
    );
    await transact(bank, tx => raiseAlerts(tx, ...alerts));
  },
);
