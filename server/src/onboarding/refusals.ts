import { TERMS } from '@galet/contract/terms';
import { refusals } from '../http/Refusal';
import { en, fr } from '../text/words';

export const refuse = refusals({
  application_submitted: {
    status: 409,
    en: 'Your application has been sent, and can no longer be changed.',
    fr: 'Votre demande a été envoyée et n’est plus modifiable.',
  },
  step_missing: {
    status: 409,
    en: 'Finish the earlier steps first.',
    fr: 'Terminez d’abord les étapes précédentes.',
  },
  invalid_name: (field: string) => ({
    status: 422,
    field,
    en: 'Write the name as on your ID: letters, spaces, hyphens and apostrophes.',
    fr: 'Écrivez le nom comme sur votre pièce d’identité : lettres, espaces, traits d’union et apostrophes.',
  }),
  invalid_country: (field: string) => ({
    status: 422,
    field,
    en: 'Choose a country from the list.',
    fr: 'Choisissez un pays dans la liste.',
  }),
  too_young: {
    status: 422,
    field: 'birthDate',
    en: `You must be ${TERMS.minimumAge} or over to open an account.`,
    fr: `Il faut avoir au moins ${TERMS.minimumAge} ans pour ouvrir un compte.`,
  },
  consent_outdated: {
    status: 409,
    en: 'This text has changed. Read the new one before you agree.',
    fr: 'Ce texte a changé. Lisez la nouvelle version avant d’accepter.',
  },
  deposit_out_of_range: {
    status: 422,
    field: 'amountCents',
    en: `A first deposit is from ${en.euros(TERMS.depositMinCents)} to ${en.euros(TERMS.depositMaxCents)}.`,
    fr: `Un premier versement va de ${fr.euros(TERMS.depositMinCents)} à ${fr.euros(TERMS.depositMaxCents)}.`,
  },
});
