import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { runScene, SCENES } from './scenes/index.js';
import { listAccessibilityFindings } from './support/accessibility.js';
import { startEnvironment } from './support/environment.js';
import { listHorizontalOverflows } from './support/layout.js';
import { readMessages } from './support/messages.js';
import { VARIANTS } from './support/variants.js';

const RAW_KEY_PATTERN = new RegExp(
  `\\b(${Object.keys(readMessages('en')).join('|')})\\.\\w[\\w.]*|{{.*?}}`,
  'g',
);

const environment = await startEnvironment();
after(environment.close);

// One load serves every check, because loading a scene takes longer than checking it.
async function listDefects(app, expectedError) {
  const { page } = app;
  const overflows = await page.evaluate(listHorizontalOverflows);
  const rawKeys = (await page.locator('body').ariaSnapshot()).match(RAW_KEY_PATTERN) ?? [];
  const lightFindings = await listAccessibilityFindings(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.waitUntilIdle();
  const darkFindings = await listAccessibilityFindings(page, { runOnly: ['color-contrast'] });
  const errors = app.errors.filter((message) => !expectedError?.test(message));

  return [
    ...overflows.map((text) => `horizontal overflow: ${text}`),
    ...rawKeys.map((key) => `raw translation key: ${key}`),
    ...lightFindings.map((finding) => `light theme: ${finding}`),
    ...darkFindings.map((finding) => `dark theme: ${finding}`),
    ...errors.map((message) => `console error: ${message}`),
  ];
}

describe('a scene in German at 320 dp has no defect', { concurrency: 2 }, () => {
  for (const [sceneName, { expectedError }] of Object.entries(SCENES)) {
    test(sceneName, async () => {
      const defects = await runScene(
        environment,
        sceneName,
        { variant: VARIANTS['small-de'] },
        (app) => listDefects(app, expectedError),
      );

      assert.deepEqual(defects, []);
    });
  }
});
