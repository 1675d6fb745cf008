import { createContentClient, REQUEST_TIMEOUT_MS } from './contentClient';

jest.useFakeTimers();

const CLIP_PATH = '/audio/clip.mp3';
const client = createContentClient({ baseUrl: 'https://content.test/' });

function mockResponse(readBytes) {
  globalThis.fetch = jest.fn(async (url, { signal }) => ({
    ok: true,
    headers: new Map([['content-type', 'audio/mpeg']]),
    arrayBuffer: () => readBytes(signal),
  }));
}

async function getErrorAfterTimeout() {
  const result = client.fetchFile(CLIP_PATH).catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  return result;
}

test('joins the path to the base URL and refuses redirects', async () => {
  mockResponse(async () => new ArrayBuffer(1));

  await client.fetchFile(CLIP_PATH);

  expect(fetch).toHaveBeenCalledWith(
    'https://content.test/audio/clip.mp3',
    expect.objectContaining({ redirect: 'error' }),
  );
});

test('aborts the request after 15 seconds', async () => {
  mockResponse(() => new Promise(() => {}));
  client.fetchFile(CLIP_PATH).catch(() => {});
  const [, { signal }] = fetch.mock.calls[0];

  await jest.advanceTimersByTimeAsync(14_999);
  expect(signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(signal.aborted).toBe(true);
});

test('times out when an aborted read never settles', async () => {
  mockResponse(() => new Promise(() => {}));

  expect(await getErrorAfterTimeout()).toMatchObject({ code: 'timeout' });
});

test('times out when an aborted read resolves to a partial body, as on Android', async () => {
  mockResponse(
    (signal) =>
      new Promise((resolve) => signal.addEventListener('abort', () => resolve(new ArrayBuffer(1)))),
  );

  expect(await getErrorAfterTimeout()).toMatchObject({ code: 'timeout' });
});

test('rejects a body shorter than its Content-Length, which Android resolves to', async () => {
  globalThis.fetch = async () => ({
    ok: true,
    headers: new Map([
      ['content-type', 'audio/mpeg'],
      ['content-length', '100'],
    ]),
    arrayBuffer: async () => new ArrayBuffer(99),
  });

  await expect(client.fetchFile(CLIP_PATH)).rejects.toMatchObject({ code: 'invalidResponse' });
});

test('leaves no timer behind after a response', async () => {
  jest.clearAllTimers();
  mockResponse(async () => new ArrayBuffer(1));

  await client.fetchFile(CLIP_PATH);

  expect(jest.getTimerCount()).toBe(0);
});
