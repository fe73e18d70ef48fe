import { spawnSync } from 'node:child_process';

const names = process.argv.slice(2).join('|');
const { status } = spawnSync(
  'playwright',
  [
    'test',
    '-c',
    'test/screenshots',
    'screens.spec',
    '-g',
    ` \\w*(${names})\\w*$`,
  ],
  { stdio: 'inherit' },
);
process.exit(status ?? 1);
