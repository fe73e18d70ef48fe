import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const BUILDS = join(ROOT, '.cache/preview');
const SOURCES = ['src', 'console', 'contract/src', 'dev/preview', 'dev/client'];
const VITE_BUILD = ['vite', 'build', 'dev/preview', '--configLoader', 'runner'];
const PAGES = { '/': 'index.html', '/console': 'console/index.html' };

function sourceFiles(): string[] {
  return SOURCES.map(folder => join(ROOT, folder))
    .filter(existsSync)
    .flatMap(folder =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' }).map(file =>
        join(folder, file),
      ),
    );
}

function fingerprint(): string {
  const stamps = [...sourceFiles(), join(ROOT, 'package-lock.json')].map(
    file => `${file} ${statSync(file).mtimeMs}`,
  );
  return createHash('sha256').update(stamps.join()).digest('hex').slice(0, 12);
}

/** Builds aside, then renames, so that several servers can share the folder. */
async function build(version: string): Promise<void> {
  const aside = `${BUILDS}-${process.pid}-${version}`;
  const where = ['--base', `/preview/${version}/`, '--outDir', aside];
  await promisify(execFile)('npx', [...VITE_BUILD, ...where], {
    cwd: ROOT,
    env: { ...process.env, NODE_ENV: 'production' },
  });
  // This fails only when another server has just put the same build there.
  await rename(aside, join(BUILDS, version)).catch(() =>
    rm(aside, { recursive: true }),
  );
  for (const old of readdirSync(BUILDS).filter(name => name !== version)) {
    await rm(join(BUILDS, old), { recursive: true, force: true });
  }
}

/** Vite runs one build of a project at a time, and another server's may be this very one. */
async function waitIfBusy(error: Error): Promise<void> {
  if (!error.message.includes('another Vite build')) {
    throw error;
  }
  await sleep(1000);
}

let turn: Promise<unknown> = Promise.resolve();

/** The folder that holds a build of the sources as they are now. */
export function currentPreview(): Promise<string> {
  const folder = turn.then(async () => {
    const version = fingerprint();
    mkdirSync(BUILDS, { recursive: true });
    while (!existsSync(join(BUILDS, version))) {
      await build(version).catch(waitIfBusy);
    }
    return join(BUILDS, version);
  });
  turn = folder.catch(() => undefined);
  return folder;
}

/** Serves the phone at / and the console at /console. A reload picks up any edit. */
export async function servePreview(app: FastifyInstance): Promise<void> {
  mkdirSync(BUILDS, { recursive: true });
  await app.register(async preview => {
    preview.addHook('onSend', async (_, reply) => {
      // The API's policy forbids the styles that react-native-web injects.
      reply.removeHeader('content-security-policy');
      reply.raw.removeHeader('content-security-policy');
    });
    await preview.register(fastifyStatic, {
      root: BUILDS,
      prefix: '/preview/',
      decorateReply: false,
      immutable: true,
      maxAge: '1y',
    });
    for (const [url, page] of Object.entries(PAGES)) {
      preview.get(url, { schema: { hide: true } }, async (_, reply) =>
        reply
          .type('text/html')
          .send(await readFile(join(await currentPreview(), page))),
      );
    }
  });
}
