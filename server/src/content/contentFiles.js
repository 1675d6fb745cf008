import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import * as yaml from 'js-yaml';
import { z } from 'zod';
import { removeAccents } from '../conjugation/stress.js';

export const TENSES_FILE = 'tenses.yaml';

/** Returns `infinitive` in ASCII: reír → reir, soñar → sonyar. */
export function getVerbId(infinitive) {
  return removeAccents(infinitive).replaceAll('ñ', 'ny').replaceAll('ü', 'u');
}

/** Returns the path of a verb's file, relative to the content directory. */
export function getVerbFile(verbId) {
  return `verbs/${verbId}.yaml`;
}

/** Lists every visible file of verbs/, so that a misnamed one is reported and not skipped. */
export function listVerbFiles(contentDirectory) {
  return readdirSync(path.join(contentDirectory, 'verbs'))
    .filter((name) => !name.startsWith('.'))
    .sort()
    .map((name) => `verbs/${name}`);
}

function describeSchemaError(issue) {
  return issue.code === 'invalid_type' && issue.input == null ? 'is missing' : undefined;
}

function toIssues(file, schemaIssue) {
  const { code, path: fieldPath, keys, message } = schemaIssue;
  if (code !== 'unrecognized_keys') {
    return [{ file, field: z.core.toDotPath(fieldPath) || '(file)', message }];
  }
  return keys.map((key) => ({
    file,
    field: z.core.toDotPath([...fieldPath, key]),
    message: 'is not a known field',
  }));
}

/** Parses and validates one YAML file. `data` is undefined unless `issues` is empty. */
export function readContentFile(contentDirectory, file, schema) {
  let document;
  try {
    const source = readFileSync(path.join(contentDirectory, file), 'utf8').normalize('NFC');
    // The core schema leaves dates as strings.
    document = yaml.load(source, { schema: yaml.CORE_SCHEMA });
  } catch (error) {
    const field = error.mark ? `line ${error.mark.line + 1}` : '(file)';
    return { issues: [{ file, field, message: error.reason ?? error.message }] };
  }

  const { data, error } = schema.safeParse(document, { error: describeSchemaError });
  return { data, issues: error?.issues.flatMap((issue) => toIssues(file, issue)) ?? [] };
}
