import editDistance from 'damerau-levenshtein';
import type { Payee } from '@galet/contract/api';
import { anyOf, TAKEN, wordsOf } from '../text';
import { isFiller } from './fillers';

export type KnownPayee = Pick<Payee, 'id' | 'name' | 'nickname' | 'iban'>;

export interface PayeeSlot {
  /** Everyone whom the words may mean. */
  ids: string[];
  /** False for a near miss, or a name in a place where it may not be the payee's. */
  sure: boolean;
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
  anyOf(`send, transfer, wire, pay, give, move, shoot, ping, chuck, fire, lend,
  bung, sling, toss, credit, credite[rz]?, adresse[rz], avance[rz]?(?= \\d), offre(?= \\d),
  renvoie, renvoye[rz], reverse[rz], transmet*, un versement, set up, met(?:s|tre|tez) en place, refile[rz]?, sent, paid, transferred, slip, forward, remit, settle, (?:mind|start) (?:sending|transferring|paying),
  rend(?:s|re|ez), prete[rz]?, fai(?:s|re|tes) (?:partir|parvenir), vir, passe[rz]?(?= \\d), prevoi[rs], un paiement,
  reimburse, repay, refund, schedule, standing order, (?:recurring|monthly|weekly|a) payment,
  envoie?s?, envoyi?e[rz]?, vires?, viri?e[rz], virement, transfere[srz]?, transfert,
  paies?, paye[srz]?, verse[srz]?, regle[srz]?, rembourse[srz]?, file[rz]?,
  donne[rz]?, programme[rz]?, planifie[rz]?, balance(?= \\d)`);

const TITLE = anyOf(`mr, mrs, ms, miss, dr, m, mme, monsieur, madame, friend,
  mate, sister, brother, son, daughter, wife, husband, cousine?, amie?, pote,
  copine, copain, soeur, frere, fils, fille, femme, mari`);
const ADDRESSED =
  /\b(?:to|a|au|vers|(?<!du |depuis le )compte d[e]?|profit d[e]?|faveur d[e]?)$/;
const POSSESSED = /\b(?:my|the|mon|ma|le|la|une?|au)$/;
const BELONGING =
  /\b(?:of|from|de|d|du|depuis|his|their|sa|leur|to her)(?: my| the| mon| ma| la| le)?$/;
const WITH_SOMEONE_ELSE =
  /^(?:s (?!account|il |te )|in law|(?:and|et) (?!merci|thank))/;
const SAME_PERSON = [
  /^(?:mum|mom|mummy|mother|maman|mere)$/,
  /^(?:dad|daddy|father|papa|pere)$/,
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
function isSlip(typed: string, word: string): boolean {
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
  const sinceVerb = lead.slice(
    lead.findLastIndex(word => SENDING.test(word)) + 1,
  );
  const introduced =
    ADDRESSED.test(before.replace(/ (?:my|the|mon|ma|le|la)$/, '')) ||
    (sinceVerb.every(saysNothing) && !BELONGING.test(before));
  const complete =
    (whole && end - start > 1) || saysNothing(words[end] ?? TAKEN);
  return (
    introduced &&
    complete &&
    (whole || !POSSESSED.test(lead.join(' '))) &&
    !WITH_SOMEONE_ELSE.test(words.slice(end).join(' '))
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
  const certain = unbeaten.filter(({ nearMiss }) => !nearMiss);
  const best = certain.length > 0 ? certain : unbeaten;
  const [first] = best;
  if (!first) {
    return { rest: phrase };
  }
  const ids = [...new Set(best.map(({ id }) => id))];
  const sure =
    ids.length === 1 && !first.nearMiss && standsAsPayee(first, words);
  best.forEach(({ start, end }) => words.fill(TAKEN, start, end));
  return { payee: { ids, sure }, rest: words.join(' ') };
}
