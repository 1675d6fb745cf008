// Writes screenshots/<variant>/<scene>.png. --scene and --variant take regular expressions.
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import pLimit from 'p-limit';

import { runScene, SCENES } from '../scenes/index.js';
import { startEnvironment } from '../support/environment.js';
import { PROJECT_ROOT } from '../support/expoCli.js';
import { VARIANTS } from '../support/variants.js';
import { writeContactSheets } from './contactSheets.js';

const CONCURRENCY = 3;

const { values: options } = parseArgs({
  options: { scene: { type: 'string', default: '' }, variant: { type: 'string', default: '' } },
});

function selectNames(optionName, valuesByName) {
  const names = Object.keys(valuesByName);
  const selectedNames = names.filter((name) => new RegExp(options[optionName]).test(name));
  if (selectedNames.length === 0) {
    console.error(`--${optionName} "${options[optionName]}" matches none of: ${names.join(', ')}`);
    process.exit(1);
  }
  return selectedNames;
}

const sceneNames = selectNames('scene', SCENES);
const variantNames = selectNames('variant', VARIANTS);
const runWithLimit = pLimit(CONCURRENCY);
const environment = await startEnvironment();

async function captureScene(sceneName, variant, directory) {
  const filePath = path.join(directory, `${sceneName}.png`);
  const label = path.relative(PROJECT_ROOT, filePath);
  await rm(filePath, { force: true });
  try {
    await runScene(environment, sceneName, { variant, deviceScaleFactor: 2 }, ({ page }) =>
      page.screenshot({ path: filePath }),
    );
    console.log(label);
  } catch (error) {
    console.error(`${label} failed: ${error.message}`);
    process.exitCode = 1;
  }
}

try {
  for (const variantName of variantNames) {
    const variant = VARIANTS[variantName];
    const directory = path.join(PROJECT_ROOT, 'screenshots', variantName);
    await Promise.all(
      sceneNames.map((name) => runWithLimit(captureScene, name, variant, directory)),
    );
    await writeContactSheets(environment.browser, {
      directory,
      sceneNames: Object.keys(SCENES),
      width: variant.viewport.width,
    });
  }
} finally {
  await environment.close();
}
