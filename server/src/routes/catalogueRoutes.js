import fastifyEtag from '@fastify/etag';
import { z } from 'zod';
import { sendError } from './errors.js';
import { createJsonResponseCache } from './jsonResponseCache.js';

const sinceSchema = z.iso.date().optional();

/** Fastify plugin that serves the verbs of `catalogue` published on or before `getToday()`. */
export async function catalogueRoutes(app, { catalogue, getToday }) {
  const { summaries, verbs, tenses } = catalogue;
  const verbsById = new Map(verbs.map((verb) => [verb.id, verb]));
  const publicationDates = [...new Set(summaries.map((summary) => summary.publishedAt))];
  const responseCache = createJsonResponseCache();

  await app.register(fastifyEtag);

  app.get('/catalogue', (request, reply) => {
    const { success: isValid, data: since = '' } = sinceSchema.safeParse(request.query.since);
    if (!isValid) return sendError(reply, 400, 'since must be a date as YYYY-MM-DD');

    // Keying by the matching dates lets all requests with the same result share one cache entry.
    const today = getToday();
    const dates = publicationDates.filter((date) => date >= since && date <= today);
    return responseCache.prepareReply(reply, `catalogue ${dates}`, () =>
      summaries.filter((summary) => dates.includes(summary.publishedAt)),
    );
  });

  app.get('/verbs/:id', (request, reply) => {
    const verb = verbsById.get(request.params.id);
    if (!verb || verb.publishedAt > getToday()) return reply.callNotFound();
    return responseCache.prepareReply(reply, `verb ${verb.id}`, () => verb);
  });

  app.get('/tenses', (request, reply) => responseCache.prepareReply(reply, 'tenses', () => tenses));
}
