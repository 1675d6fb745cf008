import path from 'node:path';
import fastifyStatic from '@fastify/static';

/** Fastify plugin that serves the registered clips and images of `mediaLibrary`. */
export async function mediaRoutes(app, { mediaLibrary }) {
  await app.register(fastifyStatic, { serve: false, immutable: true, maxAge: '1y' });

  for (const prefix of ['/audio', '/images']) {
    app.get(`${prefix}/:fileName`, async (request, reply) => {
      const filePath = await mediaLibrary.resolveFile(`${prefix}/${request.params.fileName}`);
      if (filePath === null) return reply.callNotFound();
      return reply.sendFile(path.basename(filePath), path.dirname(filePath));
    });
  }
}
