import { sumOf } from '@galet/contract/money';
import { raiseAlerts, type NewAlert } from '../alerts/raise';
import { anyOf, updateRows } from '../db/bulk';
import { dueWork } from '../due/dueWork';
import { openBooks } from '../ledger/Books';
import { en, fr } from '../text/words';
import { addDays } from '../time/days';
import { dayOf } from '../time/paris';
import { nextAutoSaving, nextYearEnd } from './calendar';
import { accruedCentsUntil, unitsPerCentUntil } from './interest';
import { moveWhatFits, payInterest } from './moves';

export const runAutoSavings = dueWork('savings', 'autoAt', async (tx, ids) => {
  const books = await openBooks(tx, ids);
  const rows = await tx.db
    .selectFrom('savings')
    .selectAll()
    .where('id', '=', anyOf(ids))
    .execute();
  const alerts: NewAlert[] = [];
  const next = rows.flatMap(({ id, autoCents, autoDay, autoAt }) => {
    if (!autoCents || !autoDay || !autoAt || autoAt > tx.now) {
      return [];
    }
    const moved = moveWhatFits(
      books,
      id,
      autoCents,
      `auto-saving:${id}:${dayOf(tx.now)}`,
      'auto_saving',
    );
    if (moved < autoCents) {
      alerts.push({
        customerId: id,
        type: 'auto_saving_short',
        link: { to: 'savings' },
        en: `${en.euros(moved)} of the planned ${en.euros(autoCents)} went to savings: that is what your balance and the cap allowed.`,
        fr: `${fr.euros(moved)} épargnés sur les ${fr.euros(autoCents)} prévus : c’est ce que votre solde et le plafond permettaient.`,
      });
    }
    tx.announce(id, 'savings');
    return [{ id, autoAt: nextAutoSaving(autoDay, tx.now) }];
  });
  books.save(...updateRows('savings', next));
  await raiseAlerts(tx, ...alerts);
});

export const payYearlyInterest = dueWork(
  'savings',
  'interestAt',
  async (tx, ids) => {
    const books = await openBooks(tx, ids);
    const accounts = ids.flatMap(id => books.openSavings(id) ?? []);
    const year = dayOf(tx.now).slice(0, 4);
    const newYear = addDays(dayOf(tx.now), 1);
    // There are none unless this runs late.
    const laterMoves = await tx.db
      .selectFrom('postings')
      .select(['accountId', 'amountCents', 'valueDay'])
      .where('accountId', '=', anyOf(accounts.map(savings => savings.id)))
      .where('valueDay', '>=', newYear)
      .execute();

    const alerts = accounts.flatMap((savings): NewAlert[] => {
      const later = laterMoves.filter(move => move.accountId === savings.id);
      const atYearEnd = {
        balanceCents:
          savings.balanceCents - sumOf(later, move => move.amountCents),
        interestBasis:
          savings.interestBasis -
          sumOf(
            later,
            move => move.amountCents * unitsPerCentUntil(move.valueDay),
          ),
      };
      const cents = accruedCentsUntil(atYearEnd, newYear);
      payInterest(
        books,
        savings,
        cents,
        `interest:${savings.id}:${dayOf(tx.now)}`,
        newYear,
      );
      const alert: NewAlert = {
        customerId: savings.customerId,
        type: 'interest_paid',
        link: { to: 'savings' },
        en: `Your savings earned ${en.euros(cents)} in ${year}.`,
        fr: `Votre épargne a rapporté ${fr.euros(cents)} en ${year}.`,
      };
      return cents > 0 ? [alert] : [];
    });
    books.save();
    tx.write(
      tx.db
        .updateTable('savings')
        .set({ interestAt: nextYearEnd(tx.now) })
        .where('id', '=', anyOf(ids)),
    );
    await raiseAlerts(tx, ...alerts);
  },
);
