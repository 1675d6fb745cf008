import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const MAIN_PATH = path.join(__dirname, '../../server/src/main.js');

function waitForUrl(service) {
  return new Promise((resolve, reject) => {
    let errorOutput = '';
    service.stderr.on('data', (chunk) => (errorOutput += chunk));
    createInterface({ input: service.stdout }).on('line', (line) => {
      const match = line.match(/listening on (\S+)/);
      if (match) resolve(match[1]);
    });
    service.once('error', reject);
    service.once('close', (exitCode) => {
      reject(new Error(`The content service exited with code ${exitCode}:\n${errorOutput}`));
    });
  });
}

/**
 * Starts the real content service on a free loopback port and resolves to `{ url, close }`. It is
 * a child process because Jest cannot load its ES modules and workers. `catalogueDate`
 * (YYYY-MM-DD) overrides the service's current date.
 */
export async function startContentService({ catalogueDate = '' } = {}) {
  const service = spawn(process.execPath, [MAIN_PATH], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', CATALOGUE_DATE: catalogueDate },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const url = await waitForUrl(service);
  const exit = once(service, 'close');

  return {
    url,
    async close() {
      // A graceful shutdown would wait for the connections that the test's client keeps open.
      service.kill('SIGKILL');
      await exit;
    },
  };
}
