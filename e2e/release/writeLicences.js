// Rewrites the app's licence list from the packages that its release bundles hold.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from '../support/expoCli.js';
import {
  CONTENT_URL,
  exportBundles,
  LICENCES_PATH,
  listBundledPackages,
} from './releaseBundles.js';

const readText = (filePath) =>
  readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8').replaceAll('\r\n', '\n').trim();

function describePackage({ name, directory }) {
  const { license, author, repository } = JSON.parse(readText(`${directory}/package.json`));
  const fileNames = readdirSync(path.join(PROJECT_ROOT, directory)).filter((fileName) =>
    /^(licen[cs]e|notice)/i.test(fileName),
  );
  const texts = fileNames.map((fileName) => readText(`${directory}/${fileName}`));
  // Some packages ship no licence file, only these fields.
  const summary = [license, author?.name ?? author, repository?.url ?? repository]
    .filter(Boolean)
    .join('\n');
  return { name, licence: license, text: texts.join('\n\n') || summary };
}

const ASSET_NOTICES = [
  {
    name: 'Fluent Emoji',
    licence: 'MIT',
    text: readText('assets/README.md').match(/```text\n([^`]+)\n```/)[1],
  },
  { name: 'SVOX Pico', licence: 'Apache-2.0', text: readText('server/voice/copyright') },
];

await exportBundles(CONTENT_URL);
// Licence files are wrapped at 80 columns, which a phone would wrap again.
const joinWrappedLines = (text) => text.replace(/(?<=^.{60,})\n[ \t]*(?=\S)/gm, ' ');

const notices = [...ASSET_NOTICES, ...(await listBundledPackages()).map(describePackage)].map(
  (notice) => ({ ...notice, text: joinWrappedLines(notice.text) }),
);
const texts = [...new Set(notices.map((notice) => notice.text))];
const entries = notices.map(({ name, licence, text }) => ({
  name,
  licence,
  textIndex: texts.indexOf(text),
}));
writeFileSync(LICENCES_PATH, `${JSON.stringify({ entries, texts }, null, 2)}\n`);
