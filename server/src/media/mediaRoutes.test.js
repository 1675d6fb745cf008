import assert from 'node:assert/strict';
import { test } from 'node:test';
import Fastify from 'fastify';
import { mediaRoutes } from './mediaRoutes.js';
import { createTestLibrary } from './testSupport.js';

async function createTestApp(context) {
  const mediaLibrary = await createTestLibrary(context);
  const app = Fastify().register(mediaRoutes, { mediaLibrary });
  context.after(() => app.close());
  const urlsByType = {
    'audio/mpeg': mediaLibrary.registerAudio('yo hablo'),
    'image/webp': mediaLibrary.registerImage(['key']),
  };
  return { app, urlsByType };
}

for (const contentType of ['audio/mpeg', 'image/webp']) {
  test(`${contentType} is served with its length and immutable caching`, async (context) => {
    const { app, urlsByType } = await createTestApp(context);
    const { statusCode, headers, rawPayload } = await app.inject(urlsByType[contentType]);
    assert.equal(statusCode, 200);
    assert.equal(headers['content-type'], contentType);
    assert.equal(Number(headers['content-length']), rawPayload.length);
    assert.equal(headers['cache-control'], 'public, max-age=31536000, immutable');
  });
}

test('a range request gets only those bytes', async (context) => {
  const { app, urlsByType } = await createTestApp(context);
  const url = urlsByType['audio/mpeg'];
  const partial = await app.inject({ url, headers: { range: 'bytes=100-199' } });
  assert.equal(partial.statusCode, 206);
  assert.deepEqual(partial.rawPayload, (await app.inject(url)).rawPayload.subarray(100, 200));
});

test('a range past the end gets 416', async (context) => {
  const { app, urlsByType } = await createTestApp(context);
  const response = await app.inject({
    url: urlsByType['audio/mpeg'],
    headers: { range: 'bytes=999999-' },
  });
  assert.equal(response.statusCode, 416);
});

for (const url of [
  '/audio/0123456789abcdef01234567.mp3',
  '/audio/hola.mp3',
  '/images/..%2F..%2Fpackage.json',
]) {
  test(`${url} gets an uncached JSON 404`, async (context) => {
    const { app } = await createTestApp(context);
    const response = await app.inject(url);
    assert.equal(response.statusCode, 404);
    assert.match(response.headers['content-type'], /^application\/json/);
    assert.equal(response.headers['cache-control'], undefined);
  });
}
