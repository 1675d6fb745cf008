import { splitSyllables } from './syllables.js';

const PUNCTUATION = /([.,;:¿?¡!]+)/;
const CLOSING_MARK = /[.,;:?!]/;

const UNSTRESSED_WORDS = new Set([
  ...['me', 'te', 'se', 'nos', 'os', 'le', 'les'],
  ...['el', 'la', 'lo', 'los', 'las', 'al', 'del'],
  ...['mi', 'mis', 'tu', 'tus', 'su', 'sus'],
  ...['a', 'con', 'de', 'en', 'por', 'sin', 'tras'],
  ...['y', 'e', 'o', 'u', 'ni', 'que', 'si'],
]);

const ADVERB = /^(.{3,}[aelnrsz])(mente)$/;
// Subjunctives of verbs in -mentar, and adjectives, that have the shape of an adverb.
const NON_ADVERB = /^(ator|comple|funda|imple|incle|incre|jura|orna|parla|regla|suple|vehe)mente$/;

// Spellings that the rules would convert without an error, but to the wrong sounds.
const UNSUPPORTED_SPELLINGS = [
  [/\p{Lu}{2}|^(Dra|Uds?|etc|pág|tel)$/u, 'it is an abbreviation'],
  [/([bdfghjkmpstvxz])\1|ck|[pt]h|(?<!de|tra)sh/i, 'its spelling is foreign'],
  [/^m[eé]xic/i, 'its x is pronounced as j'],
  [/[áéíóú].*[áéíóú]/i, 'it has two accents'],
];

const NASALS = new Set(['m', 'n', 'N']);
const APPROXIMANTS_BY_STOP = { b: 'B', d: 'D', g: 'G' };

/** Returns one list of syllables, or two for an adverb in -mente, which has two stresses. */
function splitWord(word) {
  const spelling = word.toLowerCase();
  const adverbParts = NON_ADVERB.test(spelling) ? null : ADVERB.exec(spelling)?.slice(1);
  try {
    const unsupported = UNSUPPORTED_SPELLINGS.find(([pattern]) => pattern.test(word));
    if (unsupported) throw new Error(unsupported[1]);
    return (adverbParts ?? [spelling]).map(splitSyllables);
  } catch (error) {
    throw new Error(`Cannot transcribe "${word}": ${error.message}`, { cause: error });
  }
}

function removeStress(syllables) {
  return syllables.map((syllable) => ({ ...syllable, isStressed: false }));
}

function getAllophone(symbol, previous, next) {
  if (symbol === 'n' && ['k', 'g', 'x'].includes(next)) return 'N';
  if (symbol === 'n' && ['p', 'b'].includes(next)) return 'm';
  const keepsStop = !previous || NASALS.has(previous) || (symbol === 'd' && previous === 'l');
  return keepsStop ? symbol : (APPROXIMANTS_BY_STOP[symbol] ?? symbol);
}

/**
 * Transcribes words that are spoken without a pause, so allophones depend on adjacent words.
 *
 * @param {string} phrase NFC words separated by spaces, with no punctuation.
 * @returns {string[]} X-SAMPA for each word, such as `"a.Blo`.
 */
export function transcribePhrase(phrase) {
  const spellings = phrase.match(/\S+/g) ?? [];
  const words = spellings.flatMap((spelling, index) => {
    // The last word keeps its stress because the intonation contour needs one.
    const isUnstressed =
      index < spellings.length - 1 && UNSTRESSED_WORDS.has(spelling.toLowerCase());
    return isUnstressed ? splitWord(spelling).map(removeStress) : splitWord(spelling);
  });

  const symbols = words.flat().flatMap((syllable) => syllable.symbols);
  const allophones = symbols.map((symbol, index) =>
    getAllophone(symbol, symbols[index - 1], symbols[index + 1]),
  );
  const formatSyllable = (syllable) =>
    (syllable.isStressed ? '"' : '') + allophones.splice(0, syllable.symbols.length).join('');
  return words.map((syllables) => syllables.map(formatSyllable).join('.'));
}

function formatPhonemeTag(transcription) {
  return `<phoneme ph='${transcription.replaceAll('\\', '\\\\')}'/>`;
}

/**
 * Pico takes the intonation from the closing mark. An opening or repeated mark would only add
 * most of a second of silence.
 */
function formatPunctuation(marks) {
  return marks.match(CLOSING_MARK) ?? [];
}

/**
 * Converts Spanish text to Pico markup with one phoneme tag per word, because Pico's own text
 * analysis mispronounces verb forms. Punctuation is kept for pauses and intonation.
 *
 * @throws {Error} naming the word, for digits, abbreviations and foreign spellings.
 */
export function transcribeText(text) {
  const segments = text.normalize('NFC').split(PUNCTUATION);
  const markup = segments
    .flatMap((segment) =>
      PUNCTUATION.test(segment)
        ? formatPunctuation(segment)
        : transcribePhrase(segment).map(formatPhonemeTag),
    )
    .join(' ');
  if (!markup.includes('<phoneme')) throw new Error(`Cannot transcribe "${text}": it has no word`);
  return markup;
}
