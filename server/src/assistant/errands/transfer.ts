import { inEach } from '../../text/words';
import { addDays } from '../../time/days';
import { readAmount } from '../slots/amounts';
import { MONTH } from '../slots/calendar';
import { UNCLEAR } from '../slots/dates';
import {
  readPayee,
  SENDING,
  type KnownPayee,
  type PayeeSlot,
} from '../slots/payees';
import { mentionsTime, readSchedule, repeats } from '../slots/schedule';
import { anyOf, sole, without } from '../text';
import {
  askAmount,
  type Choice,
  type Errand,
  type Question,
  type Step,
} from './errand';

const MOST_CHOICES = 6;
const STANDING = anyOf(
  'standing order, recurring, regular*, permanent, recurrent, regulier*',
);

/** "For Friday's dinner", "le resto de samedi": the date that was read may be the reason's. */
const DATED_REASON =
  anyOf(`last _, _ dernier, _ s [a-z]+, for _ (?!to|please|thanks?)[a-z]+$,
  (?:for|pour) (?:[a-z]+ ){1,3}(?:de|of) _`);

const WHEN: Question = {
  ask: {
    en: 'Which day should it leave? I can send it now, on one date, or every week or month from a date.',
    fr: 'Quel jour doit-il partir ? Je peux l’envoyer maintenant, à une date, ou chaque semaine ou chaque mois à partir d’une date.',
  },
  choices: [],
  link: { to: 'new_transfer' },
};

const OTHER_SCHEDULE: Step = {
  moot: {
    en: 'I cannot set up that schedule. A standing order goes every week or every month, and its end date is set on the Transfer screen.',
    fr: 'Je ne peux pas programmer cela. Un virement permanent part chaque semaine ou chaque mois, et sa date de fin se règle sur l’écran Virement.',
  },
  link: { to: 'new_transfer' },
};

const HOW_OFTEN: Question = {
  ask: {
    en: 'How often should it be sent?',
    fr: 'À quel rythme faut-il l’envoyer ?',
  },
  choices: [
    {
      label: { en: 'Every week', fr: 'Chaque semaine' },
      slots: { recurrence: 'weekly' },
    },
    {
      label: { en: 'Every month', fr: 'Chaque mois' },
      slots: { recurrence: 'monthly' },
    },
  ],
};

function choiceOf(payee: KnownPayee, among: KnownPayee[]): Choice {
  const namesakes = among.filter(({ name }) => name === payee.name);
  return {
    label: inEach(() =>
      namesakes.length > 1
        ? `${payee.name} ••${payee.iban.slice(-4)}`
        : payee.name,
    ),
    slots: { payee: { ids: [payee.id], sure: true } },
  };
}

function askPayee(slot: PayeeSlot | undefined, payees: KnownPayee[]): Question {
  const meant = payees.filter(({ id }) => slot?.ids.includes(id));
  const offered = (meant.length > 0 ? meant : payees).slice(0, MOST_CHOICES);
  const choices = offered.map(payee => choiceOf(payee, offered));
  const name = sole(meant)?.name;
  if (name) {
    return {
      ask: { en: `Is it for ${name}?`, fr: `Est-ce pour ${name} ?` },
      choices,
    };
  }
  if (meant.length > 0) {
    return {
      ask: {
        en: 'Which of these payees do you mean?',
        fr: 'Duquel de ces bénéficiaires s’agit-il ?',
      },
      choices,
    };
  }
  return {
    ask: {
      en: 'Who is it for? I can pay anyone in your payees. For someone new, or a bill, first add the name and IBAN in Payees.',
      fr: 'Pour qui est-ce ? Je peux payer chacun de vos bénéficiaires. Pour quelqu’un de nouveau ou une facture, ajoutez d’abord le nom et l’IBAN dans Bénéficiaires.',
    },
    choices,
    link: { to: 'payees' },
  };
}

export const transfer: Errand = {
  topics: ['transfer'],
  verbs: SENDING,
  unless:
    anyOf(`(?:send|pay|give|transfer|wire|refund|reimburse|owe)s? (?:me|us),
    to me, from (?!my|the|this|current|checking|savings|now|next|tomorrow|\\d|eur|[a-z]+day|${MONTH}\\b)[a-z]+, ask, charge, borrow, take, emprunte*, prends, request(?! a (?:transfer|standing)), receive, collect, cancel*, stop, skip, undo,
    delete, remove, recall, reverse, failed, refused, declined, pending, status, receipt, show, find, list, check, yesterday(?! s),
    ago, (?:my|that|last) (?:transfer|standing order),
    (?:me|m|nous) (?:envo*|vire*|verse*|rembourse*|paie|paye*|doit|donne*|fait),
    demande*(?! un virement), reclame*, recevoir, de la part, annul*, arret*, stopp*, supprim*, saute*, echoue,
    refuse, justificatif, montre*, affiche*, (?:mon|dernier) virement`),
  isPlain: (_, { payee, amount }) =>
    payee !== undefined && (payee.sure || amount !== undefined),

  read(phrase, { today, payees, language }, earlier) {
    const standing = STANDING.test(phrase) || undefined;
    const {
      day,
      recurrence,
      rest: undated,
    } = readSchedule(
      phrase,
      today,
      standing ?? earlier.standing ?? repeats(earlier.recurrence),
    );
    // Once asked "which Marie?", "Martin" means Marie Martin and not Paul Martin.
    const offered = payees.filter(
      ({ id }) =>
        earlier.payee?.sure === false && earlier.payee.ids.includes(id),
    );
    const amongOffered = readPayee(undated, offered);
    const { payee, rest: unnamed } = amongOffered.payee?.sure
      ? amongOffered
      : readPayee(undated, payees);
    const { amount, rest } = readAmount(
      without(unnamed, STANDING, SENDING),
      language,
    );
    return {
      amount,
      payee,
      day: mentionsTime(unnamed) || DATED_REASON.test(undated) ? UNCLEAR : day,
      recurrence,
      standing,
      rest,
    };
  },

  next({ amount, payee, day, recurrence, standing }, { today, payees }) {
    if (recurrence === 'other') {
      return OTHER_SCHEDULE;
    }
    const recipient = payees.find(
      ({ id }) => payee?.sure && payee.ids.includes(id),
    );
    if (!recipient) {
      return askPayee(payee, payees);
    }
    if (typeof amount !== 'number' || amount === 0) {
      return askAmount(amount || undefined, {
        en: `How much do you want to send to ${recipient.name}?`,
        fr: `Combien voulez-vous envoyer à ${recipient.name} ?`,
      });
    }
    if (day === UNCLEAR) {
      return WHEN;
    }
    if (standing && !recurrence) {
      return HOW_OFTEN;
    }
    const order = {
      type: 'transfer',
      payeeId: recipient.id,
      amountCents: amount,
    } as const;
    if (repeats(recurrence)) {
      const executeOn = day ?? addDays(today, 1);
      return { action: { ...order, mode: 'recurring', executeOn, recurrence } };
    }
    return {
      action:
        day && day !== today
          ? { ...order, mode: 'scheduled', executeOn: day }
          : { ...order, mode: 'instant' },
    };
  },
};
