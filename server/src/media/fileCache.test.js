import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createFileCache } from './fileCache.js';
import { createTemporaryDirectory } from './testSupport.js';

const renderBytes = async () => Buffer.from('clip');
const failRender = () => Promise.reject(new Error('render failed'));

test('200 concurrent requests for one file give one render', async (context) => {
  const cache = createFileCache(createTemporaryDirectory(context));
  const render = context.mock.fn(renderBytes);
  const contents = await Promise.all(
    Array.from({ length: 200 }, async () =>
      readFileSync(await cache.ensureFile('audio/a.mp3', render), 'utf8'),
    ),
  );
  assert.equal(render.mock.callCount(), 1);
  assert.deepEqual(new Set(contents), new Set(['clip']));
});

test('a file from an earlier process is not rendered again', async (context) => {
  const directory = createTemporaryDirectory(context);
  const filePath = await createFileCache(directory).ensureFile('a.mp3', renderBytes);
  assert.equal(await createFileCache(directory).ensureFile('a.mp3', failRender), filePath);
});

test('a failed render leaves no file', async (context) => {
  const directory = createTemporaryDirectory(context);
  await assert.rejects(createFileCache(directory).ensureFile('a.mp3', failRender));
  assert.deepEqual(readdirSync(directory), []);
});

test('a failed render is retried by the next request', async (context) => {
  const cache = createFileCache(createTemporaryDirectory(context));
  await assert.rejects(cache.ensureFile('a.mp3', failRender));
  assert.equal(readFileSync(await cache.ensureFile('a.mp3', renderBytes), 'utf8'), 'clip');
});

test('waitForWrites resolves once a pending file is complete', async (context) => {
  const directory = createTemporaryDirectory(context);
  const cache = createFileCache(directory);
  cache.ensureFile('a.mp3', renderBytes);
  await cache.waitForWrites();
  assert.deepEqual(readdirSync(directory), ['a.mp3']);
});
