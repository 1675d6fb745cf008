import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { encodeSilence } from '../speech/encodeMp3.js';
import { getRecordingFileName, loadRecordings } from './recordings.js';
import { createTemporaryDirectory, writeRecording } from './testSupport.js';

const spanishTexts = fc.stringMatching(/^[¿¡]?[aAáÁnñ][aAáÁnñü ,]{0,300}[.?!]?$/);

test('a file name starts with the words of its text', () => {
  assert.match(getRecordingFileName('¿Tú soñó?'), /^tu-sono-[0-9a-f]{12}\.mp3$/);
});

test('texts that differ only in accents, case or punctuation have different file names', () => {
  const texts = ['hablo', 'habló', 'Hablo', 'hablo.', '¿hablo?'];
  assert.equal(new Set(texts.map(getRecordingFileName)).size, texts.length);
});

test('any file name is short lower-case ASCII, whatever the normalisation of its text', () => {
  const property = fc.property(spanishTexts, (text) => {
    assert.match(getRecordingFileName(text), /^[a-z0-9-]{1,80}\.mp3$/);
    assert.equal(getRecordingFileName(text.normalize('NFD')), getRecordingFileName(text));
  });
  fc.assert(property, { seed: 1 });
});

test('a recording is found only for its own text', (context) => {
  const directory = createTemporaryDirectory(context);
  writeRecording(directory, 'habló', encodeSilence(1));
  assert.deepEqual(['hablo', 'habló'].filter(loadRecordings(directory)), ['habló']);
});

test('the README and hidden files are ignored', (context) => {
  const directory = createTemporaryDirectory(context);
  writeFileSync(path.join(directory, 'README.md'), '');
  writeFileSync(path.join(directory, '.DS_Store'), '');
  assert.doesNotThrow(() => loadRecordings(directory));
});

test('a missing directory has no recordings', (context) => {
  const directory = path.join(createTemporaryDirectory(context), 'missing');
  assert.equal(loadRecordings(directory)('hablo'), undefined);
});

test('a misnamed file is an error that names it', (context) => {
  const directory = createTemporaryDirectory(context);
  writeFileSync(path.join(directory, 'hablo.mp3'), encodeSilence(1));
  assert.throws(() => loadRecordings(directory), /hablo\.mp3: expected a file name/);
});

test('a file that is not an MP3 is an error', (context) => {
  const directory = createTemporaryDirectory(context);
  writeRecording(directory, 'hablo', 'RIFF');
  assert.throws(() => loadRecordings(directory), /not an MP3/);
});
