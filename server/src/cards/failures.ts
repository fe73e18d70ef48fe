import type { Failure, Link } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import { TERMS } from '@galet/contract/terms';
import type { Words } from '../text/words';

interface Explanation {
  title: Words;
  message: Words;
  fix?: Words & { to: Link['to'] };
}

const PAYMENT_DAYS = TERMS.paymentWindowHours / 24;
const WITHDRAWAL_DAYS = TERMS.withdrawalWindowHours / 24;

const SEE_CARDS = {
  to: 'cards',
  en: 'See my cards',
  fr: 'Voir mes cartes',
} as const;
const SEE_SWITCHES = {
  to: 'cards',
  en: 'Change this setting',
  fr: 'Modifier ce réglage',
} as const;
const SEE_LIMITS = {
  to: 'limits',
  en: 'See my limits',
  fr: 'Voir mes plafonds',
} as const;

export const FAILURES: Record<Failure['reason'], Explanation> = {
  card_blocked: {
    title: { en: 'Card blocked', fr: 'Carte bloquée' },
    message: {
      en: 'A blocked card refuses every payment.',
      fr: 'Une carte bloquée refuse tout paiement.',
    },
    fix: { to: 'cards', en: 'Unblock my card', fr: 'Débloquer ma carte' },
  },
  card_cancelled: {
    title: { en: 'Card cancelled', fr: 'Carte résiliée' },
    message: {
      en: 'This card is cancelled for good. Use another.',
      fr: 'Cette carte est résiliée. Utilisez-en une autre.',
    },
    fix: SEE_CARDS,
  },
  card_not_activated: {
    title: { en: 'Card not activated', fr: 'Carte non activée' },
    message: {
      en: 'A new physical card works once you activate it.',
      fr: 'Une nouvelle carte physique fonctionne une fois activée.',
    },
    fix: { to: 'cards', en: 'Activate my card', fr: 'Activer ma carte' },
  },
  card_expired: {
    title: { en: 'Card expired', fr: 'Carte expirée' },
    message: {
      en: 'This card has expired. Replace it to get a new one.',
      fr: 'Cette carte a expiré. Remplacez-la pour en recevoir une nouvelle.',
    },
    fix: SEE_CARDS,
  },
  online_disabled: {
    title: { en: 'Online payments off', fr: 'Paiement en ligne coupé' },
    message: {
      en: 'Online payments are switched off on this card.',
      fr: 'Les paiements en ligne sont désactivés sur cette carte.',
    },
    fix: SEE_SWITCHES,
  },
  contactless_disabled: {
    title: { en: 'Contactless off', fr: 'Sans contact coupé' },
    message: {
      en: 'Contactless is switched off on this card.',
      fr: 'Le sans contact est désactivé sur cette carte.',
    },
    fix: SEE_SWITCHES,
  },
  abroad_disabled: {
    title: { en: 'Payments abroad off', fr: 'Étranger désactivé' },
    message: {
      en: 'Payments outside France are switched off on this card.',
      fr: 'Les paiements hors de France sont désactivés sur cette carte.',
    },
    fix: SEE_SWITCHES,
  },
  payment_limit: {
    title: { en: 'Over the limit', fr: 'Plafond dépassé' },
    message: {
      en: `This amount goes past the card’s ${PAYMENT_DAYS}-day payment limit.`,
      fr: `Ce montant dépasse le plafond de paiement de la carte sur ${PAYMENT_DAYS} jours.`,
    },
    fix: SEE_LIMITS,
  },
  withdrawal_limit: {
    title: { en: 'Over the cash limit', fr: 'Plafond de retrait' },
    message: {
      en: `This amount goes past the card’s ${WITHDRAWAL_DAYS}-day cash limit.`,
      fr: `Ce montant dépasse le plafond de retrait de la carte sur ${WITHDRAWAL_DAYS} jours.`,
    },
    fix: SEE_LIMITS,
  },
  plan_ceiling: {
    title: { en: 'Over the plan’s limit', fr: 'Plafond de la formule' },
    message: {
      en: 'With this amount, your cards together go past your plan’s ceiling.',
      fr: 'Avec ce montant, vos cartes réunies dépassent le plafond de votre formule.',
    },
    fix: SEE_LIMITS,
  },
  insufficient_funds: {
    title: { en: 'Balance too low', fr: 'Solde insuffisant' },
    message: {
      en: 'Your available balance does not cover this amount.',
      fr: 'Votre solde disponible ne couvre pas ce montant.',
    },
    fix: { to: 'receive', en: 'Add money', fr: 'Ajouter de l’argent' },
  },
  reversed: {
    title: { en: 'Cancelled', fr: 'Annulé' },
    message: {
      en: 'The merchant cancelled this payment. No money was taken.',
      fr: 'Le commerçant a annulé ce paiement. Rien n’a été débité.',
    },
  },
  expired: {
    title: { en: 'Hold released', fr: 'Réserve levée' },
    message: {
      en: 'The merchant did not claim this amount in time, so it is available again.',
      fr: 'Le commerçant n’a pas réclamé ce montant à temps : il est de nouveau disponible.',
    },
  },
};

export function explainFailure(
  reason: Failure['reason'],
  cardId: string | undefined,
  language: Language,
): Failure {
  const { title, message, fix } = FAILURES[reason];
  return {
    reason,
    title: title[language],
    message: message[language],
    fix: fix
      ? {
          label: fix[language],
          link: { to: fix.to, id: fix.to === 'receive' ? undefined : cardId },
        }
      : null,
  };
}
