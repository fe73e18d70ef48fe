import { readAmount } from '../slots/amounts';
import { anyOf, keysFound, oneOf, sole, without } from '../text';
import { askAmount, type Errand, type Question, type Slots } from './errand';

const SAVINGS = anyOf(
  `savings?(?: account| pot)?, piggy bank, (?<=the |my )pot, rainy day (?:pot|fund), nest egg, (?:compte|livret) (?:d )?epargne,
  livret, (?<=(?:mon|l|en|vers|sur|depuis) )epargne, economies, tirelire, (?<=de [lm]a |ma )cagnotte`,
  'g',
);
const CURRENT = anyOf(
  `(?:current|checking|main|everyday)(?: account)?, (?<=my )account,
  compte(?: courant| principal| cheques?)?, courant`,
  'g',
);

const MINE = '(?:(?:my|me|the|mon|mes|ma|le|la|l) )?';
const FROM = `(?:from|out of|off|depuis|du|de) ${MINE}`;
const TO = `(?:to|(?<!dip )into|vers) ${MINE}`;
const ON = `(?:in|on|onto|sur|dans|au|a|en) ${MINE}`;

const ASIDE = anyOf(
  'aside, (?<!right |straight )away(?! to), rainy day, de cote, en reserve',
);
const VERBS = {
  in: anyOf(`save, stash, squirrel, planque[rz]?, saved, added, boost, depot, stocke[rz]?, (?:keep|garde[rz]?)(?=.* (?:aside|de cote)), ^bank, credit, fund, invest, credite[rz]?, recharge[rz]?, renfloue[rz]?(?= ${MINE}savings), investis, deposit, add, feed, top up, epargne[rz]?,
    economise[rz]?, ajoute[rz]?, alimente[rz]?, approvisionne[rz]?, rajoute[rz]?, depose[rz]?, place[rz]?`),
  out: anyOf(`withdraw, take, draw, release, retrieve, recover, remove, grab, raid, taken, withdrawn, nab, fetch, extract, chope[rz]?, libere[rz]?, ponctionne[rz]?, borrow, emprunte[rz]?, cash out, free up, recup, tape[rz]?, tire[rz]?, debite[rz]?, pique[rz]?, pull, dip, empty, retire[rz]?, sors,
    sort(?:ir|ez)?, recupere[rz]?, (?:re)?pren(?:ds?|dre|ez), pioche[rz]?,
    rapatrie[rz]?, vide[rz]?, enleve[rz]?, preleve[rz]?, puise[rz]?, debloque[rz]?,
    retrait, withdrawal`),
};
const MOVING =
  anyOf(`moved?, set, lay, transferred, put, place, slip, slide, sling, plonk, wire, switch,
  return, allocate, cale[rz]?, pose[rz]?, file[rz]?, balance[rz], rebascule[rz]?, reverse[rz]?,
  pay, transfer, send, shift, pop, stick, chuck, bung, sweep, drop, dump, shove, whack, toss,
  fous, foutre, glisse[rz]?, throw, park, tuck, (?:re)?met(?:s|tre|tez)?, vire[rz]?, virement,
  transfere[rz]?, verse[rz]?, passe[rz]?, envoie, envoye[rz], bascule[rz]?, deplace[rz]?,
  colle[rz]?, bouge[rz]?, renvoie, ramene[rz]?, range[rz]?, balance(?= \\d), versement, transfert`);
const SAVING = oneOf(
  ASIDE,
  anyOf(
    'savings, (?<!\\b(?:i|you|we) )save, stash, planque[rz]?, ^bank, (?<!j )(?:epargne|economise)[rz]?',
  ),
);
const NEEDING = anyOf('give, get, bring, need, want, besoin, faut, faudrait');

/** The surest sign first: "take 50 from my account" saves, and "prends 50 sur mon livret" does not. */
const SIGNS = [
  {
    in: anyOf(
      `${TO}savings, (?:for|pour) ${MINE}savings, ${FROM}current, current .{0,30}${ON}savings`,
    ),
    out: anyOf(`${FROM}savings, ${TO}current`),
  },
  { ...VERBS, in: oneOf(VERBS.in, ASIDE) },
  {
    in: anyOf(`(?:${MOVING.source}|^eur|^\\d).*${ON}savings`),
    out: anyOf(`${ON}current`),
  },
];

const WHICH_WAY: Question = {
  ask: {
    en: 'Into your savings, or out of them?',
    fr: 'Vers votre épargne, ou depuis votre épargne ?',
  },
  choices: [
    {
      label: { en: 'Into savings', fr: 'Vers l’épargne' },
      slots: { direction: 'in' },
    },
    {
      label: { en: 'Out of savings', fr: 'Depuis l’épargne' },
      slots: { direction: 'out' },
    },
  ],
};

function withAccountsNamed(phrase: string): string {
  return phrase.replace(SAVINGS, 'savings').replace(CURRENT, 'current');
}

function directionOf(text: string): Slots['direction'] {
  const found = SIGNS.map(signs => keysFound(signs, text));
  return sole(found.find(directions => directions.length > 0) ?? []);
}

export const moveSavings: Errand = {
  topics: ['move_savings'],
  verbs: oneOf(VERBS.in, VERBS.out, MOVING, NEEDING),
  unless:
    anyOf(`savings?(?: account)?(?: up| down)? to (?:eur )?\\d+, (?:livret|epargne) a \\d+,
 goal, target, objectif, automati*, cancel*, stop, annul*, arret*,
    interest, interets?, (?:his|her|their|s) savings, (?:son|leur) (?:livret|epargne)`),
  isMeant: phrase => SAVING.test(withAccountsNamed(phrase)),
  isPlain: (phrase, { amount }) =>
    amount !== undefined && SAVING.test(withAccountsNamed(phrase)),

  read(phrase, { language }) {
    const text = withAccountsNamed(phrase);
    return {
      direction: directionOf(text),
      ...readAmount(
        without(text, /\b(?:savings|current)\b/, this.verbs, ASIDE),
        language,
      ),
    };
  },

  next({ amount, direction }) {
    if (!direction) {
      return WHICH_WAY;
    }
    if (typeof amount !== 'number' || amount === 0) {
      return askAmount(
        amount || undefined,
        direction === 'in'
          ? {
              en: 'How much do you want to put into savings?',
              fr: 'Combien voulez-vous verser sur votre épargne ?',
            }
          : {
              en: 'How much do you want to take out of savings?',
              fr: 'Combien voulez-vous retirer de votre épargne ?',
            },
      );
    }
    return { action: { type: 'move_savings', direction, amountCents: amount } };
  },
};
