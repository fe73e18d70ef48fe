import { refusals } from '../http/Refusal';

export const refuse = refusals({
  recovery_failed: {
    status: 422,
    field: 'recoveryCode',
    en: 'This recovery code does not go with this number. Check both, or recover with your ID.',
    fr: 'Ce code de récupération ne correspond pas à ce numéro. Vérifiez-les, ou utilisez votre pièce d’identité.',
  },
  wrong_recovery_step: {
    status: 409,
    en: 'Your recovery is not at this step.',
    fr: 'Votre récupération n’en est pas à cette étape.',
  },
  not_a_candidate: {
    status: 422,
    field: 'customerId',
    en: 'Choose the customer whose name and birth date match.',
    fr: 'Choisissez le client dont le nom et la date de naissance correspondent.',
  },
});
