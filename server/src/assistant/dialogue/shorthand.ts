import { MONTH } from '../slots/calendar';
import { anyOf } from '../text';

/** Text-message spellings, slang and subjunctives, by the plain words that they stand for. */
const SHORTHAND = Object.entries({
  eur: 'euros?, balles?, (?<=\\d )(?:e|eu|eurs|boules|bal)',
  centimes: 'cts?',
  asap: '(?:as soon as|des que|le plus vite|le plus rapidement) possible, au plus vite, sans (?:attendre|delai|tarder), without delay, at once, pronto, illico, fissa',
  send: 'snd, sen, sedn, sned',
  transfer: 'xfer, trf, tfr',
  block: 'blk, blck, bloc, blo(?:k|ke|q|qe|ker)',
  unblock: 'unblk, unblok',
  card: 'crd, (?<=my )cad',
  'out of': 'outta',
  passe: 'pase, pass(?= moi)',
  rends: 'rende',
  fais: 'fasses?',
  prends: '(?:re)?prennes?',
  mets: 'mettes?, mai?s(?= \\d+ (?:eur )?(?:sur|de cote))',
  // An apostrophe left out.
  '$1 $2':
    '([ld])(arrondis?|assurance|assistance|epargne|offre|option|envoyer|augmenter|activer|achats?|argent)',
  move: 'mv',
  savings: 'svgs, savs',
  account: 'acc, acct',
  'give me': 'gimme',
  'let me': 'lemme',
  'want to': 'wanna(?! a)',
  'need to': 'gotta',
  'i m': 'im',
  'i ve': 'ive',
  'i d': 'id(?= like| love| rather)',
  because: 'cos, coz, cuz, bc, cause(?! d)',
  tomorrow: '2 (?:moro|morrow|mrw|moz), tmrw?, tmoro, tomoz',
  today: '2 day',
  to: `(?<=(?:need|want|like|have) )2(?= (?:send|pay|transfer|move|put|(?:un)?(?:b?lock|freeze))\\b), (?<=(?:\\d|\\d eur) )2(?= (?!(?:eur|centimes|times|fois|x|nd|${MONTH})\\b)[a-z]+(?: pl[sz]| please| thx| tomorrow)?$)`,
  for: '(?<=\\d |\\d eur )4(?= (?:the|my|his|her))',
  back: 'bak, bck',
  thanks:
    'thanks? (?:you )?(?:a (?:million|lot|bunch|ton)|(?:so|very) much|in advance), tha?nx, tks',
  stp: 's ?il (?:te|vous) plait, steuple, steuplait, steup, stpl, siouplait',
  you: 'u, (?<=(?:can|could|would|will) )ya',
  could: 'cud, cld',
  quand: 'qd, qand, kan',
  pourrais: 'pourai[st]?, (?<=tu )pourrai',
  tout: 'tt',
  please: 'pl[sz]+, plis',
  demain: '2 main, 2 m 1, dmain, dem 1',
  'aujourd hui': 'auj, ajd',
  envoie: 'env, envoit, envoy, anvoi',
  virement: 'vrmt, virmt, virt',
  debloque: 'deblo(?:c|ck|k|ke|q|qe|ker)',
  compte: 'cpte?',
  dans: 'ds',
  pour: 'pr',
  sur: 'sr',
  tous: 'ts',
  peux: 'px, (?<=tu )peu',
  veux: 'vx, (?<=je )veu',
  'je veux': 'j ?(?:veux?|vx)',
  'je voudrais': 'j ?voudrais?',
  'j aimerais': 'jaimerais?',
  'j ai': 'jai, g(?= perdu| retrouve| besoin| plus| pas| paume)',
  'je suis': 'jsuis, chuis?',
  'parce que': 'pcq, psk, parceque',
  merci:
    'mrc, mci, cimer, merci (?:mille fois|infiniment|d avance|par avance), mille mercis?',
}).map(([plain, spellings]) => ({ plain, spellings: anyOf(spellings, 'g') }));

export function inPlainWords(text: string): string {
  return SHORTHAND.reduce(
    (rest, { plain, spellings }) => rest.replace(spellings, plain),
    text,
  );
}
