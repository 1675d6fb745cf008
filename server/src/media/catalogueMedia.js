import path from 'node:path';
import { buildCatalogue } from '../catalogue/buildCatalogue.js';
import { loadContent } from '../content/loadContent.js';
import { createMediaLibrary } from './mediaLibrary.js';

function listAudioUrls({ audioUrls, forms, examples, phrases }) {
  return [
    ...Object.values(audioUrls).filter((url) => url !== null),
    ...[...forms, ...examples, ...phrases].map((item) => item.audioUrl),
  ];
}

/**
 * Lists the media URLs of every verb, scheduled ones included, most frequent verb first.
 * The caller closes `mediaLibrary`.
 */
export async function loadCatalogueMedia({ contentDirectory, mediaCacheDirectory }) {
  const content = loadContent(contentDirectory);
  const mediaLibrary = await createMediaLibrary({
    cacheDirectory: mediaCacheDirectory,
    recordingsDirectory: path.join(contentDirectory, 'recordings'),
  });
  const verbs = buildCatalogue(content, mediaLibrary).verbs.map((verb) => ({
    id: verb.id,
    imageUrl: verb.imageUrl,
    audioUrls: listAudioUrls(verb),
  }));
  return { mediaLibrary, verbs };
}
