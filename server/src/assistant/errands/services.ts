import {
  OPTION_CODES,
  PLAN_CODES,
  PLAN_NAMES,
  type OptionCode,
  type PlanCode,
} from '@galet/contract/plans';
import { OPTION_NAMES } from '../../plans/changes';
import { inEach } from '../../text/words';
import { PLEASE } from '../slots/fillers';
import { anyOf, keysFound, oneOf, sole, without } from '../text';
import type { Errand } from './errand';

const OPTIONS: Record<OptionCode, RegExp> = {
  insurance: anyOf(
    'insurance, insure(?= me), (?<=me |be |get )insured, (?<=etre )assuree?, assurance, assure[rz]?(?= moi), (?<=m )assurer',
  ),
  assistance: anyOf('assistance(?! with| to [^m]| in | pour)'),
  round_up: anyOf('round(?:ing)? ?ups?, rounding, spare change, arrondi*'),
};
/** A negation that asks for something: to turn an option off. */
export const NO_LONGER_WANTED = `(?:no more|^plus d[e]?|no longer (?:want|need)|do not (?:want|need)(?=.{0,40} any ?(?:more|longer))|(?:ne )?veux plus|(?:n ai )?plus besoin)(?=.{0,16} (?:insurance|assurance|assistance|round|arrondi))`;
const INSURING =
  'insure me, (?:get me|to be|to get) insured, assure[rz]? moi, m assurer(?! qu| d), (?:veux|voudrais|aimerais) etre assuree?';
const SWITCHES = {
  on: anyOf(`(?:turn|switch|put) (?:[a-z]+ ){0,4}on, on(?= ${PLEASE}$|$), arrondir, ^arrondis(?= mes), ${INSURING}, (?:re)?activate, enable, add, start, ^round up my, subscribe,
    sign (?:me )?up, opt (?:me )?in(?:to)?, take out, (?:re)?active[rz]?, r?ajoute[rz]?, souscri*, allume[rz]?, lance[rz]?, demarre[rz]?, enclenche[rz]?, (?:re)?met(?:s|tre|tez) en (?:route|marche|place), abonne[rz]?, adhere[rz]?, enroll?, set up, join, inscri*, ^activation`),
  off: anyOf(`off, deactivate, disable, remove, stop, cancel, drop, end, unsubscribe, get rid of, ${NO_LONGER_WANTED},
    opt (?:me )?out, desactive[rz]?, desinscri*, desabonne[rz]?, etein*, suspend*, met(?:s|tre|tez)? (?:fin|un terme), renonce[rz]?, discontinue, pause, terminate, delete, ditch, done with, ^fini, kill, scrap, axe, bin, vire[rz]?, degage[rz]?, quit, ^desactivation, ^resiliation, resilie[rz]?, arrete[rz]?, enleve[rz]?, coupe[rz]?,
    supprime[rz]?, annule[rz]?, retire[rz]?, stoppe[rz]?`),
};
const AN_OPTION = oneOf(...Object.values(OPTIONS)).source;
const THE_OPTION = `(?:(?:the|my|to|for|of|from|travel|l|les|mon|mes|a|de?|option|moi) ){0,3}(?:${AN_OPTION})`;
const WANTING = anyOf(
  `(?:want|like|love|buy|try|essayer|tester|need(?! assistance)|get the|me faut|(?:get|give) me|take|veux|voudrais|aimerais|prends|prendre|mets|mettre) ${THE_OPTION}`,
);
const SWITCHING = oneOf(SWITCHES.on, SWITCHES.off);
const SWITCHES_AN_OPTION = anyOf(`(?:${SWITCHING.source}) ${THE_OPTION},
  ${THE_OPTION} (?:back )?(?:on|off)(?: ${PLEASE})?$, ${INSURING}`);

