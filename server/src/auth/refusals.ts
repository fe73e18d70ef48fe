import { TERMS } from '@galet/contract/terms';
import { refusals } from '../http/Refusal';

export const refuse = refusals({
  sign_in_failed: {
    status: 401,
    en: 'We could not verify this passkey. Try again.',
    fr: 'Nous n’avons pas pu vérifier cette clé d’accès. Réessayez.',
  },
  locked: (seconds: number) => ({
    status: 429,
    retryAfterSeconds: seconds,
    en: `Sign-in is locked after ${TERMS.signInTries} failed attempts. Try again in ${Math.ceil(seconds / 60)} min. Your cards still work.`,
    fr: `La connexion est verrouillée après ${TERMS.signInTries} échecs. Réessayez dans ${Math.ceil(seconds / 60)} min. Vos cartes fonctionnent toujours.`,
  }),
  passkey_not_saved: {
    status: 422,
    en: 'We could not save this passkey. Try again.',
    fr: 'Nous n’avons pas pu enregistrer cette clé d’accès. Réessayez.',
  },
  passkey_exists: {
    status: 409,
    en: 'You already have a passkey. Sign in with it.',
    fr: 'Vous avez déjà une clé d’accès. Utilisez-la pour vous connecter.',
  },
});
