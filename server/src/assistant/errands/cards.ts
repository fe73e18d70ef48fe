import type { Words } from '../../text/words';
import { PLEASE } from '../slots/fillers';
import { anyOf, either, TAKEN } from '../text';
import type { Errand, KnownCard } from './errand';
import {
  bearsOnOwnCard,
  CARD,
  CARD_KINDS,
  isNamed,
  pickCard,
  readCard,
} from './whichCard';

const WHICH =
  either(`my, the, this, that, both, all, a, me, ma, la, mes, les, cette,
  une, moi, de, on, virtual, physical, plastic, real, debit, credit, bank, galet`);
const THE_CARD = `(?:${WHICH} ){0,4}${CARD}`;
const THE_ACCOUNT =
  '(?:my|the|mon|le) (?:[a-z]+ )?(?<!card )(?:account|compte)';
const UNMISTAKABLE = '(?=[a-z]*(?:lock|freeze|bloque|gele|verrouille))';
/** What may part the two halves of a verb: "turn my card back on". */
const IT = `(?:${either(`${WHICH}, ${CARD}, it, one, account, back, to, be, have, is, temporarily, physique, virtuelle, bancaire, bleue`)} ){0,6}`;

/** A use of the card that has its own switch, unless it is where the card went missing. */
const ONE_USE = `contactless, sans contact, (?<!(?:lost|stolen|used|using|m|am|perdue?|volee?|utilisee?|suis) (?:[a-z]+ ){0,4})(?:online|internet|abroad|overseas|foreign|international*|en ligne|etranger)`;
const SOMETHING_ELSE = `pin, code, ${ONE_USE},
  limits?, plafonds?, round*, arrondis?, insurance, assurance, assistance,
  direct debits?, prelevements?, notifications?, (?:apple|google) pay, card payment`;

const BLOCKING =
  either(`(?<!off )(?:block|freeze|lock|pause), suspend, immobilise[rz]?, disable, deactivate,
  kill, halt, bar(?= my), neutralise[rz]?, etein(?:s|dre|ez), mind (?:blocking|freezing|locking),
  (?:turn|switch|shut) ${IT}off, shut (?:down(?= ${THE_CARD})|${IT}down),
  (?:put|place) an? (?:[a-z]+ )?(?:hold|stop), ^hold(?= ${THE_CARD}), (?:put|place) ${IT}hold,
  (?:want|needs?|like|get|(?:arrange|ask) for|(?<=^|please |${TAKEN} )have|make sure) ${IT}(?:blocked|frozen|locked|disabled|suspended|paused|deactivated|stopped)(?! card),
  put ${IT}ice, soit (?:bloquee|gelee|suspendue|desactivee|verrouillee),
  stop(?= ${THE_CARD}| all| any), bloque[rsz]?, (?<!le )blocage, gele[rz]?, verrouille[rz]?,
  suspend(?:s|re|ez), desactive[rz]?, coupe[rz]?, fige[rz]?, stoppe[rz]?,
  arrete[rz]?(?= ma carte)`);
const UNBLOCKING =
  either(`un ?(?:block|freeze|lock|pause|suspend), re ?activate, re ?enable,
  mind un(?:blocking|freezing|locking), enable, resume, restore, thaw, ^${THE_CARD} back on,
  defrost, release, revive, libere[rz]?, retabli(?:s|r|ssez), relance[rz]?,
  (?:turn|switch) ${IT}on,
  (?:lift|end|remove|undo|cancel|take off) the (?:block|freeze|lock|hold),
  (?:take|get) ${IT}off (?:hold|freeze|pause|block|lock|ice),
  (?:want|need|like|get) ${IT}(?:working|active) again, take the (?:block|freeze|lock|hold) off,
  (?:want|need|like|get) ${IT}un(?:blocked|frozen|locked), debloque[rsz]?, activate ${IT}again,
  soit (?:debloquee|reactivee), remet(?:s|tre|tez)(?= ${THE_CARD}$), deblocage, reactivation,
  degele[rz]?, deverrouille[rz]?, reactive[rz]?, rallume[rz]?,
  remet* ${IT}en (?:marche|service|route),
  (?:enleve|leve|retire|annule|supprime)[rz]? l[ea] (?:blocage|suspension|gel|pause)`);
