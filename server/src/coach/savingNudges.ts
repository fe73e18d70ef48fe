import type { BudgetGoal } from '@galet/contract/api';
import { raiseAlerts } from '../alerts/raise';
import { alertSettingsOf } from '../alerts/settings';
import type { Tx } from '../bank';
import { customerOf } from '../customers/customers';
import { anyOf } from '../db/bulk';
import { transact } from '../db/transaction';
import { dueWork } from '../due/dueWork';
import { dueWorkEnded } from '../due/replay';
import { gatheredJobs, type Job } from '../jobs/job';
import { en, fr } from '../text/words';
import { monthOf } from '../time/days';
import { dayOf, nextTime } from '../time/paris';
import { deservesANudge } from './goalProgress';
import { listGoals, NUDGE_HOUR } from './goals';
import { forecastOf } from './monthAhead';

const WEIGH_TARGET: Job<{ id: string; customerId: string }> = {
  name: 'weigh-target',
};

/** Advice is about today, so missed days are not replayed. */
export const reviewSavingTargets = dueWork(
  'goals',
  'nudgeAt',
  async (tx, ids) => {
    const targets = await tx.db
      .updateTable('goals')
      .set({ nudgeAt: nextTime(tx.clock.now(), NUDGE_HOUR) })
      .where('id', '=', anyOf(ids))
      .returning(['id', 'customerId'])
      .execute();
    targets.forEach(target => tx.enqueue(WEIGH_TARGET, target));
  },
);

async function nudge(
  tx: Tx,
  { id, userId, amountCents, behindCents }: BudgetGoal,
): Promise<void> {
  const { today, outlook } = await forecastOf(tx, userId, 'en');
  const lowestCents = outlook
    ? Math.min(...outlook.line.map(point => point.balanceCents))
    : 0;
  const spareCents = Math.floor(lowestCents / 100) * 100;
  if (spareCents > 0) {
    await raiseAlerts(tx, {
      customerId: userId,
      type: 'saving_nudge',
      goalId: id,
      occasion: `${id} ${monthOf(today)}`,
      link: { to: 'savings' },
      en: `Your ${en.euros(amountCents)} target is ${en.euros(behindCents)} behind, and the month ahead leaves ${en.euros(spareCents)} to spare.`,
      fr: `Votre objectif de ${fr.euros(amountCents)} a ${fr.euros(behindCents)} de retard, et le mois à venir vous laisse ${fr.euros(spareCents)} de marge.`,
    });
  }
}

export const targetWorker = gatheredJobs(
  WEIGH_TARGET,
  async (bank, targets) => {
    await dueWorkEnded(bank);
    for (const { id, customerId } of targets) {
      const target = (await listGoals(bank, customerId)).items.find(
        goal => goal.id === id,
      );
      if (
        target &&
        deservesANudge(target, dayOf(bank.now)) &&
        alertSettingsOf(await customerOf(bank, customerId)).coach.saving_nudge
      ) {
        await transact(bank, tx => nudge(tx, target));
      }
    }
  },
);
