import { startServer } from '../../server/src/app.js';
import { readSettings } from '../../server/src/settings.js';
import { createAppDriver } from './appDriver.js';
import { launchChromium } from './chromium.js';
import { buildPreview } from './preview.js';
import {
  CATALOGUE_DATE,
  createJobRecord,
  DOWNLOADED_VERB_IDS,
  ORGANIZER_RECORDS,
} from './sampleRecords.js';
import { createStorageState, readStorage } from './storage.js';
import { VARIANTS } from './variants.js';

const ACTION_TIMEOUT_MS = 60_000;
export const DOWNLOAD_TIMEOUT_MS = 240_000;

const EMPTY_STORAGE = { records: {}, files: [] };

/** Builds the preview, and starts Chromium and the real content service on a free port. */
export async function startEnvironment() {
  const { mediaCacheDirectory } = readSettings();
  const preview = await buildPreview();
  const browser = await launchChromium();
  const service = await startServer({
    port: 0,
    catalogueDate: CATALOGUE_DATE,
    mediaCacheDirectory,
  });
  const fetchJson = async (path) => (await fetch(service.url + path)).json();
  const tenses = await fetchJson('/tenses');
  let sampleStoragePromise;

  // The app itself downloads the sample verbs, so their stored form cannot go out of date.
  async function createSampleStorage() {
    const jobRecords = DOWNLOADED_VERB_IDS.map((id, position) => createJobRecord(id, { position }));
    const app = await openApp({
      isEmpty: true,
      records: Object.assign({}, ORGANIZER_RECORDS, ...jobRecords),
    });
    await app.tapButton('settings.title');
    await app.tapButton('downloads.title');
    for (const verb of DOWNLOADED_VERB_IDS) {
      await app
        .findControl(app.t('downloads.removeVerb', { verb }))
        .waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
    }
    const storage = await readStorage(app.page.context());
    await app.close();
    return storage;
  }

  /**
   * Opens the app in a new browser context and resolves to its driver.
   *
   * - `isEmpty` starts without the catalogue, the sample verbs and their lists.
   * - `settings` and `records` are stored on top of that; see `createStorageState`.
   * - `keepsFile(path)` selects the media files that exist.
   * - `prepare(app)` runs before the app loads.
   */
  async function openApp({
    variant = VARIANTS.light,
    isEmpty = false,
    settings,
    records,
    keepsFile = () => true,
    prepare,
    ...contextOptions
  } = {}) {
    const { language, colorScheme, viewport } = variant;
    const storage = isEmpty
      ? EMPTY_STORAGE
      : await (sampleStoragePromise ??= createSampleStorage());
    const changedRecords = {
      settings: { uiLanguage: language, translationLanguage: language, ...settings },
      ...records,
    };

    const context = await browser.newContext({
      baseURL: service.url,
      locale: language,
      colorScheme,
      viewport,
      reducedMotion: 'reduce',
      storageState: createStorageState(service.url, {
        records: { ...storage.records, ...changedRecords },
        files: storage.files.filter(({ key }) => keepsFile(key)),
      }),
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await preview.routeFiles(context);
    const app = {
      ...createAppDriver(await context.newPage(), { language, tenses }),
      close: () => context.close(),
    };
    await prepare?.(app);
    await app.page.goto('/');
    await app.page.getByRole('heading').first().waitFor();
    return app;
  }

  async function stopEnvironment() {
    await browser.close();
    await service.close();
  }

  return { browser, openApp, fetchJson, close: stopEnvironment };
}