const ORDERING =
  either(`(?<!my |card |the )order, request, give, (?:fai(?:s|tes)|donnez?|file)(?= moi), send,
  mail, ship, post, get, issue, want, need, like, love, (?<=${TAKEN} |to )(?:have|receive|obtain),
  apply for, parvenir, adresse[rz], fourni(?:r|ssez), livre[rz], prends, prendre, souhaiterais,
  desire, expedie[rz]?, (?:lance|passe)[rz]? (?:la |une )?commande de?, place an order for,
  (?<!ma |la )commande[rz]?, envoie, envoye[rz], veux, voudrais, aimerais, souhaite, faut,
  faudrait, besoin d, recevoir, obtenir, avoir, demande(?:[rz]| de?)?`);

function switching(
  type: 'block_card' | 'unblock_card',
  verbs: string,
  from: KnownCard['status'],
  moot: Words,
): Omit<Errand, 'topics'> {
  const plain = anyOf(`${verbs} (?:sur |from |off )?${THE_CARD},
  ${verbs}(?<=${CARD} (?:(?:back|on|off|en|physique|virtuelle) ){0,2}[a-z]+),
  ${UNMISTAKABLE}(?:(?<=^|\\bla )${verbs}$|${verbs} (?:it|la$))`);
  const asking = anyOf(verbs);
  return {
    verbs: asking,
    isMeant: phrase => bearsOnOwnCard(asking, phrase),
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
        return { moot, link: { to: 'cards' } };
      }
      const card = pickCard(candidates, named);
      return 'ask' in card ? card : { action: { type, cardId: card.id } };
    },
  };
}

export const blockCard: Errand = {
  topics: ['block_card', 'lost_card', 'dispute'],
  unless: anyOf(
    `${SOMETHING_ELSE}, ${UNBLOCKING}, (?:down|disable|deactivate|kill|desactive[rz]?) ${THE_ACCOUNT}`,
  ),
  ...switching('block_card', BLOCKING, 'active', {
    en: 'That card is not active, so there is nothing to block: it cannot pay.',
    fr: 'Cette carte n’est pas active, il n’y a donc rien à bloquer : elle ne peut pas payer.',
  }),
};

export const unblockCard: Errand = {
  topics: ['unblock_card'],
  unless: anyOf(`${SOMETHING_ELSE}, ^(?!.*${CARD}).*${THE_ACCOUNT}`),
  ...switching('unblock_card', UNBLOCKING, 'blocked', {
    en: 'That card is not blocked. A card reported lost or stolen cannot come back: use the one that replaced it.',
    fr: 'Cette carte n’est pas bloquée. Une carte déclarée perdue ou volée ne revient pas : utilisez celle qui l’a remplacée.',
  }),
};

const ORDERS_A_CARD =
  anyOf(`${ORDERING} (?:(?:a|an|bien|me|my|the|new|another|une|moi|ma|la|nouvelle|vraie|physical|plastic|real|actual|proper|debit|bank) ){0,4}(?:${CARD}|(?<=physical |plastic )one|plastic$),
  ^(?:an? |une )?(?:physical card|carte physique) (?:order|${PLEASE})$`);

export const orderCard: Errand = {
  topics: ['order_card'],
  verbs: ORDERS_A_CARD,
  unless:
    anyOf(`${CARD_KINDS.virtual.source}, disposable, cancel*, annul*, second, spare, extra,
    additional, deuxieme, supplementaire, (?:for|pour) (?:my|mon|ma) (?:son|daughter|child|kid|wife|husband|partner|fils|fille|femme|mari|conjointe?),
    ${BLOCKING}, ${UNBLOCKING}, ${SOMETHING_ELSE}`),
  isPlain: phrase =>
    ORDERS_A_CARD.test(phrase) &&
    (CARD_KINDS.physical.test(phrase) ||
      /\b(?:me a card|moi une carte)$/.test(phrase)),
  read: phrase => ({ rest: phrase }),
  next: () => ({ action: { type: 'order_card' } }),
};
