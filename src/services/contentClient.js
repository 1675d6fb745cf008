import { z } from 'zod';

import { AppError } from '../utils/AppError';
import { mapInBatches } from '../utils/mapInBatches';
import { rejectOnAbort } from '../utils/rejectOnAbort';
import { mediaPathSchema, summarySchema, tenseListSchema, verbSchema } from './contentSchemas';

export const REQUEST_TIMEOUT_MS = 15_000;

function parseValue(schema, value, description) {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new AppError('invalidResponse', `${description}: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}

async function readJson(response) {
  const text = await response.text();
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new AppError('invalidResponse', `${response.url} is not valid JSON`, { cause });
  }
}

async function readMedia(response) {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const contentType = response.headers.get('content-type') ?? '';
  const expectedLength = Number(response.headers.get('content-length') ?? bytes.length);
  if (
    !/^(audio|image)\//.test(contentType) ||
    bytes.length === 0 ||
    bytes.length < expectedLength
  ) {
    throw new AppError(
      'invalidResponse',
      `${response.url} returned ${bytes.length} of ${expectedLength} bytes as "${contentType}"`,
    );
  }
  return bytes;
}

/**
 * Creates the HTTP `ContentClient`. Every method rejects with an `AppError`, unless the caller's
 * own `signal` aborted it.
 */
export function createContentClient({ baseUrl, timeoutMs = REQUEST_TIMEOUT_MS }) {
  const rootUrl = baseUrl.replace(/\/+$/, '');

  async function fetchBody(path, readBody, signal) {
    const response = await fetch(rootUrl + path, { signal, redirect: 'error' });
    if (!response.ok) {
      const code = response.status === 404 ? 'notFound' : 'refused';
      throw new AppError(code, `GET ${path} returned HTTP ${response.status}`);
    }
    return readBody(response);
  }

  /** The timeout covers the body too, because a response can stall after its headers. */
  async function sendRequest(path, readBody, signal) {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
    try {
      // On Android, an aborted read of the body does not reject: it resolves to the partial body.
      return await rejectOnAbort(fetchBody(path, readBody, controller.signal), controller.signal);
    } catch (cause) {
      if (cause instanceof AppError || signal?.aborted) throw cause;
      const code = controller.signal.aborted ? 'timeout' : 'unreachable';
      throw new AppError(code, `GET ${path} failed: ${cause.message}`, { cause });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    /** Resolves to the valid summaries published on or after `since`, or to all without it. */
    async getCatalogue({ since } = {}) {
      const path = since ? `/catalogue?since=${since}` : '/catalogue';
      const entries = parseValue(z.array(z.unknown()), await sendRequest(path, readJson), path);
      const summaries = await mapInBatches(entries, (entry) => summarySchema.safeParse(entry).data);
      return summaries.filter(Boolean);
    },

    async getVerb(verbId, { signal } = {}) {
      const path = `/verbs/${encodeURIComponent(verbId)}`;
      const verb = parseValue(verbSchema, await sendRequest(path, readJson, signal), path);
      if (verb.id !== verbId) {
        throw new AppError('invalidResponse', `GET ${path} returned verb "${verb.id}"`);
      }
      return verb;
    },

    async getTenses() {
      return parseValue(tenseListSchema, await sendRequest('/tenses', readJson), '/tenses');
    },

    /** Resolves to the complete bytes of the clip or image at `mediaPath`. */
    async fetchFile(mediaPath, { signal } = {}) {
      return sendRequest(parseValue(mediaPathSchema, mediaPath, mediaPath), readMedia, signal);
    },

    /** Returns the URI from which a player or an image view streams `mediaPath`. */
    getFileUri(mediaPath) {
      return rootUrl + mediaPath;
    },
  };
}
