import { execFile } from 'node:child_process';
import { mkdir, readFile, stat } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { promisify } from 'node:util';

export type Platform = 'ios' | 'android';

export interface Release {
  platform: Platform;
  bundle: string;
  /** Paths from the project's root, in the order in which Metro met them. */
  sources: string[];
}

export const OUTPUT = '.cache/phones';

/** The .invalid domain never resolves. */
const BUILD_SETTINGS = {
  GALET_SERVER_URL: 'https://bank.invalid',
  GALET_PASSKEY_DOMAIN: 'bank.invalid',
};

const COMPILERS: Record<string, string> = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
};

export async function run(command: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(command, args, {
    env: { ...process.env, ...BUILD_SETTINGS },
  }).catch((failure: Error & { stdout: string; stderr: string }) => {
    throw new Error(failure.stdout + failure.stderr || failure.message);
  });
  return stdout;
}

/** Bundles as Gradle and Xcode do for a release. */
export async function bundleRelease(platform: Platform): Promise<Release> {
  await mkdir(OUTPUT, { recursive: true });
  const bundle = join(OUTPUT, `${platform}.js`);
  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    '--minify': 'true',
    '--bundle-output': bundle,
    '--sourcemap-output': `${bundle}.map`,
  };
  await run('react-native', ['bundle', ...Object.entries(options).flat()]);
  const map: { sources: string[] } = JSON.parse(
    await readFile(`${bundle}.map`, 'utf8'),
  );
  const sources = map.sources
    .filter(path => path.includes(sep))
    .map(path => relative('.', path));
  return { platform, bundle, sources };
}

/** The bytecode's size, or null on a system for which Hermes ships no compiler. */
export async function compile({ bundle }: Release): Promise<number | null> {
  const compiler = COMPILERS[`${process.platform} ${process.arch}`];
  if (!compiler) return null;
  const bytecode = `${bundle}.hbc`;
  const flags = ['-w', '-O', '-emit-binary', '-output-source-map'];
  await run(`node_modules/hermes-compiler/hermesc/${compiler}`, [
    ...flags,
    '-out',
    bytecode,
    bundle,
  ]);
  return (await stat(bytecode)).size;
}
