import { tidyLine } from '@galet/contract/names';
import type { Words } from '../../text/words';
import { giveWay } from '../../time/turns';
import type { StatementContent, StatementLine } from './content';

export interface Movement extends StatementLine {
  /** The balance once this line is booked. */
  balanceCents: number;
}

export const KIND_NAMES: Record<StatementLine['kind'], Words> = {
  card: { en: 'Card payment', fr: 'Paiement par carte' },
  transfer_in: { en: 'Transfer received', fr: 'Virement reçu' },
  transfer_out: { en: 'Transfer sent', fr: 'Virement émis' },
  withdrawal: { en: 'Cash withdrawal', fr: 'Retrait d’espèces' },
  savings: { en: 'Savings transfer', fr: 'Virement d’épargne' },
  deposit: { en: 'Deposit', fr: 'Dépôt' },
  fee: { en: 'Fee', fr: 'Frais' },
  interest: { en: 'Interest', fr: 'Intérêts' },
  refund: { en: 'Refund', fr: 'Remboursement' },
  return: { en: 'Returned payment', fr: 'Retour de fonds' },
  direct_debit: { en: 'Direct debit', fr: 'Prélèvement' },
};

/**
 * A statement's lines with their running balance, `batchSize` at a time.
 * The event loop turns between batches, so card authorisations never wait for a document.
 */
export async function* movementsOf(
  { lines, openingCents }: StatementContent,
  batchSize: number,
): AsyncGenerator<Movement[]> {
  let balanceCents = openingCents;
  for await (const page of lines) {
    for (let start = 0; start < page.length; start += batchSize) {
      await giveWay();
      yield page.slice(start, start + batchSize).map(line => {
        balanceCents += line.amountCents;
        return {
          ...line,
          name: tidyLine(line.name),
          label: tidyLine(line.label),
          balanceCents,
        };
      });
    }
  }
}
