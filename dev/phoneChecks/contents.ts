import { ok } from 'node:assert';
import { compile, run, type Release } from './release';

const BYTECODE_BUDGET = 3_150_000;
const NOT_FOR_PHONES = /^(dev|test|bench|server|console)\/|node_modules\/zod\//;

export function checkSources({ sources }: Release): string {
  const strays = sources.filter(path => NOT_FOR_PHONES.test(path));
  ok(strays.length === 0, `The release holds ${strays.join(', ')}`);
  return `${sources.length} modules`;
}

export function checkPolyfillFirst({ sources }: Release): void {
  const first = sources[sources.indexOf('index.js') + 1];
  ok(
    first?.includes('react-native-get-random-values'),
    `Hermes has no crypto, and index.js loads ${first} before the polyfill`,
  );
}

export async function checkHermesFeatures({
  sources,
}: Release): Promise<string> {
  const ours = sources.filter(path => !/node_modules|\.json$/.test(path));
  const rules = [
    '--no-eslintrc',
    '--no-inline-config',
    '--config',
    'dev/phoneChecks/hermes.eslintrc.cjs',
  ];
  await run('eslint', [...rules, ...ours]);
  return `${ours.length} files`;
}

export async function checkBytecode(release: Release): Promise<string> {
  const bytes = await compile(release);
  if (bytes === null)
    return 'NOT CHECKED, Hermes ships no compiler for this system';
  const size = `${bytes.toLocaleString('en')} of ${BYTECODE_BUDGET.toLocaleString('en')} bytes`;
  ok(bytes < BYTECODE_BUDGET, size);
  return size;
}
