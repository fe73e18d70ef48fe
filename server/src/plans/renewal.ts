import { PLAN_NAMES, PLANS, type PlanCode } from '@galet/contract/plans';
import { TERMS } from '@galet/contract/terms';
import { raiseAlerts, type NewAlert } from '../alerts/raise';
import type { Tx } from '../bank';
import { fitCardsToPlan } from '../cards/issuing';
import { anyOf, insertRows, updateRows } from '../db/bulk';
import { dueWork } from '../due/dueWork';
import { availableCents, type Account } from '../ledger/accounts';
import {
  openBooks,
  openCustomerBooks,
  type CustomerBooks,
} from '../ledger/Books';
import { en, fr } from '../text/words';
import { monthOf } from '../time/days';
import { dayOf, nextMonthStart } from '../time/paris';
import {
  chosenOptions,
  optionFeesCents,
  optionRowsOf,
  saveOption,
} from './optionRows';
import { chargeFee, collectOwedFee } from './owedFee';
import type { PlanTables } from './tables';

async function switchPlan(
  tx: Tx,
  account: Account,
  planCode: PlanCode,
): Promise<NewAlert> {
  const { customerId } = account;
  account.planCode = planCode;
  await tx.db
    .updateTable('accounts')
    .set({ planCode })
    .where('customerId', '=', customerId)
    .execute();
  await fitCardsToPlan(tx, account);
  return {
    customerId,
    type: 'plan_changed',
    link: { to: 'plan' },
    en: `You are now on ${PLAN_NAMES[planCode]}.`,
    fr: `Vous avez désormais la formule ${PLAN_NAMES[planCode]}.`,
  };
}

async function dropToBasic(tx: Tx, account: Account): Promise<NewAlert> {
  await saveOption(tx, account.customerId, 'insurance', false);
  await saveOption(tx, account.customerId, 'assistance', false);
  return {
    ...(await switchPlan(tx, account, 'basic')),
    en: `After ${TERMS.unpaidMonthsBeforeBasic} unpaid months, you are on ${PLAN_NAMES.basic} with no paid add-on. ${en.euros(account.owedCents)} is still owed.`,
    fr: `Après ${TERMS.unpaidMonthsBeforeBasic} mois impayés, vous passez à la formule ${PLAN_NAMES.basic}, sans option payante. Il reste ${fr.euros(account.owedCents)} à régler.`,
  };
}

function owedAlert(
  { customerId, owedCents }: Account,
  dropsOn: string | null,
): NewAlert {
  const notice = dropsOn && {
    en: ` If it is still unpaid on ${en.day(dropsOn)}, your plan drops to ${PLAN_NAMES.basic}.`,
    fr: ` Sans règlement d’ici le ${fr.day(dropsOn)}, vous passerez à la formule ${PLAN_NAMES.basic}.`,
  };
  return {
    customerId,
    type: 'fee_owed',
    link: { to: 'plan' },
    en: `Your balance did not cover your monthly fee. ${en.euros(owedCents)} will be taken from the next money you receive.${notice ? notice.en : ''}`,
    fr: `Votre solde ne couvrait pas votre cotisation. Nous prélèverons ${fr.euros(owedCents)} sur votre prochaine rentrée d’argent.${notice ? notice.fr : ''}`,
  };
}

/** The 1st of the month: a pending change applies, then the month is billed. */
export const renewPlans = dueWork('plans', 'renewsAt', async (tx, ids) => {
  const books = await openBooks(tx, ids);
  const plans = await tx.db
    .selectFrom('plans')
    .selectAll()
    .where('id', '=', anyOf(ids))
    .execute();
  const optionRows = await optionRowsOf(tx, ids);
  const month = monthOf(dayOf(tx.now));
  const renewsAt = nextMonthStart(tx.now);
  const alerts: NewAlert[] = [];
  const bills: PlanTables['planBills'][] = [];
  const renewed = [];

  for (const { id, pendingPlan, ...plan } of plans.filter(
    row => row.renewsAt && row.renewsAt <= tx.now,
  )) {
    const account = books.current(id);
    collectOwedFee(books, account, `renewal:${id}:${month}`);
    let unpaidMonths = account.owedCents > 0 ? plan.unpaidMonths : 0;
    let options = chosenOptions(optionRows, id);
    if (unpaidMonths >= TERMS.unpaidMonthsBeforeBasic) {
      alerts.push(await dropToBasic(tx, account));
      [unpaidMonths, options] = [0, []];
    } else if (pendingPlan) {
      alerts.push(await switchPlan(tx, account, pendingPlan));
    }

    const planCents = PLANS[account.planCode].monthlyFeeCents;
    const optionCents = optionFeesCents(account.planCode, options);
    const feeCents = planCents + optionCents;
    if (feeCents > Math.max(availableCents(account), 0)) {
      books.add(account, 'owedCents', feeCents);
      unpaidMonths++;
      alerts.push(
        owedAlert(
          account,
          unpaidMonths === TERMS.unpaidMonthsBeforeBasic
            ? dayOf(renewsAt)
            : null,
        ),
      );
    } else if (feeCents > 0) {
      chargeFee(books, account, feeCents, `plan-fee:${id}:${month}`);
    }
    bills.push({ customerId: id, month, planCents, optionCents, options });
    renewed.push({ id, pendingPlan: null, unpaidMonths, renewsAt });
    tx.announce(id, 'plan');
  }
  books.save(
    ...insertRows('planBills', bills),
    ...updateRows('plans', renewed),
  );
  await raiseAlerts(tx, ...alerts);
});

/** A renewal that is due comes first, so that a change made just after midnight waits for the next 1st. */
export async function lockRenewedPlan(
  tx: Tx,
  customerId: string,
): Promise<CustomerBooks> {
  const { renewsAt } = await tx.db
    .selectFrom('plans')
    .select('renewsAt')
    .where('id', '=', customerId)
    .executeTakeFirstOrThrow();
  if (!renewsAt || renewsAt > tx.now) {
    return openCustomerBooks(tx, customerId);
  }
  await renewPlans.run({ ...tx, now: renewsAt }, [customerId]);
  return lockRenewedPlan(tx, customerId);
}
