import { refusals, type Obstacle } from '../http/Refusal';

export const refuse = refusals({
  payee_required: {
    status: 422,
    field: 'payeeId',
    en: 'Choose the payee who receives what is left.',
    fr: 'Choisissez le bénéficiaire qui recevra le solde.',
  },
  deletion_blocked: (blockers: Obstacle[]) => ({
    status: 409,
    blockers,
    en: 'Empty and close your accounts first. Then we can delete your data.',
    fr: 'Videz et clôturez d’abord vos comptes. Nous pourrons ensuite supprimer vos données.',
  }),
});