export const setOption: Errand = {
  topics: ['options'],
  verbs: oneOf(SWITCHING, WANTING),
  unless: anyOf(
    'bill, facture, debit, prelevement, transfer, virement, payee, beneficiaire, claim, car, home, life, vie, habitation',
  ),
  isPlain: phrase => SWITCHES_AN_OPTION.test(phrase),

  read(phrase) {
    // "Turn off round-up on my card" has an "on" too, "I want it off" a "want",
    // and the "off" of "off to Peru, add assistance" comes before the request.
    const off = SWITCHES.off.test(
      phrase.slice(Math.max(0, phrase.search(SWITCHES_AN_OPTION))),
    );
    const options = keysFound(OPTIONS, phrase);
    const on = this.verbs.test(phrase) || undefined;
    return {
      option: sole(options),
      active:
        options.length > 1 && off && SWITCHES.on.test(phrase)
          ? undefined
          : !off && on,
      rest: without(phrase, ...Object.values(OPTIONS), SWITCHING),
    };
  },

  next({ option, active }) {
    if (!option) {
      return {
        ask: { en: 'Which option?', fr: 'Quelle option ?' },
        choices: OPTION_CODES.map(code => ({
          label: OPTION_NAMES[code],
          slots: { option: code },
        })),
      };
    }
    if (active === undefined) {
      return {
        ask: {
          en: 'Do you want it on or off?',
          fr: 'Voulez-vous l’activer ou la désactiver ?',
        },
        choices: [
          {
            label: { en: 'Turn it on', fr: 'L’activer' },
            slots: { active: true },
          },
          {
            label: { en: 'Turn it off', fr: 'La désactiver' },
            slots: { active: false },
          },
        ],
      };
    }
    return { action: { type: 'set_option', code: option, active } };
  },
};

const PLANS: Record<PlanCode, RegExp> = {
  basic: anyOf(
    'basic, basique, free(?= plan| tier| one), cheapest, gratuite?, de base',
  ),
  middle: anyOf('middle, mid, medium, intermediaire, milieu'),
  top: anyOf(
    'top(?! (?:it |me |my [a-z]+ )?ups?\\b| off\\b|(?<=^top|est top) (?:merci|thanks?|thx|cheers)), premium, highest, haut de gamme',
  ),
};
const A_PLAN = `(?:${oneOf(...Object.values(PLANS)).source})`;
const PLAN_WORD = anyOf(
  'plan, tier, offer, subscription, formule, offre, forfait, abonnement, niveau',
);
const THE_PLAN = `(?:(?:the|my|l|la|le|ma|mon) )?(?:${PLAN_WORD.source} )?${A_PLAN}`;
const PLAN_LEFT = anyOf(
  `(?:from|off|leave|quit|cancel|drop|stop|my|m on|instead of|(?<!haut )de|du|depuis|suis en|quitte[rz]?|resilie[rz]?|mon|ma) ${THE_PLAN}`,
);
const CHANGING =
  anyOf(`upgrade, downgrade, switch, change, move, go, put, bump, drop, take, subscribe,
  sign (?:me )?up,
  (?:want|like|(?:get|give) me|(?:file|donne)z? moi|veux|voudrais|aimerais)(?= ${THE_PLAN}| a cheaper),
  (?:re)?passe[rz]?, change[rz], bascule[rz]?, retrograde[rz]?, monte[rz]?, (?:re)?descend*,
  reven(?:ir|ez), reviens, evoluer, get me, (?:sur|de)classe[rz]?, choisir, choose, pick,
  pars(?= sur), prefer(?:e|erais)?, (?:be on|etre en)(?= ${THE_PLAN}), migrate, swap, revert,
  return, retourne[rz]?, ^(?:back|retour|passage), (?:re)?met(?:s|tre|tez), prends, prendre,
  choisis, opte[rz]?, migre[rz]?, transfere[rz]?(?= mon compte| moi), make me,
  ^${THE_PLAN}(?: plan)?(?= ${PLEASE}$), souscri*`);
const TO_A_PLAN = anyOf(
  `(?:to|on|for|pour|en|a|au|sur|vers|moi) ${THE_PLAN}(?! of), ^${THE_PLAN}(?: plan)? ${PLEASE}$`,
);

export const changePlan: Errand = {
  topics: ['plans'],
  verbs: CHANGING,
  unless: anyOf(
    'pending, compare*, (?:cancel|undo|withdraw) (?:my|the) (?:plan change|upgrade|downgrade), annul*, keep, stay, garde[rz]?, reste[rz]?',
  ),
  timeless: anyOf('next month, mois prochain'),
  isPlain: phrase => CHANGING.test(phrase) && TO_A_PLAN.test(phrase),

  read(phrase) {
    const text = without(phrase, PLAN_LEFT);
    return {
      plan: sole(keysFound(PLANS, text)),
      rest: without(text, ...Object.values(PLANS), PLAN_WORD, CHANGING),
    };
  },

  next: ({ plan }, situation) =>
    plan
      ? { action: { type: 'change_plan', plan } }
      : {
          ask: {
            en: 'Which plan do you want?',
            fr: 'Quelle formule voulez-vous ?',
          },
          choices: PLAN_CODES.filter(code => code !== situation.plan).map(
            code => ({
              label: inEach(() => PLAN_NAMES[code]),
              slots: { plan: code },
            }),
          ),
          link: { to: 'plan' },
        },
};
