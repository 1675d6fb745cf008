import { setImmediate } from 'node:timers/promises';
import { buildVerb } from './buildCatalogue.js';

async function registerAllMedia(verbs, mediaLibrary) {
  for (const verb of verbs) {
    buildVerb(verb, mediaLibrary);
    await setImmediate(); // Lets other requests run.
  }
}

/**
 * A verb's media is registered when its record is first built, which keeps the start short. A URL
 * from an earlier process can arrive before that, so the first unknown URL registers all verbs.
 */
export function createMediaResolver(verbs, mediaLibrary) {
  let registration;
  return {
    async resolveFile(url) {
      const filePath = await mediaLibrary.resolveFile(url);
      if (filePath !== null) return filePath;

      registration ??= registerAllMedia(verbs, mediaLibrary);
      await registration;
      return mediaLibrary.resolveFile(url);
    },
  };
}
