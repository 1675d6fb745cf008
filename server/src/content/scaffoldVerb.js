import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { conjugateVerb } from '../conjugation/conjugateVerb.js';
import { getVerbFile, getVerbId, listVerbFiles, readContentFile } from './contentFiles.js';
import { LANGUAGES } from './fieldSchemas.js';
import { formatIssue } from './loadContent.js';
import { scheduleShape } from './verbSchema.js';

const VERBS_PER_WEEK = 5;
const EXAMPLE_CELLS = [
  ['present', 'yo'],
  ['preterite', 'el'],
  ['imperfect', 'nosotros'],
];

/** Reads only `rank` and `publishedAt`, so that unfinished files count too. */
function readSchedule(contentDirectory) {
  const schema = z.object(scheduleShape);
  return listVerbFiles(contentDirectory).map((file) => {
    const { data, issues } = readContentFile(contentDirectory, file, schema);
    if (!data) throw new Error(formatIssue(issues[0], contentDirectory));
    return data;
  });
}

/** Returns the first Monday after `today` that has room for another verb. */
export function findFreeMonday(publicationDates, today) {
  const countVerbs = (monday) => publicationDates.filter((date) => date === monday).length;
  let monday = DateTime.fromISO(today).startOf('week').plus({ weeks: 1 });
  while (countVerbs(monday.toISODate()) >= VERBS_PER_WEEK) monday = monday.plus({ weeks: 1 });
  return monday.toISODate();
}

function buildTemplate({ infinitive, rank, publishedAt }) {
  const { forms } = conjugateVerb({ infinitive });
  const translationLines = LANGUAGES.map((language) => `    ${language}:`);
  const exampleLines = forms
    .filter((form) =>
      EXAMPLE_CELLS.some(([tenseId, person]) => form.tenseId === tenseId && form.person === person),
    )
    .flatMap(({ tenseId, person, text }) => [
      `  - form: ${tenseId} ${person}`,
      `    es: _${text}_`,
      ...translationLines,
    ]);
  return [
    `infinitive: ${infinitive}`,
    `rank: ${rank}`,
    `publishedAt: ${publishedAt}`,
    'image: []',
    'english: []',
    'meanings:',
    ...LANGUAGES.map((language) => `  ${language}: []`),
    'examples:',
    ...exampleLines,
    'phrases:',
    '  - es:',
    ...translationLines,
    '',
  ].join('\n');
}

/** Writes a verb file to be filled in. Throws if the verb is unknown or already has a file. */
export function scaffoldVerb({ infinitive, contentDirectory, today }) {
  const schedule = readSchedule(contentDirectory);
  const rank = Math.max(0, ...schedule.map((verb) => verb.rank)) + 1;
  const publicationDates = schedule.map((verb) => verb.publishedAt);
  const publishedAt = findFreeMonday(publicationDates, today);

  const filePath = path.join(contentDirectory, getVerbFile(getVerbId(infinitive)));
  writeFileSync(filePath, buildTemplate({ infinitive, rank, publishedAt }), { flag: 'wx' });
  return { filePath, rank, publishedAt };
}
