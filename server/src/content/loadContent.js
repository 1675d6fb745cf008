import path from 'node:path';
import { conjugateVerb } from '../conjugation/conjugateVerb.js';
import { checkDuplicates } from './checkDuplicates.js';
import { checkVerb } from './checkVerb.js';
import { TENSES_FILE, getVerbId, listVerbFiles, readContentFile } from './contentFiles.js';
import { tensesSchema } from './tensesSchema.js';
import { verbSchema } from './verbSchema.js';

export function formatIssue({ file, field, message }, contentDirectory) {
  return `${path.join(contentDirectory, file)}: ${field}: ${message}`;
}

/** Reads every content file. Returns the verbs that fit the schema, by rank, and all issues. */
export function readContent(contentDirectory) {
  const { data: tenses, issues } = readContentFile(contentDirectory, TENSES_FILE, tensesSchema);
  const verbs = [];

  for (const file of listVerbFiles(contentDirectory)) {
    const { data, issues: schemaIssues } = readContentFile(contentDirectory, file, verbSchema);
    issues.push(...schemaIssues);
    if (!data) continue;

    const id = getVerbId(data.infinitive);
    const verb = { id, file, ...data, conjugation: conjugateVerb(data) };
    issues.push(...checkVerb(verb));
    verbs.push(verb);
  }

  issues.push(...checkDuplicates(verbs));
  return { tenses, verbs: verbs.sort((first, second) => first.rank - second.rank), issues };
}

/** Returns `{ tenses, verbs }`, or throws an error that names every invalid file and field. */
export function loadContent(contentDirectory) {
  const { tenses, verbs, issues } = readContent(contentDirectory);
  if (issues.length > 0) {
    const lines = issues.map((issue) => formatIssue(issue, contentDirectory));
    throw new Error(['Invalid content:', ...lines].join('\n'));
  }
  return { tenses, verbs };
}
