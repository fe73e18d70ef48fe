import type { Option } from '@galet/contract/api';
import { PLAN_NAMES, PLANS, type Plan } from '@galet/contract/plans';
import { TERMS } from '@galet/contract/terms';
import { OPTION_NAMES } from '../../plans/changes';
import { planOverviewOf } from '../../plans/overview';
import { planWorthOf } from '../../plans/worth';
import { rateOn } from '../../savings/interest';
import { findSavings } from '../../savings/savings';
import { en, fr, type Words } from '../../text/words';
import { anyOf } from '../text';
import { bullet, money, type Answers } from './answer';

const WORTH = anyOf(
  'worth, cheaper, should i, best, rentable, vaut, moins cher*, devrais, interessante?',
);

function planLine(plan: Plan): Words {
  const {
    monthlyFeeCents: fee,
    paymentLimitMaxCents: payment,
    withdrawalLimitMaxCents: cash,
    foreignFeeBps,
  } = plan;
  return bullet(PLAN_NAMES[plan.code], {
    en: `${en.euros(fee)} a month, limits up to ${en.euros(payment)} and ${en.euros(cash)} in cash, ${en.percent(foreignFeeBps)} on other currencies${plan.insurance ? ', insurance and assistance' : ''}`,
    fr: `${fr.euros(fee)} par mois, plafonds jusqu’à ${fr.euros(payment)} et ${fr.euros(cash)} en retrait, ${fr.percent(foreignFeeBps)} sur les devises${plan.insurance ? ', assurance et assistance' : ''}`,
  });
}

function optionLine({
  code,
  active,
  included,
  monthlyFeeCents,
}: Option): Words {
  return bullet(
    OPTION_NAMES[code],
    included
      ? { en: 'included in your plan', fr: 'incluse dans votre formule' }
      : {
          en: `${active ? 'on' : 'off'}, ${monthlyFeeCents ? `${en.euros(monthlyFeeCents)} a month` : 'free'}`,
          fr: `option ${active ? 'active' : 'inactive'}, ${monthlyFeeCents ? `${fr.euros(monthlyFeeCents)} par mois` : 'gratuite'}`,
        },
  );
}

export const productAnswers: Answers<
  'savings' | 'move_savings' | 'plans' | 'options' | 'not_offered'
> = {
  async savings({ reader, customerId, today }) {
    const savings = await findSavings(reader, customerId);
    return {
      lines: [
        {
          en: `Savings earn ${en.percent(rateOn(today))} a year, gross, counted daily and paid at the year’s end. You can put in up to ${en.euros(TERMS.savingsCapCents)}, with no minimum, and take it out at any time. The current account earns none.`,
          fr: `L’épargne rapporte ${fr.percent(rateOn(today))} brut par an, calculés chaque jour et versés en fin d’année. Vous pouvez y placer jusqu’à ${fr.euros(TERMS.savingsCapCents)}, sans minimum, et les retirer à tout moment. Le compte courant n’est pas rémunéré.`,
        },
        savings
          ? {
              en: `You have ${money(savings.balanceCents).en} there, with ${money(savings.accruedCents).en} earned so far and room for ${en.euros(savings.roomCents)} more. Monthly saving and closing are in Savings.`,
              fr: `Vous y avez ${money(savings.balanceCents).fr}, avec ${money(savings.accruedCents).fr} d’intérêts acquis, et pouvez encore verser ${fr.euros(savings.roomCents)}. Le versement mensuel et la clôture sont dans Épargne.`,
            }
          : {
              en: 'You can open yours in Savings, for free.',
              fr: 'Vous pouvez ouvrir la vôtre dans Épargne, gratuitement.',
            },
      ],
      link: { to: 'savings' },
    };
  },

  move_savings: () => ({
    lines: [
      {
        en: 'Money moves between your current account and your savings at once, either way, for free.',
        fr: 'L’argent passe de votre compte courant à votre épargne, et inversement, aussitôt et sans frais.',
      },
    ],
    link: { to: 'savings' },
    chips: ['move_savings', 'savings'],
  }),

  async plans({ reader, customerId, phrase, language }) {
    if (WORTH.test(phrase)) {
      const { verdict } = await planWorthOf(reader, customerId, language);
      return { lines: [verdict], link: { to: 'plan_worth' }, chips: ['plans'] };
    }
    const { plan, pendingPlan, renewsOn } = await planOverviewOf(
      reader,
      customerId,
    );
    const next = pendingPlan && PLAN_NAMES[pendingPlan];
    return {
      lines: [
        {
          en: `You are on ${PLAN_NAMES[plan]}. ${next ? `You move to ${next}` : 'A change would apply'} on ${en.day(renewsOn)}.`,
          fr: `Vous êtes en ${PLAN_NAMES[plan]}. ${next ? `Vous passez en ${next}` : 'Un changement prendrait effet'} le ${fr.day(renewsOn)}.`,
        },
        ...Object.values(PLANS).map(planLine),
      ],
      link: { to: 'plan' },
      chips: [
        { en: 'Is my plan worth it?', fr: 'Ma formule est-elle rentable ?' },
      ],
    };
  },

  options: async ({ reader, customerId }) => ({
    lines: [
      ...(await planOverviewOf(reader, customerId)).options.map(optionLine),
      {
        en: 'Round-up rounds each card purchase up to the next euro and saves the change. Services & options says what the insurance and the assistance cover.',
        fr: 'L’arrondi porte chaque achat par carte à l’euro supérieur et épargne la différence. Services et options détaille ce que couvrent l’assurance et l’assistance.',
      },
    ],
    link: { to: 'plan' },
  }),

  not_offered: () => ({
    lines: [
      {
        en: 'Galet does not offer that. It has a personal current account with debit cards, savings, insurance and assistance: no loans, overdraft, credit cards or credit scores, cheques, rewards, investments, crypto, or joint or business accounts.',
        fr: 'Galet ne le propose pas. L’offre comprend un compte courant individuel avec cartes de débit, épargne, assurance et assistance : ni prêt, ni découvert, ni carte de crédit, ni chéquier, ni points de fidélité, ni placements, ni cryptomonnaies, ni compte joint ou professionnel.',
      },
    ],
    chips: ['plans'],
  }),
};
