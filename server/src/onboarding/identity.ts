import { getCountries, isSupportedCountry } from 'libphonenumber-js/mobile';
import type { CountryName, Identity } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import { isPersonName } from '@galet/contract/names';
import { TERMS } from '@galet/contract/terms';
import { readPhone } from '../sms/phoneNumbers';
import { addMonths } from '../time/days';
import { refuse } from './refusals';

function countriesIn(language: Language): CountryName[] {
  const names = new Intl.DisplayNames(language, { type: 'region' });
  return getCountries()
    .map(code => ({ code, name: names.of(code) ?? code }))
    .sort((one, other) => one.name.localeCompare(other.name, language));
}

export const COUNTRIES: Record<Language, CountryName[]> = {
  en: countriesIn('en'),
  fr: countriesIn('fr'),
};

export function requireCountry(code: string, field: string): void {
  if (!isSupportedCountry(code)) {
    throw refuse('invalid_country', field);
  }
}

/** Gives the identity as it is stored, with its phone in international form. */
export function readIdentity(typed: Identity, today: string): Identity {
  for (const field of ['firstName', 'lastName'] as const) {
    if (!isPersonName(typed[field])) {
      throw refuse('invalid_name', field);
    }
  }
  if (typed.birthDate > addMonths(today, -12 * TERMS.minimumAge)) {
    throw refuse('too_young');
  }
  requireCountry(typed.nationality, 'nationality');
  requireCountry(typed.residence.country, 'residence.country');
  return { ...typed, phone: readPhone(typed.phone, typed.residence.country) };
}
