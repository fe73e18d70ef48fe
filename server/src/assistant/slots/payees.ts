import editDistance from 'damerau-levenshtein';
import type { Payee } from '@galet/contract/api';
import { anyOf, TAKEN, wordsOf } from '../text';
import { isBoundary, isFiller } from './fillers';

export type KnownPayee = Pick<Payee, 'id' | 'name' | 'nickname' | 'iban'>;

export interface PayeeSlot {
  /** Everyone whom the words may mean. */
  ids: string[];
  /** False for a near miss, or a name in a place where it may not be the payee's. */
  sure: boolean;
  /** The words are one payee's name, wherever they stand. */
  exact?: boolean;
}

interface Mention {
  id: string;
  start: number;
  end: number;
  typos: number;
  /** Its first word could be someone else's name: Maria for Marie. */
  nearMiss: boolean;
  whole: boolean;
}

export const SENDING =
  anyOf(`send, transfer, wire, pay, give, move, shoot, ping, chuck, fire, lend, flick, zap,
  slide, spot, drop(?! me), throw, venmo, paypal, lydia, wero,
  get(?= (?:eur )?[\\d.,]+ (?:eur )?(?:over |across )?to),
  (?<=\\d |eur )(?:parte|partent|(?:to )?go(?= to)), queue, square, whizz, beam, dispatch,
  hand(?! in), pass(?= [a-z]+ (?:eur )?\\d| \\d), donate, initiate, arrange, lache[rz]?,
  depanne[rz]?, expedie[rz]?, bascule[rz]?(?= \\d), balance[rz], bung, sling, toss, credit,
  credite[rz]?, adresse[rz], avance[rz]?(?= \\d), offre(?= \\d), renvoie, renvoye[rz],
  reverse[rz], transmet*, un versement, set up, met(?:s|tre|tez) en place, refile[rz]?, sent,
  paid, transferred, slip, forward, remit, settle, (?:mind|start) (?:sending|transferring|paying),
  rend(?:s|re|ez), prete[rz]?, fai(?:s|re|tes) (?:partir|parvenir), vir, passe[rz]?(?= \\d),
  prevoi[rs], un paiement, reimburse, repay, refund, schedule, standing order,
  (?:recurring|monthly|weekly|a) payment, envoie?s?, envoye[rz]?, vire[srz]?, virement,
  transfere[srz]?, transfert, paies?, paye[srz]?, verse[srz]?, regle[srz]?, rembourse[srz]?,
  file[rz]?, donne[rz]?, programme[rz]?, planifie[rz]?, balance(?= \\d| lui| eur| a [a-z]+ \\d)`);

const TITLE =
  anyOf(`mr, mrs, ms, miss, dr, m, mme, monsieur, madame, friend, colleague, neighbou?r,
  flatmate, roommate, buddy, pal, partner, (?:girl|boy)friend, aunt, uncle, niece, nephew,
  cleaner, nanny, plumber, collegue, voisine?, coloc, tante, oncle, neveu, nounou, plombier,
  cherie?, mate, sister, brother, son, daughter, wife, husband, cousine?, amie?, pote, copine,
  copain, soeur, frere, fils, fille, femme, mari`);
const ADDRESSED =
  /\b(?:to|a|au|vers|(?<!du |depuis le )compte d[e]?|profit d[e]?|faveur d[e]?|benefice d[e]?|(?:attention|ordre|destination) d[e]?|favou?r of|up with|facture(?: d[e]?)?)$/;
const POSSESSED = /\b(?:my|the|mon|ma|le|la|une?|au)$/;
const BELONGING =
  /\b(?:of|from|de|d|du|depuis|his|their|sa|leur|to her)(?: my| the| mon| ma| la| le)?$/;
const WITH_SOMEONE_ELSE =
  /^(?:s (?!account)|in law|(?:and|et) (?!merci|thank|tell|say|let|dis|c est|that))/;
const EVERYDAY =
  /^(?:bill|will|mark|may|rose|grant|petit|grand|blanc|boulanger)$/;
const PRONOUN = anyOf('her, him, them, lui, leur, la');
const SAME_PERSON = [
  /^(?:mum|mom|mummy|mommy|mam|mother|maman|mere|daronne)$/,
  /^(?:dad|daddy|father|papa|pere|daron)$/,
  /^(?:landlord|proprietaire|proprio)$/,
];

export function nameWords({ name, nickname }: KnownPayee): string[][] {
  return [name, nickname ?? ''].map(wordsOf);
}

function isSame(typed: string, word: string): boolean {
  return (
    typed === word ||
    SAME_PERSON.some(names => names.test(word) && names.test(typed))
  );
}

