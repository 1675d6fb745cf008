import { once } from 'node:events';
import { createServer } from 'node:http';

import bundledContent from '../../dev/fakeContentData.json';
import { createContentClient } from '../../src/services/contentClient';
import { getJob } from '../support/downloadState';
import { createFakeDevice } from '../support/fakeDevice';
import { installNodeFetch } from '../support/nodeFetch';
import { createGeneratedContent } from '../support/sampleContent';
import { startStores } from '../support/startStores';

installNodeFetch();

const SHORT_TIMEOUT_MS = 50;
const CLIP_BYTES = Buffer.alloc(100, 1);
const { tenses } = bundledContent;
const { entries } = createGeneratedContent(3).content;
const summaries = entries.map((entry) => entry.summary);
const [{ verb }] = entries;
const VERB_PATH = `/verbs/${verb.id}`;
const CLIP_PATH = verb.forms[0].audioUrl;

function sendBody(body, contentType, status = 200) {
  return (response) => response.writeHead(status, { 'content-type': contentType }).end(body);
}

const sendJson = (value) => sendBody(JSON.stringify(value), 'application/json');

function sendPartialBody(afterWrite) {
  return (response) => {
    response.writeHead(200, { 'content-type': 'audio/mpeg', 'content-length': 100 });
    response.write('[', () => afterWrite(response));
  };
}

const sendRedirect = (response) => response.writeHead(302, { location: '/redirected' }).end();

const BAD_RESPONSES = [
  ['status 500', sendBody('{}', 'application/json', 500), 'refused'],
  ['status 429', sendBody('{}', 'application/json', 429), 'refused'],
  ['a Wi-Fi login page', sendBody('<html>Sign in</html>', 'text/html'), 'invalidResponse'],
  ['truncated JSON', sendBody('[{"id":"se', 'application/json'), 'invalidResponse'],
  ['JSON of another shape', sendJson({ status: 'ok' }), 'invalidResponse'],
  ['an empty body', sendBody('', 'audio/mpeg'), 'invalidResponse'],
  ['a body that breaks off', sendPartialBody((response) => response.destroy()), 'unreachable'],
  ['a redirect', sendRedirect, 'unreachable'],
];

const DEFAULT_HANDLERS = {
  '/catalogue': sendJson(summaries),
  '/tenses': sendJson(tenses),
  [VERB_PATH]: sendJson(verb),
};

let server;
let baseUrl;
let handlersByPath;
let requestedPaths;
let device;
let stores;

function waitForAttemptEnd() {
  return new Promise((resolve) => {
    stores.downloads.subscribe(({ jobs }) => {
      const job = jobs[verb.id];
      if (job.state === 'done' || job.lastError !== null) resolve();
    });
  });
}

async function downloadVerb() {
  await Promise.all([waitForAttemptEnd(), stores.downloads.enqueue([verb.id])]);
}

async function refreshCatalogue() {
  await stores.catalogue.refresh({ shouldFetchAll: true });
  return stores.catalogue.getState();
}

