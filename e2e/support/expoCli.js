import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const PROJECT_ROOT = fileURLToPath(new URL('../../', import.meta.url));

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Resolves to `{ stdout, stderr }`. EXPO_PUBLIC_ variables come from `environment` alone. */
export function runExpo(commandArguments, { projectDirectory = PROJECT_ROOT, environment } = {}) {
  const inheritedEntries = Object.entries(process.env).filter(
    ([name]) => !name.startsWith('EXPO_PUBLIC_'),
  );
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: {
      ...Object.fromEntries(inheritedEntries),
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      ...environment,
    },
    maxBuffer: Infinity,
  });
}
