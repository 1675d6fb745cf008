import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

const PROJECT_ROOT = fileURLToPath(new URL('../../', import.meta.url));
const PORT_ERROR = 'must be an integer from 0 to 65535';

function createDirectorySchema(defaultPath) {
  return z
    .string()
    .transform((directory) => path.resolve(directory))
    .default(path.join(PROJECT_ROOT, defaultPath));
}

const environmentSchema = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_ERROR)
    .transform(Number)
    .pipe(z.number().max(65535, PORT_ERROR))
    .default(4000),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name')
    .default('127.0.0.1'),
  CATALOGUE_DATE: z.iso.date('must be a date as YYYY-MM-DD').optional(),
  CONTENT_DIRECTORY: createDirectorySchema('content'),
  MEDIA_CACHE_DIRECTORY: createDirectorySchema('.cache/media'),
});

/** Returns the settings in `environment`, or throws an error that names each invalid variable. */
export function readSettings(environment = process.env) {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(definedEntries));
  if (error) {
    const lines = error.issues.map(
      ({ path: [name], message }) => `${name} ${message}, but is "${environment[name]}"`,
    );
    throw new Error(lines.join('\n'));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    catalogueDate: data.CATALOGUE_DATE,
    contentDirectory: data.CONTENT_DIRECTORY,
    mediaCacheDirectory: data.MEDIA_CACHE_DIRECTORY,
  };
}
