import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';

import { reserveOutputDirectory, runExpo } from '../support/expoCli.js';

const PLATFORMS = ['android', 'ios'];
const CONTENT_URL = 'https://content.verbena.invalid';
const OUTPUT_DIRECTORY = reserveOutputDirectory('release');

const readOutput = (fileName) => readFile(path.join(OUTPUT_DIRECTORY, fileName), 'utf8');

// Without bytecode, because the Hermes compiler is not built for every host.
function exportBundles(contentUrl) {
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

await exportBundles(CONTENT_URL);
const { fileMetadata } = JSON.parse(await readOutput('metadata.json'));
const assetsByHash = JSON.parse(await readOutput('assetmap.json'));

for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];

  describe(`${platform} release bundle`, () => {
    test('holds no project file outside index.js, app.json, src/ and assets/', async () => {
      const { sources } = JSON.parse(await readOutput(`${bundle}.map`));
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
