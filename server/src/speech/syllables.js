import { convertToPhonemes } from './phonemes.js';

const VOWELS = new Set(['a', 'e', 'i', 'o', 'u']);
const GLIDES_BY_VOWEL = { i: 'j', u: 'u_^' };
const GLIDES = new Set(Object.values(GLIDES_BY_VOWEL));
const ONSET_CLUSTER = /^([pbfkg][l4]|[td]4)$/;
const PENULTIMATE_STRESS_ENDING = /[aeiou][ns]?$/;

/** An unaccented i or u beside a different vowel forms a diphthong; in ui and iu the first does. */
function markGlides(phonemes) {
  const result = [];
  for (const [index, phoneme] of phonemes.entries()) {
    const glide = GLIDES_BY_VOWEL[phoneme.symbol];
    const hasAdjacentVowel = [result.at(-1), phonemes[index + 1]].some(
      (neighbour) => VOWELS.has(neighbour?.symbol) && neighbour.symbol !== phoneme.symbol,
    );
    const isGlide = glide && !phoneme.isAccented && hasAdjacentVowel;
    result.push(isGlide ? { ...phoneme, symbol: glide } : phoneme);
  }
  return result;
}

function isConsonant(symbol) {
  return symbol !== undefined && !VOWELS.has(symbol) && !GLIDES.has(symbol);
}

/** A syllable takes the longest onset that Spanish allows. */
function findSyllableStart(symbols, nucleusIndex) {
  let start = nucleusIndex;
  if (GLIDES.has(symbols[start - 1])) start -= 1;
  if (isConsonant(symbols[start - 1])) start -= 1;
  if (start > 0 && ONSET_CLUSTER.test(symbols[start - 1] + symbols[start])) start -= 1;
  return start;
}

function findStressIndex(word, nuclei) {
  const accentIndex = nuclei.findIndex((nucleus) => nucleus.isAccented);
  if (accentIndex !== -1) return accentIndex;
  const lastIndex = nuclei.length - 1;
  return lastIndex > 0 && PENULTIMATE_STRESS_ENDING.test(word) ? lastIndex - 1 : lastIndex;
}

/**
 * Splits a lower-case NFC word into syllables, of which exactly one is stressed.
 *
 * @returns {{symbols: string[], isStressed: boolean}[]}
 */
export function splitSyllables(word) {
  const phonemes = markGlides(convertToPhonemes(word));
  const symbols = phonemes.map((phoneme) => phoneme.symbol);
  const nucleusIndexes = [...symbols.keys()].filter((index) => VOWELS.has(symbols[index]));
  if (nucleusIndexes.length === 0) throw new Error('it has no vowel');

  const starts = nucleusIndexes.map((index) => findSyllableStart(symbols, index));
  if (starts[0] !== 0) throw new Error('no Spanish word starts with these letters');

  const nuclei = nucleusIndexes.map((index) => phonemes[index]);
  const stressIndex = findStressIndex(word, nuclei);
  return starts.map((start, index) => ({
    symbols: symbols.slice(start, starts[index + 1]),
    isStressed: index === stressIndex,
  }));
}
