import { sql } from 'kysely';
import type { PlanCode } from '@galet/contract/plans';
import { raiseAlerts, type NewAlert } from '../alerts/raise';
import { anyOf } from '../db/bulk';
import { dueWork } from '../due/dueWork';
import { availableCents } from '../ledger/accounts';
import { openBooks } from '../ledger/Books';
import {
  chosenOptions,
  monthlyFeeCents,
  optionRowsOf,
} from '../plans/optionRows';
import { en, fr } from '../text/words';
import type { TransferRow } from './tables';

interface DueTomorrow extends Pick<
  TransferRow,
  'id' | 'customerId' | 'payeeName' | 'amountCents' | 'executeOn'
> {
  /** This transfer and those that run before it. */
  neededCents: number;
  renewsFirst: boolean;
  pendingPlan: PlanCode | null;
}

function warningOf(
  { id, customerId, payeeName, amountCents, executeOn }: DueTomorrow,
  missingCents: number,
): NewAlert {
  return {
    customerId,
    type: 'transfer_at_risk',
    occasion: `${id} ${executeOn}`,
    link: { to: 'upcoming' },
    en: `You are ${en.euros(missingCents)} short for the ${en.euros(amountCents)} due to ${payeeName} on ${en.day(executeOn)}. Add money, or it will fail.`,
    fr: `Il manque ${fr.euros(missingCents)} pour le virement de ${fr.euros(amountCents)} à ${payeeName} du ${fr.day(executeOn)}. Sans argent d’ici là, il échouera.`,
  };
}

/** A warning that would come after the transfer's hour is dropped. */
export const warnOfShortBalances = dueWork(
  'transfers',
  'warnAt',
  async (tx, ids) => {
    const books = await openBooks(
      tx,
      sql`select customer_id from transfers where id = ${anyOf(ids)}`,
    );
    const { rows } = await sql<DueTomorrow>`
    with warned as (
      update transfers set warn_at = null where id = ${anyOf(ids)} and (warn_at <= ${tx.now}) is true returning *)
    select id, customer_id, payee_name, amount_cents, execute_on, plan.*,
      (select sum(amount_cents) from transfers where customer_id = warned.customer_id and status = 'scheduled'
         and (execute_on, id) <= (warned.execute_on, warned.id)) as needed_cents
    from warned, lateral (select renews_at <= run_at as renews_first, pending_plan from plans where id = customer_id limit 1) plan
    where run_at > ${tx.clock.now()}`.execute(tx.db);
    const options = await optionRowsOf(
      tx,
      rows.map(row => row.customerId),
    );

    const alerts = rows.flatMap(transfer => {
      const account = books.current(transfer.customerId);
      const feeCents = monthlyFeeCents(
        transfer.pendingPlan ?? account.planCode,
        chosenOptions(options, account.customerId),
      );
      const missingCents =
        transfer.neededCents +
        (transfer.renewsFirst ? feeCents : 0) -
        availableCents(account);
      return missingCents > 0 ? [warningOf(transfer, missingCents)] : [];
    });
    await raiseAlerts(tx, ...alerts);
  },
);
