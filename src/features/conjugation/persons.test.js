import { getSampleForm, getSampleVerb } from '../../../tests/support/sampleContent';
import { getPersonLabel, getSpokenText } from './persons';

test.each([
  ['el', 'present', 'él, ella, usted'],
  ['ellos', 'present', 'ellos, ellas, ustedes'],
  ['el', 'imperative', 'usted'],
  ['ellos', 'negativeImperative', 'ustedes'],
])('labels %s in the %s as "%s"', (person, tenseId, expectedLabel) => {
  expect(getPersonLabel(person, tenseId)).toBe(expectedLabel);
});

test.each([
  ['hablar', 'present', 'tu', 'tú hablas'],
  ['hablar', 'imperative', 'tu', 'habla'],
  ['llover', 'present', 'el', 'llueve'],
])('speaks %s, %s, %s as "%s"', (verbId, tenseId, person, expectedText) => {
  const form = getSampleForm(verbId, tenseId, person);

  expect(getSpokenText(getSampleVerb(verbId), form)).toBe(expectedText);
});
