import type { Card, ProposedAction } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import type { LimitKind, OptionCode, PlanCode } from '@galet/contract/plans';
import { inEach, type Words } from '../../text/words';
import type { Place } from '../shortcuts';
import type { AmountDoubt, AmountSlot } from '../slots/amounts';
import type { KnownPayee, PayeeSlot } from '../slots/payees';
import type { Schedule } from '../slots/schedule';
import type { Subject } from '../topics';

export type KnownCard = Pick<
  Card,
  | 'id'
  | 'kind'
  | 'last4'
  | 'status'
  | 'paymentLimitCents'
  | 'withdrawalLimitCents'
>;

/** What the words of a request are resolved against. */
export interface Situation {
  language: Language;
  today: string;
  plan: PlanCode;
  cards: KnownCard[];
  payees: KnownPayee[];
}

/** What has been said so far toward an action. */
export interface Slots extends Schedule {
  amount?: AmountSlot;
  payee?: PayeeSlot;
  /** A standing order was asked for, perhaps without its rhythm. */
  standing?: boolean;
  /** A kind of card, or its last four digits. */
  card?: string;
  limit?: LimitKind;
  change?: 'to' | 'up' | 'down' | 'ceiling';
  direction?: 'in' | 'out';
  option?: OptionCode;
  active?: boolean;
  plan?: PlanCode;
}

export interface Choice {
  label: Words;
  slots: Slots;
}

export interface Question {
  ask: Words;
  choices: Choice[];
  link?: Place;
}

/** A request leads to its action, to a question, or to the reason why there is nothing to do. */
export type Step =
  { action: ProposedAction } | Question | { moot: Words; link: Place };

/** One kind of action, from the words that ask for it to its proposal. */
export interface Errand {
  /** Its own topic, then others under which it may be asked for. */
  topics: [Subject, ...Subject[]];
  /** The words that ask for it, when the message is on one of those topics. */
  verbs: RegExp;
  /** Words that make the message about something else. */
  unless?: RegExp;
  /** Whether its verbs bear on its own object: not so in "block Netflix" or a bare "add 10". */
  isMeant?(phrase: string): boolean;
  /** Words of time that do not put it off: "my weekly limit". */
  timeless?: RegExp;
  /** Whether the message names its object so clearly that the topic does not matter. */
  isPlain(phrase: string, slots: Slots): boolean;
  /** `rest` is the phrase without the words that were understood. */
  read(
    phrase: string,
    situation: Situation,
    earlier: Slots,
  ): Slots & { rest: string };
  next(slots: Slots, situation: Situation): Step;
}

const AMOUNT_DOUBTS: Record<AmountDoubt, Words> = {
  unclear: {
    en: 'I could read that amount in more than one way.',
    fr: 'Ce montant peut se lire de plusieurs façons.',
  },
  several: {
    en: 'I see more than one amount.',
    fr: 'Je vois plusieurs montants.',
  },
  foreign: {
    en: 'I can only do this in euros.',
    fr: 'Je ne peux le faire qu’en euros.',
  },
};

export function askAmount(
  doubt: AmountDoubt | undefined,
  question: Words,
): Question {
  return {
    ask: doubt
      ? inEach(
          (_, language) =>
            `${AMOUNT_DOUBTS[doubt][language]} ${question[language]}`,
        )
      : question,
    choices: [],
  };
}
