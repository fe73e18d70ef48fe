import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { writeModel } from './src/assistant/classifier/build';
import { BUILD_FOLDER, BUILT_MODEL_FILE } from './src/paths';

await rm(BUILD_FOLDER, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/cli.ts'],
  outdir: BUILD_FOLDER,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  packages: 'external',
  // The contract is TypeScript source, so it is compiled in; npm packages stay in node_modules.
  alias: { '@galet/contract': '../contract/src' },
});
await writeModel(BUILT_MODEL_FILE);
