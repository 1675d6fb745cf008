// Prints each text without a recording as tab-separated verb id, text and file name to use.
import { loadCatalogueMedia } from '../src/media/catalogueMedia.js';
import { getRecordingFileName } from '../src/media/recordings.js';
import { readSettings } from '../src/settings.js';

try {
  const { mediaLibrary, verbs } = await loadCatalogueMedia(readSettings());
  // Verbs can share a text (ir and ser: "yo fui"), which needs only one recording.
  const listedTexts = new Set();
  for (const verb of verbs) {
    for (const spokenText of verb.audioUrls.map(mediaLibrary.getSpokenText)) {
      if (listedTexts.has(spokenText) || mediaLibrary.hasRecording(spokenText)) continue;
      listedTexts.add(spokenText);
      console.log([verb.id, spokenText, getRecordingFileName(spokenText)].join('\t'));
    }
  }
  await mediaLibrary.close();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
