import { execFile } from 'node:child_process';
import { rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const PROJECT_ROOT = fileURLToPath(new URL('../../', import.meta.url));

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Returns a path under `projectDirectory`/dist for this process alone, which deletes it on exit. */
export function reserveOutputDirectory(name, projectDirectory = PROJECT_ROOT) {
  const directory = path.join(projectDirectory, 'dist', `${name}-${process.pid}`);
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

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
