/** What Hermes and React Native add to the language. */
const PHONE_GLOBALS = `AbortController AbortSignal Blob FileReader FormData Intl
  TextEncoder URL URLSearchParams atob btoa cancelAnimationFrame clearInterval
  clearTimeout performance queueMicrotask requestAnimationFrame setInterval
  setTimeout XMLHttpRequest`.split(/\s+/);

module.exports = {
  parser: '@typescript-eslint/parser',
  parserOptions: { sourceType: 'module' },
  env: { es2022: true },
  globals: Object.fromEntries(PHONE_GLOBALS.map(name => [name, 'readonly'])),
  rules: {
    'no-undef': 'error',
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]',
        message: 'Hermes lacks this part of Intl.',
      },
      {
        selector: 'MemberExpression[property.name=/^format(ToParts|Range)/]',
        message: 'Hermes lacks this Intl method on at least one platform.',
      },
      {
        selector:
          'Property[key.name=/^(compactDisplay|notation|signDisplay)$/]',
        message: 'Hermes ignores this Intl option on at least one platform.',
      },
    ],
  },
  // Babel replaces the build settings.
  overrides: [{ files: 'index.js', globals: { process: 'readonly' } }],
};
