import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadContent } from '../content/loadContent.js';
import { createContentDirectory, createExample, createVerbFields } from '../content/testContent.js';
import { buildCatalogue } from './buildCatalogue.js';

// Returns its input as the URL, so that a test can read what each clip says.
const mediaLibrary = { registerAudio: (text) => text, registerImage: (names) => names.join() };

function buildFrom(verbsById) {
  return buildCatalogue(loadContent(createContentDirectory(verbsById)), mediaLibrary);
}

function createVerb(infinitive, [present, preterite, future], overrides) {
  const examples = [
    createExample('present el', `_${present}_.`),
    createExample('preterite el', `_${preterite}_.`),
    createExample('future el', `_${future}_.`),
  ];
  return createVerbFields({ infinitive, examples, ...overrides });
}

const catalogue = buildFrom({ hablar: createVerbFields() });

test('speaks a form with its subject pronoun', () => {
  assert.equal(catalogue.verbs[0].forms[1].audioUrl, 'tú hablas');
});

test('speaks a command without a pronoun', () => {
  const command = catalogue.verbs[0].forms.find((form) => form.tenseId === 'imperative');

  assert.equal(command.audioUrl, 'habla');
});

test('speaks an impersonal verb without a pronoun', () => {
  const llover = createVerb('llover', ['llueve', 'llovió', 'lloverá'], { kind: 'impersonal' });

  assert.equal(buildFrom({ llover }).verbs[0].forms[0].audioUrl, 'llueve');
});

test('lists simple forms for search as single words, without auxiliaries or pronouns', () => {
  const irse = createVerb('irse', ['se va', 'se fue', 'se irá']);

  const { searchForms } = buildFrom({ irse }).summaries[0];

  assert.ok(['fui', 'fuese', 'vete', 'yéndose', 'ido'].every((word) => searchForms.includes(word)));
  assert.ok(searchForms.every((word) => !/ |^(me|no|he|estoy)$/.test(word)));
});

test('sets absent optional fields to null', () => {
  const { reflexive, kind, note, changeType, audioUrls } = catalogue.verbs[0];

  assert.deepEqual([reflexive, kind, note, changeType, audioUrls.reflexive], Array(5).fill(null));
});

test('samples each tense with the first person that hablar has in it', () => {
  const samples = Object.fromEntries(catalogue.tenses.map(({ id, sample }) => [id, sample]));

  assert.deepEqual([samples.present, samples.negativeImperative], ['yo hablo', 'no hables']);
});
