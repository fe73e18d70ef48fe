import { sql } from 'kysely';
import { raiseAlerts, type NewAlert } from '../alerts/raise';
import { fullName, type Customer } from '../customers/customers';
import { anyOf, insertRows, updateRows } from '../db/bulk';
import { newId } from '../db/ids';
import { dueWork } from '../due/dueWork';
import { openBooks } from '../ledger/Books';
import { en, fr } from '../text/words';
import { pay } from './pay';
import { outcomeAlert } from './present';
import { pastNextRun } from './schedule';
import type { TransferRow } from './tables';

export const runScheduledTransfers = dueWork(
  'transfers',
  'runAt',
  async (tx, ids) => {
    const books = await openBooks(
      tx,
      sql`select unnest(array[customer_id, (select customer_id from accounts where iban = transfers.iban)])
        from transfers where id = ${anyOf(ids)}`,
    );
    const { rows } = await sql<
      TransferRow & Pick<Customer, 'identity' | 'emergencyHoldUntil'>
    >`
    select transfers.*, payer.* from transfers,
      lateral (select identity, emergency_hold_until from customers where id = customer_id limit 1) payer
    where id = ${anyOf(ids)} order by id`.execute(tx.db);

    const changed: TransferRow[] = [];
    const runs: TransferRow[] = [];
    const alerts: NewAlert[] = [];
    for (const { identity, emergencyHoldUntil, ...transfer } of rows.filter(
      ({ runAt }) => runAt && runAt <= tx.now,
    )) {
      tx.announce(transfer.customerId, 'transfers', 'account', 'coach');
      if (emergencyHoldUntil && emergencyHoldUntil > tx.now) {
        changed.push({ ...transfer, runAt: emergencyHoldUntil });
        continue;
      }
      const isOrder = transfer.mode === 'recurring';
      const run = isOrder
        ? { ...transfer, id: newId(), orderId: transfer.id, createdAt: tx.now }
        : transfer;
      const paid = pay(books, run, fullName(identity));
      alerts.push(outcomeAlert(paid));
      changed.push(isOrder ? pastNextRun(transfer, tx.now) : paid);
      runs.push(...(isOrder ? [paid] : []));
    }
    await books.save(
      ...updateRows('transfers', changed),
      ...insertRows('transfers', runs),
    );
    await raiseAlerts(tx, ...alerts);
  },
);

type AtRisk = Pick<
  TransferRow,
  'id' | 'customerId' | 'payeeName' | 'amountCents' | 'executeOn'
> & { missingCents: number };

/** Counts the transfers that will run before each one. A warning that would come too late is dropped. */
export const warnOfShortBalances = dueWork(
  'transfers',
  'warnAt',
  async (tx, ids) => {
    await openBooks(
      tx,
      sql`select customer_id from transfers where id = ${anyOf(ids)}`,
    );
    const { rows } = await sql<AtRisk>`
    with warned as (update transfers set warn_at = null where id = ${anyOf(ids)} and (warn_at <= ${tx.now}) is true returning *)
    select id, customer_id, payee_name, amount_cents, execute_on,
      (select sum(amount_cents) from transfers
       where customer_id = warned.customer_id and status = 'scheduled' and (execute_on, id) <= (warned.execute_on, warned.id))
      - (select balance_cents - held_cents from accounts where id = warned.account_id) as missing_cents
    from warned where run_at > ${tx.clock.now()}`.execute(tx.db);
    const alerts = rows
      .filter(transfer => transfer.missingCents > 0)
      .map(
        ({
          id,
          customerId,
          payeeName,
          amountCents,
          executeOn,
          missingCents,
        }): NewAlert => ({
          customerId,
          type: 'transfer_at_risk',
          occasion: `${id} ${executeOn}`,
          link: { to: 'upcoming' },
          en: `You are ${en.euros(missingCents)} short for the ${en.euros(amountCents)} due to ${payeeName} on ${en.day(executeOn)}. Add money, or it will fail.`,
          fr: `Il manque ${fr.euros(missingCents)} pour le virement de ${fr.euros(amountCents)} à ${payeeName} du ${fr.day(executeOn)}. Sans argent d’ici là, il échouera.`,
        }),
      );
    await raiseAlerts(tx, ...alerts);
  },
);
