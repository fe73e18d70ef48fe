import type { Card, LimitUsage } from '@galet/contract/api';
import { ceilingCents, type LimitKind } from '@galet/contract/plans';
import type { Reader } from '../bank';
import { customerOf, fullName } from '../customers/customers';
import { found } from '../http/refusals';
import { currentAccount } from '../ledger/accounts';
import type { Words } from '../text/words';
import type { CardRow } from './tables';
import {
  cardStatesOf,
  nextReleases,
  roomOnCard,
  roomOnPlan,
  type CardState,
} from './usage';

/** A card in the post keeps its digits to itself: typing them proves that it arrived. */
export function shownDigits(card: Pick<CardRow, 'status' | 'last4'>): string {
  return card.status === 'ordered' ? '' : card.last4;
}

export function cardName(
  card: Pick<CardRow, 'kind' | 'status' | 'last4'>,
): Words {
  const digits = shownDigits(card) && ` ••${card.last4}`;
  return card.kind === 'virtual'
    ? { en: `Virtual card${digits}`, fr: `Carte virtuelle${digits}` }
    : { en: `Physical card${digits}`, fr: `Carte physique${digits}` };
}

/** The virtual card first. */
export async function listCards(
  reader: Reader,
  customerId: string,
): Promise<Card[]> {
  const [account, customer, cards, releases] = await Promise.all([
    currentAccount(reader, customerId),
    customerOf(reader, customerId),
    cardStatesOf(reader, customerId),
    nextReleases(reader, customerId),
  ]);
  const usageOf = (card: CardState, kind: LimitKind): LimitUsage => {
    const release = releases.find(
      ({ cardId, limitKind }) => cardId === card.id && limitKind === kind,
    );
    return {
      usedCents: card[`${kind}UsedCents`],
      ceilingCents: ceilingCents(account.planCode, kind),
      roomCents: Math.min(
        roomOnCard(card, kind),
        roomOnPlan(account.planCode, cards, kind),
      ),
      nextRelease: release
        ? {
            amountCents: release.countedCents,
            at: release.countsUntil.toISOString(),
          }
        : null,
    };
  };
  return cards
    .filter(card => card.status !== 'cancelled')
    .sort((one, other) => other.kind.localeCompare(one.kind))
    .map(card => ({
      id: card.id,
      accountId: account.id,
      kind: card.kind,
      tier: account.planCode,
      holder: fullName(customer.identity),
      last4: shownDigits(card),
      expiry: card.expiresMonth
        ? `${card.expiresMonth.slice(5)}/${card.expiresMonth.slice(2, 4)}`
        : '',
      status: card.status,
      walletTokenized: card.walletTokenized,
      paymentLimitCents: card.paymentLimitCents,
      withdrawalLimitCents: card.withdrawalLimitCents,
      online: card.online,
      contactless: card.contactless,
      abroad: card.abroad,
      usage: {
        payment: usageOf(card, 'payment'),
        withdrawal: usageOf(card, 'withdrawal'),
      },
    }));
}

export async function cardOf(
  reader: Reader,
  { id, customerId }: Pick<CardRow, 'id' | 'customerId'>,
): Promise<Card> {
  return found(
    (await listCards(reader, customerId)).find(card => card.id === id),
  );
}
