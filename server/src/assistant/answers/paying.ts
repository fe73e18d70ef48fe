import { sql } from 'kysely';
import type { Card } from '@galet/contract/api';
import {
  ceilingCents,
  LIMIT_KINDS,
  PLAN_NAMES,
  type LimitKind,
} from '@galet/contract/plans';
import { TERMS } from '@galet/contract/terms';
import { LIMIT_NAMES } from '../../cards/controls';
import { FAILURES } from '../../cards/failures';
import { cardName } from '../../cards/list';
import { checkPayment } from '../../cards/paymentCheck';
import { en, fr, type Words } from '../../text/words';
import { LIMIT_WORDS, OTHER_WINDOW } from '../errands/limit';
import { readAmount } from '../slots/amounts';
import { anyOf, without } from '../text';
import { bullet, money, type Answers, type Line } from './answer';
import { inCards, statusLine } from './cards';
import { findTransactions, RECENT_DAYS } from './lookups';

const PASSING = anyOf(
  'go, work, pass*, marche*, va, sera*, today, now, online, aujourd, avec',
);
const ONLINE = anyOf('online, internet, en ligne');

/** Each card's status, and each of its switches that is off. */
function cardStates(cards: Card[]): Line[] {
  return cards.flatMap(card => [
    statusLine(card),
    ...(['online', 'contactless', 'abroad'] as const).map(
      name => !card[name] && FAILURES[`${name}_disabled`].message,
    ),
  ]);
}

function windowDays(kind: LimitKind): number {
  return TERMS[`${kind}WindowHours`] / 24;
}

function limitLine(card: Card, kind: LimitKind): Words {
  const { roomCents, nextRelease } = card.usage[kind];
  const [limit, days] = [card[`${kind}LimitCents`], windowDays(kind)];
  const back = nextRelease && {
    en: `; ${en.euros(nextRelease.amountCents)} comes back on ${en.moment(new Date(nextRelease.at))}`,
    fr: ` ; ${fr.euros(nextRelease.amountCents)} se libèrent le ${fr.moment(new Date(nextRelease.at))}`,
  };
  return bullet(LIMIT_NAMES[kind], {
    en: `${en.euros(limit)} over ${days} days, ${en.euros(roomCents)} left${back?.en ?? ''}`,
    fr: `${fr.euros(limit)} sur ${days} jours, reste ${fr.euros(roomCents)}${back?.fr ?? ''}`,
  });
}

export const payingAnswers: Answers<
  | 'card_declined'
  | 'card_not_working'
  | 'card_acceptance'
  | 'card_switches'
  | 'limits'
  | 'payment_check'
