const GRAPHEME = /ch|ll|rr|[gq]u(?=[eéií])|^ps|hi(?=[eé])|hu(?=[aeáé])|./g;
const VOWEL_LETTER = /^[aeiouáéíóúü]/;
const FRONT_VOWEL_LETTER = /^[eéií]/;
const ACCENTED_LETTER = /[áéíóú]/;
const TRILL_CONTEXT = /^$|[lns]$|^sub$/;

const PHONEMES_BY_GRAPHEME = {
  a: ['a'],
  á: ['a'],
  b: ['b'],
  ch: ['t_S'],
  d: ['d'],
  e: ['e'],
  é: ['e'],
  f: ['f'],
  gu: ['g'],
  h: [],
  hi: ['j\\'],
  hu: ['u_^'],
  i: ['i'],
  í: ['i'],
  j: ['x'],
  k: ['k'],
  l: ['l'],
  ll: ['L'],
  m: ['m'],
  n: ['n'],
  ñ: ['J'],
  o: ['o'],
  ó: ['o'],
  p: ['p'],
  ps: ['s'],
  qu: ['k'],
  rr: ['r'],
  s: ['s'],
  t: ['t'],
  u: ['u'],
  ú: ['u'],
  ü: ['u'],
  v: ['b'],
  z: ['T'],
};

function getSymbols(grapheme, prefix, suffix) {
  switch (grapheme) {
    case 'c':
      return FRONT_VOWEL_LETTER.test(suffix) ? ['T'] : ['k'];
    case 'g':
      return FRONT_VOWEL_LETTER.test(suffix) ? ['x'] : ['g'];
    case 'r':
      return TRILL_CONTEXT.test(prefix) ? ['r'] : ['4'];
    case 'x':
      return prefix === '' ? ['s'] : ['k', 's'];
    case 'y':
      return VOWEL_LETTER.test(suffix) ? ['j\\'] : ['i'];
    default:
      if (!PHONEMES_BY_GRAPHEME[grapheme]) {
        throw new Error(`"${grapheme}" has no Spanish pronunciation`);
      }
      return PHONEMES_BY_GRAPHEME[grapheme];
  }
}

/**
 * Converts a lower-case NFC word to Peninsular Spanish phonemes.
 *
 * @returns {{symbol: string, isAccented: boolean}[]} X-SAMPA symbols, before diphthongs are formed.
 */
export function convertToPhonemes(word) {
  return [...word.matchAll(GRAPHEME)].flatMap(({ 0: grapheme, index }) => {
    const symbols = getSymbols(grapheme, word.slice(0, index), word.slice(index + grapheme.length));
    return symbols.map((symbol) => ({ symbol, isAccented: ACCENTED_LETTER.test(grapheme) }));
  });
}
