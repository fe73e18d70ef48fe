import type { SpendingCategory } from '@galet/contract/categories';
import { categorize } from '../coach/categories/categorize';
import type { Account } from '../ledger/accounts';
import { LIMITS } from '../limits';
import { fold } from '../text/fold';

/** The customer's own correction for this merchant, else the bank's guess. */
export function categoryFor(
  account: Account,
  spending: Parameters<typeof categorize>[0],
  whenUnknown: SpendingCategory = 'other',
): SpendingCategory {
  const merchant = account.keptCategories && fold(spending.name);
  const kept = account.keptCategories?.find(([name]) => name === merchant);
  if (kept) {
    return kept[1];
  }
  const guess = categorize(spending);
  return guess === 'other' ? whenUnknown : guess;
}

export function keepCategory(
  account: Account,
  merchant: string,
  category: SpendingCategory,
): Account['keptCategories'] {
  const key = fold(merchant);
  const others = (account.keptCategories ?? []).filter(
    ([name]) => name !== key,
  );
  return [[key, category], ...others.slice(0, LIMITS.keptCategories - 1)];
}
