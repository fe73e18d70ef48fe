import { defineMutation, defineQuery } from './define';

export const listCards = defineQuery('GET /cards', [
  'cards',
  'account',
  'plan',
]);
export const orderCard = defineMutation('POST /cards', ['cards']);
export const changeCard = defineMutation('PATCH /cards/:id', ['cards']);
export const fetchCardSecrets = defineMutation('POST /cards/:id/details');
export const activateCard = defineMutation('POST /cards/:id/activation', [
  'cards',
]);
export const replaceCard = defineMutation('POST /cards/:id/replacement', [
  'cards',
]);
export const allowIntoWallet = defineMutation('POST /cards/:id/wallet');
export const fetchWalletPass = defineMutation('POST /cards/:id/wallet/pass');
export const checkPayment = defineQuery(
  'GET /cards/:id/payment-check',
  ['cards', 'account', 'plan'],
  { keep: () => false },
);
export const listCurrencies = defineQuery('GET /currencies', []);
