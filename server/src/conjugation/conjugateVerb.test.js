import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { Conjugator } from '@jirimracek/conjugate-esp';
import * as fc from 'fast-check';
import { conjugateVerb } from './conjugateVerb.js';
import { isCommandTense, isReflexive } from './grammar.js';

function findForm(cellName) {
  const [infinitive, tenseId, person] = cellName.split(' ');
  const { forms } = conjugateVerb({ infinitive });
  return forms.find((form) => form.tenseId === tenseId && form.person === person);
}

function markRanges({ text, irregularRanges }) {
  return irregularRanges.reduceRight(
    (marked, [start, end]) =>
      `${marked.slice(0, start)}[${marked.slice(start, end)}]${marked.slice(end)}`,
    text,
  );
}

describe('text and alternatives', () => {
  const cases = [
    ['levantarse negativeImperative tu', 'no te levantes'],
    ['mantenerse imperative tu', 'mantente'],
    ['secarse imperative tu', 'sécate'],
    ['secarse imperative el', 'séquese'],
    ['sentarse imperative nosotros', 'sentémonos'],
    ['sentarse imperative vosotros', 'sentaos'],
    ['reírse imperative vosotros', 'reíos'],
    ['sonreírse imperative vosotros', 'sonreíos'],
    ['vivir negativeImperative el', 'no viva'],
    ['vivir negativeImperative vosotros', 'no viváis'],
    ['hablar imperative el', 'hable'],
    ['hablar imperative ellos', 'hablen'],
    ['agrandar present yo', 'agrando'],
    ['arrestar present yo', 'arresto'],
    ['parecer present yo', 'parezco'],
    ['armar presentPerfect yo', 'he armado'],
    ['pensar present tu', 'piensas'],
    ['pensar imperative tu', 'piensa'],
    ['apostar present yo', 'apuesto'],
    ['describir presentPerfect yo', 'he descrito'],
    ['soler presentPerfect yo', 'he solido'],
    ['haber present el', 'ha', 'hay'],
    ['ir imperative nosotros', 'vamos', 'vayamos'],
    ['irse imperative nosotros', 'vámonos', 'vayámonos'],
    ['irse imperative vosotros', 'idos', 'iros'],
    ['freír presentPerfect yo', 'he freído', 'he frito'],
    ['hablar imperfectSubjunctive yo', 'hablara', 'hablase'],
    ['hablar pluperfectSubjunctive yo', 'hubiera hablado', 'hubiese hablado'],
    ['levantarse presentProgressive yo', 'me estoy levantando', 'estoy levantándome'],
    ['levantarse nearFuture yo', 'voy a levantarme', 'me voy a levantar'],
    ['reírse nearFuture vosotros', 'vais a reíros', 'os vais a reír'],
  ];
  for (const [cellName, ...expected] of cases) {
    test(`${cellName} is ${expected.join(' or ')}`, () => {
      const { text, alternatives } = findForm(cellName);

      assert.deepEqual([text, ...alternatives], expected);
    });
  }
});

describe('irregular letters, change and regular text', () => {
  const cases = [
    ['hablar present yo', 'hablo', null, null],
    ['tener present yo', 'ten[g]o', 'g-stem', 'teno'],
    ['tener present tu', 't[ie]nes', 'e→ie', 'tenes'],
    ['tener preterite yo', 't[uve]', 'preterite stem', 'tení'],
    ['tener preterite tu', 't[uv]iste', 'preterite stem', 'teniste'],
    ['tener imperative tu', '[ten]', 'short command', 'tene'],
    ['dormir preterite el', 'd[u]rmió', 'o→u', 'dormió'],
    ['poder preterite tu', 'p[u]diste', 'preterite stem', 'podiste'],
    ['poder future yo', 'po[dr]é', 'future stem', 'poderé'],
    ['buscar preterite yo', 'bus[qu]é', 'spelling', 'buscé'],
    ['leer preterite el', 'le[y]ó', 'spelling', 'leió'],
    ['construir present yo', 'constru[y]o', 'y-stem', 'construo'],
    ['seguir present yo', 's[i]go', 'e→i', 'seguo'],
    ['oler present yo', '[hue]lo', 'o→ue', 'olo'],
    ['comenzar presentSubjunctive yo', 'com[ie]n[c]e', 'e→ie', 'comenze'],
    ['escribir presentPerfect yo', 'he escri[t]o', 'participle', 'he escribido'],
    ['sentarse imperative tu', 's[ié]ntate', 'e→ie', 'séntate'],
    ['acostarse negativeImperative tu', 'no te ac[ue]stes', 'o→ue', 'no te acostes'],
    ['caber presentSubjunctive yo', '[quep]a', 'yo form', 'caba'],
    ['estar present tu', 'est[á]s', 'unique forms', 'estas'],
  ];
  for (const [cellName, ...expected] of cases) {
    test(`${cellName} is ${expected[0]}`, () => {
      const form = findForm(cellName);

      assert.deepEqual([markRanges(form), form.change, form.regularText], expected);
    });
  }
});

