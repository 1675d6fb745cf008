const SPELLING_CHANGES = ['c→qu', 'g→gu', 'gu→gü', 'z→c', 'c→z', 'g→j', 'gu→g', 'qu→c', 'i→y'];

/** Returns the letter change, such as "g→gu", that turns the regularised form into `form`. */
export function findSpellingChange({ text, regularText }) {
  return SPELLING_CHANGES.find((change) => {
    const [from, to] = change.split('→');
    return [...regularText.matchAll(new RegExp(from, 'g'))].some(
      ({ index }) =>
        regularText.slice(0, index) + to + regularText.slice(index + from.length) === text,
    );
  });
}

/** Returns the ranges of the irregular and the accented letters of `form`. */
export function listIrregularAndAccentRanges({ text, irregularRanges }) {
  const isIrregular = (index) =>
    irregularRanges.some(([start, end]) => start <= index && index < end);
  return [...text].flatMap((letter, index) =>
    isIrregular(index) || 'áéíóúüñ'.includes(letter) ? [[index, index + 1]] : [],
  );
}
