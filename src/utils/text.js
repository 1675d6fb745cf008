/** Returns `text` in composed Unicode form, trimmed, with each run of white space as one space. */
export function normalizeText(text) {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Removes diacritics from lower-case `text`, except from ñ and й, which are separate letters. */
export function stripAccents(text) {
  return text
    .normalize('NFD')
    .replace(/n\u0303/g, 'ñ')
    .replace(/и\u0306/g, 'й')
    .replace(/[\u0300-\u036f]/g, '');
}

export function removeTilde(text) {
  return text.replace(/ñ/g, 'n');
}

/** Splits `text` into `{ text, isHighlighted }` segments by sorted [start, end) `ranges`. */
export function splitByRanges(text, ranges) {
  const segments = [];
  let offset = 0;
  for (const [start, end] of ranges) {
    segments.push({ text: text.slice(offset, start), isHighlighted: false });
    segments.push({ text: text.slice(start, end), isHighlighted: true });
    offset = end;
  }
  segments.push({ text: text.slice(offset), isHighlighted: false });
  return segments.filter((segment) => segment.text !== '');
}
