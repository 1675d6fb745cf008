import Fastify from 'fastify';
import { createMediaResolver } from './catalogue/mediaResolver.js';
import { mediaRoutes } from './media/mediaRoutes.js';
import { openContent } from './openContent.js';
import { catalogueRoutes } from './routes/catalogueRoutes.js';
import { allowAnyOrigin } from './routes/cors.js';
import { handleError, handleNotFound } from './routes/errors.js';
import { readSettings } from './settings.js';

const SHUTDOWN_GRACE_MS = 5000;

async function createApp(settings) {
  const { content, mediaLibrary } = await openContent(settings);

  // Fastify's logger stays off: it slows every request, and only server errors are logged.
  const app = Fastify({ frameworkErrors: handleError });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  app.addHook('onClose', () => mediaLibrary.close());
  app.addHook('onRequest', allowAnyOrigin);

  app.register(catalogueRoutes, { content, mediaLibrary, catalogueDate: settings.catalogueDate });
  app.register(mediaRoutes, { mediaLibrary: createMediaResolver(content.verbs, mediaLibrary) });
  app.get('/health', () => ({ status: 'ok' }));
  return app;
}

// A connection that never sent a request does not count as idle, and would block the shutdown.
async function closeApp(app) {
  const timer = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearTimeout(timer);
}

/**
 * Starts the service and returns its `url` and a `close` function. `options` takes any of the
 * settings that `readSettings` returns; a `port` of 0 picks a free one.
 */
export async function startServer(options = {}) {
  const settings = { ...readSettings({}), ...options };
  const app = await createApp(settings);
  try {
    const url = await app.listen({ port: settings.port, host: settings.host });
    return { url, close: () => closeApp(app) };
  } catch (error) {
    await app.close();
    throw error;
  }
}
