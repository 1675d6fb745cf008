// Renders every clip and image that is not yet in the media cache, scheduled verbs included.
import { Presets, SingleBar } from 'cli-progress';
import pMap from 'p-map';
import { loadCatalogueMedia } from '../src/media/catalogueMedia.js';
import { readSettings } from '../src/settings.js';

// More than the renderers run at once, so that none waits for a disk write.
const CONCURRENCY = 16;
const PROGRESS_OPTIONS = { noTTYOutput: true, notTTYSchedule: 10_000, etaBuffer: 1000 };

async function renderFiles(mediaLibrary, urls) {
  const errors = [];
  const progressBar = new SingleBar(PROGRESS_OPTIONS, Presets.shades_classic);

  async function renderFile(url) {
    await mediaLibrary.resolveFile(url).catch((error) => errors.push(error));
    progressBar.increment();
  }

  progressBar.start(urls.size, 0);
  await pMap(urls, renderFile, { concurrency: CONCURRENCY });
  progressBar.stop();
  return errors;
}

try {
  const { mediaLibrary, verbs } = await loadCatalogueMedia(readSettings());
  const urls = new Set(verbs.flatMap((verb) => [verb.imageUrl, ...verb.audioUrls]));
  const errors = await renderFiles(mediaLibrary, urls);
  await mediaLibrary.close();

  const imageCount = new Set(verbs.map((verb) => verb.imageUrl)).size;
  const peakRssMegabytes = Math.round(process.resourceUsage().maxRSS / 1024);
  for (const error of errors) console.error(error.message);
  console.log(
    `Verbs: ${verbs.length}. Clips: ${urls.size - imageCount}. Images: ${imageCount}. ` +
      `Errors: ${errors.length}. Peak RSS: ${peakRssMegabytes} MB.`,
  );
  process.exitCode = errors.length === 0 ? 0 : 1;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
