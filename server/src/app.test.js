import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import http from 'node:http';
import net from 'node:net';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { after, before, describe, test } from 'node:test';
import * as fc from 'fast-check';
import { startServer } from './app.js';
import { createContentDirectory, createVerbFields } from './content/testContent.js';

const VERBS = {
  cantar: createVerbFields({
    infinitive: 'cantar',
    rank: 201,
    publishedAt: '2026-01-12',
    image: ['microphone'],
  }),
  hablar: createVerbFields({ rank: 200, publishedAt: '2026-01-05' }),
  nadar: createVerbFields({
    infinitive: 'nadar',
    rank: 202,
    publishedAt: '2026-01-19',
    image: ['fish'],
  }),
};

function createOptions(overrides) {
  const contentDirectory = createContentDirectory(VERBS);
  const mediaCacheDirectory = path.join(contentDirectory, 'cache');
  return { port: 0, contentDirectory, mediaCacheDirectory, ...overrides };
}

async function startServerForTest(context, options) {
  const server = await startServer(options);
  context.after(server.close);
  return server;
}

async function fetchJson(url) {
  return (await fetch(url)).json();
}

async function fetchIds(url) {
  return (await fetchJson(url)).map((summary) => summary.id);
}

describe('a running service', () => {
  let server;
  before(async () => {
    server = await startServer(createOptions({ catalogueDate: '2026-01-12' }));
  });
  after(() => server.close());

  // fetch would resolve ".." segments before sending the request.
  async function requestRawPath(rawPath) {
    const [response] = await once(
      http.get(server.url, { path: rawPath, agent: false }),
      'response',
    );
    return { status: response.statusCode, body: await json(response) };
  }

  test('lists published verbs by frequency', async () => {
    assert.deepEqual(await fetchIds(`${server.url}/catalogue`), ['hablar', 'cantar']);
  });

  test('includes the verbs published on the since date', async () => {
    assert.deepEqual(await fetchIds(`${server.url}/catalogue?since=2026-01-12`), ['cantar']);
  });

  test('returns an empty list when nothing is newer than since', async () => {
    assert.deepEqual(await fetchIds(`${server.url}/catalogue?since=2026-01-13`), []);
  });

  test('serves a form with its translation and audio URL', async () => {
    const { forms } = await fetchJson(`${server.url}/verbs/hablar`);
    const { audioUrl, ...fields } = forms[0];

    assert.match(audioUrl, /^\/audio\/[0-9a-f]+\.mp3$/);
    assert.deepEqual(fields, {
      verbId: 'hablar',
      tenseId: 'present',
      person: 'yo',
      text: 'hablo',
      alternatives: [],
      irregularRanges: [],
      regularText: null,
      change: null,
      translations: { en: 'I speak' },
    });
  });

  test('lists 21 tenses, the last three as rare', async () => {
    const tenses = await fetchJson(`${server.url}/tenses`);

    assert.deepEqual(
      tenses.filter((tense) => tense.rare).map((tense) => tense.order),
      [19, 20, 21],
    );
  });

  test('reports its health', async () => {
    assert.deepEqual(await fetchJson(`${server.url}/health`), { status: 'ok' });
  });

  test('allows any origin', async () => {
    const response = await fetch(`${server.url}/tenses`);

    assert.equal(response.headers.get('access-control-allow-origin'), '*');
  });

  for (const [accepted, expected] of [
    ['br', 'br'],
    ['gzip, br;q=0', 'gzip'],
    ['identity', null],
  ]) {
    test(`encodes a response for Accept-Encoding: ${accepted}`, async () => {
      const headers = { 'accept-encoding': accepted };
      const response = await fetch(`${server.url}/verbs/hablar`, { headers });

      assert.equal(response.headers.get('content-encoding'), expected);
      assert.equal((await response.json()).id, 'hablar');
    });
  }

  test('answers a matching ETag with 304', async () => {
    const etag = (await fetch(`${server.url}/catalogue`)).headers.get('etag');

    const response = await fetch(`${server.url}/catalogue`, { headers: { 'if-none-match': etag } });

    assert.equal(response.status, 304);
  });

  for (const [name, rawPath, statusCode] of [
    ['a malformed date', '/catalogue?since=yesterday', 400],
    ['an impossible date', '/catalogue?since=2026-02-30', 400],
    ['an empty date', '/catalogue?since=', 400],
    ['two dates', '/catalogue?since=2026-01-05&since=2026-01-12', 400],
    ['an unknown verb', '/verbs/blablar', 404],
    ['a scheduled verb', '/verbs/nadar', 404],
    ['an object property as id', '/verbs/__proto__', 404],
    ['a parent segment', '/verbs/../tenses.yaml', 404],
    ['an encoded parent segment', '/audio/..%2Ftenses.yaml', 404],
    ['a broken escape', '/verbs/%E0%A4%A', 400],
    ['an oversized id', `/verbs/${'a'.repeat(5000)}`, 414],
    ['an oversized URL', `/catalogue?since=${'1'.repeat(20_000)}`, 431],
  ]) {
    test(`answers ${name} with a JSON ${statusCode}`, async () => {
      const { status, body } = await requestRawPath(rawPath);

      assert.equal(status, statusCode);
      assert.deepEqual(Object.keys(body).sort(), ['error', 'message', 'statusCode']);
    });
  }

  test('answers any made-up id or file name with a 4xx', async () => {
    const prefixes = fc.constantFrom('/verbs/', '/audio/', '/images/', '/catalogue?since=');
    const property = fc.asyncProperty(
      prefixes,
      fc.string({ unit: 'binary' }),
      async (prefix, text) => {
        const { status } = await requestRawPath(prefix + encodeURIComponent(text));
        return status >= 400 && status < 500;
      },
    );

    await fc.assert(property, { seed: 2027 });
  });
});

