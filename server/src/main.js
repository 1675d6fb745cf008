import { startServer } from './app.js';
import { readSettings } from './settings.js';

try {
  const { url, close } = await startServer(readSettings());
  process.once('SIGINT', close);
  process.once('SIGTERM', close);
  console.log(`Content service listening on ${url}`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
