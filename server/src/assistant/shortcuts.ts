import type { Link } from '@galet/contract/api';
import type { Words } from '../text/words';

export const SHORTCUT_LABELS = {
  transaction: { en: 'See the transaction', fr: 'Voir l’opération' },
  transactions: { en: 'See my transactions', fr: 'Voir mes opérations' },
  cards: { en: 'See my cards', fr: 'Voir mes cartes' },
  limits: { en: 'See my limits', fr: 'Voir mes plafonds' },
  payment_check: { en: 'Try a payment', fr: 'Tester un paiement' },
  payees: { en: 'See my payees', fr: 'Voir mes bénéficiaires' },
  new_transfer: { en: 'New transfer', fr: 'Nouveau virement' },
  transfer: { en: 'See the transfer', fr: 'Voir le virement' },
  upcoming: { en: 'See what is coming', fr: 'Voir ce qui arrive' },
  debits: { en: 'See my direct debits', fr: 'Voir mes prélèvements' },
  receive: { en: 'Share my bank details', fr: 'Partager mon RIB' },
  savings: { en: 'Go to Savings', fr: 'Aller à l’épargne' },
  plan: { en: 'See my plan and options', fr: 'Voir ma formule et mes options' },
  plan_worth: {
    en: 'See what my plan costs',
    fr: 'Voir le coût de ma formule',
  },
  coach: { en: 'See my spending', fr: 'Voir mes dépenses' },
  goals: { en: 'See my goals', fr: 'Voir mes objectifs' },
  forecast: { en: 'See the month ahead', fr: 'Voir le mois à venir' },
  statements: { en: 'See my statements', fr: 'Voir mes relevés' },
  support: { en: 'See the opening hours', fr: 'Voir les horaires' },
  profile: { en: 'Go to Profile', fr: 'Aller au profil' },
  security: { en: 'Go to Security', fr: 'Aller à Sécurité' },
  closing: { en: 'See how to close', fr: 'Voir la clôture' },
} satisfies Partial<Record<Link['to'], Words>>;

/** A screen that a reply can open. */
export interface Place extends Link {
  to: keyof typeof SHORTCUT_LABELS;
}
