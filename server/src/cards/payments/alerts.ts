import type { DeclineReason } from '@galet/contract/api';
import type { NewAlert } from '../../alerts/raise';
import type { TransactionRow } from '../../ledger/tables';
import { en, fr } from '../../text/words';
import { FAILURES } from '../failures';

export function declineAlert(
  { id, customerId, merchant }: TransactionRow,
  cents: number,
  reason: DeclineReason,
): NewAlert {
  const { message } = FAILURES[reason];
  return {
    customerId,
    type: 'card_declined',
    link: { to: 'transaction', id },
    en: `${en.euros(cents)} at ${merchant} was declined. ${message.en}`,
    fr: `Paiement de ${fr.euros(cents)} refusé chez ${merchant}. ${message.fr}`,
  };
}

export function negativeBalanceAlert(
  { customerId, merchant }: TransactionRow,
  balanceCents: number,
): NewAlert {
  return {
    customerId,
    type: 'negative_balance',
    link: { to: 'receive' },
    en: `A payment to ${merchant} took your balance to ${en.euros(balanceCents)}. New payments are refused until you add money.`,
    fr: `Un paiement chez ${merchant} a porté votre solde à ${fr.euros(balanceCents)}. Les paiements sont refusés tant que le compte n’est pas réapprovisionné.`,
  };
}
