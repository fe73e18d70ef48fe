import type { Card } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { cardName } from '../../cards/list';
import { addressOf, customerOf } from '../../customers/customers';
import type { Words } from '../../text/words';
import { bullet, type Answer, type Answers, type Line } from './answer';

const STATUSES: Record<Card['status'], Words> = {
  active: { en: 'active', fr: 'active' },
  blocked: { en: 'blocked', fr: 'bloquée' },
  ordered: {
    en: 'ordered, not activated yet',
    fr: 'commandée, pas encore activée',
  },
  cancelled: { en: 'cancelled', fr: 'résiliée' },
};

export function statusLine(card: Card): Words {
  return bullet(cardName(card), STATUSES[card.status]);
}

export function inCards(lines: Line[], chips?: Answer['chips']): Answer {
  return { lines, link: { to: 'cards' }, chips };
}

function offerToOrder(cards: Card[]): Answer['chips'] {
  return cards.some(({ kind }) => kind === 'physical') ? [] : ['order_card'];
}

export const cardAnswers: Answers<
  | 'block_card'
  | 'unblock_card'
  | 'lost_card'
  | 'order_card'
  | 'card_delivery'
  | 'activate_card'
  | 'virtual_card'
  | 'card_expiry'
  | 'card_pin'
  | 'wallet'
