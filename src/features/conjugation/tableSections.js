import { PERSONS } from '../../services/contentSchemas';

/**
 * Returns the conjugation table of `verb` as `{ key, tense, person, forms, examples }` sections:
 * one per tense in "tense" mode, one per person in "person" mode. Sections without a form, and
 * forms of a tense that `tenses` does not list, are left out.
 */
export function buildTableSections({ verb, tenses, selection, mode }) {
  const selectedTenses = tenses.filter((tense) => selection.tenseIds.includes(tense.id));
  const selectedPersons = PERSONS.filter((person) => selection.persons.includes(person));
  const tenseIds = new Set(selectedTenses.map((tense) => tense.id));
  const forms = verb.forms.filter(
    (form) => tenseIds.has(form.tenseId) && selectedPersons.includes(form.person),
  );
  const examples = verb.examples.filter((example) => tenseIds.has(example.tenseId));

  const createSection = (heading, isInSection) => ({
    ...heading,
    forms: forms.filter(isInSection),
    examples: examples.filter(isInSection),
  });
  const sections =
    mode === 'tense'
      ? selectedTenses.map((tense) =>
          createSection({ key: tense.id, tense }, (entry) => entry.tenseId === tense.id),
        )
      : selectedPersons.map((person) =>
          createSection({ key: person, person }, (entry) => entry.person === person),
        );
  return sections.filter((section) => section.forms.length > 0);
}
