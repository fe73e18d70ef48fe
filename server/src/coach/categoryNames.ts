import type { SpendingCategory } from '@galet/contract/categories';
import type { Words } from '../text/words';

export const CATEGORY_NAMES: Record<SpendingCategory, Words> = {
  groceries: { en: 'Groceries', fr: 'Courses' },
  restaurants: { en: 'Restaurants', fr: 'Restaurants' },
  transport: { en: 'Transport', fr: 'Transports' },
  travel: { en: 'Travel', fr: 'Voyages' },
  shopping: { en: 'Shopping', fr: 'Shopping' },
  housing: { en: 'Housing', fr: 'Logement' },
  bills: { en: 'Bills', fr: 'Factures' },
  subscriptions: { en: 'Subscriptions', fr: 'Abonnements' },
  health: { en: 'Health', fr: 'Santé' },
  leisure: { en: 'Leisure', fr: 'Loisirs' },
  education: { en: 'Education', fr: 'Éducation' },
  services: { en: 'Services', fr: 'Services' },
  taxes_fees: { en: 'Taxes and fees', fr: 'Impôts et frais' },
  cash: { en: 'Cash', fr: 'Espèces' },
  transfers: { en: 'Transfers', fr: 'Virements' },
  other: { en: 'Other', fr: 'Autres' },
};

export function capName(category: SpendingCategory | null): Words {
  return category
    ? {
        en: `${CATEGORY_NAMES[category].en} budget`,
        fr: `budget ${CATEGORY_NAMES[category].fr}`,
      }
    : { en: 'overall budget', fr: 'budget global' };
}
