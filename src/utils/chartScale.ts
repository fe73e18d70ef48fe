interface ChartScale {
  /** Round amounts that take in zero and every value, lowest first. */
  ticks: number[];
  yOf(cents: number): number;
}

const STEPS = 3;
const SMALLEST_SPAN_CENTS = 100_00;

export function chartScale(
  values: readonly number[],
  top: number,
  bottom: number,
): ChartScale {
  const lowest = Math.min(0, ...values);
  const highest = Math.max(0, lowest + SMALLEST_SPAN_CENTS, ...values);
  const roughStep = (highest - lowest) / STEPS;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step =
    magnitude *
    ([1, 2, 5].find(factor => factor * magnitude >= roughStep) ?? 10);
  const first = Math.floor(lowest / step);
  const count = Math.ceil(highest / step) - first;
  return {
    ticks: Array.from(
      { length: count + 1 },
      (_, index) => (first + index) * step,
    ),
    yOf: cents => bottom - ((cents / step - first) / count) * (bottom - top),
  };
}
