// Usage: addVerb.js <infinitive>
import path from 'node:path';
import { DateTime } from 'luxon';
import { scaffoldVerb } from '../src/content/scaffoldVerb.js';
import { readSettings } from '../src/settings.js';

try {
  const commandArguments = process.argv.slice(2);
  if (commandArguments.length !== 1) throw new Error('Usage: npm run content:add -- <infinitive>');

  const { contentDirectory, catalogueDate } = readSettings();
  const { filePath, rank, publishedAt } = scaffoldVerb({
    infinitive: commandArguments[0].trim().toLowerCase().normalize('NFC'),
    contentDirectory,
    today: catalogueDate ?? DateTime.utc().toISODate(),
  });
  console.log(`Created ${path.relative('.', filePath)} with rank ${rank}, for ${publishedAt}.`);
  console.log('Fill in its empty fields, then run: npm run content:check');
} catch (error) {
  console.error(error.code === 'EEXIST' ? `${error.path} already exists` : error.message);
  process.exitCode = 1;
}
