import type { ExpectedMovement } from '@galet/contract/api';
import { describe, expect, it } from 'vitest';
import {
  EMPLOYER,
  every,
  forecastOf,
  LANDLORD,
  monthly,
  once,
  STREAMING,
  SUPERMARKET,
  TELECOM,
  times,
  TODAY,
} from './histories';

// Paid on the 28th, or the Friday before. 28 March 2027 is a Sunday.
const salary = [
  '2026-10-28',
  '2026-11-27',
  '2026-12-28',
  '2027-01-28',
  '2027-02-26',
].map(day => once(EMPLOYER, day, 2000_00));
const rent = monthly(LANDLORD, '2027-03-03', times(5, 700_00));
const streaming = monthly(STREAMING, '2027-02-15', times(4, 15_00));
const tenEurosADay = every(1, SUPERMARKET, TODAY, times(140, 10_00));

describe('the month ahead', () => {
  it('says what is left until payday and where the balance is heading', () => {
    const { outlook, expected, subscriptions } = forecastOf([
      ...salary,
      ...rent,
      ...streaming,
      ...tenEurosADay,
    ]);
    expect(expected).toMatchObject([
      { day: '2027-03-15', amountCents: -15_00, source: 'subscription' },
      { day: '2027-03-26', amountCents: 2000_00, source: 'salary' },
      { day: '2027-04-03', amountCents: -700_00, source: 'rent' },
    ]);
    expect(subscriptions).toMatchObject([{ name: STREAMING.name }]);
    expect(outlook).toMatchObject({
      payday: '2027-03-26',
      leftToSpendCents: 985_00,
      perDayCents: 61_56,
      monthEndBalanceCents: 985_00 + 2000_00 - 21 * 10_00,
    });
    expect(outlook?.line).toHaveLength(31);
    expect(outlook?.line[0]).toEqual({ day: TODAY, balanceCents: 1000_00 });
  });

  it('runs to the end of the month without a salary, and allows nothing a day when short', () => {
    expect(
      forecastOf(streaming, { availableCents: 5_00 }).outlook,
    ).toMatchObject({ payday: null, leftToSpendCents: -10_00, perDayCents: 0 });
  });

  it('looks to next month once the salary is in, even beyond the line', () => {
    const history = [...salary, once(EMPLOYER, '2027-03-26', 2000_00)];
    const forecast = forecastOf(history, { today: '2027-03-26' });
    expect(forecast.outlook?.payday).toBe('2027-04-27');
    expect(forecast.expected).toMatchObject([{ day: '2027-04-27' }]);
  });

  it('counts on neither a bonus nor an expense claim', () => {
    const history = [
      ...monthly(
        EMPLOYER,
        '2027-02-25',
        [1990_00, 2010_00, 1980_00, 2000_00, 3100_00],
      ),
      once(EMPLOYER, '2027-03-04', 84_50),
    ];
    expect(forecastOf(history).expected).toMatchObject([
      { day: '2027-03-25', amountCents: 2000_00 },
    ]);
  });

  it('does not expect a large purchase to come again', () => {
    const sofa = once({ ...SUPERMARKET, name: 'Ikea' }, '2027-02-20', 1800_00);
    const { outlook } = forecastOf([...tenEurosADay, sofa]);
    expect(outlook?.monthEndBalanceCents).toBeGreaterThan(780_00);
  });

  it('takes refunds off everyday spending', () => {
    const refunds = every(
      1,
      { ...SUPERMARKET, kind: 'refund' },
      TODAY,
      times(140, 4_00),
    );
    const { outlook } = forecastOf([...tenEurosADay, ...refunds]);
    expect(outlook?.monthEndBalanceCents).toBe(1000_00 - 21 * 6_00);
  });

  it.each([
    ['no history', []],
    ['three weeks of it', tenEurosADay.slice(-21)],
    ['a single old movement', salary.slice(0, 1)],
  ])('gives no outlook with %s', (_, history) => {
    expect(forecastOf(history).outlook).toBeNull();
  });
});

describe('movements known ahead', () => {
  const rentOrder: ExpectedMovement = {
    day: '2027-04-01',
    name: LANDLORD.name,
    amountCents: -700_00,
    source: 'transfer',
  };

  it('lists them even without history', () => {
    expect(forecastOf([], { known: [rentOrder] }).expected).toEqual([
      rentOrder,
    ]);
  });

  it('counts rent once when it has just been scheduled', () => {
    expect(forecastOf(rent, { known: [rentOrder] }).expected).toEqual([
      rentOrder,
    ]);
  });

  it('keeps the rent beside another transfer to the landlord', () => {
    const known = [{ ...rentOrder, amountCents: -45_00 }];
    expect(forecastOf(rent, { known }).expected).toMatchObject([
      { amountCents: -45_00 },
      { amountCents: -700_00 },
    ]);
  });

  it('does not bring back a cancelled standing order', () => {
    const runs = rent.map(run => ({ ...run, planned: true }));
    expect(forecastOf(runs)).toMatchObject({
      expected: [],
      outlook: { monthEndBalanceCents: 1000_00 },
    });
  });

  it('lets an announced debit replace only its own contract', () => {
    const history = [
      ...monthly(TELECOM, '2027-02-12', times(5, 19_99)),
      ...monthly(TELECOM, '2027-02-16', times(5, 42_00)),
    ];
    const announced: ExpectedMovement = {
      day: '2027-03-15',
      name: 'ORANGE FRANCE SA',
      amountCents: -44_50,
      source: 'direct_debit',
    };
    const forecast = forecastOf(history, { known: [announced] });
    expect(forecast.expected).toMatchObject([
      { day: '2027-03-12', amountCents: -19_99 },
      announced,
    ]);
    expect(forecast.subscriptions[0]?.nextOn).toBe(announced.day);
  });
});
