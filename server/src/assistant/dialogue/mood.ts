import { NO_LONGER_WANTED } from '../errands/services';
import { WEEKDAY } from '../slots/calendar';
import { anyOf, either, everywhere, matchesOf, TAKEN, without } from '../text';

/** How a message stands toward the action that it names. Only a request may give a card. */
export type Mood =
  'request' | 'prohibition' | 'negation' | 'question' | 'supposition';

export const POLITE =
  anyOf(`(?:can|could|would|will) you(?! (?:tell|explain|say|know|recommend|advise|charge|ever|automatically)),
  wonder(?:ing|ed)? (?:if|whether) you (?:can|could|would|might|d),
  (?:do you )?think you (?:can|could),
  (?:would|d) (?:be (?:[a-z]+ )?(?:grateful|obliged|great|nice)|(?:[a-z]+ly )?appreciate),
  would it be possible,
  (?:can|could|may) (?:i|we)(?=.* please| (?:get|ask) you| (?:get|have) (?:a physical|the|my)),
  any chance you (?:can|could), (?:ask(?:ing)?|request) (?:that )?you,
  (?:vous|te) demander?(?= de?\\b), (?:tu seras|ce sera|c est) (?:gentil|sympa),
  (?<=appreciate it |grateful |great |nice )if you(?: can| could| would)?,
  if (?:you (?:can|could|would|please|do not mind)|possible|(?:that|it) (?:s|is) (?:ok|okay|alright|all right|possible|not too much trouble)),
  when(?:ever)? you (?:can|(?:get|have) a (?:chance|moment|minute|sec|second)),
  (?:est ce que )?(?:tu (?:peux|pourrais|saurais|(?:veux|voudrais) bien)|vous (?:sauriez|pouvez|pourriez|voulez bien)),
  (?:peux|peut|pourrais|veux|voudrais) tu, (?:pouvez|pourriez|voulez|voudriez|auriez) vous,
  je (?:vous|te) [a-z]+rais(?= de?\\b), puis je(?= (?:vous|te) demander),
  (?:vous|te|t) (?:derangerait|ennuierait|embeterait|generait)(?: il)?, serait (?:il|ce) possible,
  (?:est ce que )?(?:ce|ca) serait(?: possible| pour)?,
  (?:puis je|(?:est ce que )?(?:je|on) (?:peu[xt]|pourrai[st]))(?=.* (?:svp|stp)),
  si (?:possible|(?:te|vous) plait|tu (?:peux|pouvais)|vous (?:pouvez|pouviez)|c est possible|ca (?:ne )?(?:te|vous) derange pas),
  (?:quand|des que) (?:tu? (?:peux|pourras|as (?:le temps|un moment))|vous (?:pouvez|pourrez|aurez un moment))`);

/** Negations that give the reason for a request, and do not take it back. */
const REASON =
  anyOf(`^never mind(?= [a-z]), not (?:find|see|locate|recogni[sz]e|trust|forget|have it),
  not want (?:it|any ?(?:one|body)|them) (?:misused|used|using|to use),
  did not (?:make|buy|authori[sz]e), n ai (?:plus (?:ma|la) carte|pas (?:fait|effectue) ce[st]?),
  ${NO_LONGER_WANTED}, (?:not (?:know|remember|sure)|no idea) where,
  (?:was|is|s|are) not (?:me|mine|lost|stolen|enough),
  (?:ne |n )?(?:la )?(?:(?:re)?trouve|reconnais|oubliez?) (?:pas|plus),
  (?:ne )?sais (?:pas|plus) ou, (?:n )?(?:est|etait) pas (?:moi|perdue|assez)`);

const NEGATION =
  anyOf(`not, never, neither, nor, nothing, nobody, no one, ^personne,
  no (?:circumstances|need|longer|way|more|transfer|money), without, avoid, refrain, refuse to,
  hold off, forget (?:about|it|that), scratch that, nevermind, trompee?$, kidding, joking, jk,
  rigole, plaisante, blague, deconne, ne, n(?! \\d), pas, jamais, rien, aucune?,
  sans(?! contact| attendre| frais), inutile, evite[rz]?, hors de question, refuse d[e]?,
  interdi*, (?:veux|envoie|bloque) plus, laisse tomber`);

