import { refusals, type Obstacle } from '../http/Refusal';
import { en, fr } from '../text/words';

export const refuse = refusals({
  payee_required: (cents: number) => ({
    status: 422,
    field: 'payeeId',
    en: `Choose the payee who receives your ${en.euros(cents)}.`,
    fr: `Choisissez le bénéficiaire qui recevra vos ${fr.euros(cents)}.`,
  }),
  deletion_blocked: (blockers: Obstacle[]) => ({
    status: 409,
    blockers,
    en: 'Empty and close your accounts first. Then we can delete your data.',
    fr: 'Videz et clôturez d’abord vos comptes. Nous pourrons ensuite supprimer vos données.',
  }),
});