test('publishes a verb on its date without a restart', async (context) => {
  context.mock.timers.enable({ apis: ['Date'], now: Date.parse('2026-01-18T23:59:59Z') });
  const { url } = await startServerForTest(context, createOptions());
  assert.deepEqual(await fetchIds(`${url}/catalogue`), ['hablar', 'cantar']);

  context.mock.timers.tick(1000);

  assert.deepEqual(await fetchIds(`${url}/catalogue`), ['hablar', 'cantar', 'nadar']);
});

test('resolves a media URL that another instance issued', async (context) => {
  const first = await startServerForTest(context, createOptions());
  const second = await startServerForTest(context, createOptions());
  const { forms } = await fetchJson(`${first.url}/verbs/hablar`);

  const response = await fetch(second.url + forms[0].audioUrl);

  assert.equal(response.headers.get('content-type'), 'audio/mpeg');
  assert.ok((await response.arrayBuffer()).byteLength > 0);
});

test('serves one file to 200 concurrent requests for a cold clip', async (context) => {
  const options = createOptions();
  const { url } = await startServerForTest(context, options);
  const { audioUrls } = await fetchJson(`${url}/verbs/hablar`);

  const statuses = await Promise.all(
    Array.from({ length: 200 }, async () => {
      const response = await fetch(url + audioUrls.infinitive);
      await response.arrayBuffer();
      return response.status;
    }),
  );

  assert.deepEqual(new Set(statuses), new Set([200]));
  assert.equal(readdirSync(path.join(options.mediaCacheDirectory, 'audio')).length, 1);
});

test('keeps file paths out of the response to a failed render', async (context) => {
  const options = createOptions();
  context.mock.method(console, 'error', () => {});
  const fileAsDirectory = path.join(options.contentDirectory, 'tenses.yaml');
  const { url } = await startServerForTest(context, {
    ...options,
    mediaCacheDirectory: fileAsDirectory,
  });
  const { imageUrl } = await fetchJson(`${url}/verbs/hablar`);

  assert.deepEqual(await fetchJson(url + imageUrl), {
    statusCode: 500,
    error: 'Internal Server Error',
    message: 'Internal Server Error',
  });
});

test('refuses to start on invalid content, naming the file and field', async () => {
  const contentDirectory = createContentDirectory({ hablar: createVerbFields({ rank: 0 }) });

  await assert.rejects(startServer({ port: 0, contentDirectory }), /hablar\.yaml: rank: /);
});

test('shuts down while a client holds a connection without a request', async () => {
  const { url, close } = await startServer(createOptions());
  const socket = net.connect(new URL(url).port, '127.0.0.1');
  await once(socket, 'connect');

  await Promise.all([close(), once(socket, 'close')]);

  assert.equal(socket.destroyed, true);
});
