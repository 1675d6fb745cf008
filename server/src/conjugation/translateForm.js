import { isCommandTense } from './grammar.js';

const SUBJECTS = {
  I: { self: 'myself', possessive: 'my', be: 'am', was: 'was' },
  you: { self: 'yourself', possessive: 'your', be: 'are', was: 'were' },
  he: { self: 'himself', possessive: 'his', be: 'is', was: 'was', isThirdSingular: true },
  it: { self: 'itself', possessive: 'its', be: 'is', was: 'was', isThirdSingular: true },
  we: { self: 'ourselves', possessive: 'our', be: 'are', was: 'were' },
  'you all': { self: 'yourselves', possessive: 'your', be: 'are', was: 'were' },
  they: { self: 'themselves', possessive: 'their', be: 'are', was: 'were' },
};

const SUBJECT_BY_PERSON = {
  yo: 'I',
  tu: 'you',
  el: 'he',
  nosotros: 'we',
  vosotros: 'you all',
  ellos: 'they',
};

// In commands, the third persons are usted and ustedes.
const ADDRESSEE_BY_PERSON = { ...SUBJECT_BY_PERSON, el: 'you', ellos: 'you all' };

// English lacks these tenses, so a conjunction that typically introduces each one sets it apart.
const CONJUNCTIONS = {
  presentSubjunctive: '(that) ',
  presentPerfectSubjunctive: '(that) ',
  imperfectSubjunctive: '(if) ',
  pluperfectSubjunctive: '(if) ',
  futureSubjunctive: '(if) ',
  futurePerfectSubjunctive: '(if) ',
  preteritePerfect: '(once) ',
};

const BE = /^be\b/;

function buildPredicate(tenseId, [base, thirdPerson, past, participle, ing], subject) {
  const { be, was, isThirdSingular } = subject;
  const isBe = BE.test(base);
  switch (tenseId) {
    case 'present':
    case 'presentSubjunctive':
      if (isBe) return base.replace(BE, be);
      return isThirdSingular ? thirdPerson : base;
    case 'preterite':
      return isBe ? base.replace(BE, was) : past;
    case 'imperfectSubjunctive':
      return isBe ? base.replace(BE, 'were') : past;
    case 'imperfect':
      return `used to ${base}`;
    case 'future':
      return `will ${base}`;
    case 'conditional':
      return `would ${base}`;
    case 'nearFuture':
      return `${be} going to ${base}`;
    case 'futureSubjunctive':
      return `should ${base}`;
    case 'presentProgressive':
      return `${be} ${ing}`;
    case 'imperfectProgressive':
      return `${was} ${ing}`;
    case 'presentPerfect':
    case 'presentPerfectSubjunctive':
      return `${isThirdSingular ? 'has' : 'have'} ${participle}`;
    case 'pluperfect':
    case 'pluperfectSubjunctive':
    case 'preteritePerfect':
      return `had ${participle}`;
    case 'futurePerfect':
      return `will have ${participle}`;
    case 'conditionalPerfect':
      return `would have ${participle}`;
    case 'futurePerfectSubjunctive':
      return `should have ${participle}`;
    default:
      throw new Error(`No English predicate for tenseId "${tenseId}"`);
  }
}

function replaceImpersonalPronouns(text, { self, possessive }) {
  return text.replace(/\boneself\b/g, self).replace(/\bone['’]s\b/g, possessive);
}

function translateCommand(base, { tenseId, person }) {
  const [affirmative, negative] = person === 'nosotros' ? ["let's ", "let's not "] : ['', "don't "];
  const text = (tenseId === 'imperative' ? affirmative : negative) + base;
  return replaceImpersonalPronouns(text, SUBJECTS[ADDRESSEE_BY_PERSON[person]]);
}

/** Returns the English of one cell, from the verb's principal parts: "he slept", "don't get up". */
export function translateForm(verb, { tenseId, person }) {
  const { english, englishByTense = {}, englishSubject, kind } = verb;
  const override = englishByTense[tenseId];
  if (isCommandTense(tenseId)) return translateCommand(override ?? english[0], { tenseId, person });

  // Every special kind of verb usually has a thing as its subject: it rains, it hurts.
  const hasThingSubject = Boolean(kind) || englishSubject === 'it';
  const pronoun = hasThingSubject && person === 'el' ? 'it' : SUBJECT_BY_PERSON[person];
  const subject = SUBJECTS[pronoun];
  const predicate = override ?? buildPredicate(tenseId, english, subject);
  return `${CONJUNCTIONS[tenseId] ?? ''}${pronoun} ${replaceImpersonalPronouns(predicate, subject)}`;
}
