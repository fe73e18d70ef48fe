import type { CustomerFile } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import { raiseAlerts } from '../alerts/raise';
import { listAssistantMessages } from '../assistant/history';
import type { Reader, Tx } from '../bank';
import { cardRowOf, changeCard, checkCardChange } from '../cards/controls';
import { cardName, listCards } from '../cards/list';
import { profileOf } from '../customers/customers';
import { overviewOf } from '../home/overview';
import { availableCents } from '../ledger/accounts';
import { logStaffAction } from '../staff/log';
import { latestTransactions } from '../transactions/search';

export async function readCustomerFile(
  reader: Reader,
  agentId: string,
  customerId: string,
  language: Language,
): Promise<CustomerFile> {
  const overview = await overviewOf(reader, customerId);
  const { iban, planCode, status, balanceCents, savingsCents } = overview;
  await logStaffAction(reader, agentId, 'view_customer', customerId);
  const [profile, cards, transactions, assistant] = await Promise.all([
    profileOf(reader, customerId),
    listCards(reader, customerId),
    latestTransactions(reader, overview.id, language),
    listAssistantMessages(reader, customerId, { limit: 40 }),
  ]);
  const account = {
    iban,
    planCode,
    status,
    balanceCents,
    savingsCents,
    availableCents: availableCents(overview),
  };
  return {
    profile,
    account,
    cards,
    transactions,
    assistantMessages: assistant.items,
  };
}

export async function blockForCustomer(
  tx: Tx,
  agentId: string,
  cardId: string,
): Promise<void> {
  const { customerId } = await cardRowOf(tx, cardId);
  const change = await checkCardChange(tx, customerId, cardId, {
    status: 'blocked',
  });
  await changeCard(tx, change);
  await logStaffAction(tx, agentId, 'block_card', customerId);
  const name = cardName(change.card);
  await raiseAlerts(tx, {
    customerId,
    type: 'card_blocked',
    link: { to: 'cards', id: cardId },
    en: `${name.en} was blocked by Support. Only you can unblock it.`,
    fr: `${name.fr} bloquée par le service client. Personne d’autre que vous ne peut la débloquer.`,
  });
}
