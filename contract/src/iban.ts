import { isSEPACountry, isValidIBAN } from 'ibantools';

export type IbanProblem = 'invalid_iban' | 'outside_sepa';
export type IbanReading =
  { ok: true; iban: string } | { ok: false; problem: IbanProblem };

/** In the SEPA scheme, though ibantools does not list them. */
const RECENT_SEPA_MEMBERS = new Set(['AL', 'MD', 'ME', 'MK', 'RS']);

/** Reads an IBAN in any case, with any spaces or dashes, with or without its "IBAN" label. */
export function parseIban(typed: string): IbanReading {
  const iban = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s.\-\u00ad\u200b-\u2015\u202a-\u202e\u2212]/g, '')
    .replace(/^IBAN:?/, '');
  if (!isValidIBAN(iban)) {
    return { ok: false, problem: 'invalid_iban' };
  }
  const country = iban.slice(0, 2);
  return isSEPACountry(country) || RECENT_SEPA_MEMBERS.has(country)
    ? { ok: true, iban }
    : { ok: false, problem: 'outside_sepa' };
}
