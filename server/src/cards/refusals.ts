import { refusals } from '../http/Refusal';
import { en, fr } from '../text/words';

export const refuse = refusals({
  card_cancelled: {
    status: 409,
    en: 'This card is cancelled for good.',
    fr: 'Cette carte est définitivement résiliée.',
  },
  card_not_activated: {
    status: 409,
    en: 'Activate this card first.',
    fr: 'Activez d’abord cette carte.',
  },
  card_blocked: {
    status: 409,
    en: 'Unblock this card first.',
    fr: 'Débloquez d’abord cette carte.',
  },
  card_already_activated: {
    status: 409,
    en: 'This card is already activated.',
    fr: 'Cette carte est déjà activée.',
  },
  card_not_ready: {
    status: 409,
    en: 'This card is still being prepared. Try again in a moment.',
    fr: 'Cette carte est en cours de préparation. Réessayez dans un instant.',
  },
  physical_card_exists: {
    status: 409,
    en: 'You already have a physical card.',
    fr: 'Vous avez déjà une carte physique.',
  },
  wrong_last_digits: {
    status: 422,
    field: 'last4',
    en: 'These are not the last four digits of the card we sent you.',
    fr: 'Ce ne sont pas les quatre derniers chiffres de la carte envoyée.',
  },
  limit_above_ceiling: (ceilingCents: number, field: string) => ({
    status: 422,
    field,
    en: `Your plan allows ${en.euros(ceilingCents)} at most. The limit was not changed.`,
    fr: `Votre formule permet ${fr.euros(ceilingCents)} au plus. Le plafond n’a pas été modifié.`,
  }),
  wallet_not_allowed: {
    status: 409,
    en: 'Too much time has passed. Start adding the card again.',
    fr: 'Le délai est dépassé. Recommencez l’ajout de la carte.',
  },
  no_rate: (currency: string) => ({
    status: 422,
    field: 'currency',
    en: `We have no rate for ${currency} today, so the card network would convert it. Try the amount in euros.`,
    fr: `Nous n’avons pas de cours ${currency} aujourd’hui : le réseau de la carte ferait la conversion. Essayez le montant en euros.`,
  }),
});
