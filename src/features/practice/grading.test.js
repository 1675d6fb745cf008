import { assert, constantFrom, nat, property, string } from 'fast-check';

import { createSampleQuestion } from '../../../tests/support/practiceFixtures';
import { getSampleVerb } from '../../../tests/support/sampleContent';
import { gradeAnswer } from './grading';

const gradeCell = (cell, answer, kind) => gradeAnswer(createSampleQuestion(cell, kind), answer);

test.each([
  ['hablar preterite el', 'HABLÓ'],
  ['hablar preterite el', 'hablo\u0301'],
  ['hablar preterite el', '  ella   habló '],
  ['hablar preterite el', 'usted habló.'],
  ['hablar present nosotros', 'nosotras hablamos'],
  ['hablar imperfectSubjunctive yo', 'hablase'],
  ['hablar imperative el', '¡hable usted!'],
  ['levantarse presentProgressive yo', 'yo estoy levantándome'],
  ['gustar present ellos', 'me gustan'],
])('%s accepts "%s"', (cell, answer) => {
  expect(gradeCell(cell, answer).verdict).toBe('correct');
});

test.each([
  ['hablar preterite yo', 'hable'],
  ['hablar present yo', 'háblo'],
  ['levantarse presentProgressive yo', 'estoy levantandome'],
])('%s grades "%s" as almost', (cell, answer) => {
  expect(gradeCell(cell, answer).verdict).toBe('almost');
});

test.each([
  ['hablar present yo', 'tú hablo', 'subjectPronoun'],
  ['hablar imperative el', 'él hable', 'subjectPronoun'],
  ['llover present el', 'él llueve', 'subjectPronoun'],
  ['tener present yo', 'teno', 'regularized'],
  ['levantarse present yo', 'yo levanto', 'reflexivePronoun'],
  ['levantarse present yo', 'se levanto', null],
  ['hablar present yo', '', null],
])('%s rejects "%s" with reason %s', (cell, answer, reason) => {
  expect(gradeCell(cell, answer)).toMatchObject({ verdict: 'incorrect', reason });
});

test('names the form that a missing accent spells', () => {
  expect(gradeCell('hablar preterite el', 'hablo')).toMatchObject({
    verdict: 'almost',
    otherForm: { text: 'hablo', tenseId: 'present', person: 'yo' },
  });
});

test('prefers the same tense when the answer spells several forms', () => {
  expect(gradeCell('hablar preterite yo', 'hablamos').otherForm.tenseId).toBe('preterite');
});

test('grades a chosen option with the wrong accent as incorrect', () => {
  expect(gradeCell('hablar preterite el', 'hablo', 'choice').verdict).toBe('incorrect');
});

describe.each([
  ['tener preterite el', 'tubo'],
  ['hablar imperfect yo', 'yo ablava'],
  ['llover present el', 'yuebe'],
])('%s spelled "%s"', (cell, answer) => {
  test('is correct when it was only heard', () => {
    expect(gradeCell(cell, answer, 'listening')).toMatchObject({
      verdict: 'correct',
      reason: 'homophone',
    });
  });

  test('is incorrect in a typing question', () => {
    expect(gradeCell(cell, answer).verdict).toBe('incorrect');
  });
});

test('requires the audible stress in a listening question', () => {
  expect(gradeCell('hablar preterite el', 'ablo', 'listening').verdict).toBe('almost');
});

describe('for any form', () => {
  const verb = getSampleVerb('levantarse');
  const forms = constantFrom(...verb.forms);

  test('case, spaces and Unicode composition do not matter', () => {
    assert(
      property(forms, nat(3), constantFrom('NFC', 'NFD'), (form, spaceCount, composition) => {
        const padding = ' '.repeat(spaceCount);
        const text = form.text.toUpperCase().normalize(composition).replaceAll(' ', ` ${padding}`);

        const grade = gradeAnswer({ verb, form, kind: 'typing' }, padding + text + padding);

        expect(grade.verdict).toBe('correct');
      }),
    );
  });

  test('trailing text makes the answer incorrect', () => {
    assert(
      property(forms, string({ unit: 'binary' }), (form, suffix) => {
        const grade = gradeAnswer({ verb, form, kind: 'typing' }, `${form.text}x${suffix}`);

        expect(grade.verdict).toBe('incorrect');
      }),
    );
  });
});