beforeAll(async () => {
  server = createServer((request, response) => {
    const [path] = request.url.split('?');
    requestedPaths.push(path);
    (handlersByPath[path] ?? sendBody(CLIP_BYTES, 'audio/mpeg'))(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  baseUrl = `http://127.0.0.1:${server.address().port}`;
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

beforeEach(async () => {
  handlersByPath = { ...DEFAULT_HANDLERS };
  requestedPaths = [];
  device = Object.assign(createFakeDevice(), { contentClient: createContentClient({ baseUrl }) });
  stores = await startStores(device);
});

afterEach(() => stores.stop());

describe.each(BAD_RESPONSES)('%s', (name, handleRequest, expectedCode) => {
  test.each(['/catalogue', '/tenses'])('from %s leaves the cache as it is', async (path) => {
    const storedValues = new Map(device.keyValueStore.values);
    handlersByPath[path] = handleRequest;

    expect(await refreshCatalogue()).toMatchObject({ errorCode: expectedCode, summaries, tenses });
    expect(device.keyValueStore.values).toEqual(storedValues);
  });

  test('for a verb fails the attempt and stores no text', async () => {
    handlersByPath[VERB_PATH] = handleRequest;

    await downloadVerb();

    expect(getJob(stores, verb.id)).toMatchObject({ state: 'queued', lastError: expectedCode });
    expect(stores.verbs.listStoredVerbIds()).toEqual([]);
  });

  test('for a clip fails the attempt and stores no such file', async () => {
    handlersByPath[CLIP_PATH] = handleRequest;

    await downloadVerb();

    expect(getJob(stores, verb.id)).toMatchObject({ state: 'queued', lastError: expectedCode });
    expect(await device.fileStore.listFiles(verb.id)).not.toContain(CLIP_PATH.split('/').at(-1));
  });
});

describe.each([
  ['before the headers', () => {}],
  ['in the body', sendPartialBody(() => {})],
])('a response that stalls %s', (name, handleRequest) => {
  test.each([
    ['/catalogue', (client) => client.getCatalogue()],
    [CLIP_PATH, (client) => client.fetchFile(CLIP_PATH)],
  ])('times out for %s', async (path, sendRequest) => {
    handlersByPath[path] = handleRequest;
    const client = createContentClient({ baseUrl, timeoutMs: SHORT_TIMEOUT_MS });

    await expect(sendRequest(client)).rejects.toMatchObject({ code: 'timeout' });
  });
});

describe('the catalogue', () => {
  test('keeps its cache when the service lists no verb', async () => {
    handlersByPath['/catalogue'] = sendJson([]);

    expect(await refreshCatalogue()).toMatchObject({ errorCode: 'invalidResponse', summaries });
  });

  test('keeps the cached verbs and tenses that a response has as invalid', async () => {
    handlersByPath['/catalogue'] = sendJson([summaries[0], { ...summaries[1], infinitive: 7 }]);
    handlersByPath['/tenses'] = sendJson([tenses[1], { ...tenses[0], name: null }]);

    expect(await refreshCatalogue()).toMatchObject({ errorCode: null, summaries, tenses });
  });

  test('lists the valid summaries around invalid ones', async () => {
    handlersByPath['/catalogue'] = sendJson([null, summaries[0], { id: 'ser' }, summaries[2]]);

    expect(await device.contentClient.getCatalogue()).toEqual([summaries[0], summaries[2]]);
  });

  test('ignores unknown fields', async () => {
    handlersByPath['/catalogue'] = sendJson([{ ...summaries[0], level: 'B2' }]);

    expect(await device.contentClient.getCatalogue()).toEqual([summaries[0]]);
  });

  test('lists a tense that the app does not know', async () => {
    const unknownTense = { ...tenses[0], id: 'recentPast', mood: 'periphrastic', order: 22 };
    handlersByPath['/tenses'] = sendJson([...tenses, unknownTense]);

    expect((await refreshCatalogue()).tenses).toEqual([...tenses, unknownTense]);
  });

  test.each(['..', '../ser', 'ser/ir', 'constructor', '__proto__', ''])(
    'drops a summary with the id "%s"',
    async (id) => {
      handlersByPath['/catalogue'] = sendJson([{ ...summaries[0], id }, summaries[1]]);

      expect(await device.contentClient.getCatalogue()).toEqual([summaries[1]]);
    },
  );
});

describe('a verb', () => {
  test('downloads with unknown fields and a form of an unknown tense', async () => {
    const forms = [...verb.forms, { ...verb.forms[0], tenseId: 'recentPast', register: 'formal' }];
    handlersByPath[VERB_PATH] = sendJson({ ...verb, level: 'B2', forms });

    await downloadVerb();

    expect(getJob(stores, verb.id).state).toBe('done');
  });

  test('is refused when the service sends another verb', async () => {
    handlersByPath[VERB_PATH] = sendJson(entries[1].verb);

    await downloadVerb();

    expect(getJob(stores, verb.id).lastError).toBe('invalidResponse');
  });

  // The absolute URLs name this test's own server, which would record a request for them.
  test.each([
    ['an absolute URL', () => `${baseUrl}/audio/clip.mp3`],
    ['a protocol-relative URL', () => `${baseUrl.replace('http:', '')}/audio/clip.mp3`],
    ['a user-info separator', () => `${baseUrl.replace('http://', '@')}/audio/clip.mp3`],
    ['a parent segment', () => '/audio/../../clip.mp3'],
    ['an encoded parent segment', () => '/audio/%2e%2e%2fclip.mp3'],
    ['a backslash', () => '/audio/..\\clip.mp3'],
    ['a subdirectory, whose file names could collide', () => '/audio/other/clip.mp3'],
  ])('is refused, with no file requested, when a media path has %s', async (name, getPath) => {
    handlersByPath[VERB_PATH] = sendJson({ ...verb, imageUrl: getPath() });
    requestedPaths = [];

    await downloadVerb();

    expect(getJob(stores, verb.id).lastError).toBe('invalidResponse');
    expect(requestedPaths).toEqual([VERB_PATH]);
    expect(await device.fileStore.listDirectories()).toEqual([]);
  });
});

test('a redirect is not followed', async () => {
  handlersByPath[CLIP_PATH] = sendRedirect;

  await downloadVerb();

  expect(requestedPaths).toContain(CLIP_PATH);
  expect(requestedPaths).not.toContain('/redirected');
});
