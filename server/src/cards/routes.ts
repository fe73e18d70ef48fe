import { wholeList } from '../db/paging';
import { listCurrencies } from '../exchange/rates';
import { CUSTOMER } from '../http/access';
import { command } from '../http/command';
import { countUse } from '../http/rates';
import { query, type Route } from '../http/route';
import {
  cardPrompt,
  changeCard,
  checkCardChange,
  lockCard,
  lockUsableCard,
  updateCard,
} from './controls';
import {
  checkActivation,
  checkCardOrder,
  orderCard,
  replaceCard,
} from './issuing';
import { cardOf, listCards } from './list';
import { checkPayment } from './paymentCheck';
import { allowWallet, checkWallet, fetchWalletPass } from './wallet';

const OWN_CARD = { access: CUSTOMER, owns: 'cards' } as const;

export const cardRoutes: Route[] = [
  query('GET /cards', {
    access: CUSTOMER,
    run: async (bank, { userId }) => wholeList(await listCards(bank, userId)),
  }),
  command('POST /cards', {
    access: CUSTOMER,
    check: (tx, { userId }) => checkCardOrder(tx, userId),
    passkey: order => order.prompt,
    run: (tx, _, order) => orderCard(tx, order),
  }),
  command('PATCH /cards/:id', {
    ...OWN_CARD,
    check: (tx, { userId, params, body }) =>
      checkCardChange(tx, userId, params.id, body),
    passkey: change => change.prompt,
    run: (tx, _, change) => changeCard(tx, change),
  }),
  command('POST /cards/:id/details', {
    ...OWN_CARD,
    secret: true,
    check: (tx, { userId, params }) => lockUsableCard(tx, userId, params.id),
    passkey: card =>
      cardPrompt(
        {
          en: 'Show your card’s details',
          fr: 'Afficher les données de votre carte',
        },
        card,
      ),
    reveal: (bank, card) =>
      bank.processor.ask('card.reveal', { cardToken: card.token }),
  }),
  command('POST /cards/:id/activation', {
    ...OWN_CARD,
    prepare: (bank, { params }) =>
      countUse(bank, 'activationsByCard', params.id),
    check: (tx, { userId, params, body }) =>
      checkActivation(tx, userId, params.id, body.last4),
    passkey: card =>
      cardPrompt({ en: 'Activate your card', fr: 'Activer votre carte' }, card),
    async run(tx, _, card) {
      await updateCard(tx, card, { status: 'active' });
      return cardOf(tx, card);
    },
  }),
  command('POST /cards/:id/replacement', {
    ...OWN_CARD,
    check: (tx, { userId, params }) => lockCard(tx, userId, params.id),
    passkey: ({ card }) =>
      cardPrompt(
        {
          en: 'Cancel this card for good and get a new one',
          fr: 'Résilier cette carte et en recevoir une nouvelle',
        },
        card,
      ),
    run: (tx, _, locked) => replaceCard(tx, locked),
  }),
  command('POST /cards/:id/wallet', {
    ...OWN_CARD,
    check: (tx, { userId, params }) => checkWallet(tx, userId, params.id),
    passkey: card =>
      cardPrompt(
        {
          en: 'Add your card to this phone’s wallet',
          fr: 'Ajouter votre carte au portefeuille de ce téléphone',
        },
        card,
      ),
    run: (tx, _, card) => allowWallet(tx, card),
  }),
  query('POST /cards/:id/wallet/pass', {
    ...OWN_CARD,
    run: (bank, { params, body }) => fetchWalletPass(bank, params.id, body),
  }),
  query('GET /cards/:id/payment-check', {
    ...OWN_CARD,
    run: (bank, call) =>
      checkPayment(
        bank,
        call.userId,
        call.params.id,
        call.query,
        call.language,
      ),
  }),
  query('GET /currencies', {
    access: CUSTOMER,
    run: async (bank, { language }) =>
      wholeList(await listCurrencies(bank, language)),
  }),
];
