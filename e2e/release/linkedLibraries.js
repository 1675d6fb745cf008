import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_ROOT } from '../support/expoCli.js';

const AUTOLINKING_PATH = createRequire(import.meta.url).resolve('expo/bin/autolinking');

async function runAutolinking(command) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [AUTOLINKING_PATH, command, '--platform', 'android', '--json'],
    { cwd: PROJECT_ROOT },
  );
  return JSON.parse(stdout);
}

/** Resolves to the Android manifests of the Expo modules and React Native libraries in the app. */
export async function listLibraryManifestPaths() {
  const { modules } = await runAutolinking('resolve');
  const { dependencies } = await runAutolinking('react-native-config');
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}
