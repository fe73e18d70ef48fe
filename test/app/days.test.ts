import { expect, test } from '@jest/globals';
import { monthsBetween, parseDay } from '../../src/utils/days';
import { createFormat } from '../../src/utils/format';

test.each([
  '01/02/1990',
  '1/2/1990',
  '1.02.1990',
  ' 01 - 2 - 1990 ',
  '01021990',
  '1990-02-01',
  '1 février 1990',
  '1er février 1990',
  '1 févr. 1990',
  '1st February 1990',
  '1 feb 1990',
  '０１／０２／１９９０',
])('reads "%s" as 1 February 1990', typed => {
  expect(parseDay(typed)).toBe('1990-02-01');
});

test.each([
  '',
  '30/02/1990',
  '02/13/1990',
  '01/02/90',
  '1021990',
  '01/02/0990',
  'soon',
])('does not guess a day from "%s"', typed => {
  expect(parseDay(typed)).toBeNull();
});

test('lists months across a new year, newest first', () => {
  expect(monthsBetween('2026-11', '2027-01')).toEqual([
    '2027-01',
    '2026-12',
    '2026-11',
  ]);
});

test('writes days in each language, and instants in Paris', () => {
  expect(createFormat('fr').day('2027-03-01')).toBe('1er mars 2027');
  expect(createFormat('fr').day('2027-03-02', 'numeric')).toBe('02/03/2027');
  expect(createFormat('en').day('2027-03-01', 'weekday')).toBe(
    'Monday 1 March',
  );
  expect(createFormat('en').time('2027-07-31T22:30:00Z')).toBe('00:30');
});
