import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as yaml from 'js-yaml';
import { getVerbId } from './contentFiles.js';
import { loadContent, readContent } from './loadContent.js';
import {
  TRANSLATIONS,
  createContentDirectory,
  createExample,
  createVerbFields,
} from './testContent.js';

const hablar = createVerbFields();

function listIssues(verbsById) {
  const { issues } = readContent(createContentDirectory(verbsById));
  return issues.map(({ file, field, message }) => `${file}: ${field}: ${message}`);
}

function replaceFirstExample(overrides) {
  const [first, ...rest] = hablar.examples;
  return { examples: [{ ...first, ...overrides }, ...rest] };
}

test('strips the marks from an example and keeps their range', () => {
  const [example] = loadContent(createContentDirectory({ hablar })).verbs[0].examples;

  assert.equal(example.es, 'Siempre hablo aquí.');
  assert.deepEqual(example.formRange, [8, 13]);
});

test('accepts an alternative form in an example', () => {
  const example = createExample('imperfectSubjunctive yo', 'Si _hablase_ más.');

  assert.deepEqual(
    listIssues({ hablar: { ...hablar, examples: [...hablar.examples, example] } }),
    [],
  );
});

test('reads a file with a BOM, CRLF, decomposed accents and stray spaces like a clean one', () => {
  const cleanSource = yaml.dump(hablar);
  const untidySource = `\uFEFF${cleanSource}`
    .normalize('NFD')
    .replace('Siempre ', 'Siempre  \u00A0')
    .replaceAll('\n', '  \r\n');

  assert.deepEqual(
    loadContent(createContentDirectory({ hablar: untidySource })),
    loadContent(createContentDirectory({ hablar: cleanSource })),
  );
});

test('lets a Russian note quote a Spanish word', () => {
  const note = { ...TRANSLATIONS, ru: 'Как gustar.' };

  assert.deepEqual(listIssues({ hablar: { ...hablar, note } }), []);
});

test('spells a verb id in ASCII', () => {
  assert.deepEqual(['reír', 'soñar', 'argüir'].map(getVerbId), ['reir', 'sonyar', 'arguir']);
});

describe('reports the file and field of', () => {
  const cases = [
    ['an unknown field', { colour: 'red' }, 'colour: is not a known field'],
    ['an unknown verb', { infinitive: 'blablar' }, 'infinitive: the conjugator does not know'],
    ['an impossible date', { publishedAt: '2026-02-30' }, 'publishedAt: must be a date'],
    ['an unknown emoji', { image: ['no-such-emoji'] }, 'image[0]: unknown emoji'],
    ['a gustar-type verb without a note', { kind: 'gustar' }, 'note: is required'],
    ['the reflexive of another verb', { reflexive: 'lavarse' }, 'reflexive: must be'],
    [
      'a modal as principal part',
      { english: ['can', 'can', 'could', 'could', 'can'] },
      'english: a modal',
    ],
    ['a missing language', replaceFirstExample({ de: undefined }), 'examples[0].de: is missing'],
    [
      'a Latin letter in a Russian word',
      replaceFirstExample({ ru: 'это т\u0065кст' }),
      'examples[0].ru: "т\u0065кст" contains Latin letters',
    ],
    [
      'a Cyrillic letter in a French word',
      replaceFirstExample({ fr: 't\u0435xte' }),
      'examples[0].fr: "t\u0435xte" contains Cyrillic letters',
    ],
    [
      'a word of a note that mixes scripts',
      { note: { ...TRANSLATIONS, bg: 'т\u0065кст' } },
      'note.bg: "т\u0065кст" mixes Latin and Cyrillic letters',
    ],
    ['an unknown tense', replaceFirstExample({ form: 'past yo' }), 'examples[0].form'],
    [
      'a cell that the verb lacks',
      { examples: [...hablar.examples, createExample('imperative yo', '_Habla_ ya.')] },
      'examples[3].form: the verb has no imperative yo',
    ],
    ['an unmarked example', replaceFirstExample({ es: 'Hablo.' }), 'examples[0].es: must mark'],
    [
      'a form of another tense',
      replaceFirstExample({ es: '_Hablé_ ayer.' }),
      'examples[0].es: marks "Hablé", but present yo is "hablo"',
    ],
    [
      'a mark inside a word',
      replaceFirstExample({ es: 'Yo _hablo_le.' }),
      'examples[0].es: marks "hablo", which is only part of a word',
    ],
    [
      'a missing present example',
      replaceFirstExample({ form: 'imperfect yo', es: '_Hablaba_ poco.' }),
      'examples: needs an example in the tense present',
    ],
  ];
  for (const [name, overrides, expected] of cases) {
    test(name, () => {
      const [issue = ''] = listIssues({ hablar: { ...hablar, ...overrides } });

      assert.ok(issue.startsWith(`verbs/hablar.yaml: ${expected}`), issue);
    });
  }
});

test('requires six tenses of a frequent verb, apart from those that it omits', () => {
  const verb = { ...hablar, rank: 100, omitTenses: ['presentProgressive'] };

  assert.deepEqual(listIssues({ hablar: verb }), [
    'verbs/hablar.yaml: examples: needs an example in the tense imperfect',
    'verbs/hablar.yaml: examples: needs an example in the tense presentSubjunctive',
  ]);
});

test('rejects a file that is not named after its verb', () => {
  assert.deepEqual(listIssues({ decir: hablar }), [
    'verbs/decir.yaml: infinitive: the file of this verb must be verbs/hablar.yaml',
  ]);
});

test('reports a duplicate rank and a mirrored copy of an image in both files', () => {
  const cantar = createVerbFields({ infinitive: 'cantar', image: ['speaking-head mirrored'] });

  assert.deepEqual(listIssues({ cantar, hablar }), [
    'verbs/cantar.yaml: rank: duplicate rank 200, also in verbs/hablar.yaml',
    'verbs/hablar.yaml: rank: duplicate rank 200, also in verbs/cantar.yaml',
    'verbs/cantar.yaml: image: duplicate image speaking-head, also in verbs/hablar.yaml',
    'verbs/hablar.yaml: image: duplicate image speaking-head, also in verbs/cantar.yaml',
  ]);
});

test('reports a sentence that differs from another only in case and punctuation', () => {
  const examples = [...hablar.examples, createExample('present yo', '¡siempre _hablo_ aquí!')];

  assert.match(listIssues({ hablar: { ...hablar, examples } })[0], /duplicate sentence/);
});

test('names every invalid file when it refuses to load', () => {
  const directory = createContentDirectory({ cantar: 'rank: 1\nrank: 2\n', hablar: '' });

  assert.throws(() => loadContent(directory), /cantar\.yaml: line 2: .*\n.*hablar\.yaml: \(file\)/);
});
