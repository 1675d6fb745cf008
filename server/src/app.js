import fastifyCors from '@fastify/cors';
import Fastify from 'fastify';
import { loadCatalogue } from './catalogue/loadCatalogue.js';
import { getUtcDate } from './catalogue/utcDate.js';
import { mediaRoutes } from './media/mediaRoutes.js';
import { catalogueRoutes } from './routes/catalogueRoutes.js';
import { handleError, handleNotFound } from './routes/errors.js';
import { readSettings } from './settings.js';

async function createApp(settings) {
  const { catalogueDate, logLevel = 'warn' } = settings;
  const { catalogue, mediaLibrary } = await loadCatalogue(settings);

  const app = Fastify({ logger: { level: logLevel }, frameworkErrors: handleError });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  app.addHook('onClose', () => mediaLibrary.close());

  app.register(fastifyCors, { origin: '*', methods: ['GET', 'HEAD'] });
  app.register(catalogueRoutes, { catalogue, getToday: () => catalogueDate ?? getUtcDate() });
  app.register(mediaRoutes, { mediaLibrary });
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
