import { describe, expect, test } from '@jest/globals';
import consoleEnglish from '../../console/i18n/en.json';
import consoleFrench from '../../console/i18n/fr.json';
import appEnglish from '../../src/i18n/locales/en.json';
import appFrench from '../../src/i18n/locales/fr.json';

function placeholdersByKey(
  words: object,
  path = '',
): Record<string, Set<string>> {
  return Object.assign(
    {},
    ...Object.entries(words).map(([name, text]) =>
      typeof text === 'string'
        ? { [path + name]: new Set(text.match(/{{.+?}}/g)) }
        : placeholdersByKey(text, `${path}${name}.`),
    ),
  );
}

describe.each([
  ['the app', appEnglish, appFrench],
  ['the console', consoleEnglish, consoleFrench],
])('%s', (_, english, french) => {
  test('has the same keys and placeholders in both languages', () => {
    expect(placeholdersByKey(french)).toEqual(placeholdersByKey(english));
  });

  // Hermes has no Intl.PluralRules, without which i18next puts a French 0 in the plural.
  test('has a form for zero wherever it counts', () => {
    const keys = Object.keys(placeholdersByKey(french));
    const counted = (form: string) =>
      keys.filter(key => key.endsWith(form)).map(key => key.replace(form, ''));
    expect(counted('_zero')).toEqual(counted('_other'));
  });
});