> = {
  block_card: ({ cards }) =>
    inCards(
      [
        {
          en: 'Blocking a card refuses every new payment and withdrawal at once, and you can undo it with your passkey. Transfers, direct debits and refunds carry on.',
          fr: 'Bloquer une carte refuse aussitôt tout nouveau paiement ou retrait, et s’annule avec votre clé d’accès. Virements, prélèvements et remboursements continuent.',
        },
        {
          en: 'It covers a whole card, and only your own: it cannot single out a merchant or undo a payment. To end a subscription, cancel it with the merchant, or block it in Direct debits if it is paid that way.',
          fr: 'Le blocage vaut pour toute la carte, et seulement pour les vôtres : il ne vise pas un commerçant et n’annule pas un paiement. Pour arrêter un abonnement, résiliez-le auprès du commerçant, ou bloquez-le dans Prélèvements s’il est payé ainsi.',
        },
        ...cards.map(statusLine),
      ],
      cards.some(({ status }) => status === 'active') ? ['block_card'] : [],
    ),

  unblock_card: ({ cards }) =>
    inCards(
      [
        {
          en: 'A blocked card works again as soon as you unblock it with your passkey. One reported lost or stolen is cancelled for good, even if you find it.',
          fr: 'Une carte bloquée refonctionne dès que vous la débloquez avec votre clé d’accès. Déclarée perdue ou volée, elle est résiliée pour de bon, même si vous la retrouvez.',
        },
        ...cards.map(statusLine),
      ],
      cards.some(({ status }) => status === 'blocked') ? ['unblock_card'] : [],
    ),

  lost_card: () =>
    inCards(
      [
        {
          en: 'If it may turn up, block it now: you can undo that. If it is gone, report it lost or stolen in Cards: it is cancelled for good and you get a new number. Then look through your latest transactions.',
          fr: 'Si elle peut réapparaître, bloquez-la maintenant : c’est réversible. Sinon, déclarez-la perdue ou volée dans Cartes : elle est résiliée et vous recevez un nouveau numéro. Vérifiez ensuite vos dernières opérations.',
        },
      ],
      ['block_card', 'transactions'],
    ),

  order_card: ({ cards }) =>
    inCards(
      [
        {
          en: 'An account has one virtual and one physical debit card, both in your name. The physical card is free, and is posted to the address in your profile: you order it on Basic, and it comes with Middle and Top.',
          fr: 'Un compte a une carte de débit virtuelle et une physique, toutes deux à votre nom. La carte physique est gratuite et envoyée à l’adresse de votre profil : elle se commande en Basic, et vient avec Middle et Top.',
        },
        ...cards.map(statusLine),
      ],
      offerToOrder(cards),
    ),

  async card_delivery({ reader, customerId, cards }) {
    const address = addressOf((await customerOf(reader, customerId)).identity);
    return inCards(
      [
        cards.some(({ status }) => status === 'ordered')
          ? {
              en: 'Your physical card is ordered.',
              fr: 'Votre carte physique est commandée.',
            }
          : {
              en: 'You have no card on order.',
              fr: 'Vous n’avez aucune carte en commande.',
            },
        {
          en: `Cards go by post to the address in your profile, now ${address}. The app has no tracking, express delivery or choice of day: if yours is late, Support can look into it. Your virtual card works in the meantime.`,
          fr: `Les cartes partent par courrier à l’adresse de votre profil, actuellement ${address}. L’application ne propose ni suivi, ni envoi express, ni choix du jour : si la vôtre tarde, le service client peut se renseigner. Votre carte virtuelle fonctionne en attendant.`,
        },
      ],
      ['support'],
    );
  },

  activate_card: ({ cards }) =>
    inCards([
      {
        en: 'Your Galet cards are already in the app, with nothing to link. When the physical card arrives, open it in Cards, choose to activate it and type its last four digits. A virtual card needs no activation.',
        fr: 'Vos cartes Galet sont déjà dans l’application, sans rien à associer. À l’arrivée de la carte physique, ouvrez-la dans Cartes, choisissez de l’activer et saisissez ses quatre derniers chiffres. Une carte virtuelle n’a pas à être activée.',
      },
      ...cards.map(statusLine),
    ]),

  virtual_card: () =>
    inCards([
      {
        en: `Your virtual card is in Cards from the day your account opens. It pays online, and in shops from your phone’s wallet. Its number and code show for ${TERMS.cardDetailsSeconds} seconds, after your passkey. There are no disposable cards: you have one virtual card, to use as often as your limits allow, and replacing it gives a new number at once.`,
        fr: `Votre carte virtuelle est dans Cartes dès l’ouverture du compte. Elle paie en ligne, et en magasin depuis le portefeuille du téléphone. Son numéro et son cryptogramme s’affichent ${TERMS.cardDetailsSeconds} secondes, après votre clé d’accès. Il n’y a pas de carte éphémère : vous avez une carte virtuelle, utilisable dans la limite de vos plafonds, et la remplacer donne aussitôt un nouveau numéro.`,
      },
    ]),

  card_expiry: ({ cards }) =>
    inCards([
      ...cards
        .filter(({ expiry }) => expiry)
        .map(card =>
          bullet(cardName(card), {
            en: `valid to the end of ${card.expiry}`,
            fr: `valable jusqu’à fin ${card.expiry}`,
          }),
        ),
      {
        en: 'A card is not renewed by itself. Replace it in Cards, for free: a virtual card comes at once, a physical one by post to the address in your profile.',
        fr: 'Une carte ne se renouvelle pas seule. Remplacez-la gratuitement dans Cartes : la virtuelle arrive aussitôt, la physique par courrier à l’adresse de votre profil.',
      },
    ]),

  card_pin: () => ({
    lines: [
      {
        en: 'Galet does not hold your PIN, so the app cannot show, change or unblock it. For a PIN that is missing, forgotten, blocked or to be changed, ask Support, and never tell it to anyone. If someone has seen it, block the card. Your phone’s wallet pays without it.',
        fr: 'Galet ne détient pas votre code : l’application ne peut ni l’afficher, ni le changer, ni le débloquer. Pour un code non reçu, oublié, bloqué ou à changer, adressez-vous au service client, sans jamais le communiquer. Si quelqu’un l’a vu, bloquez la carte. Le portefeuille du téléphone paie sans lui.',
      },
    ],
    chips: ['block_card'],
  }),

  wallet: ({ cards }) =>
    inCards([
      {
        en: 'Open a card in Cards and add it to your phone’s wallet, with your passkey: Apple Pay on an iPhone, Google Wallet on Android. The card must be active, with contactless on. A wallet pays with your card; it cannot top up your account.',
        fr: 'Ouvrez une carte dans Cartes et ajoutez-la au portefeuille du téléphone, avec votre clé d’accès : Apple Pay sur iPhone, Google Wallet sur Android. La carte doit être active, avec le sans contact. Le portefeuille paie avec votre carte ; il ne recharge pas votre compte.',
      },
      ...cards
        .filter(({ walletTokenized }) => walletTokenized)
        .map(card =>
          bullet(cardName(card), {
            en: 'already in a wallet',
            fr: 'déjà dans un portefeuille',
          }),
        ),
    ]),
};
