import { copyFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import * as yaml from 'js-yaml';
import { readSettings } from '../settings.js';
import { TENSES_FILE } from './contentFiles.js';

export const TRANSLATIONS = {
  en: 'text',
  bg: 'текст',
  de: 'Text',
  fr: 'texte',
  it: 'testo',
  pt: 'texto',
  ru: 'текст',
};

const rootDirectory = mkdtempSync(path.join(os.tmpdir(), 'verbena-content-'));
after(() => rmSync(rootDirectory, { recursive: true, force: true }));

export function createExample(form, es) {
  return { form, es, ...TRANSLATIONS };
}

/** Returns the fields of a valid file for a regular -ar verb. */
export function createVerbFields({ infinitive = 'hablar', ...overrides } = {}) {
  const stem = infinitive.slice(0, -2);
  return {
    infinitive,
    rank: 200,
    publishedAt: '2026-01-05',
    image: ['speaking-head'],
    english: ['speak', 'speaks', 'spoke', 'spoken', 'speaking'],
    meanings: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([language, text]) => [language, [text]]),
    ),
    examples: [
      createExample('present yo', `Siempre _${stem}o_ aquí.`),
      createExample('preterite el', `Ayer _${stem}ó_ mucho.`),
      createExample('future tu', `¿_${stem}arás_ mañana?`),
    ],
    phrases: [{ es: `${infinitive} claro`, ...TRANSLATIONS }],
    ...overrides,
  };
}

/** Writes a temporary content directory. `verbsById` holds each file's fields or its source. */
export function createContentDirectory(verbsById) {
  const directory = mkdtempSync(path.join(rootDirectory, 'content-'));
  const { contentDirectory } = readSettings({});
  copyFileSync(path.join(contentDirectory, TENSES_FILE), path.join(directory, TENSES_FILE));
  mkdirSync(path.join(directory, 'verbs'));
  for (const [id, verb] of Object.entries(verbsById)) {
    const source = typeof verb === 'string' ? verb : yaml.dump(verb, { skipInvalid: true });
    writeFileSync(path.join(directory, 'verbs', `${id}.yaml`), source);
  }
  writeFileSync(path.join(directory, 'allowed-words.txt'), '');
  return directory;
}
