import type { ProposedAction } from '@galet/contract/api';
import { blockCard, orderCard, unblockCard } from '../errands/cards';
import type { Errand, Situation, Slots } from '../errands/errand';
import { setLimit } from '../errands/limit';
import { moveSavings } from '../errands/savings';
import { changePlan, setOption } from '../errands/services';
import { transfer } from '../errands/transfer';
import { WEEKDAY } from '../slots/calendar';
import { NOW } from '../slots/dates';
import { unexplained } from '../slots/fillers';
import { isForLater } from '../slots/schedule';
import { anyOf, sole, without } from '../text';
import type { Subject } from '../topics';
import { isCalledFor, POLITE, withoutPast } from './mood';

type ActionType = ProposedAction['type'];

export const ERRANDS: Record<ActionType, Errand> = {
  block_card: blockCard,
  unblock_card: unblockCard,
  order_card: orderCard,
  set_limit: setLimit,
  transfer,
  move_savings: moveSavings,
  set_option: setOption,
  change_plan: changePlan,
};

/** An action that is being put together. */
export interface Draft {
  type: ActionType;
  slots: Slots;
}

/** "For a few days", "until I find it", "I travel tomorrow": a time that does not put the action off. */
const TIME_AS_CONTEXT =
  anyOf(`(?<!c est |it s )(?:for|until|till|before|because|as|since|i m|i am|pour|pendant|quelques|avant|car|parce|je pars|jusqu (?!a \\d)) ?\\b.*,
  (?:stolen|lost|volee?|perdue?)(?: [a-z]+){0,3} ${WEEKDAY}`);

const REASON = /\b(?:for|pour)(?: [a-z]+){1,6}$/;
const SUBJECT = anyOf('i, we, he, she, it, that, there, je, j, il, elle, ca');
const STATING = anyOf(
  'is, est, said, dit, earlier, ^(?!spending|recurring|standing|starting|morning|evening)[a-z]+(?:ed|ing), ^(?:got|lent|spent|have|owe|recu), y a, there s',
);

/** Adds what a phrase says to a draft. `unknown` holds the words that are left unexplained. */
export function amend(
  { type, slots }: Draft,
  phrase: string,
  situation: Situation,
): { draft: Draft; adds: boolean; unknown: string[] } {
  const errand = ERRANDS[type];
  const text = type === 'transfer' ? phrase : without(phrase, NOW);
  const { rest, ...read } = errand.read(text, situation, slots);
  const said = Object.entries(read).filter(([, value]) => value !== undefined);
  return {
    draft: { type, slots: { ...slots, ...Object.fromEntries(said) } },
    adds: said.length > 0,
    unknown: unexplained(without(rest, errand.verbs)),
  };
}

/** Only a transfer can wait for a date. */
export function isPutOff(
  { type }: Draft,
  phrase: string,
  today: string,
): boolean {
  const { timeless = TIME_AS_CONTEXT } = ERRANDS[type];
  return (
    type !== 'transfer' &&
    isForLater(without(phrase, timeless, TIME_AS_CONTEXT), today)
  );
}

/** "50 to Marie" needs no verb, and "zap 50 to Marie" may have any, unless it is on another topic. */
function isTerse(
  { topics: [own], verbs }: Errand,
  text: string,
  unknown: string[],
  topic = own,
): boolean {
  const reason = REASON.exec(text)?.[0].split(' ');
  const odd = unknown.filter(word => !reason?.includes(word));
  const opensWithAVerb =
    topic === own && unexplained(text)[0] === sole(odd) && !SUBJECT.test(text);
  return (
    (odd.length === 0 || opensWithAVerb) &&
    !verbs.test(text) &&
    !STATING.test(text)
  );
}

export function concerns(type: ActionType, phrase: string): boolean {
  const errand = ERRANDS[type];
  return !errand.unless?.test(phrase) && (errand.isMeant?.(phrase) ?? true);
}

/** The actions that a phrase names, whatever its mood: those it names plainly, else its topic's. */
export function draftsIn(
  phrase: string,
  topic: Subject | undefined,
  situation: Situation,
): { drafts: Draft[]; plain: boolean } {
  const text = withoutPast(without(phrase, POLITE));
  const named = (Object.keys(ERRANDS) as ActionType[]).flatMap(type => {
    const errand = ERRANDS[type];
    if (!concerns(type, text)) {
      return [];
    }
    const { draft, unknown } = amend({ type, slots: {} }, text, situation);
    const asked = isCalledFor(errand.verbs, text);
    const terse =
      draft.slots.amount !== undefined && isTerse(errand, text, unknown, topic);
    const plain = (asked || terse) && errand.isPlain(text, draft.slots);
    return plain || (asked && topic && errand.topics.includes(topic))
      ? [{ draft, plain }]
      : [];
  });
  const plain = named.some(found => found.plain);
  return {
    drafts: named
      .filter(found => found.plain === plain)
      .map(({ draft }) => draft),
    plain,
  };
}
