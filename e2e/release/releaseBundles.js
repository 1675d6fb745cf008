import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_ROOT, reserveOutputDirectory, runExpo } from '../support/expoCli.js';

export const LICENCES_PATH = path.join(PROJECT_ROOT, 'src/screens/Licences/licences.json');
export const PLATFORMS = ['android', 'ios'];
export const CONTENT_URL = 'https://content.verbena.invalid';
export const OUTPUT_DIRECTORY = reserveOutputDirectory('release');

export const readOutput = (fileName) => readFile(path.join(OUTPUT_DIRECTORY, fileName), 'utf8');

// Without bytecode, because the Hermes compiler is not built for every host.
export function exportBundles(contentUrl) {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  return runExpo(
    [
      'export',
      ...platformArguments,
      '--no-bytecode',
      '--source-maps',
      '--dump-assetmap',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    { environment: { EXPO_PUBLIC_CONTENT_URL: contentUrl } },
  );
}

/** Resolves to the source paths of the exported bundle of `platform`. */
export async function listSources(platform) {
  const { fileMetadata } = JSON.parse(await readOutput('metadata.json'));
  return JSON.parse(await readOutput(`${fileMetadata[platform].bundle}.map`)).sources;
}

/** Resolves to the `{ name, directory }` of each npm package in the exported bundles, by name. */
export async function listBundledPackages() {
  const sources = (await Promise.all(PLATFORMS.map(listSources))).flat();
  const directoriesByName = new Map(
    sources
      .map((source) => source.match(/^\/(.*node_modules\/((?:@[^/]+\/)?[^/]+))\//))
      .filter(Boolean)
      .map(([, directory, name]) => [name, directory]),
  );
  return [...directoriesByName.keys()]
    .sort()
    .map((name) => ({ name, directory: directoriesByName.get(name) }));
}
