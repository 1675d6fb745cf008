import path from 'node:path';
import { loadContent } from './content/loadContent.js';
import { createMediaLibrary } from './media/mediaLibrary.js';

/** Loads the content and opens the media library for it. The caller closes `mediaLibrary`. */
export async function openContent({ contentDirectory, mediaCacheDirectory }) {
  const content = loadContent(contentDirectory);
  const mediaLibrary = await createMediaLibrary({
    cacheDirectory: mediaCacheDirectory,
    recordingsDirectory: path.join(contentDirectory, 'recordings'),
  });
  return { content, mediaLibrary };
}
