import { fileURLToPath } from 'node:url';

// This file and the compiled server both sit one folder below server/.
function inServer(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}

export const MIGRATIONS_FOLDER = inServer('migrations');
export const BUILD_FOLDER = inServer('dist');
export const BUILT_CONSOLE_FOLDER = inServer('dist/console');
export const BUILT_MODEL_FILE = inServer('dist/assistant.model');
