import type { Decision } from '@galet/contract/api';
import type { PlanCode } from '@galet/contract/plans';
import { TERMS } from '@galet/contract/terms';
import type { Tx } from '../bank';
import { issueCard } from '../cards/issuing';
import { requireFreePhone, updateCustomer } from '../customers/customers';
import { dueWork } from '../due/dueWork';
import { found } from '../http/refusals';
import { newAccount } from '../ledger/newAccount';
import { after } from '../time/clock';
import { nextMonthStart } from '../time/paris';
import { lockApplication, updateApplication } from './application';
import { captureDeposit, voidDeposits } from './deposits';

async function openAccount(
  tx: Tx,
  customerId: string,
  planCode: PlanCode,
): Promise<void> {
  await tx.db
    .updateTable('logins')
    .set({ role: 'customer' })
    .where('id', '=', customerId)
    .execute();
  await tx.db
    .insertInto('accounts')
    .values(newAccount(tx, customerId, 'current', planCode))
    .execute();
  await tx.db
    .insertInto('plans')
    .values({ id: customerId, renewsAt: nextMonthStart(tx.now) })
    .execute();
  await issueCard(tx, { customerId, planCode }, 'virtual');
  if (planCode !== 'basic') {
    await issueCard(tx, { customerId, planCode }, 'physical');
  }
  await captureDeposit(tx, customerId);
}

/** An applicant who is asked again or refused gets the full draft period once more, to act or to read why. */
async function handBack(
  tx: Tx,
  id: string,
  change: Parameters<typeof updateApplication>[2],
): Promise<void> {
  const purgeAt = after(tx.now, { days: TERMS.draftDays });
  await updateApplication(tx, id, { ...change, purgeAt });
  await tx.db
    .updateTable('sessions')
    .set({ expiresAt: purgeAt })
    .where('loginId', '=', id)
    .where('scope', '=', 'draft')
    .execute();
}

const KYC_STATUSES = {
  approve: 'approved',
  ask_again: 'draft',
  refuse: 'rejected',
} as const;

export async function decideApplication(
  tx: Tx,
  id: string,
  decision: Decision,
): Promise<void> {
  const { planCode, identity } = await lockApplication(tx, id);
  await updateCustomer(tx, id, { kycStatus: KYC_STATUSES[decision.outcome] });
  tx.announce(id, 'application');
  switch (decision.outcome) {
    case 'approve':
      await requireFreePhone(tx, found(identity).phone, id);
      return openAccount(tx, id, planCode);
    case 'ask_again':
      return handBack(tx, id, {
        hasPhotos: false,
        retakeReason: decision.reason,
      });
    case 'refuse':
      await voidDeposits(tx, id);
      return handBack(tx, id, {});
  }
}

export const purgeStaleApplications = dueWork(
  'applications',
  'purgeAt',
  async (tx, ids) => {
    for (const id of ids) {
      const { purgeAt } = await lockApplication(tx, id);
      if (purgeAt && purgeAt <= tx.now) {
        await voidDeposits(tx, id);
        await tx.db.deleteFrom('logins').where('id', '=', id).execute();
      }
    }
  },
);
