import { refusals } from '../http/Refusal';
import { LIMITS } from '../limits';

export const refuse = refusals({
  last_passkey: {
    status: 409,
    en: 'This is your only passkey. Add another before you remove it.',
    fr: 'C’est votre seule clé d’accès. Ajoutez-en une autre avant de la supprimer.',
  },
  too_many_passkeys: {
    status: 422,
    en: `You can keep ${LIMITS.passkeys} passkeys. Remove one first.`,
    fr: `Vous pouvez garder ${LIMITS.passkeys} clés d’accès. Supprimez-en une d’abord.`,
  },
  wrong_recovery_code: {
    status: 422,
    field: 'recoveryCode',
    en: 'This is not your recovery code.',
    fr: 'Ce n’est pas votre code de récupération.',
  },
  wrong_emergency_code: {
    status: 422,
    field: 'code',
    en: 'This code is not valid. Check each character; it may also have been replaced.',
    fr: 'Ce code n’est pas valide. Vérifiez chaque caractère ; il a aussi pu être remplacé.',
  },
});
