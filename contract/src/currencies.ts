// ISO 4217 minor units. Intl's follow cash habits and differ for HUF, IQD and others.
const WITHOUT_DECIMALS = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'.split(
    ' ',
  ),
);
const THREE_DECIMALS = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));
const FOUR_DECIMALS = new Set(['CLF', 'UYW']);

export function decimalsOf(currency: string): number {
  if (WITHOUT_DECIMALS.has(currency)) {
    return 0;
  }
  if (THREE_DECIMALS.has(currency)) {
    return 3;
  }
  return FOUR_DECIMALS.has(currency) ? 4 : 2;
}

/** For display only: arithmetic stays in minor units. */
export function wholeUnits(minorUnits: number, currency: string): number {
  return minorUnits / 10 ** decimalsOf(currency);
}
