import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TENSE_IDS } from './grammar.js';
import { translateForm } from './translateForm.js';

const sleep = { english: ['sleep', 'sleeps', 'slept', 'slept', 'sleeping'] };
const getUp = { english: ['get up', 'gets up', 'got up', 'got up', 'getting up'] };
const beBorn = { english: ['be born', 'is born', 'was born', 'been born', 'being born'] };
const believe = { english: ['believe', 'believes', 'believed', 'believed', 'believing'] };
const rain = { english: ['rain', 'rains', 'rained', 'rained', 'raining'], kind: 'impersonal' };
const washOneself = {
  english: ['wash', 'washes', 'washed', 'washed', 'washing'].map((part) => `${part} oneself`),
};
const combHair = {
  english: ['comb', 'combs', 'combed', 'combed', 'combing'].map((part) => `${part} one’s hair`),
};
const beAble = {
  english: ['be able', 'is able', 'was able', 'been able', 'being able'],
  englishByTense: { present: 'can' },
};

const cases = [
  [sleep, 'present', 'vosotros', 'you all sleep'],
  [sleep, 'present', 'el', 'he sleeps'],
  [sleep, 'preterite', 'el', 'he slept'],
  [sleep, 'imperfect', 'yo', 'I used to sleep'],
  [sleep, 'presentPerfect', 'el', 'he has slept'],
  [sleep, 'nearFuture', 'yo', 'I am going to sleep'],
  [sleep, 'imperfectProgressive', 'tu', 'you were sleeping'],
  [sleep, 'presentSubjunctive', 'el', '(that) he sleeps'],
  [sleep, 'pluperfectSubjunctive', 'ellos', '(if) they had slept'],
  [getUp, 'negativeImperative', 'tu', "don't get up"],
  [getUp, 'imperative', 'nosotros', "let's get up"],
  [getUp, 'negativeImperative', 'nosotros', "let's not get up"],
  [beBorn, 'present', 'yo', 'I am born'],
  [beBorn, 'preterite', 'nosotros', 'we were born'],
  [beBorn, 'imperfectSubjunctive', 'yo', '(if) I were born'],
  [believe, 'present', 'yo', 'I believe'],
  [beAble, 'present', 'el', 'he can'],
  [beAble, 'future', 'el', 'he will be able'],
  [washOneself, 'present', 'el', 'he washes himself'],
  [washOneself, 'imperative', 'el', 'wash yourself'],
  [washOneself, 'imperative', 'ellos', 'wash yourselves'],
  [combHair, 'preterite', 'ellos', 'they combed their hair'],
  [rain, 'presentProgressive', 'el', 'it is raining'],
  [
    { english: ['cost', 'costs', 'cost', 'cost', 'costing'], englishSubject: 'it' },
    'present',
    'el',
    'it costs',
  ],
];
for (const [verb, tenseId, person, expected] of cases) {
  test(`${tenseId} ${person} is "${expected}"`, () => {
    assert.equal(translateForm(verb, { tenseId, person }), expected);
  });
}

test('gives every tense a translation of its own', () => {
  const translations = TENSE_IDS.map((tenseId) => translateForm(sleep, { tenseId, person: 'tu' }));

  assert.equal(new Set(translations).size, TENSE_IDS.length);
});
