import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseAmount } from '@galet/contract/amounts';
import { formatDecimal, formatMoney } from '@galet/contract/format';
import { LANGUAGES } from '@galet/contract/language';
import { basisPointsOf, shareOf } from '@galet/contract/money';

describe.each(LANGUAGES)('an amount typed in %s', language => {
  test.each([
    ['19,99', 1999],
    ['19.99', 1999],
    ['1 500', 150000],
    ['2\u202f450,10', 245010],
    ['2\u00a0450.1', 245010],
    ['1,234.56', 123456],
    ['1.234,56', 123456],
    ["1'234.50", 123450],
    ['1,234,567', 123456700],
    ['€20', 2000],
    ['12€50', 1250],
    ['12 euros 50', 1250],
    [' 20 EUR ', 2000],
    [',5', 50],
    ['7,', 700],
    ['0', 0],
    ['１２', 1200],
  ])('%s is %i cents', (typed, minorUnits) => {
    expect(parseAmount(typed, language)).toEqual({ ok: true, minorUnits });
  });

  test.each([
    ['', 'empty'],
    ['€', 'empty'],
    ['-5', 'negative'],
    ['abc', 'unreadable'],
    ['1e3', 'unreadable'],
    ['12 34', 'unreadable'],
    ['1,23,45', 'unreadable'],
    ['$20', 'unreadable'],
    ['1.234', 'ambiguous'],
    ['0,125', 'too_many_decimals'],
    ['99999999999', 'too_large'],
  ])('%s is refused as %s', (typed, problem) => {
    expect(parseAmount(typed, language)).toEqual({ ok: false, problem });
  });

  test('whatever the app prints, it reads back', () => {
    fc.assert(
      fc.property(
        fc.nat(2e9),
        fc.constantFrom(...LANGUAGES),
        (minorUnits, printedIn) => {
          expect(
            parseAmount(formatMoney(minorUnits, printedIn), language),
          ).toEqual({ ok: true, minorUnits });
          expect(parseAmount(formatDecimal(minorUnits, ','), language)).toEqual(
            { ok: true, minorUnits },
          );
        },
      ),
      { seed: 1 },
    );
  });

  test('any text gives whole cents or a problem', () => {
    const nearlyAnAmount = fc.string({
      unit: fc.constantFrom(...'0019 ,.€-e\u202f'),
    });
    fc.assert(
      fc.property(
        fc.oneof(nearlyAnAmount, fc.string({ unit: 'binary' })),
        typed => {
          const reading = parseAmount(typed, language);
          expect(
            !reading.ok ||
              (Number.isSafeInteger(reading.minorUnits) &&
                reading.minorUnits >= 0),
          ).toBe(true);
        },
      ),
      { seed: 2, numRuns: 2000 },
    );
  });
});

test('1,234 is a thousand and more in English, and ambiguous in French', () => {
  expect(parseAmount('1,234', 'en')).toEqual({ ok: true, minorUnits: 123400 });
  expect(parseAmount('1,234', 'fr')).toEqual({
    ok: false,
    problem: 'ambiguous',
  });
});

test('currencies with no decimals, or three', () => {
  expect(parseAmount('10,000', 'fr', 0)).toEqual({
    ok: true,
    minorUnits: 10000,
  });
  expect(parseAmount('1,234', 'fr', 3)).toEqual({ ok: true, minorUnits: 1234 });
  expect(formatMoney(10000, 'en', 'JPY')).toMatch(/¥10,000$/);
  expect(formatMoney(1234, 'en', 'KWD')).toMatch(/1\.234$/);
});

test('rounding is half up on the absolute value, and exact for large amounts', () => {
  expect([24, 25, -25, -24].map(cents => basisPointsOf(cents, 200))).toEqual([
    0, 1, -1, 0,
  ]);
  expect(shareOf(99_999_999_999, 99_999_999_998, 99_999_999_999)).toBe(
    99_999_999_998,
  );
});
