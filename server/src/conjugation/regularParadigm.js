import { PERSONS } from './grammar.js';
import { removeAccents } from './stress.js';

const AR_ENDINGS = {
  gerund: 'ando',
  participle: 'ado',
  rows: {
    present: ['o', 'as', 'a', 'amos', 'áis', 'an'],
    preterite: ['é', 'aste', 'ó', 'amos', 'asteis', 'aron'],
    imperfect: ['aba', 'abas', 'aba', 'ábamos', 'abais', 'aban'],
    future: ['aré', 'arás', 'ará', 'aremos', 'aréis', 'arán'],
    conditional: ['aría', 'arías', 'aría', 'aríamos', 'aríais', 'arían'],
    presentSubjunctive: ['e', 'es', 'e', 'emos', 'éis', 'en'],
    imperfectSubjunctive: ['ara', 'aras', 'ara', 'áramos', 'arais', 'aran'],
    futureSubjunctive: ['are', 'ares', 'are', 'áremos', 'areis', 'aren'],
    imperative: [null, 'a', null, null, 'ad', null],
  },
};

const ER_ENDINGS = {
  gerund: 'iendo',
  participle: 'ido',
  rows: {
    present: ['o', 'es', 'e', 'emos', 'éis', 'en'],
    preterite: ['í', 'iste', 'ió', 'imos', 'isteis', 'ieron'],
    imperfect: ['ía', 'ías', 'ía', 'íamos', 'íais', 'ían'],
    future: ['eré', 'erás', 'erá', 'eremos', 'eréis', 'erán'],
    conditional: ['ería', 'erías', 'ería', 'eríamos', 'eríais', 'erían'],
    presentSubjunctive: ['a', 'as', 'a', 'amos', 'áis', 'an'],
    imperfectSubjunctive: ['iera', 'ieras', 'iera', 'iéramos', 'ierais', 'ieran'],
    futureSubjunctive: ['iere', 'ieres', 'iere', 'iéremos', 'iereis', 'ieren'],
    imperative: [null, 'e', null, null, 'ed', null],
  },
};

const IR_ENDINGS = {
  ...ER_ENDINGS,
  rows: {
    ...ER_ENDINGS.rows,
    present: ['o', 'es', 'e', 'imos', 'ís', 'en'],
    future: ['iré', 'irás', 'irá', 'iremos', 'iréis', 'irán'],
    conditional: ['iría', 'irías', 'iría', 'iríamos', 'iríais', 'irían'],
    imperative: [null, 'e', null, null, 'id', null],
  },
};

const ENDINGS_BY_CLASS = { ar: AR_ENDINGS, er: ER_ENDINGS, ir: IR_ENDINGS };

export function getStem(baseInfinitive) {
  return baseInfinitive.slice(0, -2);
}

function buildRow(stem, endings) {
  const row = {};
  PERSONS.forEach((person, index) => {
    if (endings[index]) row[person] = stem + endings[index];
  });
  return row;
}

/** Returns the paradigm that stem + ending would give, with no change at all: teno, buscé. */
export function getRegularParadigm(baseInfinitive) {
  const stem = getStem(baseInfinitive);
  const endings = ENDINGS_BY_CLASS[removeAccents(baseInfinitive.slice(-2))];
  return {
    infinitive: baseInfinitive,
    gerund: stem + endings.gerund,
    participle: stem + endings.participle,
    rows: Object.fromEntries(
      Object.entries(endings.rows).map(([name, row]) => [name, buildRow(stem, row)]),
    ),
  };
}
