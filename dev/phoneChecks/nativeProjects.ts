import { ok } from 'node:assert';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { OUTPUT, run, type Platform, type Release } from './release';

const read = (path: string): string => readFileSync(path, 'utf8');
const unspaced = (code: string): string => code.replace(/\s/g, '');

function readAll(folder: string, ending: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith(ending))
    .map(path => read(join(folder, path)));
}

function captures(text: string, pattern: RegExp): string[] {
  const found = [...text.matchAll(pattern)].map(([, capture = '']) => capture);
  ok(found.length > 0, `Nothing matches ${pattern}`);
  return [...new Set(found)];
}

export async function checkAutolinking({
  platform,
  sources,
}: Release): Promise<string> {
  const linked: Record<string, { platforms: Record<Platform, unknown> }> =
    JSON.parse(await run('react-native', ['config'])).dependencies;
  const native = captures(
    sources.join('\n'),
    /^node_modules\/((?:@[^/]+\/)?[^/]+)/gm,
  ).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(file =>
        file.endsWith('.podspec'),
      ),
  );
  for (const name of native) {
    ok(linked[name]?.platforms[platform], `${name} is bundled but not linked`);
  }
  return `${native.length} libraries`;
}

function checkKotlin(generated: string): void {
  const classes = readAll('android/app/src/main/java', '.kt');
  const ours = readAll(generated, 'Spec.java').filter(spec =>
    spec.includes('NAME = "Galet'),
  );
  ok(ours.length > 0, 'Codegen made none of our Android specs');
  for (const spec of ours) {
    const [name] = captures(spec, /abstract class (\w+)/g);
    const code = classes.find(text => text.includes(`${name}(context)`));
    for (const method of captures(spec, /public abstract \w+ (\w+)\(/g)) {
      ok(
        code?.includes(`override fun ${method}(`),
        `Android lacks ${name}.${method}`,
      );
    }
  }
}

function checkObjectiveC(generated: string): void {
  const classes = readAll('ios/Galet/Modules', '.mm');
  const project = read('ios/Galet.xcodeproj/project.pbxproj');
  const providers = readAll(generated, 'RCTModuleProviders.mm').join();
  const header = readAll(generated, 'GaletSpecs.h').join();
  for (const protocol of captures(header, /@protocol (.+?)@end/gs)) {
    const [name] = captures(protocol, /^(\w+)/g);
    const code = classes.find(text => text.includes(`<${name}JSI>`)) ?? '';
    for (const method of captures(protocol, /^(- [^;]+);/gm)) {
      ok(
        unspaced(code).includes(`${unspaced(method)}{`),
        `iOS lacks ${name} ${method}`,
      );
    }
    const [className] = captures(code, /@implementation (\w+)/g);
    ok(
      providers.includes(`@"${className}"`),
      `codegenConfig lacks ${className}`,
    );
    ok(
      project.includes(`${className}.mm in Sources`),
      `Xcode does not build ${className}`,
    );
  }
}

export async function checkCodegen(): Promise<void> {
  const generated = join(OUTPUT, 'codegen');
  rmSync(generated, { recursive: true, force: true });
  await run('react-native', ['codegen', '--outputPath', generated]);
  checkKotlin(join(generated, 'android'));
  checkObjectiveC(generated);
}

export function checkPermissionTexts(): void {
  const french = read('ios/Galet/fr.lproj/InfoPlist.strings');
  for (const key of captures(
    read('ios/Galet/Info.plist'),
    /(\w+UsageDescription)/g,
  )) {
    ok(french.includes(`"${key}"`), `${key} has no French text`);
  }
}
