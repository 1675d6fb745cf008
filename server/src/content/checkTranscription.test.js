import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkTranscription } from './checkTranscription.js';

function checkPhrase(es) {
  const verb = {
    file: 'verbs/hablar.yaml',
    examples: [],
    phrases: [{ es }],
    synonyms: [],
    antonyms: [],
  };
  return checkTranscription([verb]).map((issue) => issue.field);
}

test('accepts Spanish words and punctuation', () => {
  assert.deepEqual(checkPhrase('¿Hablas inglés, señor?'), []);
});

test('rejects a digit', () => {
  assert.deepEqual(checkPhrase('hablar 2 idiomas'), ['phrases[0].es']);
});

test('rejects an abbreviation', () => {
  assert.deepEqual(checkPhrase('hablar con el Sr. Gil'), ['phrases[0].es']);
});
