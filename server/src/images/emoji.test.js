import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { hasEmoji, readEmoji } from './emoji.js';

const iconSet = createRequire(import.meta.url)('@iconify-json/fluent-emoji/icons.json');

test('every emoji read by byte offset equals the parsed icon set', () => {
  for (const [name, { body }] of Object.entries(iconSet.icons)) {
    assert.ok(readEmoji(name).body === body, name);
  }
});

test('every alias resolves to its parent, flipped where the icon set says so', () => {
  for (const [name, { parent, hFlip = false }] of Object.entries(iconSet.aliases)) {
    assert.deepEqual(readEmoji(name), { ...readEmoji(parent), isMirrored: hFlip });
  }
});

test('hasEmoji accepts only emoji names', () => {
  const names = ['key', 'key mirrored', 'icons', 'aliases', 'body', 'constructor', ''];
  assert.deepEqual(names.filter(hasEmoji), ['key']);
});

test('reading an unknown emoji is an error that names it', () => {
  assert.throws(() => readEmoji('no-such-emoji'), /"no-such-emoji"/);
});
