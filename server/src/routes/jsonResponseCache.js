import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { LRUCache } from 'lru-cache';
import { CORS_HEADERS } from './cors.js';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;
// The default quality, 11, takes seconds for the full catalogue.
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 7 } };

const compressBrotli = promisify(zlib.brotliCompress);

const COMPRESSORS = {
  br: (json) => compressBrotli(json, BROTLI_OPTIONS),
  gzip: promisify(zlib.gzip),
};
const ENCODINGS = Object.keys(COMPRESSORS);

async function buildResponse({ getValue, encoding }) {
  const json = Buffer.from(JSON.stringify(getValue()));
  const body = encoding ? await COMPRESSORS[encoding](json) : json;
  return {
    body,
    headers: {
      ...CORS_HEADERS,
      'content-length': body.length,
      'content-type': 'application/json; charset=utf-8',
      'cache-control': 'no-cache',
      vary: 'accept-encoding',
      // Weak, because every encoding of the same JSON shares it.
      etag: `W/"${hash('sha1', json, 'base64url')}"`,
      ...(encoding && { 'content-encoding': encoding }),
    },
  };
}

// The response is complete already, so it skips Fastify's per-request header and payload handling.
function sendResponse(reply, { headers, body }) {
  const isFresh = reply.request.headers['if-none-match']?.includes(headers.etag);
  reply.hijack();
  // Node sends no body with a 304 or in answer to HEAD.
  reply.raw.writeHead(isFresh ? 304 : 200, headers).end(body);
}

/** Serialises, hashes and compresses each JSON response once, and then replays its bytes. */
export function createJsonResponseCache() {
  const responses = new LRUCache({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ body }) => body.length,
    fetchMethod: (key, staleResponse, { context }) => buildResponse(context),
    // A request that awaits an entry still gets it if the entry is evicted meanwhile.
    ignoreFetchAbort: true,
  });

  return {
    /** Replies with the JSON of `getValue()`, which must always be the same for the same `key`. */
    sendJson(reply, key, getValue) {
      const encoding = negotiate(reply.request.headers['accept-encoding'], ENCODINGS);
      const cacheKey = `${encoding} ${key}`;

      const response = responses.get(cacheKey);
      if (response) {
        sendResponse(reply, response);
      } else {
        responses.fetch(cacheKey, { context: { getValue, encoding } }).then(
          (builtResponse) => sendResponse(reply, builtResponse),
          (error) => reply.send(error),
        );
      }
    },
  };
}
