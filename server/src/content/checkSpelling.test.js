import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { checkSpelling } from './checkSpelling.js';
import { loadContent } from './loadContent.js';
import { createContentDirectory, createExample, createVerbFields } from './testContent.js';

function checkSentence(es, allowedWords = '') {
  const hablar = createVerbFields();
  hablar.examples[0] = createExample('present yo', es);
  const directory = createContentDirectory({ hablar });
  writeFileSync(path.join(directory, 'allowed-words.txt'), allowedWords);
  return checkSpelling(loadContent(directory).verbs, directory);
}

test('accepts inflected words and common names', async () => {
  assert.deepEqual(await checkSentence('_Hablo_ con Lucía; díselo a tus amigas.'), []);
});

test('rejects a word with a misplaced accent', async () => {
  const [issue] = await checkSentence('_Hablo_ por telefóno.');

  assert.equal(issue.field, 'examples[0].es');
  assert.match(issue.message, /"telefóno"/);
});

test('accepts a word from the allow-list', async () => {
  assert.deepEqual(await checkSentence('_Hablo_ con Itziarra.', '# Names\r\nItziarra\r\n'), []);
});