export function isOneEditAway(typed: string, word: string): boolean {
  return (
    Math.abs(typed.length - word.length) <= 1 &&
    (typed[0] === word[0] || typed.slice(-3) === word.slice(-3)) &&
    editDistance(typed, word).steps === 1
  );
}

/** Swapped or doubled letters make no other name. */
export function isSlip(typed: string, word: string): boolean {
  const letters = (text: string): string =>
    [...text.replace(/(.)\1/g, '$1')].sort().join('');
  return letters(typed) === letters(word);
}

function saysNothing(word: string): boolean {
  return (
    isFiller(word) ||
    /^.$|\d/.test(word) ||
    TITLE.test(word) ||
    SENDING.test(word)
  );
}

/** Each run of typed words that are, or nearly are, words of the name. */
function mentionsOf(id: string, name: string[], words: string[]): Mention[] {
  const mentions: Mention[] = [];
  words.forEach((typed, at) => {
    const exact = name.some(word => isSame(typed, word));
    const near = exact
      ? undefined
      : name.find(word => word.length > 3 && isOneEditAway(typed, word));
    if (!exact && (!near || saysNothing(typed))) {
      return;
    }
    let mention = mentions.at(-1);
    if (mention?.end !== at || mention.whole) {
      const nearMiss = near !== undefined && !isSlip(typed, near);
      mention = { id, start: at, end: at, typos: 0, nearMiss, whole: false };
      mentions.push(mention);
    }
    mention.end++;
    mention.typos += exact ? 0 : 1;
    mention.whole = mention.end - mention.start === name.length;
  });
  return mentions.filter(
    ({ start, end, whole }) =>
      !words.slice(start, end).every(whole ? isFiller : saysNothing),
  );
}

function strength({ start, end, typos }: Mention): number {
  return end - start - typos / 2;
}

/** Not so in "Marie's mother", "Marie Curie", "to Zoltan for Marie" or "pay my bill". */
function standsAsPayee(
  { start, end, whole }: Mention,
  words: string[],
): boolean {
  const lead = words.slice(0, start);
  const before = lead.filter(word => !TITLE.test(word)).join(' ');
  const sinceVerb = wordsOf(lead.join(' ').split(SENDING).at(-1) ?? '');
  const introduced =
    ADDRESSED.test(before.replace(/ (?:my|the|mon|ma|le|la)$/, '')) ||
    (sinceVerb.every(saysNothing) && !BELONGING.test(before));
  const next = words[end] ?? TAKEN;
  const complete =
    (whole && end - start > 1) || saysNothing(next) || isBoundary(next);
  // "Marie envoie 50" tells what Marie does.
  const isSender =
    start === 0 &&
    SENDING.test(next) &&
    next.endsWith('e') &&
    !words.some(word => PRONOUN.test(word));
  return (
    introduced &&
    !isSender &&
    complete &&
    (whole || !POSSESSED.test(lead.join(' '))) &&
    !WITH_SOMEONE_ELSE.test(words.slice(end).join(' '))
  );
}

/** The "bill" of "the EDF bill", when Bill is a payee too. */
function isEverydayWord({ start, end }: Mention, words: string[]): boolean {
  return (
    EVERYDAY.test(words.slice(start, end).join(' ')) &&
    !/^(?:to|a|and|et|or|ou)$/.test(words[start - 1] ?? 'to') &&
    !SENDING.test(words[start - 1] ?? '')
  );
}

export function readPayee(
  phrase: string,
  payees: readonly KnownPayee[],
): { payee?: PayeeSlot; rest: string } {
  const words = phrase.split(' ');
  const mentions = payees.flatMap(payee =>
    nameWords(payee).flatMap(name => mentionsOf(payee.id, name, words)),
  );
  const strongest = words.map(() => 0);
  for (const mention of mentions) {
    for (let at = mention.start; at < mention.end; at++) {
      strongest[at] = Math.max(strongest[at] ?? 0, strength(mention));
    }
  }
  const unbeaten = mentions.filter(
    mention =>
      strength(mention) ===
      Math.max(...strongest.slice(mention.start, mention.end)),
  );
  const certain = unbeaten.filter(
    mention => !mention.nearMiss && !isEverydayWord(mention, words),
  );
  const best = certain.length > 0 ? certain : unbeaten;
  const [first] = best;
  if (!first) {
    return { rest: phrase };
  }
  const ids = [...new Set(best.map(({ id }) => id))];
  const exact = ids.length === 1 && !first.nearMiss;
  const sure = exact && standsAsPayee(first, words);
  best.forEach(({ start, end }) => words.fill(TAKEN, start, end));
  return { payee: { ids, sure, exact }, rest: words.join(' ') };
}
