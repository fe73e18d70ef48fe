import type { BudgetGoal, Link } from '@galet/contract/api';
import { basisPointsOf } from '@galet/contract/money';
import { TERMS } from '@galet/contract/terms';
import { capName } from '../coach/categoryNames';
import { deservesANudge } from '../coach/goalProgress';
import { availableCents } from '../ledger/accounts';
import { rateOn } from '../savings/interest';
import { en, fr, type Words } from '../text/words';
import { dayOfMonthOf, daysBetween, lastDayOf, monthOf } from '../time/days';
import type { Overview } from './overview';

const SOON_DAYS = 3;
const CUSHION_MONTHS = 2;
const WORTH_SAVING_CENTS = 500_00;

export interface Situation extends Overview {
  today: string;
  goals: BudgetGoal[];
  spentCents: number;
  lastMonthSpentCents: number;
}

interface Advice extends Words {
  kind: string;
  to: Link['to'];
}

type Adviser = (situation: Situation) => Advice | false | null | undefined;

const closed: Adviser = ({ status }) =>
  status === 'closed' && {
    kind: 'closed',
    to: 'statements',
    en: 'Your account is closed. Your statements stay available here.',
    fr: 'Votre compte est clôturé. Vos relevés restent disponibles ici.',
  };

const overdrawn: Adviser = ({ balanceCents }) =>
  balanceCents < 0 && {
    kind: 'overdrawn',
    to: 'receive',
    en: `Add ${en.euros(-balanceCents)} to bring your balance back to zero. Payments are refused until then.`,
    fr: `Ajoutez ${fr.euros(-balanceCents)} pour revenir à zéro. D’ici là, les paiements sont refusés.`,
  };

const feeOwed: Adviser = ({ owedCents }) =>
  owedCents > 0 && {
    kind: 'fee_owed',
    to: 'receive',
    en: `${en.euros(owedCents)} of your monthly fee is unpaid. It will be taken from the next money you receive.`,
    fr: `Il reste ${fr.euros(owedCents)} de cotisation à régler. La somme sera prélevée sur votre prochaine rentrée d’argent.`,
  };

const closing: Adviser = ({ status }) =>
  status === 'closing' && {
    kind: 'closing',
    to: 'closing',
    en: 'Your account is waiting to close. See what it waits for, or withdraw your request.',
    fr: 'La clôture de votre compte est en attente. Voyez pourquoi, ou retirez votre demande.',
  };

const transferNotCovered: Adviser = situation => {
  const { nextTransfer: next, today } = situation;
  const missing = (next?.amountCents ?? 0) - availableCents(situation);
  return (
    next &&
    missing > 0 &&
    daysBetween(today, next.executeOn) <= SOON_DAYS && {
      kind: 'transfer_not_covered',
      to: 'upcoming',
      en: `You are ${en.euros(missing)} short for your transfer to ${next.payeeName} on ${en.day(next.executeOn)}.`,
      fr: `Il manque ${fr.euros(missing)} pour votre virement à ${next.payeeName} du ${fr.day(next.executeOn)}.`,
    }
  );
};

const tightestCap: Adviser = ({ goals, today }) => {
  const used = (goal: BudgetGoal): number =>
    (goal.progressCents * 100) / goal.amountCents;
  const [cap] = goals
    .filter(goal => goal.kind === 'spend_cap')
    .sort((one, other) => used(other) - used(one));
  if (!cap || used(cap) < TERMS.capWarningPercent) {
    return null;
  }
  const name = capName(cap.category);
  const left = cap.amountCents - cap.progressCents;
  const end = lastDayOf(monthOf(today));
  return left >= 0
    ? {
        kind: 'cap_near',
        to: 'goals',
        en: `${en.euros(left)} is left in your ${name.en} until ${en.day(end)}.`,
        fr: `Il reste ${fr.euros(left)} dans votre ${name.fr} jusqu’au ${fr.day(end)}.`,
      }
    : {
        kind: 'cap_passed',
        to: 'goals',
        en: `You are ${en.euros(-left)} over your ${name.en} this month.`,
        fr: `Votre ${name.fr} est dépassé de ${fr.euros(-left)} ce mois-ci.`,
      };
};

