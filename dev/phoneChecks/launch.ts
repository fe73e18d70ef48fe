import { ok } from 'node:assert';
import { readFile } from 'node:fs/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createContext, runInContext } from 'node:vm';
import words from '../../src/i18n/locales/en.json';
import { createMockPhone } from './mockPhone';
import type { Release } from './release';

const MAX_TURNS = 200;

const REDUCE_TO_HERMES = `
  const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;
  Intl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales };`;

const LAUNCH = `RN$AppRegistry.runApplication('Galet', { rootTag: 1, initialProps: {}, fabric: true })`;

/** Runs the minified bundle with no browser or Node global, which no other test does. */
export async function checkLaunch({
  bundle,
  platform,
}: Release): Promise<void> {
  const phone = createMockPhone(platform);
  const context = createContext(phone.globals);
  runInContext(REDUCE_TO_HERMES, context);
  runInContext(await readFile(bundle, 'utf8'), context, {
    filename: bundle,
    displayErrors: false,
  });
  ok(phone.errors.length === 0, phone.errors.join('\n'));

  runInContext(LAUNCH, context);
  for (let turn = 0; turn < MAX_TURNS; turn++) {
    phone.runTasks();
    await nextTurn();
  }
  ok(phone.errors.length === 0, phone.errors.join('\n'));
  ok(
    phone.texts().includes(words.welcome.open),
    `The screen shows: ${phone.texts().join(' | ') || 'nothing'}`,
  );
}
