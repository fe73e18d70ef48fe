import type { Transaction } from '@galet/contract/api';
import { wholeUnits } from '@galet/contract/currencies';
import type { Language } from '@galet/contract/language';
import { explainFailure } from '../cards/failures';
import type { TransactionRow } from '../ledger/tables';
import { TITLES } from './titles';

export function nameOf(
  row: Pick<TransactionRow, 'title' | 'merchant'>,
  language: Language,
): string {
  return row.title ? TITLES[row.title][language] : row.merchant;
}

export function presentTransaction(
  row: TransactionRow,
  language: Language,
): Transaction {
  const { conversion } = row;
  return {
    id: row.id,
    accountId: row.accountId,
    kind: row.kind,
    status: row.status,
    amountCents: row.amountCents,
    feeCents: row.feeCents,
    currency: 'EUR',
    originalAmount:
      conversion && wholeUnits(conversion.amount, conversion.currency),
    originalCurrency: conversion && conversion.currency,
    fxRate: conversion?.rate ? Number(conversion.rate) : null,
    fxRateDate: conversion && conversion.rateDay,
    fxSource: conversion && (conversion.rate ? 'reference' : 'processor'),
    merchant: nameOf(row, language),
    label: row.label,
    category: row.category,
    day: row.day,
    occurredAt: row.occurredAt.toISOString(),
    bookedAt: (row.bookedAt ?? row.occurredAt).toISOString(),
    failure:
      row.failure &&
      explainFailure(row.failure, row.sourceId ?? undefined, language),
  };
}
