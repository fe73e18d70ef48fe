import { sql } from 'kysely';
import type { Mandate } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { raiseAlerts, type NewAlert } from '../alerts/raise';
import type { Tx } from '../bank';
import { anyOf, updateRows } from '../db/bulk';
import { newId } from '../db/ids';
import { dueWork } from '../due/dueWork';
import { eachJob, type Job } from '../jobs/job';
import { availableCents } from '../ledger/accounts';
import { openBooks, type Books } from '../ledger/Books';
import type { EventOf } from '../processor/events';
import { oneByOne } from '../processor/inbox';
import type { ProcessorRequest } from '../processor/requests';
import { en, fr } from '../text/words';
import { latest } from '../time/clock';
import { dayOf, instantOf } from '../time/paris';
import { categoryFor } from '../transactions/categories';
import { debitsWithCreditor, listMandates } from './list';
import { creditorRuleAgainst, RETURN_REASONS, type Debit } from './rules';
import type { DebitRow, ReturnReason } from './tables';

export const SETTLE_DEBIT: Job<ProcessorRequest<'debit.settle'>> = {
  name: 'settle-debit',
};

export const debitWorker = eachJob(SETTLE_DEBIT, async (bank, outcome) => {
  await bank.processor.ask('debit.settle', outcome);
});

type Ending = Pick<
  DebitRow,
  'id' | 'status' | 'returnReason' | 'transactionId' | 'runAt'
>;

export function returnDebit(
  tx: Tx,
  { id, reference }: DebitRow,
  returnReason: ReturnReason,
): Ending {
  tx.enqueue(SETTLE_DEBIT, {
    reference,
    outcome: 'returned',
    reason: RETURN_REASONS[returnReason].code,
  });
  return {
    id,
    status: returnReason === 'refused' ? 'refused' : 'returned',
    returnReason,
    transactionId: null,
    runAt: null,
  };
}

function payDebit(
  books: Books,
  { id, customerId, reference, amountCents, creditorName, label }: Debit,
): Ending {
  const account = books.current(customerId);
  const row = books.book(`debit:${reference}`, account, 'sepa_settlement', {
    kind: 'direct_debit',
    amountCents: -amountCents,
    merchant: creditorName,
    label,
    category: categoryFor(account, { name: creditorName, label }, 'bills'),
    sourceId: id,
  });
  books.tx.enqueue(SETTLE_DEBIT, { reference, outcome: 'paid' });
  return {
    id,
    status: 'paid',
    returnReason: null,
    transactionId: row.id,
    runAt: null,
  };
}

/** A creditor's new mandate inherits its block and its cap. */
async function mandateFor(
  tx: Tx,
  customerId: string,
  { creditorId, creditorName, mandate: reference }: EventOf<'debit.announced'>,
): Promise<Mandate> {
  const mandates = (await listMandates(tx, customerId)).filter(
    mandate => mandate.creditorId === creditorId,
  );
  const known = mandates.find(mandate => mandate.reference === reference);
  if (known) {
    return known;
  }
  const { blocked = false, capCents = null } = mandates[0] ?? {};
  const mandate = {
    id: newId(),
    creditorId,
    creditorName,
    reference,
    firstSeenOn: dayOf(tx.now),
    blocked,
    capCents,
  };
  await tx.db
    .insertInto('mandates')
    .values({ ...mandate, customerId })
    .execute();
  return mandate;
}

export const recordAnnouncedDebits = oneByOne<EventOf<'debit.announced'>>(
  async (tx, event) => {
    const { amountCents, label, creditorName } = event;
    const books = await openBooks(
      tx,
      sql`select customer_id from accounts where iban = ${event.iban}`,
    );
    const customerId = books.payableAt(event.iban)?.customerId;
    if (!customerId) {
      return 'no_such_account';
    }
    const mandate = await mandateFor(tx, customerId, event);
    const runAt = latest(
      tx.now,
      instantOf(event.dueOn, TERMS.scheduledRunHour),
    );
    const dueOn = dayOf(runAt);
    await tx.db
      .insertInto('debits')
      .values({
        id: newId(),
        customerId,
        mandateId: mandate.id,
        reference: event.id,
        amountCents,
        label,
        dueOn,
        runAt,
        status: 'upcoming',
      })
      .execute();
    tx.announce(customerId, 'debits', 'transfers', 'coach');
    await raiseAlerts(tx, {
      customerId,
      type: 'debit_announced',
      link: { to: 'debits' },
      en: `${creditorName} asks to take ${en.euros(amountCents)} on ${en.day(dueOn)}. You can refuse it until then.`,
      fr: `${creditorName} demande à prélever ${fr.euros(amountCents)} le ${fr.day(dueOn)}. Vous pouvez refuser d’ici là.`,
    });
    return null;
  },
);

function returnAlert(
  { customerId, amountCents, creditorName }: Debit,
  reason: ReturnReason,
): NewAlert {
  return {
    customerId,
    type: 'debit_returned',
    link: { to: 'debits' },
    en: `The ${en.euros(amountCents)} debit from ${creditorName} was returned, with no fee. ${RETURN_REASONS[reason].en}`,
    fr: `Le prélèvement de ${fr.euros(amountCents)} de ${creditorName} a été rejeté, sans frais. ${RETURN_REASONS[reason].fr}`,
  };
}

export const collectDebits = dueWork('debits', 'runAt', async (tx, ids) => {
  const books = await openBooks(
    tx,
    sql`select customer_id from debits where id = ${anyOf(ids)}`,
  );
  const debits = await debitsWithCreditor(tx)
    .where('debits.id', '=', anyOf(ids))
    .orderBy('debits.id')
    .execute();
  const alerts: NewAlert[] = [];
  const endings = debits
    .filter(debit => debit.status === 'upcoming')
    .map(debit => {
      tx.announce(debit.customerId, 'debits', 'transfers', 'coach');
      const isShort =
        debit.amountCents > availableCents(books.current(debit.customerId));
      const reason =
        creditorRuleAgainst(debit) ?? (isShort ? 'insufficient_funds' : null);
      if (!reason) {
        return payDebit(books, debit);
      }
      alerts.push(returnAlert(debit, reason));
      return returnDebit(tx, debit, reason);
    });
  books.save(...updateRows('debits', endings));
  await raiseAlerts(tx, ...alerts);
});
