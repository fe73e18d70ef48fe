import type { Updateable } from 'kysely';
import type { Card, CardChange } from '@galet/contract/api';
import { ceilingCents, LIMIT_KINDS } from '@galet/contract/plans';
import type { Detail, Prompt } from '../auth/confirmation';
import type { Reader, Tx } from '../bank';
import { requireNoHold } from '../customers/holds';
import { found } from '../http/refusals';
import type { Account } from '../ledger/accounts';
import { openCustomerBooks } from '../ledger/Books';
import { inEach, type Words } from '../text/words';
import { cardName, cardOf } from './list';
import { refuse } from './refusals';
import type { CardRow, CardTables } from './tables';

export interface LockedCard {
  card: CardRow;
  account: Account;
}

export const LIMIT_NAMES = {
  payment: { en: 'Payment limit', fr: 'Plafond de paiement' },
  withdrawal: { en: 'Cash limit', fr: 'Plafond de retrait' },
};

const SWITCHES = [
  ['online', { en: 'Online payments', fr: 'Paiements en ligne' }],
  ['contactless', { en: 'Contactless', fr: 'Sans contact' }],
  ['abroad', { en: 'Payments abroad', fr: 'Paiements à l’étranger' }],
] as const;

export async function cardRowOf(
  { db }: Reader,
  cardId: string,
): Promise<CardRow> {
  return found(
    await db
      .selectFrom('cards')
      .selectAll()
      .where('id', '=', cardId)
      .executeTakeFirst(),
  );
}

/** Takes the lock that authorisations take, so a change binds the very next one. */
export async function lockCard(
  tx: Tx,
  customerId: string,
  cardId: string,
): Promise<LockedCard> {
  const { account } = await openCustomerBooks(tx, customerId);
  const row = await cardRowOf(tx, cardId);
  const card = found(row.customerId === customerId ? row : null);
  if (card.status === 'cancelled') {
    throw refuse('card_cancelled');
  }
  return { card, account };
}

export async function updateCard(
  tx: Tx,
  card: Pick<CardRow, 'id' | 'customerId'>,
  change: Updateable<CardTables['cards']>,
): Promise<void> {
  await tx.db
    .updateTable('cards')
    .set(change)
    .where('id', '=', card.id)
    .execute();
  tx.announce(card.customerId, 'cards', 'account');
}

export function cardPrompt(
  title: Words,
  card: CardRow,
  ...details: Detail[]
): Prompt {
  return {
    ...title,
    details: [[{ en: 'Card', fr: 'Carte' }, cardName(card)], ...details],
  };
}

export interface CheckedCardChange {
  card: CardRow;
  change: CardChange;
  /** Set when the change loosens the card. */
  prompt: Prompt | null;
}

export async function checkCardChange(
  tx: Tx,
  customerId: string,
  cardId: string,
  change: CardChange,
): Promise<CheckedCardChange> {
  const { card, account } = await lockCard(tx, customerId, cardId);
  if (change.status && card.status === 'ordered') {
    throw refuse('card_not_activated');
  }
  const loosened: Detail[] = [];
  for (const kind of LIMIT_KINDS) {
    const field = `${kind}LimitCents` as const;
    const cents = change[field] ?? card[field];
    if (cents > ceilingCents(account.planCode, kind)) {
      throw refuse(
        'limit_above_ceiling',
        ceilingCents(account.planCode, kind),
        field,
      );
    }
    if (cents > card[field]) {
      await requireNoHold(tx, customerId, 'recovery');
      loosened.push([LIMIT_NAMES[kind], inEach(say => say.euros(cents))]);
    }
  }
  for (const [field, name] of SWITCHES) {
    if (change[field] && !card[field]) {
      loosened.push([name, { en: 'On', fr: 'Activé' }]);
    }
  }
  if (change.status === 'active' && card.status === 'blocked') {
    await requireNoHold(tx, customerId, 'emergency');
    return {
      card,
      change,
      prompt: cardPrompt(
        { en: 'Unblock your card', fr: 'Débloquer votre carte' },
        card,
        ...loosened,
      ),
    };
  }
  const title = {
    en: 'Change your card’s settings',
    fr: 'Modifier les réglages de votre carte',
  };
  return {
    card,
    change,
    prompt: loosened.length > 0 ? cardPrompt(title, card, ...loosened) : null,
  };
}

export async function changeCard(
  tx: Tx,
  { card, change }: CheckedCardChange,
): Promise<Card> {
  await updateCard(tx, card, change);
  return cardOf(tx, card);
}

export async function blockAllCards(tx: Tx, customerId: string): Promise<void> {
  await tx.db
    .updateTable('cards')
    .set({ status: 'blocked' })
    .where('customerId', '=', customerId)
    .where('status', '=', 'active')
    .execute();
  tx.announce(customerId, 'cards', 'account');
}

/** A card whose number may leave the processor, for the screen or for a wallet. */
export async function lockUsableCard(
  tx: Tx,
  customerId: string,
  cardId: string,
): Promise<CardRow & { token: string }> {
  const { card } = await lockCard(tx, customerId, cardId);
  await requireNoHold(tx, customerId, 'emergency');
  if (card.status === 'ordered') {
    throw refuse('card_not_activated');
  }
  if (!card.token) {
    throw refuse('card_not_ready');
  }
  return { ...card, token: card.token };
}