/** "Don't block it" forbids, where "I can't block it" tells of a problem. */
const PROHIBITION =
  anyOf(`(?<!i |they |we )do not, not want, ^never, no need, ^(?:ne|n),
  surtout pas, veux pas, pas (?:besoin|la peine), inutile, ne pas, ^[a-z]+ pas`);

const SUPPOSITION =
  anyOf(`if, unless, whether, suppos*, imagin*, hypothetical*, maybe, perhaps, might, i may,
  thinking (?:of|about), consider*, wonder*, whenever, once (?:i|my|the), as soon as, some ?day,
  one day, eventually, usually, always, used to,
  i (?:(?:ll|will)(?! take| have| go)|would(?! like| love| want| prefer| rather)), myself,
  says?(?! \\d), saying, (?<!i )said, (?:told|telling|asked|asking) me, dit, disant, si,
  peut etre, hesite, envisage*, songe, pense a, me demande, au cas ou, des que, lorsqu*, un jour,
  eventuellement, d habitude, moi meme, admettons,
  (?!aimerai|adorerai|apprecierai|souhaiterai|voudrai|pourrai|aurai|desirerai|prefererai)[a-z]{3,}[er]rais?`);

const QUESTION =
  anyOf(`how, what, whats, why, when, where, which, who, explain, tell me, to know, curious,
  learn, info*, a question, une question, possible,
  (?:can|could|may|should|shall|must|do|did|will|would|am|have) (?:i|we),
  (?:is|was|does|did|has|will|would|can) (?:it|there|that|this|my|the|someone|anyone|galet),
  (?:do|did|have|are) you, ^(?:is|are|was|were|does|did|has|should), comment, pourquoi, pk,
  combien, quand, quel(?:le)?s?, quoi, est ce, savoir, explique*, me dire, di(?:s|tes) moi,
  (?:puis|dois|devrais|pourrais|ai|vais) je, (?:je|on) (?:peux|peut|pourrais|devrais),
  (?:peut|doit) on, (?:faut|est|t|peut|doit|[a-z]+rait) (?:il|elle|on), [a-z]+ons nous,
  [a-z]+nt (?:ils|elles), (?:as|avez) (?:tu|vous), ^(?:ou|que|qui), (?<!all )right$, n est ce pas,
  y a moyen, c est (?:trop|normal|gratuit|payant)`);

const AUXILIARY = either(
  'ai, as, a, avons, avez, ont, avais, avait, est, etait, ete, suis, sont',
);
const PAST = anyOf(`(?:i|we) (?:like|love|pay|keep|give|send|transfer)(?! to),
  je (?:pa[iy]e|verse|donne|vire)(?=.* (?:par|chaque|tous les) ),
  (?:there (?:is|s) a|see a|wrong|y a un|vois un) (?:transfer|payment|virement|paiement),
  le virement(?=.* (?<!c )est ), thanks?(?: you)? for [a-z]+ing, avoir (?!une)[a-z]+e,
  (?:nearly|almost) [a-z]+, (?:got|have|has) (?:eur )?[\\d.,]+ (?:eur )?(?:put|set),
  managed to [a-z]+ [a-z]+,
  (?:tried|trying|attempted|forgot|failed|(?:was|were) (?:going|about|supposed)) to [a-z]+(?: a [a-z]+)?,
  (?:made|did|got|received|scheduled|placed) (?:an?|the) (?:[\\d.,]+ |eur )*(?:transfer|order|payment|standing order),
  (?<!${TAKEN} |to be |(?:like|want|need) (?:eur )?[\\d.,]+ (?:eur )?)(?:sent|paid|transferred|moved|added|saved|taken|withdrawn),
  (?:thanks?(?: you)? for the|merci pour le) [a-z]+, wired, gave, took, withdrew,
  (?:i|we|they) (?:just |already |ve |have )?(?:put|set|cut)(?: a [a-z]+)?,
  ${AUXILIARY} (?:deja |bien |toujours )?(?:envoye|vire|transfere|paye|verse|regle|rembourse|donne|(?:re)?file|prete|avance|balance|lache|credite|depanne|economise|programme|(?:de)?bloque|(?:de)?gele|commande|(?:des|re)?active|augmente|baisse|change|retire|epargne|place|passe|mis|pris),
  (?:ai|as|avons|avez|ont|avais|(?:m|l|on|il|elle) a) (?:deja |bien |enfin )?(?!envie|decide|encore)(?:[a-z]{3,}e|reduit|souscrit|suspendu|sorti|repris|remis|rendu),
  ${AUXILIARY} (?:deja |bien )?(?:fait|recu|effectue) (?:un|le) virement,
  (?:viens|vient|essaye|tente) d[e]? [a-z]+(?: un virement)?, allais [a-z]+,
  ai (?:voulu|failli|oublie d[e]?) [a-z]+`);

