import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readContent } from './loadContent.js';
import { findFreeMonday, scaffoldVerb } from './scaffoldVerb.js';
import { createContentDirectory, createVerbFields } from './testContent.js';

function createOptions() {
  const contentDirectory = createContentDirectory({ hablar: createVerbFields({ rank: 200 }) });
  return { contentDirectory, today: '2027-01-10' };
}

test('fills a Monday that has fewer than five verbs', () => {
  assert.equal(findFreeMonday(Array(4).fill('2027-01-11'), '2027-01-10'), '2027-01-11');
});

test('skips a Monday that has five verbs', () => {
  assert.equal(findFreeMonday(Array(5).fill('2027-01-11'), '2027-01-10'), '2027-01-18');
});

test('schedules for the following week on a Monday', () => {
  assert.equal(findFreeMonday([], '2027-01-11'), '2027-01-18');
});

test('ranks a verb after one that is still unfinished', () => {
  const options = createOptions();
  scaffoldVerb({ infinitive: 'soñar', ...options });

  assert.equal(scaffoldVerb({ infinitive: 'reír', ...options }).rank, 202);
});

test('writes a file whose empty fields the content check lists', () => {
  const options = createOptions();
  scaffoldVerb({ infinitive: 'soñar', ...options });

  const fields = readContent(options.contentDirectory).issues.map((issue) => issue.field);
  assert.ok(['image', 'meanings.bg', 'examples[2].ru'].every((field) => fields.includes(field)));
});

test('does not overwrite an existing verb', () => {
  assert.throws(() => scaffoldVerb({ infinitive: 'hablar', ...createOptions() }), /EEXIST/);
});

test('rejects an unknown verb', () => {
  assert.throws(() => scaffoldVerb({ infinitive: '../x', ...createOptions() }), /Cannot conjugate/);
});
