import type { AssistantMessage } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import { presentDetails } from '../auth/confirmation';
import type { Reader, Tx } from '../bank';
import { listCards } from '../cards/list';
import { inOrder, takeTurns } from '../db/statements';
import { currentAccount } from '../ledger/accounts';
import { listPayees } from '../payees/payees';
import { dayOf } from '../time/paris';
import type { Asker } from './answers/answer';
import { CHIPS } from './chips';
import type { Classifier } from './classifier/classifier';
import { offersSupport, type Memory } from './dialogue/turn';
import { understand } from './dialogue/understand';
import { hasLapsed, latestFrom, saveMessage } from './history';
import { rejectProposal } from './proposals';
import { SHORTCUT_LABELS } from './shortcuts';
import type { MessageRow } from './tables';
import { wordTurn, type Reply } from './wording';

const UNSETTLED: MessageRow['actionStatus'][] = ['none', 'proposed'];
/** How far back "cancel that" looks for its card. */
const RECENT_REPLIES = 5;

interface Incoming {
  customerId: string;
  text: string;
  language: Language;
}

async function askerOf(
  reader: Reader,
  { customerId, language }: Incoming,
): Promise<Asker> {
  const [account, cards, payees] = await Promise.all([
    currentAccount(reader, customerId),
    listCards(reader, customerId),
    listPayees(reader, customerId),
  ]);
  return {
    customerId,
    language,
    today: dayOf(reader.now),
    plan: account.planCode,
    account,
    cards,
    payees,
  };
}

function inLanguage(
  { lines, link, shortcut, chips = [], proposal }: Reply,
  language: Language,
): Pick<
  MessageRow,
  | 'text'
  | 'suggestions'
  | 'shortcut'
  | 'card'
  | 'proposedAction'
  | 'actionStatus'
> {
  return {
    text: lines
      .flatMap(
        line => (typeof line === 'object' ? line?.[language] : line) || [],
      )
      .join('\n'),
    suggestions: chips.map(
      chip => (typeof chip === 'string' ? CHIPS[chip] : chip)[language],
    ),
    shortcut:
      shortcut ??
      (link ? { label: SHORTCUT_LABELS[link.to][language], link } : null),
    card: proposal
      ? {
          title: proposal.prompt[language],
          details: presentDetails(proposal.prompt, language),
        }
      : null,
    proposedAction: proposal?.action ?? null,
    actionStatus: proposal ? 'proposed' : 'none',
  };
}

function memoryOf(
  reply: MessageRow | undefined,
  now: Date,
): Memory | undefined {
  return reply?.memory &&
    UNSETTLED.includes(reply.actionStatus) &&
    !hasLapsed(reply, now)
    ? reply.memory
    : undefined;
}

/** Records a customer's message and the reply to it. Nothing else changes. */
export async function converse(
  tx: Tx,
  classifier: Classifier,
  incoming: Incoming,
): Promise<AssistantMessage> {
  const { customerId, text, language } = incoming;
  const [, replies] = await inOrder(tx, [
    takeTurns(`assistant ${customerId}`),
    latestFrom(tx, customerId, 'assistant', RECENT_REPLIES).forUpdate(),
  ]);
  const lastCard = replies.find(({ card }) => card);
  const behindCard = memoryOf(lastCard, tx.now);
  const asker = await askerOf(tx, incoming);
  const turn = understand(
    classifier,
    text,
    asker,
    memoryOf(replies[0], tx.now),
    behindCard && 'draft' in behindCard ? behindCard.draft : undefined,
  );
  if (lastCard && turn.withdraws) {
    await rejectProposal(tx, lastCard.id);
  }
  tx.announce(customerId, 'assistant');
  await saveMessage(tx, {
    customerId,
    sender: 'user',
    text,
    topic: turn.move.topic,
  });
  return saveMessage(tx, {
    ...inLanguage(await wordTurn(tx, asker, turn), language),
    customerId,
    sender: 'assistant',
    topic: turn.move.topic,
    offersSupport: offersSupport(turn.move),
    memory: turn.memory,
  });
}
