import { z } from 'zod';
import { buildSummary, buildTenses, buildVerb } from '../catalogue/buildCatalogue.js';
import { createPublicationCalendar } from '../catalogue/publicationCalendar.js';
import { sendError } from './errors.js';
import { createJsonResponseCache } from './jsonResponseCache.js';

const sinceSchema = z.iso.date().optional();

/** Fastify plugin that serves the verbs of `content` published by `catalogueDate`, or by now. */
export async function catalogueRoutes(app, { content, mediaLibrary, catalogueDate }) {
  const { verbs, tenses } = content;
  const verbsById = new Map(verbs.map((verb) => [verb.id, verb]));
  const calendar = createPublicationCalendar(verbs, catalogueDate);
  const responseCache = createJsonResponseCache();

  app.get('/catalogue', (request, reply) => {
    const { success: isValid, data: since = '' } = sinceSchema.safeParse(request.query.since);
    if (!isValid) return sendError(reply, 400, 'since must be a date as YYYY-MM-DD');

    // Keying by the matching dates lets all requests with the same result share one cache entry.
    const dates = calendar.listPublishedDates(since);
    return responseCache.sendJson(reply, `catalogue ${dates}`, () =>
      verbs
        .filter((verb) => dates.includes(verb.publishedAt))
        .map((verb) => buildSummary(verb, mediaLibrary)),
    );
  });

  app.get('/verbs/:id', (request, reply) => {
    const verb = verbsById.get(request.params.id);
    if (!verb || !calendar.isPublished(verb.publishedAt)) return reply.callNotFound();
    return responseCache.sendJson(reply, `verb ${verb.id}`, () => buildVerb(verb, mediaLibrary));
  });

  app.get('/tenses', (request, reply) =>
    responseCache.sendJson(reply, 'tenses', () => buildTenses(tenses)),
  );
}
