import { addDays } from '../../time/days';
import { anyOf, either, keysFound, sole, without } from '../text';
import { MONTH, SPAN, WEEKDAY } from './calendar';
import { readDay } from './dates';

export interface Schedule {
  /** YYYY-MM-DD, or `unclear` when the words name a time that is not one day. */
  day?: string;
  /** `other` is any other rhythm, or one that ends. */
  recurrence?: 'none' | 'weekly' | 'monthly' | 'other';
}

export const EVERY = either('every, each, chaque, tou(?:te)?s? les');
const RECURRENCES = {
  none: anyOf(
    '(?:just|only) once, one off, one time, une seule fois, ponctuel*',
  ),
  weekly: anyOf(`weekly, hebdo*, ${EVERY} (?:week|semaines?),
    (?<!in )(?:once )?(?:a|per) week, (?:une fois )?par semaine,
    ${EVERY}(?= ${WEEKDAY}), on(?= [a-z]{3,6}days)`),
  monthly: anyOf(`monthly, mensuel*, (?:of |de )?${EVERY} (?:month|mois),
    (?<!in )(?:once )?(?:a|per) month, (?:une fois )?par mois,
    ${EVERY}(?= \\d\\d? (?:th(?! ${SPAN}| ${WEEKDAY}| ${MONTH})|du mois))`),
};

const OTHER_SPAN =
  either(`days?, jours?, mornings?, matins?, evenings?, nights?, soirs?,
  week ?(?:day|end)s?, fortnight, quinzaines?, quarter, [a-z]+mestres?, years?, ans?, annees?`);
const OTHER_RHYTHM =
  anyOf(`${EVERY} (?:other|second|third|few|couple of|\\d+(?: th)?) (?:${SPAN}|${WEEKDAY}|${OTHER_SPAN}),
  (?:${EVERY}|per|par|once a|(?<=\\d |eur )a) (?:single )?${OTHER_SPAN},
  ${EVERY} ${WEEKDAY} (?:and|et)(?: les)? ${WEEKDAY}, ${EVERY} (?:\\d+ (?:th )?(?:of )?)?${MONTH},
  (?:first|last|th|premiers?|derniers?) ${WEEKDAY} (?:of|du|de) (?:[a-z]+ )?(?:month|mois),
  (?:twice|(?:[2-9]|\\d\\d) (?:times|fois)) (?:a|per|par|${EVERY}) ${SPAN},
  (?:une? )?(?:${SPAN}|${WEEKDAY}) sur \\d, on week(?:day|end)s,
  (?:in|en) [2-9] (?:fois|parts|install?ments), daily, yearly, annual*, annuel*, quotidien*,
  quarterly, [a-z]+mestriel*, fortnightly, bi ?(?:weekly|monthly|mensuel*|hebdo*)`);
const ENDING =
  anyOf(`(?:until|till?|up to(?! \\d| eur)|through(?= ${MONTH})|(?<=${MONTH} )(?:to|a)(?= ${MONTH})|end(?:ing|s)|stopping|jusqu(?! a \\d| a eur)|except|sauf|for the rest|pour le reste) .*,
  (?:for|over|during|pendant|durant|pour|sur) (?:the next |les )?(?:\\d+|a|one|une?) (?:prochaine?s )?(?:${SPAN}|years?|ans?|annees?),
  (?:[2-9]|\\d\\d) (?:times|fois|payments|instalments|mensualites)(?! a | per | par )`);

const STARTING = anyOf(`(?:starting|beginning|start)(?: from| on)?, as of,
  a (?:partir|compter)(?: d[eu]?)?, en commencant`);
const PART_OF_DAY = /(?<=_ )(?:morning|matin)\b/;
const TIME_WORDS =
  anyOf(`${SPAN}, ${WEEKDAY}, ${EVERY}, years?, ans?(?= prochain),
  annees?, trimestre, fortnight, quinzaine, weekend, next, prochaine?, later,
  tard, soon, bientot, tonight, soir, noon, midi, minuit, midnight, until, till,
  jusqu (?:en|au|a(?! \\d| eur)), pendant, before, avant, after, apres, payday,
  tomorrow, demain, th, \\d+ (?:am|pm|h|heures?|hours?|minutes?|o clock),
  (?:at|a|on|by) (?:christmas|noel|easter|paques), on (?:mon|tue|thu|sat|sun)`);
/** "for last night", "le loyer de ce mois": the reason for a payment is not its date. */
const TIME_AS_REASON = anyOf(
  `(?:for|pour|de|du|d) (?:the |le |la |this |ce |last )?(?:week ?end|week|month|mois(?! prochain)|hier soir)`,
);

export function repeats(
  recurrence: Schedule['recurrence'],
): recurrence is 'weekly' | 'monthly' {
  return recurrence === 'weekly' || recurrence === 'monthly';
}

/** When a transfer should leave, and how often. What is left may still `mentionsTime`. */
export function readSchedule(
  phrase: string,
  today: string,
  standing = false,
): Schedule & { rest: string } {
  const recurrences = keysFound(RECURRENCES, phrase);
  const recurrence = sole(recurrences);
  const endless =
    standing || repeats(recurrence) ? without(phrase, ENDING) : phrase;
  const text = without(endless, OTHER_RHYTHM);
  const { day, rest } = readDay(without(text, ...Object.values(RECURRENCES)), {
    today,
    earliest: repeats(recurrence) ? addDays(today, 1) : today,
  });
  return {
    day,
    recurrence:
      text === phrase && recurrences.length <= 1 ? recurrence : 'other',
    rest: without(rest, STARTING, PART_OF_DAY),
  };
}

export function mentionsTime(phrase: string): boolean {
  return TIME_WORDS.test(without(phrase, TIME_AS_REASON));
}

/** For what can only be done at once: does the phrase put it off, or repeat it? */
export function isForLater(phrase: string, today: string): boolean {
  const {
    day = today,
    recurrence = 'none',
    rest,
  } = readSchedule(phrase, today);
  return day !== today || recurrence !== 'none' || mentionsTime(rest);
}
