import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/mobile';
import { refuse } from './refusals';

/** A mobile number as people type it, in international form. Without a calling code it is `country`'s. */
export function readPhone(typed: string, country = 'FR'): string {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const number = [typed, typed.replace(/^00/, '+')]
    .map(text => parsePhoneNumberFromString(text, { defaultCountry }))
    .find(candidate => candidate?.isValid());
  if (!number) {
    throw refuse('invalid_phone');
  }
  return number.number;
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
