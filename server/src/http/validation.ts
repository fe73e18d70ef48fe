import type { z } from 'zod';
import { LOCALES } from '@galet/contract/language';
import { LIMITS } from '../limits';
import { inEach, type Words } from '../text/words';
import { refuseRequest } from './refusals';

function isAboutEuros({ path }: z.core.$ZodIssue): boolean {
  return String(path.at(-1)).endsWith('Cents');
}

function causeOf(issue: z.core.$ZodIssue): Words {
  const isEuros = isAboutEuros(issue);
  const figure = (value: number | bigint): Words =>
    inEach((say, language) =>
      isEuros
        ? say.euros(Number(value))
        : value.toLocaleString(LOCALES[language]),
    );

  if (issue.code === 'too_big') {
    const most = figure(issue.maximum);
    return issue.origin === 'string'
      ? {
          en: `This text is too long: ${most.en} characters at most.`,
          fr: `Ce texte est trop long : ${most.fr} caractères au plus.`,
        }
      : {
          en: `This is too much: ${most.en} at most.`,
          fr: `C’est trop : ${most.fr} au plus.`,
        };
  }
  if (issue.code === 'too_small' && issue.origin === 'number') {
    const least = figure(issue.minimum);
    return {
      en: `This is too little: ${least.en} at least.`,
      fr: `C’est trop peu : ${least.fr} au moins.`,
    };
  }
  if (issue.code === 'invalid_format' && issue.format === 'date') {
    return {
      en: 'This is not a date. Write it as YYYY-MM-DD.',
      fr: 'Cette date n’existe pas. Écrivez-la AAAA-MM-JJ.',
    };
  }
  if (issue.code === 'invalid_value') {
    const values = issue.values.join(', ');
    return {
      en: `Choose one of: ${values}.`,
      fr: `Choisissez parmi : ${values}.`,
    };
  }
  return isEuros
    ? {
        en: 'The amount must be a whole number of cents.',
        fr: 'Le montant doit être un nombre entier de centimes.',
      }
    : {
        en: 'This field is missing or not valid.',
        fr: 'Ce champ est absent ou incorrect.',
      };
}

export function validated<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  const issue = result.error?.issues[0];
  if (issue) {
    const isOutOfRange = isAboutEuros(issue) && issue.code.startsWith('too_');
    throw refuseRequest(
      isOutOfRange ? 'amount_out_of_range' : 'invalid_request',
      causeOf(issue),
      issue.path.join('.') || undefined,
    );
  }
  return result.data as z.output<Schema>;
}

function isDeeperThan(levels: number, value: unknown): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    (levels === 0 ||
      Object.values(value).some(child => isDeeperThan(levels - 1, child)))
  );
}

export function parseJson(text: string): unknown {
  let value: unknown;
  try {
    value = JSON.parse(text || '{}');
  } catch {
    throw refuseRequest('unreadable_request');
  }
  if (isDeeperThan(LIMITS.bodyDepth, value)) {
    throw refuseRequest('too_deep');
  }
  return value;
}
