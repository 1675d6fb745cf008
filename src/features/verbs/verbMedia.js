import { removeDuplicates } from '../../utils/arrays';
import { mapValues } from '../../utils/objects';

export function getFileName(mediaPath) {
  return mediaPath.slice(mediaPath.lastIndexOf('/') + 1);
}

export function listMediaPaths(verb) {
  const spokenEntries = [...verb.forms, ...verb.examples, ...verb.phrases];
  return removeDuplicates([
    verb.imageUrl,
    ...Object.values(verb.audioUrls).filter(Boolean),
    ...spokenEntries.map((entry) => entry.audioUrl),
  ]);
}

/** Returns `verb` with a playable URI, or null, beside each media path: `audioUri` and so on. */
export function attachMediaUris(verb, getUri) {
  const attachAudioUri = (entry) => ({ ...entry, audioUri: getUri(entry.audioUrl) });
  return {
    ...verb,
    imageUri: getUri(verb.imageUrl),
    audioUris: mapValues(verb.audioUrls, (mediaPath) => mediaPath && getUri(mediaPath)),
    forms: verb.forms.map(attachAudioUri),
    examples: verb.examples.map(attachAudioUri),
    phrases: verb.phrases.map(attachAudioUri),
  };
}
