import path from 'node:path';
import { loadContent } from '../content/loadContent.js';
import { createMediaLibrary } from '../media/mediaLibrary.js';
import { buildCatalogue } from './buildCatalogue.js';

/** Returns the `catalogue` and the `mediaLibrary` that resolves its URLs. The caller closes it. */
export async function loadCatalogue({ contentDirectory, mediaCacheDirectory }) {
  const content = loadContent(contentDirectory);
  const mediaLibrary = await createMediaLibrary({
    cacheDirectory: mediaCacheDirectory,
    recordingsDirectory: path.join(contentDirectory, 'recordings'),
  });
  return { catalogue: buildCatalogue(content, mediaLibrary), mediaLibrary };
}
