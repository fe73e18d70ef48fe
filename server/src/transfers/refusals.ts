import { TERMS } from '@galet/contract/terms';
import { refusals } from '../http/Refusal';
import { en, fr } from '../text/words';

export const refuse = refusals({
  insufficient_funds: (availableCents: number) => ({
    status: 422,
    field: 'amountCents',
    en: `You have ${en.euros(availableCents)} available. No money moved.`,
    fr: `Vous disposez de ${fr.euros(availableCents)}. Aucun argent n’a bougé.`,
  }),
  new_payee_cap: (leftCents: number, until: Date) => ({
    status: 422,
    field: 'amountCents',
    en: `${en.euros(leftCents)} left until ${en.moment(until)}: a new payee can get ${en.euros(TERMS.newPayeeCapCents)} in its first ${TERMS.newPayeeHours} hours. No money moved.`,
    fr: `Il reste ${fr.euros(leftCents)} jusqu’au ${fr.moment(until)} : un nouveau bénéficiaire peut recevoir ${fr.euros(TERMS.newPayeeCapCents)} pendant ${TERMS.newPayeeHours} heures. Aucun argent n’a bougé.`,
  }),
  no_such_account: {
    status: 422,
    field: 'payeeId',
    en: 'This Galet account cannot receive transfers. No money moved.',
    fr: 'Ce compte Galet ne peut pas recevoir de virement. Aucun argent n’a bougé.',
  },
  date_out_of_range: (first: string, last: string) => ({
    status: 422,
    field: 'executeOn',
    en: `Choose a day from ${en.fullDay(first)} to ${en.fullDay(last)}.`,
    fr: `Choisissez un jour entre le ${fr.fullDay(first)} et le ${fr.fullDay(last)}.`,
  }),
  recurrence_required: {
    status: 422,
    field: 'recurrence',
    en: 'Choose weekly or monthly.',
    fr: 'Choisissez chaque semaine ou chaque mois.',
  },
  ends_before_start: {
    status: 422,
    field: 'endDate',
    en: 'The end date comes before the first transfer.',
    fr: 'La date de fin précède le premier virement.',
  },
  schedule_mismatch: {
    status: 422,
    field: 'mode',
    en: 'The dates given do not fit this kind of transfer. No money moved.',
    fr: 'Les dates indiquées ne correspondent pas à ce type de virement. Aucun argent n’a bougé.',
  },
  too_late_to_cancel: {
    status: 409,
    en: 'A transfer can be changed until 23:59 the day before it leaves. It is too late for this one.',
    fr: 'Un virement est modifiable jusqu’à 23 h 59 la veille de son envoi. Il est trop tard pour celui-ci.',
  },
  not_next_run: {
    status: 409,
    en: 'This is not the next run of a standing order.',
    fr: 'Ce n’est pas la prochaine échéance d’un virement permanent.',
  },
});
