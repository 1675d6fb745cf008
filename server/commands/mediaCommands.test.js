import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import {
  createContentDirectory,
  createVerbFields,
  TRANSLATIONS,
} from '../src/content/testContent.js';
import { getRecordingFileName } from '../src/media/recordings.js';
import { writeRecording } from '../src/media/testSupport.js';
import { encodeSilence } from '../src/speech/encodeMp3.js';

function runCommand(fileName, contentDirectory) {
  return spawnSync(process.execPath, [fileURLToPath(new URL(fileName, import.meta.url))], {
    encoding: 'utf8',
    env: {
      ...process.env,
      CONTENT_DIRECTORY: contentDirectory,
      MEDIA_CACHE_DIRECTORY: path.join(contentDirectory, 'cache'),
    },
  });
}

function listUnrecordedRows(contentDirectory) {
  const { stdout } = runCommand('listUnrecorded.js', contentDirectory);
  return stdout
    .trimEnd()
    .split('\n')
    .map((line) => line.split('\t'));
}

test('renderMedia renders every clip and the image of a scheduled verb', () => {
  const directory = createContentDirectory({
    hablar: createVerbFields({ publishedAt: '2999-01-07' }),
  });
  const textCount = listUnrecordedRows(directory).length;
  const { status, stdout } = runCommand('renderMedia.js', directory);
  assert.equal(status, 0);
  assert.match(stdout, new RegExp(`Clips: ${textCount}. Images: 1. Errors: 0.`));
  assert.equal(readdirSync(path.join(directory, 'cache/audio')).length, textCount);
  assert.equal(readdirSync(path.join(directory, 'cache/images')).length, 1);
});

test('renderMedia fails and names a text that it cannot render', () => {
  const phrases = [{ es: 'hablar por wifi', ...TRANSLATIONS }];
  const directory = createContentDirectory({ hablar: createVerbFields({ phrases }) });
  const { status, stderr } = runCommand('renderMedia.js', directory);
  assert.equal(status, 1);
  assert.match(stderr, /Cannot render "hablar por wifi"/);
});

test('listUnrecorded starts with the most frequent verb', () => {
  const directory = createContentDirectory({
    cantar: createVerbFields({ infinitive: 'cantar', rank: 201, image: ['microphone'] }),
    hablar: createVerbFields({ rank: 200 }),
  });
  const [firstRow] = listUnrecordedRows(directory);
  assert.deepEqual(firstRow, ['hablar', 'hablar', getRecordingFileName('hablar')]);
});

test('listUnrecorded omits only the texts that have a recording', () => {
  const directory = createContentDirectory({ hablar: createVerbFields() });
  const expected = listUnrecordedRows(directory).filter(([, text]) => text !== 'yo hablo');
  mkdirSync(path.join(directory, 'recordings'));
  writeRecording(path.join(directory, 'recordings'), 'yo hablo', encodeSilence(1));
  assert.deepEqual(listUnrecordedRows(directory), expected);
});
