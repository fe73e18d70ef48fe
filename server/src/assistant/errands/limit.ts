import {
  ceilingCents,
  LIMIT_KINDS,
  type LimitKind,
} from '@galet/contract/plans';
import { LIMIT_NAMES } from '../../cards/controls';
import { en, fr } from '../../text/words';
import { readAmount } from '../slots/amounts';
import { onlyFillers } from '../slots/fillers';
import { anyOf, keysFound, oneOf, sole, TAKEN, without } from '../text';
import {
  askAmount,
  type Errand,
  type Question,
  type Situation,
  type Slots,
  type Step,
} from './errand';
import { pickCard, readCard } from './whichCard';

export const LIMIT_WORDS: Record<LimitKind, RegExp> = {
  payment: anyOf(
    'pay, payments?, spend*, purchases?, paiements?, payer, achats?, depenses?',
  ),
  withdrawal: anyOf(
    'withdraw*, take out, cash, atm, retraits?, retirer, especes, liquide, distributeurs?, dab',
  ),
};
const LIMIT = anyOf(
  'limits?, restrict, up to, jusqu a, ceiling, cap, plafonds?, limites?',
);
const CARD_LIMIT = anyOf(
  'card (?:s )?limit, monthly, mensuel, (?:plafond|limite) (?:de )?(?:ma |la )?(?:carte|cb)',
);
const WINDOW = anyOf(
  '(?:30|7) (?:days?|jours), monthly, weekly, mensuel(?:le)?, hebdo*, (?:a|per|par) (?:month|week|mois|semaine)',
);
/** Windows that no limit has. */
export const OTHER_WINDOW =
  anyOf(`daily, yearly, annual, (?:a|per|each) (?:day|year), per (?:transaction|payment|purchase),
  quotidien*, journalier*, annuel*, par (?:jour|an|operation|paiement|achat)`);

const WAYS = {
  up: anyOf(`raise, increase, bump, push, hike, expand, (?:re)?hausse[rz]?, eleve[rz]?, gonfle[rz]?, pousse[rz]?, (?<=^|une )augmentation, extend, boost(?:e[rz]?)?, lift, (?<!set )up, add, higher, more,
    augmente[rz]?, (?:re)?monte[rz]?, releve[rz]?, r?ajoute[rz]?, de plus`),
  down: anyOf(`lower, reduce, shrink, trim, (?<=^|une )(?:diminution|reduction), decrease, cut, drop, down, less, off, a?baisse[rz]?,
    redui(?:s|t|re|sez), diminue[rz]?, descend(?:s|re|ez)?, enleve[rz]?, retire(?= \\d), de moins`),
};
const SETTING =
  anyOf(`set, change, make, put, adjust, modify, edit, alter, amend, reset, remet(?:s|tre|tez),
  repasse[rz]?, restrein*, restrict, update, bring, move, max out, ^(?:limit|cap|limite[rz]?),
  (?:want|like|need) (?:a|my)(?= .*\\d), (?:veux|voudrais|aimerais) une?(?= .*\\d),
  (?<=${TAKEN} )(?:have|get|avoir), be able to, let me(?= (?:withdraw|spend|take out) up to),
  autorise[rz]? moi, pouvoir, met(?:s|tre|tez)?, passe[rz]?, fixe[rz]?, change[rz], modifie[rz]?,
  regle[rz]?, porte[rz]?, ramene[rz]?, defini[rs], ajuste[rz]?, plafonne[rz]?, limiter`);
const CEILING = anyOf('(?:to|au) (?:the )?max(?:imum)?, max out');

const SUM = '(?:eur )?\\d[\\d.,]*(?: eur)?';
const OLD_VALUE = anyOf(
  `(?:from|de) ${SUM}(?= (?:up |down )?(?:to|a) (?:eur )?\\d)`,
);
const TO_A_VALUE = anyOf(`(?:to|at|a|make it|soit de) ${SUM}`);
const BY_A_VALUE = anyOf(`(?:by|de|add|r?ajoute[rz]?|enleve[rz]?|retire) ${SUM},
  ${SUM} (?:more|less|off|higher|lower|de plus|de moins)`);

