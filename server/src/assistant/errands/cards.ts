import type { Words } from '../../text/words';
import { anyOf, either } from '../text';
import type { Errand, KnownCard } from './errand';
import { CARD, CARD_KINDS, isNamed, pickCard, readCard } from './whichCard';

const WHICH =
  either(`my, the, this, that, both, all, a, me, ma, la, mes, les, cette,
  une, moi, de, on, virtual, physical, plastic, real, debit, credit, bank, galet`);
const THE_CARD = `(?:${WHICH} ){0,4}${CARD}`;
const FEW_WORDS = '(?:[a-z]+ ){0,4}';

const SOMETHING_ELSE = `pin, code, contactless, online, abroad, sans contact, en ligne,
  etranger, limits?, plafonds?, round*, arrondis?, insurance, assurance, assistance,
  direct debits?, prelevements?, notifications?, (?:apple|google) pay, card payment`;

const BLOCKING =
  either(`block, freeze, lock, suspend, pause, disable, deactivate, kill, halt, bar(?= my), neutralise[rz]?, etein(?:s|dre|ez),
  mind (?:blocking|freezing|locking), (?:turn|switch|shut) ${FEW_WORDS}off, shut (?:down(?= ${THE_CARD})|${THE_CARD} down),
  (?:put|place) a (?:hold|stop),
  (?:put|place) ${FEW_WORDS}hold, (?:want|needs?|like|get|^have|make sure) (?!to keep)${FEW_WORDS}(?:blocked|frozen|locked)(?! card),
  stop(?= my card| all| any), bloque[rsz]?, bloquiez, (?<!le )blocage, gele[rz]?, verrouille[rz]?,
  suspend(?:s|re|ez), desactive[rz]?, coupe[rz]?, fige[rz]?, stoppe[rz]?, arrete[rz]?(?= ma carte)`);
const UNBLOCKING =
  either(`un ?(?:block|freeze|lock|pause|suspend), re ?activate, re ?enable,
  mind un(?:blocking|freezing|locking), enable, resume, restore, thaw, (?:turn|switch) ${FEW_WORDS}on,
  (?:lift|remove|undo|cancel|take off) the (?:block|freeze|lock|hold), off hold, take the (?:block|freeze|lock|hold) off,
  (?:want|need|like|get) ${FEW_WORDS}un(?:blocked|frozen|locked), debloque[rsz]?, debloquiez, debloc?k, activate ${FEW_WORDS}again,
  deblocage, reactivation, degele[rz]?, deverrouille[rz]?, reactive[rz]?, rallume[rz]?,
  remet* ${FEW_WORDS}en (?:marche|service|route),
  (?:enleve|leve|retire|annule|supprime)[rz]? l[ea] (?:blocage|suspension|gel|pause)`);
const ORDERING =
  either(`(?<!my |card |the )order, request, send, mail, ship, post, get, issue, want, need,
  like, love, (?<=you )have, apply for, parvenir, livre[rz], commandiez, envoyiez, prends, prendre, souhaiterais, desire, expedie[rz]?, (?:lance|passe)[rz]? (?:la |une )?commande de?, place an order for, (?<!ma |la )commande[rz]?, envoie, envoye[rz], veux, voudrais, aimerais,
  souhaite, faut, faudrait, besoin d, recevoir, obtenir, avoir, demande[rz]?`);

function switching(
  type: 'block_card' | 'unblock_card',
  verbs: string,
  from: KnownCard['status'],
  moot: Words,
): Omit<Errand, 'topics'> {
  const plain = anyOf(
    `${verbs} ${THE_CARD}, ${verbs}(?<=${CARD} (?:back |on |en )?[a-z]+)`,
  );
  return {
    verbs: anyOf(verbs),
    isPlain: phrase => plain.test(phrase),
    read: phrase =>
      readCard(phrase.replace(/(?<=^|card |carte )(?=\d{4}\b)/, 'ending ')),
    next({ card: named }, { cards }) {
      const candidates = cards.filter(({ status }) => status === from);
      const meant = cards.filter(card => isNamed(card, named));
      if (
        candidates.length === 0 ||
        (meant.length > 0 && meant.every(({ status }) => status !== from))
      ) {
        return { moot };
      }
      const card = pickCard(candidates, named);
      return 'ask' in card ? card : { action: { type, cardId: card.id } };
    },
  };
}

export const blockCard: Errand = {
  topics: ['block_card', 'lost_card', 'dispute'],
  unless: anyOf(`${SOMETHING_ELSE}, ${UNBLOCKING}`),
  ...switching('block_card', BLOCKING, 'active', {
    en: 'That card is not active, so there is nothing to block: it cannot pay.',
    fr: 'Cette carte n’est pas active, il n’y a donc rien à bloquer : elle ne peut pas payer.',
  }),
};

export const unblockCard: Errand = {
  topics: ['unblock_card'],
  unless: anyOf(SOMETHING_ELSE),
  ...switching('unblock_card', UNBLOCKING, 'blocked', {
    en: 'That card is not blocked. A card reported lost or stolen cannot come back: use the one that replaced it.',
    fr: 'Cette carte n’est pas bloquée. Une carte déclarée perdue ou volée ne revient pas : utilisez celle qui l’a remplacée.',
  }),
};

const ORDERS_A_CARD = anyOf(
  `${ORDERING} (?:(?:a|an|bien|me|my|the|new|another|une|moi|ma|la|nouvelle|vraie|physical|plastic|real|actual|proper|debit|bank) ){0,4}(?:${CARD}|(?<=physical |plastic )one),
 ^(?:an? |une )?(?:physical card|carte physique) (?:please|pls|svp|stp)$`,
);

export const orderCard: Errand = {
  topics: ['order_card'],
  verbs: ORDERS_A_CARD,
  unless:
    anyOf(`${CARD_KINDS.virtual.source}, disposable, cancel*, annul*, second, spare, extra,
    additional, deuxieme, supplementaire, (?:for|pour) (?:my|mon|ma) (?:son|daughter|child|kid|wife|husband|partner|fils|fille|femme|mari|conjointe?),
    ${BLOCKING}, ${UNBLOCKING}, ${SOMETHING_ELSE}`),
  isPlain: phrase =>
    ORDERS_A_CARD.test(phrase) && CARD_KINDS.physical.test(phrase),
  read: phrase => ({ rest: phrase }),
  next: () => ({ action: { type: 'order_card' } }),
};
