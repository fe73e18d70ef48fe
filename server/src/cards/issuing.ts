import { sql } from 'kysely';
import type { Card } from '@galet/contract/api';
import { ceilingCents } from '@galet/contract/plans';
import { raiseAlerts } from '../alerts/raise';
import type { Prompt } from '../auth/confirmation';
import type { Tx } from '../bank';
import { addressOf, customerOf, fullName } from '../customers/customers';
import { holdUntil, requireNoHold } from '../customers/holds';
import { newId } from '../db/ids';
import { transact } from '../db/transaction';
import { eachJob, type Job } from '../jobs/job';
import { currentAccount, type Account } from '../ledger/accounts';
import { openCustomerBooks } from '../ledger/Books';
import { cardRowOf, lockCard, updateCard, type LockedCard } from './controls';
import { cardOf } from './list';
import { refuse } from './refusals';
import type { CardRow } from './tables';

type Holder = Pick<Account, 'customerId' | 'planCode'>;
type Limits = Pick<CardRow, 'paymentLimitCents' | 'withdrawalLimitCents'>;

const SAVE_CARD: Job<{ cardId: string }> = { name: 'save-card' };

/** Tells the processor what the card now is. The first time, that gives the card its number. */
export const cardWorker = eachJob(SAVE_CARD, async (bank, { cardId }) => {
  const card = await cardRowOf(bank, cardId);
  const { identity } = await customerOf(bank, card.customerId);
  const { cardToken, last4, expiresMonth } = await bank.processor.ask(
    'card.save',
    {
      reference: card.id,
      kind: card.kind,
      tier: (await currentAccount(bank, card.customerId)).planCode,
      holder: fullName(identity),
      deliverTo: card.kind === 'physical' ? addressOf(identity) : null,
      cancelled: card.status === 'cancelled',
    },
  );
  await transact(bank, tx =>
    updateCard(tx, card, { token: cardToken, last4, expiresMonth }),
  );
});

/** During a recovery's hold a new card takes the limits of the one before it, not the ceilings. */
async function frozenLimits(
  tx: Tx,
  customerId: string,
  kind: Card['kind'],
): Promise<Limits | undefined> {
  if (!holdUntil(await customerOf(tx, customerId), 'recovery', tx.now)) {
    return undefined;
  }
  const cards = await tx.db
    .selectFrom('cards')
    .selectAll()
    .where('customerId', '=', customerId)
    .orderBy('id', 'desc')
    .execute();
  return cards.find(card => card.kind === kind) ?? cards[0];
}

export async function issueCard(
  tx: Tx,
  { customerId, planCode }: Holder,
  kind: Card['kind'],
): Promise<Pick<CardRow, 'id' | 'customerId'>> {
  const id = newId();
  const limits = await frozenLimits(tx, customerId, kind);
  await tx.db
    .insertInto('cards')
    .values({
      id,
      customerId,
      kind,
      status: kind === 'virtual' ? 'active' : 'ordered',
      paymentLimitCents:
        limits?.paymentLimitCents ?? ceilingCents(planCode, 'payment'),
      withdrawalLimitCents:
        limits?.withdrawalLimitCents ?? ceilingCents(planCode, 'withdrawal'),
      usageAt: tx.now,
    })
    .execute();
  tx.enqueue(SAVE_CARD, { cardId: id });
  tx.announce(customerId, 'cards', 'account');
  if (kind === 'physical') {
    await raiseAlerts(tx, {
      customerId,
      type: 'card_ordered',
      link: { to: 'cards', id },
      en: 'Your physical card is ordered. When it arrives, activate it with its last four digits.',
      fr: 'Votre carte physique est commandée. À sa réception, activez-la avec ses quatre derniers chiffres.',
    });
  }
  return { id, customerId };
}

async function hasPhysicalCard(tx: Tx, customerId: string): Promise<boolean> {
  const cards = await tx.db
    .selectFrom('cards')
    .select(['kind', 'status'])
    .where('customerId', '=', customerId)
    .execute();
  return cards.some(
    card => card.kind === 'physical' && card.status !== 'cancelled',
  );
}

export interface CheckedOrder {
  account: Account;
  prompt: Prompt;
}

export async function checkCardOrder(
  tx: Tx,
  customerId: string,
): Promise<CheckedOrder> {
  const { account } = await openCustomerBooks(tx, customerId);
  const { identity } = await requireNoHold(tx, customerId, 'emergency');
  if (await hasPhysicalCard(tx, customerId)) {
    throw refuse('physical_card_exists');
  }
  return {
    account,
    prompt: {
      en: 'Order your physical card',
      fr: 'Commander votre carte physique',
      details: [[{ en: 'Sent to', fr: 'Envoyée à' }, addressOf(identity)]],
    },
  };
}

export async function orderCard(
  tx: Tx,
  { account }: CheckedOrder,
): Promise<Card> {
  return cardOf(tx, await issueCard(tx, account, 'physical'));
}

export async function checkActivation(
  tx: Tx,
  customerId: string,
  cardId: string,
  typedDigits: string,
): Promise<CardRow> {
  const { card } = await lockCard(tx, customerId, cardId);
  await requireNoHold(tx, customerId, 'emergency');
  if (card.status !== 'ordered') {
    throw refuse('card_already_activated');
  }
  if (!card.last4 || typedDigits.replace(/\D/g, '') !== card.last4) {
    throw refuse('wrong_last_digits');
  }
  return card;
}

/** During an emergency hold the new card starts blocked, or reporting a card would undo the block. */
export async function replaceCard(
  tx: Tx,
  { card, account }: LockedCard,
): Promise<Card> {
  const customer = await customerOf(tx, card.customerId);
  await updateCard(tx, card, { status: 'cancelled' });
  tx.enqueue(SAVE_CARD, { cardId: card.id });
  const replacement = await issueCard(tx, account, card.kind);
  if (card.kind === 'virtual' && holdUntil(customer, 'emergency', tx.now)) {
    await updateCard(tx, replacement, { status: 'blocked' });
  }
  return cardOf(tx, replacement);
}

async function updateLiveCards(
  tx: Tx,
  customerId: string,
  change: ReturnType<typeof sql>,
): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    update cards set ${change} where customer_id = ${customerId} and status <> 'cancelled' returning id`.execute(
    tx.db,
  );
  rows.forEach(({ id }) => tx.enqueue(SAVE_CARD, { cardId: id }));
  tx.announce(customerId, 'cards', 'account');
}

export function cancelAllCards(tx: Tx, customerId: string): Promise<void> {
  return updateLiveCards(tx, customerId, sql`status = 'cancelled'`);
}

/** Lowers limits to the plan's ceilings, and orders the physical card that a paid plan includes. */
export async function fitCardsToPlan(tx: Tx, holder: Holder): Promise<void> {
  const { customerId, planCode } = holder;
  await updateLiveCards(
    tx,
    customerId,
    sql`payment_limit_cents = least(payment_limit_cents, ${ceilingCents(planCode, 'payment')}),
        withdrawal_limit_cents = least(withdrawal_limit_cents, ${ceilingCents(planCode, 'withdrawal')})`,
  );
  if (planCode !== 'basic' && !(await hasPhysicalCard(tx, customerId))) {
    await issueCard(tx, holder, 'physical');
  }
}
