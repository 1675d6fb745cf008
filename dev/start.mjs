// Starts Expo's dev server on this directory, with the content service or, given --fake, without.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { startServer } from '../server/src/app.js';
import { readSettings } from '../server/src/settings.js';

const { values: options } = parseArgs({
  options: {
    fake: { type: 'boolean', default: false },
    delay: { type: 'string', default: '0' },
    fail: { type: 'string' },
    offline: { type: 'boolean', default: false },
  },
});

async function startContentSource() {
  if (options.fake) {
    const switches = {
      delayMs: Number(options.delay),
      failingVerbId: options.fail,
      isOffline: options.offline,
    };
    return { environment: { EXPO_PUBLIC_FAKE_SWITCHES: JSON.stringify(switches) } };
  }
  // A phone reaches the service over the local network, as it does the dev server.
  const { url, close } = await startServer(readSettings({ HOST: '0.0.0.0', ...process.env }));
  const { port } = new URL(url);
  console.log(`Content service: http://localhost:${port}`);
  return { environment: { EXPO_PUBLIC_CONTENT_PORT: port }, close };
}

function exitWithError(error) {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Free it, or choose another: PORT=${error.port + 1} npm run dev`
      : error.message,
  );
  process.exit(1);
}

const { environment, close } = await startContentSource().catch(exitWithError);
const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
// Expo keeps the terminal, for its QR code and keys. --offline needs no Expo account.
const expo = spawn(process.execPath, [expoCliPath, 'start', '--offline'], {
  cwd: fileURLToPath(new URL('.', import.meta.url)),
  env: { ...process.env, ...environment },
  stdio: 'inherit',
});

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
expo.on('exit', async (exitCode) => {
  await close?.();
  process.exitCode = exitCode ?? 0;
});
