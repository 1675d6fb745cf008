import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createMediaLibrary } from './mediaLibrary.js';
import { getRecordingFileName } from './recordings.js';

export function createTemporaryDirectory(context) {
  const directory = mkdtempSync(path.join(tmpdir(), 'verbena-media-'));
  context.after(() => rmSync(directory, { recursive: true }));
  return directory;
}

export function writeRecording(recordingsDirectory, spokenText, bytes) {
  writeFileSync(path.join(recordingsDirectory, getRecordingFileName(spokenText)), bytes);
}

export async function createTestLibrary(
  context,
  recordingsDirectory = createTemporaryDirectory(context),
) {
  // The default cache is below a dot directory, which static file servers can refuse to serve.
  const cacheDirectory = path.join(createTemporaryDirectory(context), '.cache');
  const mediaLibrary = await createMediaLibrary({ cacheDirectory, recordingsDirectory });
  context.after(() => mediaLibrary.close());
  return mediaLibrary;
}
