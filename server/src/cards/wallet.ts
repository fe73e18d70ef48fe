import type { Card, WalletChallenge, WalletPass } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import type { Bank, Reader, Tx } from '../bank';
import type { EventOf } from '../processor/events';
import { oneByOne } from '../processor/inbox';
import { raiseAlerts } from '../alerts/raise';
import { after } from '../time/clock';
import { cardRowOf, lockUsableCard, updateCard } from './controls';
import { cardName, cardOf } from './list';
import { refuse } from './refusals';
import type { CardRow } from './tables';

function isAllowed(card: CardRow, now: Date): boolean {
  return (
    card.status === 'active' &&
    card.walletAllowedUntil !== null &&
    card.walletAllowedUntil > now
  );
}

function cardWithToken(
  { db }: Reader,
  token: string,
): Promise<CardRow | undefined> {
  return db
    .selectFrom('cards')
    .selectAll()
    .where('token', '=', token)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function checkWallet(
  tx: Tx,
  customerId: string,
  cardId: string,
): Promise<CardRow> {
  const card = await lockUsableCard(tx, customerId, cardId);
  if (card.status === 'blocked') {
    throw refuse('card_blocked');
  }
  return card;
}

export async function allowWallet(tx: Tx, card: CardRow): Promise<Card> {
  await updateCard(tx, card, {
    walletAllowedUntil: after(tx.now, { minutes: TERMS.walletApprovalMinutes }),
  });
  return cardOf(tx, card);
}

export async function fetchWalletPass(
  bank: Bank,
  cardId: string,
  challenge: WalletChallenge,
): Promise<WalletPass> {
  const card = await cardRowOf(bank, cardId);
  if (!card.token || !isAllowed(card, bank.now)) {
    throw refuse('wallet_not_allowed');
  }
  return bank.processor.ask('wallet.pass', {
    ...challenge,
    cardToken: card.token,
  });
}

/** One confirmation in the app lets one wallet in, so a stolen card number is not enough. */
export const answerWalletRequests = oneByOne<EventOf<'wallet.request'>>(
  async (tx, { cardToken }) => {
    const card = await cardWithToken(tx, cardToken);
    if (!card || !isAllowed(card, tx.now)) {
      return card ? 'not_requested' : 'unknown_card';
    }
    await updateCard(tx, card, { walletAllowedUntil: null });
    return null;
  },
);

export const recordWalletStatus = oneByOne<EventOf<'wallet.status'>>(
  async (tx, { cardToken, tokenized, at }) => {
    const card = await cardWithToken(tx, cardToken);
    if (!card) {
      return 'unknown_card';
    }
    if (card.walletChangedAt && card.walletChangedAt > new Date(at)) {
      return null;
    }
    await updateCard(tx, card, {
      walletTokenized: tokenized,
      walletChangedAt: new Date(at),
    });
    if (tokenized) {
      const name = cardName(card);
      await raiseAlerts(tx, {
        customerId: card.customerId,
        type: 'wallet_added',
        link: { to: 'cards', id: card.id },
        en: `${name.en} is now in a phone wallet. If this was not you, block it.`,
        fr: `${name.fr} ajoutée au portefeuille d’un téléphone. Si ce n’était pas vous, bloquez-la.`,
      });
    }
    return null;
  },
);