describe('badge', () => {
  const cases = [
    ['hablar', 'regular', null],
    ['buscar', 'regular', null],
    ['leer', 'regular', null],
    ['agrandar', 'regular', null],
    ['pensar', 'oneException', 'e→ie'],
    ['seguir', 'oneException', 'e→i'],
    ['jugar', 'oneException', 'u→ue'],
    ['adquirir', 'oneException', 'i→ie'],
    ['conocer', 'oneException', 'c→zc'],
    ['enviar', 'oneException', 'i→í'],
    ['reunirse', 'oneException', 'u→ú'],
    ['escribir', 'oneException', 'participle'],
    ['tener', 'irregular', 'e→ie, g-stem'],
    ['dormir', 'irregular', 'o→ue, o→u'],
    ['estar', 'irregular', 'yo form, preterite stem'],
    ['ser', 'irregular', 'unique forms'],
  ];
  for (const [infinitive, ...expected] of cases) {
    test(`${infinitive} is ${expected[0]}`, () => {
      const { irregularity, changeType } = conjugateVerb({ infinitive });

      assert.deepEqual([irregularity, changeType], expected);
    });
  }
});

describe('cells', () => {
  const listPersons = (verb) => [...new Set(conjugateVerb(verb).forms.map((form) => form.person))];
  const hasCommands = (verb) =>
    conjugateVerb(verb).forms.some((form) => isCommandTense(form.tenseId));

  test('a full table has six persons in 21 tenses, less yo in both commands', () => {
    assert.equal(conjugateVerb({ infinitive: 'hablar' }).forms.length, 21 * 6 - 2);
  });

  test('an impersonal verb has only the third person singular', () => {
    assert.deepEqual(listPersons({ infinitive: 'llover', kind: 'impersonal' }), ['el']);
  });

  test('a third-person verb has both numbers', () => {
    assert.deepEqual(listPersons({ infinitive: 'ocurrir', kind: 'thirdPerson' }), ['el', 'ellos']);
  });

  test('a gustar-type verb has no commands', () => {
    assert.equal(hasCommands({ infinitive: 'gustar', kind: 'gustar' }), false);
  });

  test('soler has no commands, not even negative ones', () => {
    assert.equal(hasCommands({ infinitive: 'soler' }), false);
  });

  test('an omitted tense has no cells', () => {
    const { forms } = conjugateVerb({ infinitive: 'estar', omitTenses: ['presentProgressive'] });

    assert.ok(forms.every((form) => form.tenseId !== 'presentProgressive'));
  });
});

test('throws for an unknown verb', () => {
  assert.throws(() => conjugateVerb({ infinitive: 'blablar' }), /Cannot conjugate "blablar"/);
});

describe('any verb that the conjugator knows', () => {
  const conjugator = new Conjugator();
  const defectiveVerbs = new Set(conjugator.getDefectiveVerbListSync());
  const infinitives = conjugator.getVerbListSync().filter((verb) => !defectiveVerbs.has(verb));
  const assertForVerbs = (candidates, check) =>
    fc.assert(
      fc.property(fc.constantFrom(...candidates), (infinitive) =>
        check(conjugateVerb({ infinitive }), infinitive),
      ),
      { seed: 2027, numRuns: 300 },
    );

  test('marks letters inside the text exactly when a form has a change', () => {
    assertForVerbs(infinitives, ({ forms }) =>
      forms.every(
        ({ text, change, irregularRanges }) =>
          (change === null) === (irregularRanges.length === 0) &&
          irregularRanges.every(([start, end]) => start >= 0 && start < end && end <= text.length),
      ),
    );
  });

  test('never offers a correct answer as the regular text', () => {
    assertForVerbs(infinitives, ({ forms }) =>
      forms.every((form) => ![form.text, ...form.alternatives].includes(form.regularText)),
    );
  });

  test('attaches the pronoun to an ustedes command as the library does', () => {
    assertForVerbs(infinitives.filter(isReflexive), ({ forms }, infinitive) => {
      const { text } = forms.findLast((form) => form.tenseId === 'imperative');
      const [{ conjugation }] = conjugator.conjugateSync(infinitive, 'formal');

      assert.equal(text, conjugation.Imperativo.Afirmativo[4]);
    });
  });
});
