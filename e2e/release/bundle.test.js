import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';

import {
  CONTENT_URL,
  exportBundles,
  LICENCES_PATH,
  listBundledPackages,
  listSources,
  OUTPUT_DIRECTORY,
  PLATFORMS,
  readOutput,
} from './releaseBundles.js';

await exportBundles(CONTENT_URL);
const { fileMetadata } = JSON.parse(await readOutput('metadata.json'));
const assetsByHash = JSON.parse(await readOutput('assetmap.json'));

for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];

  describe(`${platform} release bundle`, () => {
    test('holds no project file outside index.js, app.json, src/ and assets/', async () => {
      const sources = await listSources(platform);
      const projectSources = sources.filter((source) => /^\/(?!node_modules\/)/.test(source));

      assert.ok(projectSources.includes('/src/App.js'));
      assert.deepEqual(
        projectSources.filter(
          (source) =>
            !/^\/(index\.js|app\.json|src\/.*|assets\/.*)$/.test(source) ||
            source.endsWith('.test.js'),
        ),
        [],
      );
    });

    test('holds four Montserrat weights and one icon font', () => {
      const fontNames = assets
        .filter(({ ext }) => ['ttf', 'otf'].includes(ext))
        .map((asset) => assetsByHash[path.basename(asset.path)].name);

      assert.deepEqual(fontNames.sort(), [
        'MaterialCommunityIcons',
        'Montserrat_500Medium',
        'Montserrat_600SemiBold',
        'Montserrat_700Bold',
        'Montserrat_800ExtraBold',
      ]);
    });

    test('holds the value of EXPO_PUBLIC_CONTENT_URL', async (context) => {
      assert.ok((await readOutput(bundle)).includes(CONTENT_URL));
      const { size } = await stat(path.join(OUTPUT_DIRECTORY, bundle));
      context.diagnostic(`${platform} bundle: ${size} bytes of JavaScript`);
    });
  });
}

test('the app lists the licence of every bundled package; `npm run licences` updates it', async () => {
  const { entries } = JSON.parse(await readFile(LICENCES_PATH, 'utf8'));

  const unlistedPackages = (await listBundledPackages()).filter(
    ({ name }) => !entries.some((entry) => entry.name === name),
  );

  assert.deepEqual(unlistedPackages, []);
});

describe('a release bundle is refused', () => {
  for (const contentUrl of [
    undefined,
    'http://content.verbena.invalid',
    'content.verbena.invalid',
  ]) {
    test(`when EXPO_PUBLIC_CONTENT_URL is ${contentUrl}`, async () => {
      await assert.rejects(exportBundles(contentUrl), {
        stderr: /EXPO_PUBLIC_CONTENT_URL must be the content service's https:\/\/ address/,
      });
    });
  }
});
