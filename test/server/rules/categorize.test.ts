import { categorize } from '@galet/server/coach/categories/categorize';
import {
  TELLING_CODES,
  VAGUE_CODES,
} from '@galet/server/coach/categories/merchantCodes';
import { describe, expect, it } from 'vitest';

describe('categorize', () => {
  it.each([
    ['5411', 'groceries'],
    ['6010', 'cash'],
    ['6011', 'cash'],
    ['5812', 'restaurants'],
    ['3007', 'travel'],
    ['0742', 'services'],
    ['9311', 'taxes_fees'],
  ])('files code %s under %s, whatever the name', (mcc, category) => {
    expect(categorize({ mcc, name: 'Netflix' })).toBe(category);
  });

  it('asks the name before settling for a catch-all code', () => {
    expect(categorize({ mcc: '5999', name: 'PHARMACIE DU PORT' })).toBe(
      'health',
    );
    expect(categorize({ mcc: '5999', name: 'KERMOR' })).toBe('shopping');
    expect(categorize({ mcc: '0000', name: 'KERMOR' })).toBe('other');
  });

  it('has no code that is both telling and vague', () => {
    expect(
      [...VAGUE_CODES.keys()].filter(code => TELLING_CODES.has(code)),
    ).toEqual([]);
  });

  it.each([
    ['PRLV SEPA EDF', '', 'bills'],
    ['PAYPAL *NETFLIX.COM', '', 'subscriptions'],
    ['Service des Impôts', '', 'taxes_fees'],
    ["McDonald's", '', 'restaurants'],
    ['UBER *TRIP', '', 'transport'],
    ['UBER *EATS', '', 'restaurants'],
    ['UBEREATS', '', 'restaurants'],
    ['Orange SA', 'Abonnement', 'bills'],
    ['Leclerc Odile', 'Loyer de mars', 'housing'],
    ['Odile Leclerc', '', 'other'],
    ['Laurent Trentin', 'jus d’orange', 'other'],
    ['constructor', '', 'other'],
  ])('files %j with the label %j under %s', (name, label, category) => {
    expect(categorize({ name, label })).toBe(category);
  });
});
