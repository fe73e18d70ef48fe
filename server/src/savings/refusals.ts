import { TERMS } from '@galet/contract/terms';
import { refusals } from '../http/Refusal';
import { en, fr } from '../text/words';

export const refuse = refusals({
  no_savings: {
    status: 404,
    en: 'Open your savings account first.',
    fr: 'Ouvrez d’abord votre compte d’épargne.',
  },
  insufficient_funds: (availableCents: number) => ({
    status: 422,
    field: 'amountCents',
    en: `Only ${en.euros(availableCents)} can be moved. No money moved.`,
    fr: `Vous ne pouvez déplacer que ${fr.euros(availableCents)}. Aucun argent n’a bougé.`,
  }),
  savings_cap: (roomCents: number) => ({
    status: 422,
    field: 'amountCents',
    en: `Savings are capped at ${en.euros(TERMS.savingsCapCents)}: you can add ${en.euros(roomCents)}. No money moved.`,
    fr: `L’épargne est plafonnée à ${fr.euros(TERMS.savingsCapCents)} : vous pouvez ajouter ${fr.euros(roomCents)}. Aucun argent n’a bougé.`,
  }),
});
