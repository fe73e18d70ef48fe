import type { BudgetGoal, ExpectedMovement } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { capName } from '../../coach/categoryNames';
import { listGoals } from '../../coach/goals';
import { forecastOf } from '../../coach/monthAhead';
import { listMandates } from '../../debits/list';
import { en, fr, type Words } from '../../text/words';
import { upcomingOf } from '../../transfers/upcoming';
import { anyOf } from '../text';
import {
  bullet,
  listed,
  movement,
  type Answer,
  type Answers,
  type Asked,
} from './answer';

const MOST_LINES = 8;
const SUBSCRIPTIONS = anyOf('subscriptions?, recurring, abonnements?');
const GOALS = anyOf('budgets?, goals?, caps?, targets?, categor*, objectifs?');
/** What the coach infers from the history, as opposed to what is ordered or announced. */
const HABITS: ExpectedMovement['source'][] = ['rent', 'subscription', 'bill'];

async function subscriptions({
  reader,
  customerId,
  language,
}: Asked): Promise<Answer> {
  const forecast = await forecastOf(reader, customerId, language);
  return {
    lines: listed(
      {
        en: 'The subscriptions that I see:',
        fr: 'Les abonnements que je vois :',
      },
      forecast.subscriptions
        .slice(0, MOST_LINES)
        .map(({ name, yearlyCents, previousAmountCents }) =>
          bullet(name, {
            en: `${en.euros(yearlyCents)} a year${previousAmountCents ? ', after a price rise' : ''}`,
            fr: `${fr.euros(yearlyCents)} par an${previousAmountCents ? ', après une hausse' : ''}`,
          }),
        ),
      {
        en: 'I see no subscription in your history yet.',
        fr: 'Je ne vois pas encore d’abonnement dans votre historique.',
      },
    ),
    link: { to: 'forecast' },
  };
}

function goalLine({
  kind,
  category,
  progressCents,
  amountCents,
}: BudgetGoal): Words {
  return bullet(
    kind === 'spend_cap'
      ? capName(category)
      : { en: 'Savings target', fr: 'objectif d’épargne' },
    {
      en: `${en.euros(progressCents)} of ${en.euros(amountCents)}`,
      fr: `${fr.euros(progressCents)} sur ${fr.euros(amountCents)}`,
    },
  );
}

async function goals({ reader, customerId }: Asked): Promise<Answer> {
  const { items } = await listGoals(reader, customerId);
  return {
    lines: [
      ...listed(
        { en: 'Your goals:', fr: 'Vos objectifs :' },
        items.slice(0, MOST_LINES).map(goalLine),
      ),
      {
        en: `In Coach you can cap a category or set a savings target. You are alerted at ${TERMS.capWarningPercent}% of a cap. To correct a purchase’s category, open the purchase.`,
        fr: `Dans Coach, vous pouvez plafonner une catégorie ou fixer un objectif d’épargne. Une alerte part à ${TERMS.capWarningPercent} % d’un budget. Pour corriger la catégorie d’un achat, ouvrez cet achat.`,
      },
    ],
    link: { to: 'goals' },
  };
}

async function leftToSpend({
  reader,
  customerId,
  language,
}: Asked): Promise<Answer> {
  const { outlook } = await forecastOf(reader, customerId, language);
  const line = outlook && {
    en: `Once what is coming is paid, you have ${en.euros(outlook.leftToSpendCents)} to spend until ${outlook.payday ? `payday, on ${en.day(outlook.payday)}` : 'the end of the month'}: ${en.euros(outlook.perDayCents)} a day. I expect about ${en.euros(outlook.monthEndBalanceCents)} on the account at the month’s end.`,
    fr: `Une fois payé ce qui arrive, il vous reste ${fr.euros(outlook.leftToSpendCents)} jusqu’à ${outlook.payday ? `la paie, le ${fr.day(outlook.payday)}` : 'la fin du mois'} : ${fr.euros(outlook.perDayCents)} par jour. Je prévois environ ${fr.euros(outlook.monthEndBalanceCents)} sur le compte en fin de mois.`,
  };
  return {
    lines: [
      line ?? {
        en: 'There is too little history yet to forecast your month.',
        fr: 'Il y a encore trop peu d’historique pour prévoir votre mois.',
      },
    ],
    link: { to: 'forecast' },
    chips: ['upcoming'],
  };
}

export const aheadAnswers: Answers<'upcoming' | 'budget' | 'direct_debits'> = {
  async upcoming({ reader, customerId, language }) {
    const [{ transfers, debits, planFee }, { expected }] = await Promise.all([
      upcomingOf(reader, customerId, language),
      forecastOf(reader, customerId, language),
    ]);
    const fee = { en: 'plan fee', fr: 'cotisation' }[language];
    const due = [
      ...transfers.map(
        ({ executeOn, payeeName, amountCents }) =>
          [executeOn, payeeName, amountCents] as const,
      ),
      ...debits.map(
        ({ dueOn, creditorName, amountCents }) =>
          [dueOn, creditorName, amountCents] as const,
      ),
      ...(planFee ? [[planFee.on, fee, planFee.amountCents] as const] : []),
    ].sort(([one], [other]) => one.localeCompare(other));
    const likely = expected.filter(({ source }) => HABITS.includes(source));
    return {
      lines: [
        ...listed(
          {
            en: 'Next to leave your account:',
            fr: 'Prochaines sorties de votre compte :',
          },
          due.slice(0, MOST_LINES).map(payment => movement(...payment)),
          {
            en: 'Nothing is scheduled. A bill shows here, with its date and amount, once its direct debit is announced.',
            fr: 'Rien n’est programmé. Une facture apparaît ici, avec sa date et son montant, dès que son prélèvement est annoncé.',
          },
        ),
        ...listed(
          {
            en: 'Likely, going by your history:',
            fr: 'Probable, d’après votre historique :',
          },
          likely
            .slice(0, MOST_LINES)
            .map(({ day, name, amountCents }) =>
              movement(day, name, Math.abs(amountCents)),
            ),
        ),
      ],
      link: { to: 'upcoming' },
    };
  },

  budget(asked) {
    if (SUBSCRIPTIONS.test(asked.phrase)) {
      return subscriptions(asked);
    }
    return GOALS.test(asked.phrase) ? goals(asked) : leftToSpend(asked);
  },

  async direct_debits({ reader, customerId }) {
    const mandates = await listMandates(reader, customerId);
    const creditors = [
      ...new Set(mandates.map(({ creditorName }) => creditorName)),
    ].join(', ');
    return {
      lines: [
        creditors
          ? {
              en: `You have mandates with ${creditors}.`,
              fr: `Vous avez des mandats avec ${creditors}.`,
            }
          : {
              en: 'You have no direct debit yet.',
              fr: 'Vous n’avez pas encore de prélèvement.',
            },
        {
          en: `To set one up, give the company your IBAN: its mandate appears with the first debit. You can refuse a coming debit, block or cap a creditor, and take back a debit, known to you or not, for ${TERMS.debitRefundWeeks} weeks. If your balance is short, the debit is returned with no fee.`,
          fr: `Pour en mettre un en place, donnez votre IBAN à l’organisme : son mandat apparaît au premier prélèvement. Vous pouvez refuser un prélèvement à venir, bloquer ou plafonner un créancier, et vous faire rembourser un prélèvement, reconnu ou non, pendant ${TERMS.debitRefundWeeks} semaines. Si le solde manque, il est rejeté sans frais.`,
        },
      ],
      link: { to: 'debits' },
    };
  },
};
