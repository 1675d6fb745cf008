import content from '../../../dev/fakeContentData.json';
import { createVerbRecord, verbRecordSchema } from './verbRecord';

const verbs = content.entries.map((entry) => entry.verb);

test.each(verbs.map((verb) => [verb.id, verb]))('%s is unchanged after storage', (id, verb) => {
  const storedRecord = JSON.parse(JSON.stringify(createVerbRecord(verb)));

  expect(verbRecordSchema.parse(storedRecord)).toEqual(verb);
});

test('refuses a row that lacks a column', () => {
  const record = createVerbRecord(verbs[0]);
  record.forms[0].pop();

  expect(verbRecordSchema.safeParse(record).success).toBe(false);
});
