/** Divides and rounds once, half up on the absolute value. */
export function divideRounded(dividend: bigint, divisor: bigint): number {
  const magnitude = dividend < 0n ? -dividend : dividend;
  const rounded = (magnitude * 2n + divisor) / (divisor * 2n);
  const result = Number(dividend < 0n ? -rounded : rounded);
  if (!Number.isSafeInteger(result)) {
    throw new RangeError(`${result} is too large for an amount`);
  }
  return result;
}

/** `cents × part / whole`, exact at any size. */
export function shareOf(cents: number, part: number, whole: number): number {
  return divideRounded(BigInt(cents) * BigInt(part), BigInt(whole));
}

export function basisPointsOf(cents: number, bps: number): number {
  return shareOf(cents, bps, 10_000);
}

export function sumOf<Item>(
  items: readonly Item[],
  centsOf: (item: Item) => number,
): number {
  return items.reduce((total, item) => total + centsOf(item), 0);
}
