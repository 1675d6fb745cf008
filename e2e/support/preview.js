import { existsSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, reserveOutputDirectory, runExpo } from './expoCli.js';

export async function buildPreview() {
  const projectDirectory = path.join(PROJECT_ROOT, 'dev');
  const outputDirectory = reserveOutputDirectory('preview', projectDirectory);
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory], {
    projectDirectory,
  });

  const getFilePath = ({ pathname }) =>
    path.join(outputDirectory, pathname === '/' ? 'index.html' : decodeURI(pathname));

  return {
    /**
     * Answers requests for the preview's files from disk. The preview thereby shares the content
     * service's origin, and its assets load while `context` is offline, as they do on a phone.
     */
    routeFiles: (context) =>
      context.route(
        (url) => existsSync(getFilePath(url)),
        (route) => route.fulfill({ path: getFilePath(new URL(route.request().url())) }),
      ),
  };
}
