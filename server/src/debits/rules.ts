import type { Mandate } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import type { Words } from '../text/words';
import { addDays } from '../time/days';
import type { DebitRow, ReturnReason } from './tables';

export type Debit = DebitRow &
  Pick<Mandate, 'creditorName' | 'blocked' | 'capCents'>;

/** Each reason with its ISO 20022 code. */
export const RETURN_REASONS: Record<ReturnReason, Words & { code: string }> = {
  refused: {
    code: 'MS02',
    en: 'You refused this debit.',
    fr: 'Vous avez refusé ce prélèvement.',
  },
  creditor_blocked: {
    code: 'SL01',
    en: 'You have blocked this creditor.',
    fr: 'Vous avez bloqué ce créancier.',
  },
  over_cap: {
    code: 'SL01',
    en: 'It is over the cap you set for this creditor.',
    fr: 'Il dépasse le plafond fixé pour ce créancier.',
  },
  insufficient_funds: {
    code: 'AM04',
    en: 'Your balance was too low.',
    fr: 'Votre solde était insuffisant.',
  },
  account_closed: {
    code: 'AC04',
    en: 'Your account is closed.',
    fr: 'Votre compte est clôturé.',
  },
};

export function creditorRuleAgainst({
  blocked,
  capCents,
  amountCents,
}: Debit): ReturnReason | null {
  if (blocked) {
    return 'creditor_blocked';
  }
  return capCents !== null && amountCents > capCents ? 'over_cap' : null;
}

export function refundableUntil(
  { status, dueOn }: DebitRow,
  today: string,
): string | null {
  const lastDay = addDays(dueOn, TERMS.debitRefundWeeks * 7);
  return status === 'paid' && today <= lastDay ? lastDay : null;
}
