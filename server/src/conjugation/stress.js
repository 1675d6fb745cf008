const ACCENTED_BY_PLAIN = { a: 'á', e: 'é', i: 'í', o: 'ó', u: 'ú' };
const PLAIN_BY_ACCENTED = { á: 'a', é: 'e', í: 'i', ó: 'o', ú: 'u' };

// One syllable's vowels: an open vowel with its glides, or a run of closed vowels.
const NUCLEUS = /[iuü]*[aeo][iu]?|[iuü]+/g;

/** Removes acute accents, and keeps ñ and ü. */
export function removeAccents(text) {
  return text.replace(/[áéíóú]/g, (vowel) => PLAIN_BY_ACCENTED[vowel]);
}

/** Returns the index of the stressed vowel of `word`, as Spanish spelling indicates it. */
export function findStressIndex(word) {
  const accentIndex = word.search(/[áéíóú]/);
  if (accentIndex !== -1) return accentIndex;

  const nuclei = [...word.matchAll(NUCLEUS)];
  const isPenultimate = nuclei.length > 1 && /[aeiouns]$/.test(word);
  const { 0: vowels, index } = nuclei.at(isPenultimate ? -2 : -1);
  const openVowelOffset = vowels.search(/[aeo]/);
  return index + (openVowelOffset === -1 ? vowels.length - 1 : openVowelOffset);
}

/** Spells `word` so that it is stressed at `stressIndex`, with an accent only if it needs one. */
export function spellWithStress(word, stressIndex) {
  const plainWord = removeAccents(word);
  if (findStressIndex(plainWord) === stressIndex) return plainWord;

  const accentedVowel = ACCENTED_BY_PLAIN[plainWord[stressIndex]];
  return plainWord.slice(0, stressIndex) + accentedVowel + plainWord.slice(stressIndex + 1);
}
