import { string, type StringSchema } from 'yup';
import { parseAmount } from '@galet/contract/amounts';
import { formatEuros } from '@galet/contract/format';
import type { Language } from '@galet/contract/language';
import { isPersonName, tidyLine } from '@galet/contract/names';
import { TERMS } from '@galet/contract/terms';
import { i18n } from '../i18n';
import { parseDay } from './days';

type TextRule = StringSchema<string>;

interface AmountBounds {
  minCents?: number;
  maxCents?: number;
  decimals?: number;
  optional?: boolean;
}

function language(): Language {
  return i18n.language as Language;
}

/** A rule from a function that names the problem, in the language of the moment. */
export function textRule(
  problemOf: (typed: string) => string | false | undefined,
): TextRule {
  return string()
    .defined()
    .test((typed, { createError }) => {
      const problem = problemOf(typed);
      return problem ? createError({ message: () => problem }) : true;
    });
}

function emptiness(typed: string): string | false {
  return tidyLine(typed) === '' && i18n.t('validation.required');
}

function excess(typed: string, max: number): string | false {
  return tidyLine(typed).length > max && i18n.t('validation.tooLong', { max });
}

export function requiredText(maxLength = Infinity): TextRule {
  return textRule(typed => emptiness(typed) || excess(typed, maxLength));
}

export function optionalText(maxLength: number): TextRule {
  return textRule(typed => excess(typed, maxLength));
}

export function personName(): TextRule {
  return textRule(
    typed =>
      emptiness(typed) ||
      excess(typed, TERMS.nameMaxLength) ||
      (!isPersonName(typed) && i18n.t('validation.name')),
  );
}

export function typedDay(): TextRule {
  return textRule(
    typed => emptiness(typed) || (!parseDay(typed) && i18n.t('validation.day')),
  );
}

export function digits(length: number = TERMS.smsCodeDigits): TextRule {
  return textRule(
    typed => typed.length !== length && i18n.t('validation.digits', { length }),
  );
}

export function typedAmount(bounds: AmountBounds = {}): TextRule {
  const { minCents = 1, maxCents = Infinity, decimals, optional } = bounds;
  return textRule(typed => {
    const reading = parseAmount(typed, language(), decimals);
    if (!reading.ok) {
      const isLeftOut = optional && reading.problem === 'empty';
      return !isLeftOut && i18n.t(`validation.amount.${reading.problem}`);
    }
    if (reading.minorUnits < minCents) {
      const amount = formatEuros(minCents, language());
      return minCents === 1
        ? i18n.t('validation.amount.zero')
        : i18n.t('validation.amount.min', { amount });
    }
    return (
      reading.minorUnits > maxCents &&
      i18n.t('validation.amount.max', {
        amount: formatEuros(maxCents, language()),
      })
    );
  });
}

/** The minor units of a text that `typedAmount` accepts; 0 for any other. */
export function centsOf(typed: string, decimals?: number): number {
  const reading = parseAmount(typed, language(), decimals);
  return reading.ok ? reading.minorUnits : 0;
}

export const RESIDENCE_RULES = {
  street: requiredText(140),
  postalCode: requiredText(16),
  city: requiredText(70),
  country: requiredText(),
};
