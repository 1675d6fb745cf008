import { hash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MAX_SLUG_LENGTH = 60;
const TEXT_ID_LENGTH = 12;
const FILE_NAME = new RegExp(`^[a-z-]+-([0-9a-f]{${TEXT_ID_LENGTH}})\\.mp3$`);
// An ID3 tag, or the 11 sync bits of an MPEG frame.
const MP3_SIGNATURE = /^(494433|ff[ef])/;

function getTextId(spokenText) {
  return hash('sha256', spokenText.normalize('NFC')).slice(0, TEXT_ID_LENGTH);
}

/**
 * The name is lower-case ASCII, so no file system folds or decomposes it. The slug is for people;
 * the hash keeps apart texts that differ only in accents, case or punctuation.
 */
export function getRecordingFileName(spokenText) {
  const words = spokenText
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[a-z]+/g);
  return `${words.join('-').slice(0, MAX_SLUG_LENGTH)}-${getTextId(spokenText)}.mp3`;
}

function readRecording(filePath) {
  const textId = FILE_NAME.exec(path.basename(filePath))?.[1];
  if (!textId) throw new Error(`${filePath}: expected a file name of the form <words>-<hash>.mp3`);
  const bytes = readFileSync(filePath);
  if (!MP3_SIGNATURE.test(bytes.toString('hex', 0, 3))) {
    throw new Error(`${filePath}: not an MP3 file`);
  }
  return [textId, { filePath, digest: hash('sha256', bytes) }];
}

/**
 * Indexes the recordings in `recordingsDirectory`, which need not exist.
 *
 * @returns {(spokenText: string) => {filePath: string, digest: string} | undefined}
 * @throws {Error} naming a file that is misnamed or not an MP3, which would otherwise go unnoticed.
 */
export function loadRecordings(recordingsDirectory) {
  const fileNames = existsSync(recordingsDirectory) ? readdirSync(recordingsDirectory) : [];
  const recordingsByTextId = new Map(
    fileNames
      .filter((fileName) => fileName !== 'README.md' && !fileName.startsWith('.'))
      .map((fileName) => readRecording(path.join(recordingsDirectory, fileName))),
  );
  return function findRecording(spokenText) {
    return recordingsByTextId.get(getTextId(spokenText));
  };
}
