import { readAmount } from '../slots/amounts';
import { anyOf, keysFound, oneOf, sole, without } from '../text';
import { askAmount, type Errand, type Question, type Slots } from './errand';

const SAVINGS = anyOf(
  `savings?(?: account| pot)?, piggy bank, (?:compte|livret) (?:d )?epargne,
  livret, (?<=(?:mon|l|en|vers|sur|depuis) )epargne, economies, tirelire`,
  'g',
);
const CURRENT = anyOf(
  `(?:current|checking|main|everyday)(?: account)?, (?<=my )account,
  compte(?: courant| principal| cheques?)?, courant`,
  'g',
);

const MINE = '(?:(?:my|the|mon|mes|ma|le|la|l) )?';
const FROM = `(?:from|out of|off|depuis|du|de) ${MINE}`;
const TO = `(?:to|(?<!dip )into|vers) ${MINE}`;
const ON = `(?:in|on|onto|sur|dans|au|a|en) ${MINE}`;

const VERBS = {
  in: anyOf(`save, stash, ^bank, credit, fund, invest, credite[rz]?, recharge[rz]?, investis, deposit, add, feed, top up, aside, away, epargne[rz]?,
    economise[rz]?, de cote, ajoute[rz]?, alimente[rz]?, approvisionne[rz]?, rajoute[rz]?, depose[rz]?, place[rz]?`),
  out: anyOf(`withdraw, take, draw, release, retrieve, recover, remove, grab, tire[rz]?, debite[rz]?, pique[rz]?, pull, dip, empty, retire[rz]?, sors,
    sort(?:ir|ez)?, recupere[rz]?, (?:re)?pren(?:ds?|dre|ez), pioche[rz]?,
    rapatrie[rz]?, vide[rz]?, enleve[rz]?, preleve[rz]?, puise[rz]?, debloque[rz]?,
    retrait, withdrawal`),
};
const MOVING =
  anyOf(`move, put, pay, transfer, send, shift, pop, stick, chuck, throw, park, tuck,
  (?:re)?met(?:s|tre|tez)?, vire[rz]?, virement, transfere[rz]?, verse[rz]?, passe[rz]?,
  envoie, envoye[rz], bascule[rz]?, deplace[rz]?, colle[rz]?, bouge[rz]?, renvoie, ramene[rz]?, range[rz]?, balance(?= \\d), versement, transfert`);
const NEEDING = anyOf('give, get, bring, need, want, besoin, faut, faudrait');

/** The surest sign first: "take 50 from my account" saves, and "prends 50 sur mon livret" does not. */
const SIGNS = [
  {
    in: anyOf(
      `${TO}savings, (?:for|pour) ${MINE}savings, ${FROM}current, current .{0,30}${ON}savings`,
    ),
    out: anyOf(`${FROM}savings, ${TO}current`),
  },
  VERBS,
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
  isPlain: (phrase, { amount }) =>
    amount !== undefined &&
    /\b(?:savings|aside|de cote)\b/.test(withAccountsNamed(phrase)),

  read(phrase, { language }) {
    const text = withAccountsNamed(phrase);
    return {
      direction: directionOf(text),
      ...readAmount(
        without(text, /\b(?:savings|current)\b/, this.verbs),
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
