import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSpokenText } from './spokenText.js';

test('a gustar-type verb has no pronoun in the third person', () => {
  assert.equal(
    getSpokenText({ tenseId: 'present', person: 'el', text: 'gusta' }, 'gustar'),
    'gusta',
  );
});

test('a gustar-type verb keeps its pronoun in the first person', () => {
  assert.equal(
    getSpokenText({ tenseId: 'present', person: 'yo', text: 'gusto' }, 'gustar'),
    'yo gusto',
  );
});