const WHICH_LIMIT: Question = {
  ask: {
    en: 'Which limit do you want to change?',
    fr: 'Quel plafond voulez-vous modifier ?',
  },
  choices: LIMIT_KINDS.map(limit => ({
    label: LIMIT_NAMES[limit],
    slots: { limit },
  })),
  link: { to: 'limits' },
};

/** "To 500" or "by 500"? "Raise it 500" says neither, and so is `unclear`. */
function changeOf(text: string, rest: string): Slots['change'] | 'unclear' {
  const ways = keysFound(WAYS, text);
  if (BY_A_VALUE.test(text) && (ways.length > 0 || /\bby\b/.test(text))) {
    return sole(ways) ?? 'unclear';
  }
  if (TO_A_VALUE.test(text)) {
    return 'to';
  }
  return ways.length > 0 || !onlyFillers(rest) ? 'unclear' : undefined;
}

/** No withdrawal limit can be that high, so the sum can only be for payments. */
function impliedLimit(
  { amount, change = 'to' }: Slots,
  { plan }: Situation,
): LimitKind | undefined {
  return change === 'to' &&
    typeof amount === 'number' &&
    amount > ceilingCents(plan, 'withdrawal')
    ? 'payment'
    : undefined;
}

export const setLimit: Errand = {
  topics: ['limits'],
  verbs: oneOf(WAYS.up, WAYS.down, SETTING),
  unless: oneOf(
    OTHER_WINDOW,
    anyOf(
      'overdraft, decouvert, budget, goal, objectif, savings, livret, epargne, top up, transfers?, virements?, direct debits?, prelevements?',
    ),
  ),
  timeless: WINDOW,
  isPlain: (phrase, { amount, limit }) =>
    LIMIT.test(phrase) && amount !== undefined && limit !== undefined,

  read(phrase, { language }) {
    const { card, rest: text } = readCard(without(phrase, WINDOW, OLD_VALUE));
    const kinds = keysFound(LIMIT_WORDS, text);
    const limit =
      kinds.length === 0 && CARD_LIMIT.test(phrase) ? 'payment' : sole(kinds);
    const { amount, rest } = readAmount(
      without(text, CEILING, this.verbs, LIMIT, ...Object.values(LIMIT_WORDS)),
      language,
    );
    if (amount === undefined) {
      return {
        card,
        limit,
        rest,
        change: CEILING.test(text) ? 'ceiling' : undefined,
      };
    }
    const change = changeOf(text, rest);
    // A doubtful amount is asked for again as the new limit itself.
    return change === 'unclear' || typeof amount !== 'number'
      ? {
          card,
          limit,
          rest,
          change: 'to',
          amount: typeof amount === 'number' ? 'unclear' : amount,
        }
      : { card, limit, rest, change, amount };
  },

  next(slots, situation) {
    const {
      amount,
      change = 'to',
      limit = impliedLimit(slots, situation),
    } = slots;
    if (!limit) {
      return WHICH_LIMIT;
    }
    const { cards } = situation;
    const active = cards.filter(({ status }) => status === 'active');
    const card = pickCard(
      slots.card || active.length === 0 ? cards : active,
      slots.card,
    );
    if ('ask' in card) {
      return card;
    }
    const current = card[`${limit}LimitCents`];
    const ceiling = ceilingCents(situation.plan, limit);
    const setTo = (amountCents: number): Step => ({
      action: { type: 'set_limit', cardId: card.id, limit, amountCents },
    });
    if (change === 'ceiling') {
      return setTo(ceiling);
    }
    if (
      typeof amount === 'number' &&
      (change !== 'down' || amount <= current)
    ) {
      return setTo(
        { to: amount, up: current + amount, down: current - amount }[change],
      );
    }
    const question = {
      en: `It is ${en.euros(current)} now, and can be anything from ${en.euros(0)} to ${en.euros(ceiling)}.`,
      fr: `Il est de ${fr.euros(current)} et peut aller de ${fr.euros(0)} à ${fr.euros(ceiling)}.`,
    };
    return typeof amount === 'number'
      ? {
          moot: {
            en: `The limit cannot go that low. ${question.en}`,
            fr: `Le plafond ne peut pas descendre autant. ${question.fr}`,
          },
          link: { to: 'limits', id: card.id },
        }
      : askAmount(amount, {
          en: `What should the new limit be? ${question.en}`,
          fr: `Quel doit être le nouveau plafond ? ${question.fr}`,
        });
  },
};
