import { findSpellingChange, listIrregularAndAccentRanges } from './formChanges';

test.each([
  ['jugé', 'jugué', 'g→gu'],
  ['te acerces', 'te acerques', 'c→qu'],
  ['averigué', 'averigüé', 'gu→gü'],
  ['leió', 'leyó', 'i→y'],
  ['leiste', 'leíste', undefined],
])('%s becomes %s by %s', (regularText, text, expected) => {
  expect(findSpellingChange({ text, regularText })).toBe(expected);
});

test('accented letters are added to the irregular ones', () => {
  const ranges = listIrregularAndAccentRanges({ text: 'jugué', irregularRanges: [[3, 4]] });

  expect(ranges.map((range) => 'jugué'.slice(...range))).toEqual(['u', 'é']);
});
