import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { encodeSilence } from '../speech/encodeMp3.js';
import { renderClip } from '../speech/renderClip.js';
import { createTemporaryDirectory, createTestLibrary, writeRecording } from './testSupport.js';

async function readClip(library, spokenText) {
  return readFileSync(await library.resolveFile(library.registerAudio(spokenText)));
}

function createRecordingsDirectory(context, bytes) {
  const directory = createTemporaryDirectory(context);
  writeRecording(directory, 'hablo', bytes);
  return directory;
}

test('another instance gives the same URLs', async (context) => {
  const first = await createTestLibrary(context);
  const second = await createTestLibrary(context);
  assert.equal(first.registerAudio('hablo'), second.registerAudio('hablo'));
  assert.equal(first.registerImage(['key']), second.registerImage(['key']));
});

test('different inputs have different URLs', async (context) => {
  const library = await createTestLibrary(context);
  const urls = [
    ...['hablo', 'habló'].map(library.registerAudio),
    ...[['key'], ['key mirrored'], ['key', 'books'], ['books', 'key']].map(library.registerImage),
  ];
  assert.equal(new Set(urls).size, urls.length);
});

test('an unregistered URL resolves to null', async (context) => {
  const url = (await createTestLibrary(context)).registerAudio('hablo');
  assert.equal(await (await createTestLibrary(context)).resolveFile(url), null);
});

test('a text without a recording is synthesised', async (context) => {
  const library = await createTestLibrary(context);
  assert.equal(library.hasRecording('hablo'), false);
  assert.deepEqual(await readClip(library, 'hablo'), renderClip('hablo'));
});

test('a recording replaces the synthesised clip', async (context) => {
  const library = await createTestLibrary(
    context,
    createRecordingsDirectory(context, encodeSilence(1)),
  );
  assert.equal(library.hasRecording('hablo'), true);
  assert.deepEqual(await readClip(library, 'hablo'), encodeSilence(1));
});

test('adding or replacing a recording changes the URL', async (context) => {
  const libraries = [
    await createTestLibrary(context),
    await createTestLibrary(context, createRecordingsDirectory(context, encodeSilence(1))),
    await createTestLibrary(context, createRecordingsDirectory(context, encodeSilence(2))),
  ];
  assert.equal(new Set(libraries.map((library) => library.registerAudio('hablo'))).size, 3);
});

test('a recording that changes after the start is not cached under its old URL', async (context) => {
  const directory = createRecordingsDirectory(context, encodeSilence(1));
  const library = await createTestLibrary(context, directory);
  writeRecording(directory, 'hablo', encodeSilence(2));
  await assert.rejects(readClip(library, 'hablo'), /changed after its URL was computed/);
});

test('a render error names its input', async (context) => {
  const library = await createTestLibrary(context);
  await assert.rejects(readClip(library, 'Tengo 3'), /Cannot render "Tengo 3"/);
});
