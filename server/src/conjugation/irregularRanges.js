import { SHORT_COMMAND, VOWEL_CHANGES } from './classifyChange.js';
import { getStem } from './regularParadigm.js';

/** Returns the [start, end) of `word` between the prefix and suffix it shares with `other`. */
function findDifference(word, other) {
  const sharedLimit = Math.min(word.length, other.length);
  let prefixLength = 0;
  while (prefixLength < sharedLimit && word[prefixLength] === other[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLimit &&
    word.at(-1 - suffixLength) === other.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return [prefixLength, word.length - suffixLength];
}

/** Covers the whole new vowel, and a spelling change after it: t[ie]nes, com[ie]n[c]e. */
function findVowelChangeRanges({ word, regularWord, change }, baseInfinitive) {
  const { from, to } = VOWEL_CHANGES[change];
  const vowelStart = getStem(baseInfinitive).lastIndexOf(from);
  const addedLength = word.startsWith('h') && !regularWord.startsWith('h') ? 1 : 0; // huelo
  const vowelEnd = vowelStart + addedLength + to.length;

  const [start, end] = findDifference(word.slice(vowelEnd), regularWord.slice(vowelStart + 1));
  if (start === end) return [[vowelStart, vowelEnd]];
  if (start === 0) return [[vowelStart, vowelEnd + end]];
  return [
    [vowelStart, vowelEnd],
    [vowelEnd + start, vowelEnd + end],
  ];
}

/** Returns the [start, end) ranges of `word` that show its `change` from `regularWord`. */
export function findIrregularRanges({ word, regularWord, change }, baseInfinitive) {
  if (change === SHORT_COMMAND) return [[0, word.length]];
  if (change in VOWEL_CHANGES) {
    return findVowelChangeRanges({ word, regularWord, change }, baseInfinitive);
  }
  const [start, end] = findDifference(word, regularWord);
  // Dropped letters leave nothing to mark, so the letters around the gap are marked: po[dr]é.
  return start < end ? [[start, end]] : [[Math.max(start - 1, 0), Math.min(end + 1, word.length)]];
}
