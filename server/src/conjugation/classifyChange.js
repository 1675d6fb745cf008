import { getStem } from './regularParadigm.js';
import { removeAccents } from './stress.js';

export const SPELLING = 'spelling';
export const SHORT_COMMAND = 'short command';
export const UNIQUE_FORMS = 'unique forms';

export const VOWEL_CHANGES = {
  'e→ie': { from: 'e', to: 'ie' },
  'e→i': { from: 'e', to: 'i' },
  'o→ue': { from: 'o', to: 'ue' },
  'u→ue': { from: 'u', to: 'ue' },
  'i→ie': { from: 'i', to: 'ie' },
  'o→u': { from: 'o', to: 'u' },
};

const VERBS_WITHOUT_PATTERN = ['ser', 'ir', 'haber'];
const PRETERITE_STEM_SOURCES = ['preterite', 'imperfectSubjunctive', 'futureSubjunctive'];

/** Rewrites `text` with one letter per sound, so that busc(ar) and busqu(é) share a stem. */
function toSounds(text) {
  return removeAccents(text)
    .replace(/c(?=[ei])/g, 'z')
    .replace(/qu|c(?!h)/g, 'k')
    .replace(/g(?=[ei])/g, 'j')
    .replace(/gu(?=[ei])/g, 'g')
    .replace(/ü/g, 'u')
    .replace(/y/g, 'i')
    .replace(/^h/, '');
}

/** An ending's unstressed i is absorbed after i, ñ and ll: ri + ió → rio, tiñ + ió → tiñó. */
function joinSounds(stem, ending) {
  return /(i|ñ|ll)$/.test(stem) ? stem + ending.replace(/^i(?=[eo])/, '') : stem + ending;
}

function replaceLast(text, from, to) {
  const index = text.lastIndexOf(from);
  return index === -1 ? text : text.slice(0, index) + to + text.slice(index + from.length);
}

/** Names a difference that leaves the sounds of stem and ending as they are. */
function classifyWrittenChange({ word, regularWord }, stem) {
  const writtenStem = word.slice(0, stem.length);
  if (writtenStem.includes('í')) return 'i→í';
  if (writtenStem.includes('ú')) return 'u→ú';

  // The accent of estás moves the stress, whereas that of dé only tells two words apart.
  const movesStress = /[aeiou]/.test(stem) && /[áé]/.test(word) && !/[áé]/.test(regularWord);
  return movesStress ? UNIQUE_FORMS : SPELLING;
}

/** A preterite with its own stem lacks the stressed -é or -í of the yo form: tuve, dije, di. */
function hasOwnStem(preterite) {
  return !/[éí]$/.test(preterite.yo);
}

/**
 * Returns the token that best explains why `word` differs from `regularWord`, or null if it does
 * not. `source` is the name of its paradigm row, or "gerund" or "participle".
 */
export function classifyChange({ word, regularWord, source }, paradigm) {
  if (word === regularWord) return null;

  const stem = getStem(paradigm.infinitive);
  const stemSounds = getStem(toSounds(paradigm.infinitive));
  const ending = removeAccents(regularWord.slice(stem.length));
  const sounds = toSounds(word);
  const hasStem = (candidate) => sounds === joinSounds(candidate, ending);
  const { present, preterite } = paradigm.rows;

  if (hasStem(stemSounds)) return classifyWrittenChange({ word, regularWord }, stem);
  if (VERBS_WITHOUT_PATTERN.includes(paradigm.infinitive)) return UNIQUE_FORMS;
  if (source === 'participle') return 'participle';
  if (source === 'future' || source === 'conditional') return 'future stem';
  if (source === 'imperative' && word !== present.el) return SHORT_COMMAND;
  if (PRETERITE_STEM_SOURCES.includes(source) && hasOwnStem(preterite)) return 'preterite stem';

  const vowelChange = Object.keys(VOWEL_CHANGES).find((token) => {
    const { from, to } = VOWEL_CHANGES[token];
    return hasStem(replaceLast(stemSounds, from, to));
  });
  if (vowelChange) return vowelChange;
  if (hasStem(`${stemSounds}k`)) return 'c→zc';
  if (hasStem(`${stemSounds}i`)) return 'y-stem';
  if (sounds.endsWith(`g${ending}`)) return 'g-stem';

  const followsYoForm =
    source === 'presentSubjunctive' &&
    word === present.yo.slice(0, -1) + regularWord.slice(stem.length);
  return word === present.yo || followsYoForm ? 'yo form' : UNIQUE_FORMS;
}
