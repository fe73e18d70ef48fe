import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { serialize } from 'node:v8';
import { LANGUAGES } from '@galet/contract/language';
import { TOPICS } from '../topics';
import { loadClassifier, type Classifier } from './classifier';
import type { Synonyms } from './features';
import { train, type Example } from './train';

const ASSISTANT = join(import.meta.dirname, '..');
const CACHE = join(ASSISTANT, '../../../.cache/assistant');
const TRAINING_CODE = [
  'text.ts',
  'classifier/classifier.ts',
  'classifier/features.ts',
  'classifier/train.ts',
];

async function linesOf(file: string): Promise<string[]> {
  const content = await readFile(join(ASSISTANT, file), 'utf8');
  return content.split(/\r?\n/).filter(Boolean);
}

async function readExamples(): Promise<Example[]> {
  const files = LANGUAGES.flatMap(language =>
    TOPICS.map(async topic => {
      const lines = await linesOf(`examples/${language}/${topic}.txt`);
      return lines.map(text => ({ topic, text }));
    }),
  );
  return (await Promise.all(files)).flat();
}

async function readSynonyms(): Promise<Synonyms> {
  const lines = await linesOf('examples/synonyms.txt');
  return Object.fromEntries(lines.map(line => line.split(': ')));
}

/** Trains on the examples. The file appears whole, so several processes may race to write it. */
export async function writeModel(path: string): Promise<void> {
  const model = train(await readExamples(), await readSynonyms());
  const unfinished = `${path}.${randomUUID()}`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(unfinished, serialize(model));
  await rename(unfinished, path);
}

/** Trains only when the examples or the training code have changed. */
export async function cachedClassifier(): Promise<Classifier> {
  const inputs = await Promise.all([
    readExamples(),
    readSynonyms(),
    ...TRAINING_CODE.map(linesOf),
  ]);
  const hash = createHash('sha256').update(JSON.stringify(inputs));
  const path = join(CACHE, `${hash.digest('hex').slice(0, 16)}.model`);
  if (!existsSync(path)) {
    await writeModel(path);
  }
  return loadClassifier(path);
}