const notFunded: Adviser = ({ funded }) =>
  !funded && {
    kind: 'add_money',
    to: 'receive',
    en: 'Your card is ready. Share your IBAN to receive your first money.',
    fr: 'Votre carte est prête. Partagez votre IBAN pour recevoir un premier virement.',
  };

const neverPaid: Adviser = situation =>
  !situation.paid &&
  availableCents(situation) > 0 && {
    kind: 'first_payment',
    to: 'cards',
    en: `You have ${en.euros(availableCents(situation))} to spend. Add your card to your phone’s wallet to make a first payment.`,
    fr: `Vous disposez de ${fr.euros(availableCents(situation))}. Ajoutez votre carte au portefeuille du téléphone pour un premier paiement.`,
  };

const targetBehind: Adviser = situation => {
  const spare = availableCents(situation) - situation.lastMonthSpentCents;
  const target = situation.goals.find(
    goal => deservesANudge(goal, situation.today) && goal.behindCents <= spare,
  );
  return (
    target && {
      kind: 'target_behind',
      to: 'savings',
      en: `Saving ${en.euros(target.behindCents)} today puts your ${en.euros(target.amountCents)} target back on track.`,
      fr: `Épargner ${fr.euros(target.behindCents)} aujourd’hui vous remet sur la voie de votre objectif de ${fr.euros(target.amountCents)}.`,
    }
  );
};

const idleMoney: Adviser = situation => {
  const { lastMonthSpentCents, savingsCents, today } = situation;
  const beyondCushion =
    availableCents(situation) - CUSHION_MONTHS * lastMonthSpentCents;
  const spare =
    Math.floor(
      Math.min(beyondCushion, TERMS.savingsCapCents - (savingsCents ?? 0)) /
        100_00,
    ) * 100_00;
  const yearly = basisPointsOf(spare, rateOn(today));
  // Said as the month starts, when there is little spending to compare yet.
  return (
    dayOfMonthOf(today) <= SOON_DAYS &&
    lastMonthSpentCents > 0 &&
    spare >= WORTH_SAVING_CENTS && {
      kind: 'idle_money',
      to: 'savings',
      en: `Moving ${en.euros(spare)} to savings would earn ${en.euros(yearly)} a year, and still leave ${CUSHION_MONTHS} months of spending.`,
      fr: `Placer ${fr.euros(spare)} en épargne rapporterait ${fr.euros(yearly)} par an, tout en gardant ${CUSHION_MONTHS} mois de dépenses.`,
    }
  );
};

function monthSoFar({ spentCents, lastMonthSpentCents }: Situation): Advice {
  const spent = Math.max(spentCents, 0);
  const against = lastMonthSpentCents > 0;
  return {
    kind: 'month_so_far',
    to: 'coach',
    en: `You have spent ${en.euros(spent)} so far this month${against ? `, against ${en.euros(lastMonthSpentCents)} in all of last month` : ''}.`,
    fr: `Vous avez dépensé ${fr.euros(spent)} depuis le début du mois${against ? `, contre ${fr.euros(lastMonthSpentCents)} sur tout le mois dernier` : ''}.`,
  };
}

const MOST_USEFUL_FIRST = [
  closed,
  overdrawn,
  feeOwed,
  closing,
  transferNotCovered,
  tightestCap,
  notFunded,
  targetBehind,
  neverPaid,
  idleMoney,
];

export function bestAdvice(situation: Situation): Advice {
  for (const advise of MOST_USEFUL_FIRST) {
    const advice = advise(situation);
    if (advice) {
      return advice;
    }
  }
  return monthSoFar(situation);
}
