export const SPENDING_CATEGORIES = [
  'groceries',
  'restaurants',
  'transport',
  'travel',
  'shopping',
  'housing',
  'bills',
  'subscriptions',
  'health',
  'leisure',
  'education',
  'services',
  'taxes_fees',
  'cash',
  'transfers',
  'other',
] as const;
export type SpendingCategory = (typeof SPENDING_CATEGORIES)[number];

export const CATEGORIES = [
  ...SPENDING_CATEGORIES,
  'income',
  'savings',
] as const;
export type Category = (typeof CATEGORIES)[number];

export function isSpending(category: Category): category is SpendingCategory {
  return category !== 'income' && category !== 'savings';
}
