import type { Transfer } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import type { NewAlert } from '../alerts/raise';
import { en, fr, type Words } from '../text/words';
import { isCancellable } from './schedule';
import type { TransferFailure, TransferRow } from './tables';

const FAILURES: Record<TransferFailure, Words> = {
  insufficient_funds: {
    en: 'Your balance was too low. No money moved.',
    fr: 'Votre solde était insuffisant. Aucun argent n’a bougé.',
  },
  no_such_account: {
    en: 'The payee’s account is closed. No money moved.',
    fr: 'Le compte du bénéficiaire est clôturé. Aucun argent n’a bougé.',
  },
  rejected: {
    en: 'The payee’s bank refused it. The money is back in your account.',
    fr: 'La banque du bénéficiaire l’a refusé. L’argent est revenu sur votre compte.',
  },
};

export function presentTransfer(
  row: TransferRow,
  now: Date,
  language: Language,
): Transfer {
  return {
    id: row.id,
    fromAccountId: row.accountId,
    payeeId: row.payeeId,
    payeeName: row.payeeName,
    iban: row.iban,
    amountCents: row.amountCents,
    feeCents: 0,
    label: row.label,
    mode: row.mode,
    executeOn: row.executeOn,
    recurrence: row.recurrence,
    endDate: row.endDate,
    status: row.status,
    failureMessage: row.failure && FAILURES[row.failure][language],
    orderId: row.orderId,
    cancellable: isCancellable(row, now),
    createdAt: row.createdAt.toISOString(),
  };
}

/** How a transfer ended, for a customer who was not watching. */
export function outcomeAlert({
  id,
  customerId,
  amountCents,
  payeeName,
  failure,
}: TransferRow): NewAlert {
  const ending = failure
    ? {
        en: `failed. ${FAILURES[failure].en}`,
        fr: `a échoué. ${FAILURES[failure].fr}`,
      }
    : { en: 'has left.', fr: 'est parti.' };
  return {
    customerId,
    type: failure ? 'transfer_failed' : 'transfer_sent',
    occasion: id,
    link: { to: 'transfer', id },
    en: `Your transfer of ${en.euros(amountCents)} to ${payeeName} ${ending.en}`,
    fr: `Votre virement de ${fr.euros(amountCents)} à ${payeeName} ${ending.fr}`,
  };
}
