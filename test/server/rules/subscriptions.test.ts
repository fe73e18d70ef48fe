import { describe, expect, it } from 'vitest';
import {
  every,
  forecastOf,
  monthly,
  once,
  STREAMING,
  SUPERMARKET,
  TELECOM,
  times,
} from './histories';

describe('subscriptions', () => {
  it('finds one through drifting days, a missed month and changing references', () => {
    const history = [
      '2026-10-14',
      '2026-11-16',
      '2027-01-15',
      '2027-02-15',
    ].map((day, n) =>
      once({ ...STREAMING, name: `Spotify P${n}X7K` }, day, 11_99),
    );
    expect(forecastOf(history).subscriptions).toEqual([
      {
        name: 'Spotify',
        category: 'subscriptions',
        cadence: 'monthly',
        amountCents: 11_99,
        yearlyCents: 143_88,
        nextOn: '2027-03-15',
        previousAmountCents: null,
      },
    ]);
  });

  it('keeps a number that is part of the name', () => {
    const history = monthly(
      { ...STREAMING, name: 'Microsoft 365' },
      '2027-03-01',
      times(3, 10_00),
    );
    expect(forecastOf(history).subscriptions).toMatchObject([
      { name: 'Microsoft 365' },
    ]);
  });

  it.each([
    [7, 6, 'weekly', 520_00, '2027-03-15'],
    [28, 6, 'monthly', 130_00, '2027-04-05'],
    [91, 3, 'quarterly', 40_00, '2027-06-07'],
    [365, 2, 'yearly', 10_00, '2028-03-08'],
  ])(
    'costs a payment made every %i days',
    (days, count, cadence, yearlyCents, nextOn) => {
      const history = every(days, STREAMING, '2027-03-08', times(count, 10_00));
      expect(forecastOf(history).subscriptions).toMatchObject([
        { cadence, yearlyCents, nextOn },
      ]);
    },
  );

  it('tells two at one merchant apart, past a purchase and a price rise', () => {
    const history = [
      ...monthly(STREAMING, '2027-03-03', times(5, 2_99)),
      ...monthly(STREAMING, '2027-03-05', [...times(4, 10_99), 11_99]),
      once(STREAMING, '2027-01-20', 5_49),
    ];
    expect(forecastOf(history).subscriptions).toMatchObject([
      { amountCents: 11_99, previousAmountCents: 10_99, nextOn: '2027-04-05' },
      { amountCents: 2_99, previousAmountCents: null, nextOn: '2027-04-03' },
    ]);
  });

  it('tells two at the same price apart by their day', () => {
    const history = ['2027-03-02', '2027-02-18'].flatMap(last =>
      monthly(STREAMING, last, times(5, 9_99)),
    );
    expect(forecastOf(history).expected.map(({ day }) => day)).toEqual([
      '2027-03-18',
      '2027-04-02',
    ]);
  });

  it.each([
    ['a price cut', [15_00, 15_00, 15_00, 12_00]],
    ['an old rise', [12_00, 12_00, ...times(5, 15_00)]],
    ['a bill that always varies', [31_20, 28_75, 30_10, 34_60]],
  ])('does not flag %s', (_, amounts) => {
    expect(
      forecastOf(monthly(TELECOM, '2027-03-03', amounts)).subscriptions,
    ).toMatchObject([{ previousAmountCents: null }]);
  });

  it('waits for one that is late, then drops it', () => {
    const history = monthly(STREAMING, '2027-02-07', times(5, 9_99));
    expect(forecastOf(history).subscriptions).toMatchObject([
      { nextOn: '2027-03-11' },
    ]);
    expect(forecastOf(history, { today: '2027-03-20' }).subscriptions).toEqual(
      [],
    );
  });

  it('does not take the Saturday shop for one', () => {
    const baskets = times(30, 80_00).map(
      (cents, n) => cents + ((n * 137) % 900),
    );
    const forecast = forecastOf(every(7, SUPERMARKET, '2027-03-06', baskets));
    expect(forecast).toMatchObject({ subscriptions: [], expected: [] });
  });
});
