import path from 'node:path';
import fastifyCors from '@fastify/cors';
import Fastify from 'fastify';
import { createMediaResolver } from './catalogue/mediaResolver.js';
import { loadContent } from './content/loadContent.js';
import { createMediaLibrary } from './media/mediaLibrary.js';
import { mediaRoutes } from './media/mediaRoutes.js';
import { catalogueRoutes } from './routes/catalogueRoutes.js';
import { handleError, handleNotFound } from './routes/errors.js';
import { readSettings } from './settings.js';

async function createApp({
  contentDirectory,
  mediaCacheDirectory,
  catalogueDate,
  logLevel = 'warn',
}) {
  const content = loadContent(contentDirectory);
  const mediaLibrary = await createMediaLibrary({
    cacheDirectory: mediaCacheDirectory,
    recordingsDirectory: path.join(contentDirectory, 'recordings'),
  });

  const app = Fastify({
    logger: { level: logLevel },
    // Only errors are logged, so a child logger per request would be wasted work.
    childLoggerFactory: (logger) => logger,
    frameworkErrors: handleError,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  app.addHook('onClose', () => mediaLibrary.close());

  app.register(fastifyCors, { origin: '*', methods: ['GET', 'HEAD'] });
  app.register(catalogueRoutes, {
    content,
    mediaLibrary,
    catalogueDate,
  });
  app.register(mediaRoutes, { mediaLibrary: createMediaResolver(content.verbs, mediaLibrary) });
  app.get('/health', () => ({ status: 'ok' }));
  return app;
}

/**
 * Starts the service and returns its `url` and a `close` function. `options` takes any of the
 * settings that `readSettings` returns, and `logLevel`; a `port` of 0 picks a free one.
 */
export async function startServer(options = {}) {
  const settings = { ...readSettings({}), ...options };
  const app = await createApp(settings);
  try {
    const url = await app.listen({ port: settings.port, host: settings.host });
    return { url, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
