import { buildCatalogue } from '../catalogue/buildCatalogue.js';
import { openContent } from '../openContent.js';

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
export async function loadCatalogueMedia(settings) {
  const { content, mediaLibrary } = await openContent(settings);
  const verbs = buildCatalogue(content, mediaLibrary).verbs.map((verb) => ({
    id: verb.id,
    imageUrl: verb.imageUrl,
    audioUrls: listAudioUrls(verb),
  }));
  return { mediaLibrary, verbs };
}
