import fc from 'fast-check';
import { composeIBAN } from 'ibantools';
import { expect, test } from 'vitest';
import { parseIban } from '@galet/contract/iban';
import { isPersonName, tidyLine } from '@galet/contract/names';
import { newIban } from '@galet/server/ledger/ibans';

const iban = newIban({ bankCode: '19999' });
const grouped = (separator: string) => iban.match(/.{1,4}/g)!.join(separator);

test.each([
  ['lower case', iban.toLowerCase()],
  ['spaces', ` ${grouped(' ')}\n`],
  ['no-break spaces', grouped('\u00a0')],
  ['dashes', grouped('–')],
  ['a label', `IBAN : ${grouped(' ')}`],
  ['direction marks from a paste', `\u202a${iban}\u202c`],
])('an IBAN with %s is read', (_, typed) => {
  expect(parseIban(typed)).toEqual({ ok: true, iban });
});

test('one wrong digit is always caught', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 26 }),
      fc.integer({ min: 1, max: 9 }),
      (at, shift) => {
        const wrong =
          iban.slice(0, at) +
          ((Number(iban[at]) + shift) % 10) +
          iban.slice(at + 1);
        expect(parseIban(wrong)).toEqual({
          ok: false,
          problem: 'invalid_iban',
        });
      },
    ),
    { seed: 3 },
  );
});

test('random text is never an IBAN', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      expect(parseIban(`FR${text}`).ok).toBe(false);
    }),
    { seed: 4 },
  );
});

test('the newest SEPA countries are in, and others are told apart from typos', () => {
  expect(
    parseIban(composeIBAN({ countryCode: 'MD', bban: 'GA000000000012345678' })!)
      .ok,
  ).toBe(true);
  expect(
    parseIban(composeIBAN({ countryCode: 'AE', bban: '0120000000012345678' })!),
  ).toEqual({ ok: false, problem: 'outside_sepa' });
});

test.each([
  'Łucja',
  'N’Diaye-Cœur',
  "'t Hooft",
  'O',
  '王',
  'Nguyễn Thị',
  'محمد',
  'अनिल',
  'J. R.',
])('%s is a name', name => {
  expect(isPersonName(name)).toBe(true);
});

test.each(['', '  ', "'", 'R2D2', '<b>', '=SUM(A1)', '😀', 'a'.repeat(71)])(
  '"%s" is not a name',
  name => {
    expect(isPersonName(name)).toBe(false);
  },
);

test('a line loses what could disguise it', () => {
  expect(tidyLine(' Zoe\u0301\u0000\n\u202eDurand ')).toBe('Zoé Durand');
});
