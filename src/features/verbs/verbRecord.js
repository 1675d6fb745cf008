import { z } from 'zod';

import { verbSchema } from '../../services/contentSchemas';

// A stored form is a row of these fields. Repeating their names in each of 120 forms would almost
// double the record, and put a full library at the limit of Android's 25 MB backup.
const FORM_COLUMNS = [
  'tenseId',
  'person',
  'text',
  'alternatives',
  'translations',
  'irregularRanges',
  'regularText',
  'change',
  'audioUrl',
];

export function createVerbRecord(verb) {
  return { ...verb, forms: verb.forms.map((form) => FORM_COLUMNS.map((name) => form[name])) };
}

function expandRow(verbId, row) {
  const form = { verbId };
  FORM_COLUMNS.forEach((name, index) => {
    form[name] = row[index];
  });
  return form;
}

/** Parses a result of `createVerbRecord` back into the verb. */
export const verbRecordSchema = z
  .looseObject({ forms: z.array(z.custom(Array.isArray)) })
  .transform((record) => ({
    ...record,
    forms: record.forms.map((row) => expandRow(record.id, row)),
  }))
  .pipe(verbSchema);
