import { expect, test } from '@jest/globals';
import { chartScale } from '../../src/utils/chartScale';

test.each([
  { values: [0, 0], ticks: [0, 50_00, 100_00] },
  { values: [2450_10, 1900_00], ticks: [0, 1000_00, 2000_00, 3000_00] },
  { values: [-30_00, 480_00], ticks: [-200_00, 0, 200_00, 400_00, 600_00] },
  { values: [-300_00], ticks: [-300_00, -200_00, -100_00, 0] },
])('a chart of $values spans round amounts and zero', ({ values, ticks }) => {
  const scale = chartScale(values, 10, 110);
  expect(scale.ticks).toEqual(ticks);
  expect([ticks[0]!, ticks.at(-1)!].map(scale.yOf)).toEqual([110, 10]);
});
