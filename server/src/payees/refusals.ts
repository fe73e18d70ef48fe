import { refusals } from '../http/Refusal';
import { LIMITS } from '../limits';

export const refuse = refusals({
  invalid_iban: {
    status: 422,
    field: 'iban',
    en: 'This IBAN is not valid. Check for a missing or mistyped character.',
    fr: 'Cet IBAN n’est pas valide. Vérifiez qu’aucun caractère ne manque ou n’est erroné.',
  },
  outside_sepa: {
    status: 422,
    field: 'iban',
    en: 'This IBAN is outside the SEPA area. Galet sends euro transfers within SEPA only.',
    fr: 'Cet IBAN est hors de la zone SEPA. Galet n’envoie des virements en euros que dans cette zone.',
  },
  own_iban: {
    status: 422,
    field: 'iban',
    en: 'This is your own Galet IBAN.',
    fr: 'C’est votre propre IBAN Galet.',
  },
  payee_exists: (name: string) => ({
    status: 409,
    field: 'iban',
    en: `This IBAN is already in your payees, as ${name}.`,
    fr: `Cet IBAN figure déjà dans vos bénéficiaires, sous le nom ${name}.`,
  }),
  too_many_payees: {
    status: 422,
    en: `You can keep ${LIMITS.payees} payees. Delete one first.`,
    fr: `Vous pouvez garder ${LIMITS.payees} bénéficiaires. Supprimez-en un d’abord.`,
  },
  payee_has_transfers: {
    status: 409,
    en: 'A transfer to this payee is scheduled. Cancel it first, in Upcoming.',
    fr: 'Un virement est programmé vers ce bénéficiaire. Annulez-le d’abord, dans À venir.',
  },
  payee_receives_closing: {
    status: 409,
    en: 'This payee receives what is left of your account, so it has to stay.',
    fr: 'Ce bénéficiaire reçoit le solde de votre compte : il doit être conservé.',
  },
});
