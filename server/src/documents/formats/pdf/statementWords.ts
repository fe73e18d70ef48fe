import type { Words } from '../../../text/words';

export const STATEMENT_WORDS = {
  title: { en: 'Account statement', fr: 'Relevé de compte' },
  current: { en: 'Current account in euros', fr: 'Compte courant en euros' },
  savings: { en: 'Savings account in euros', fr: 'Compte d’épargne en euros' },
  opening: { en: 'Opening balance', fr: 'Solde initial' },
  credits: { en: 'Credits', fr: 'Crédits' },
  debits: { en: 'Debits', fr: 'Débits' },
  closing: { en: 'Closing balance', fr: 'Solde final' },
  day: { en: 'Date', fr: 'Date' },
  details: { en: 'Transaction', fr: 'Opération' },
  debit: { en: 'Debit', fr: 'Débit' },
  credit: { en: 'Credit', fr: 'Crédit' },
  balance: { en: 'Balance', fr: 'Solde' },
  totals: { en: 'Total for the month', fr: 'Total du mois' },
  carried: { en: 'Balance carried forward', fr: 'Solde à reporter' },
  brought: { en: 'Balance brought forward', fr: 'Solde reporté' },
  empty: {
    en: 'No transactions this month.',
    fr: 'Aucune opération ce mois-ci.',
  },
  fee: { en: 'including a fee of', fr: 'dont frais de' },
  continued: { en: 'continued on the next page', fr: 'suite page suivante' },
  of: { en: 'of', fr: 'sur' },
} satisfies Record<string, Words>;