export function moodOf(phrase: string, typed = phrase): Mood {
  const text = without(phrase, POLITE, REASON);
  if (QUESTION.test(text) || (typed.includes('?') && !POLITE.test(phrase))) {
    return 'question';
  }
  if (NEGATION.test(text)) {
    return PROHIBITION.test(text) ? 'prohibition' : 'negation';
  }
  return SUPPOSITION.test(text) ? 'supposition' : 'request';
}

const CONDITION =
  anyOf(`if, unless, when(?:ever)?, once (?:i|my|the), as (?:soon|long) as, provided,
  si, s (?:il|elle)s?(?! _| te| vous), quand, lorsqu*, des qu[e]?, une fois qu[e]?, a condition`);

/** The request in "send it if my pay arrives". Empty when a phrase is not of that form. */
export function beforeCondition(phrase: string): string {
  const [request = '', condition] = without(phrase, POLITE).split(CONDITION);
  return condition && moodOf(request) === 'request' ? request : '';
}

const GOVERNED = new RegExp(
  `\\b${either(`to, the, de, (?<!\\bi |\\bwe )d, veut, doit, pour, will, i can, va, keeps?, is, are,
    se, (?<!let )s, qui, he, she, they, ^you, some(?:one|body), ^ca, ^il, ^elle`)} $`,
);
/** "The app put me on Basic", but not "my card, block it". */
const AFTER_ITS_SUBJECT = new RegExp(
  `^(?:my|the|mon|ma|le|la|l) (?!${WEEKDAY})[a-z]+ (?:me? )?$`,
);
const PRONOUN_OBJECT =
  /^ (?:it|her|him|lui|moi|l(?:a|es?)(?= a | stp| svp|$))\b/;
/** Without its accent "a verrouillé" ends like an order. "Make a wire" is English. */
const PARTICIPLE =
  /(?<!\b(?:make|put|do|want|like|need|place|get|send|for|up|me|_)) a (?:deja |bien |encore )?[a-z]+e$/;
const WISHED = new RegExp(
  `\\b${either(`${TAKEN}, want(?:ed|ing)?, like, love, wish, need, have, got, you, time, ready,
    decided, forget, prefer, able, possible, hoping, looking, calling, kind as, good as, enough,
    amabilite, gentillesse, obligeance, gentil, sympa, remercie, reconnaissante?, obligee?, aimable, cool, urgent, temps, gre,
    merci, besoin, envie, prie, vous demande, decide`)} (?:to|de|d) $|\\b(?:est|etait|appelle|contacte|ecris) (?:juste |simplement )?pour $`,
);

/** Whether one of the verbs is an order or a wish: not so in "steps to block" or "Marie will send". */
export function isCalledFor(verbs: RegExp, phrase: string): boolean {
  return matchesOf(verbs, phrase).some(({ 0: verb, index }) => {
    const before = phrase.slice(Math.max(0, index - 24), index);
    const isTold =
      PARTICIPLE.test(before + verb) ||
      (AFTER_ITS_SUBJECT.test(phrase.slice(0, index)) &&
        !PRONOUN_OBJECT.test(phrase.slice(index + verb.length)));
    return !isTold && (!GOVERNED.test(before) || WISHED.test(before));
  });
}

/** Blots out what is told as done or habitual, so that its verbs ask for nothing. */
export function withoutPast(phrase: string): string {
  return phrase.replace(everywhere(PAST), 'earlier');
}