> = {
  async card_declined(asked) {
    const [decline] = await findTransactions(asked, {
      where: sql`failure not in ('reversed', 'expired')`,
      limit: 1,
    });
    if (!decline?.failure) {
      return {
        lines: [
          {
            en: `Galet has declined no payment or withdrawal of yours in the last ${RECENT_DAYS} days, so the refusal most likely came from the terminal, the machine or the site. Check the details you typed, or try another.`,
            fr: `Galet ne vous a refusé aucun paiement ni retrait depuis ${RECENT_DAYS} jours : le refus vient sans doute du terminal, du distributeur ou du site. Vérifiez les données saisies, ou essayez ailleurs.`,
          },
          ...cardStates(asked.cards),
        ],
        link: { to: 'payment_check' },
      };
    }
    const { id, merchant, day, failure } = decline;
    const amount = money(Math.abs(decline.amountCents));
    return {
      lines: [
        {
          en: `The last decline was ${amount.en} at ${merchant}, on ${en.day(day)}. ${failure.message}`,
          fr: `Le dernier refus porte sur ${amount.fr} chez ${merchant}, le ${fr.day(day)}. ${failure.message}`,
        },
      ],
      link: { to: 'transaction', id },
      shortcut: failure.fix,
    };
  },

  card_not_working: ({ cards }) =>
    inCards(
      [
        ...cardStates(cards),
        {
          en: 'A card pays when it is active, within its limits, and its online, contactless or abroad switch is on. If a tap fails, insert the card. If it is damaged, replace it in Cards as you would a lost one: that is free.',
          fr: 'Une carte paie si elle est active, dans ses plafonds, et que son réglage en ligne, sans contact ou étranger est activé. Si le sans contact échoue, insérez-la. Si elle est abîmée, remplacez-la dans Cartes comme une carte perdue : c’est gratuit.',
        },
      ],
      ['card_declined'],
    ),

  card_acceptance: ({ cards }) =>
    inCards(
      [
        {
          en: 'Your card pays in shops and online, and gets cash from any bank’s machine, wherever its network is accepted, at home or abroad. There is no trip to declare: just keep payments abroad switched on. Galet has no machines of its own, no map of them, and no choice between Visa and Mastercard.',
          fr: 'Votre carte paie en magasin et en ligne, et retire au distributeur de toute banque, partout où son réseau est accepté, en France comme à l’étranger. Aucun voyage à déclarer : gardez simplement les paiements à l’étranger activés. Galet n’a ni distributeurs, ni plan pour les trouver, ni choix entre Visa et Mastercard.',
        },
        ...cardStates(cards.filter(({ abroad }) => !abroad)),
      ],
      ['foreign_spending'],
    ),

  card_switches: ({ cards }) =>
    inCards(
      [
        {
          en: 'Online payments, contactless and payments abroad each have a switch: open the card in Cards and turn it off or on. The rest keeps working.',
          fr: 'Les paiements en ligne, le sans contact et les paiements à l’étranger ont chacun leur interrupteur : ouvrez la carte dans Cartes pour le couper ou le remettre. Le reste continue de fonctionner.',
        },
        ...cardStates(cards),
      ],
      ['block_card'],
    ),

  limits({ cards, plan, phrase }) {
    const [payment, withdrawal] = [
      ceilingCents(plan, 'payment'),
      ceilingCents(plan, 'withdrawal'),
    ];
    return {
      lines: [
        OTHER_WINDOW.test(phrase) && {
          en: `A card has two limits, and no daily one: payments count over the last ${windowDays('payment')} days, and cash over the last ${windowDays('withdrawal')} days.`,
          fr: `Une carte a deux plafonds, et aucun par jour : les paiements comptent sur ${windowDays('payment')} jours glissants, les retraits sur ${windowDays('withdrawal')} jours.`,
        },
        ...cards
          .filter(({ status }) => status !== 'ordered')
          .flatMap(card => [
            cardName(card),
            ...LIMIT_KINDS.map(kind => limitLine(card, kind)),
          ]),
        {
          en: `On ${PLAN_NAMES[plan]} you can set them up to ${en.euros(payment)} for payments and ${en.euros(withdrawal)} for cash.`,
          fr: `En ${PLAN_NAMES[plan]}, vous pouvez les régler jusqu’à ${fr.euros(payment)} pour les paiements et ${fr.euros(withdrawal)} pour les retraits.`,
        },
      ],
      link: { to: 'limits', id: cards[0]?.id },
      chips: [{ en: 'Change a limit', fr: 'Modifier un plafond' }],
    };
  },

  async payment_check({ reader, customerId, cards, phrase, language }) {
    const { amount } = readAmount(
      without(phrase, PASSING, ...Object.values(LIMIT_WORDS)),
      language,
    );
    const card = cards.find(({ status }) => status === 'active') ?? cards[0];
    const link = { to: 'payment_check' } as const;
    if (!card || !amount || typeof amount !== 'number') {
      const advice = {
        en: 'A payment, however large, goes through when your available balance and the card’s limit cover it. Galet sends no text code to confirm one, so give a code to no one who asks. You can try any amount and currency beforehand.',
        fr: 'Un paiement, même important, passe si votre solde disponible et le plafond de la carte le couvrent. Galet n’envoie pas de code par SMS pour le confirmer : ne donnez de code à personne. Vous pouvez tester à l’avance tout montant, dans toute devise.',
      };
      return { lines: [advice], link, chips: ['limits'] };
    }
    const kind = LIMIT_WORDS.withdrawal.test(phrase) ? 'withdrawal' : 'payment';
    const channel = ONLINE.test(phrase) ? 'online' : 'chip';
    const { obstacle } = await checkPayment(
      reader,
      customerId,
      card.id,
      { amount, currency: 'EUR', kind, channel },
      language,
    );
    const name = cardName(card);
    return {
      lines: [
        obstacle
          ? {
              en: `${name.en}: no, ${en.euros(amount)} would be declined. ${obstacle.message}`,
              fr: `${name.fr} : non, ${fr.euros(amount)} ne passeraient pas. ${obstacle.message}`,
            }
          : {
              en: `${name.en}: yes, ${en.euros(amount)} would go through right now.`,
              fr: `${name.fr} : oui, ${fr.euros(amount)} passeraient en ce moment.`,
            },
      ],
      link,
      shortcut: obstacle?.fix,
    };
  },
};
