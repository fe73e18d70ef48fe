import { forgetExpiredSecrets } from './auth/housekeeping';
import type { Bank } from './bank';
import { cardWorker } from './cards/issuing';
import { applyPaymentEvents } from './cards/payments/applyEvents';
import { releaseExpiredHolds } from './cards/payments/expiry';
import { answerWalletRequests, recordWalletStatus } from './cards/wallet';
import { eraseCustomers } from './closing/deletion';
import { closingWorker, retryClosings } from './closing/windDown';
import { reviewSavingTargets, targetWorker } from './coach/savingNudges';
import { spendingWorker } from './coach/spendingAlerts';
import {
  collectDebits,
  debitWorker,
  recordAnnouncedDebits,
} from './debits/collection';
import { sealStatements } from './documents/sealing';
import { choresAsDueWork, type Chore } from './due/chores';
import type { DueWork } from './due/dueWork';
import { replay } from './due/replay';
import { ratesWorker, readRatesDaily } from './exchange/rates';
import type { Worker } from './jobs/job';
import { purgeStaleApplications } from './onboarding/decision';
import { depositWorkers, recordDepositStatus } from './onboarding/deposits';
import { renewPlans } from './plans/renewal';
import type { EventHandlers } from './processor/inbox';
import {
  reconcileDaily,
  reconciliationWorker,
} from './processor/reconciliation';
import { pushWorker } from './push/delivery';
import { purgeStaleRecoveries } from './recovery/finish';
import { payYearlyInterest, runAutoSavings } from './savings/dueSavings';
import { smsWorker } from './sms/texts';
import { applyCredits } from './transfers/credits';
import { runScheduledTransfers } from './transfers/dueTransfers';
import {
  askAboutUnansweredTransfers,
  payoutWorker,
  recordPayoutStatus,
} from './transfers/payouts';
import { moneyReceivedWorker } from './transfers/receivedAlerts';
import { warnOfShortBalances } from './transfers/shortBalances';

export const EVENT_HANDLERS: EventHandlers = {
  'card.authorization': applyPaymentEvents,
  'card.increment': applyPaymentEvents,
  'card.capture': applyPaymentEvents,
  'card.reversal': applyPaymentEvents,
  'card.refund': applyPaymentEvents,
  'wallet.request': answerWalletRequests,
  'wallet.status': recordWalletStatus,
  credit: applyCredits,
  'payout.status': recordPayoutStatus,
  'deposit.status': recordDepositStatus,
  'debit.announced': recordAnnouncedDebits,
};

export const WORKERS: Worker[] = [
  smsWorker,
  pushWorker,
  cardWorker,
  payoutWorker,
  debitWorker,
  ...depositWorkers,
  spendingWorker,
  moneyReceivedWorker,
  targetWorker,
  closingWorker,
  ratesWorker,
  reconciliationWorker,
];

export const CHORES: Chore[] = [
  readRatesDaily,
  reconcileDaily,
  forgetExpiredSecrets,
];

/** Work due at the same instant runs in this order. */
const DUE_WORK: DueWork[] = [
  payYearlyInterest,
  sealStatements,
  releaseExpiredHolds,
  renewPlans,
  runScheduledTransfers,
  collectDebits,
  runAutoSavings,
  warnOfShortBalances,
  askAboutUnansweredTransfers,
  reviewSavingTargets,
  retryClosings,
  purgeStaleApplications,
  purgeStaleRecoveries,
  eraseCustomers,
  choresAsDueWork(CHORES),
];

/** Safe to run twice, late, or on several processes at once. */
export function runDue(
  bank: Bank,
  now: Date,
  signal?: AbortSignal,
): Promise<void> {
  return replay(bank, DUE_WORK, now, signal);
}
