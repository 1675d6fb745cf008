import { assert, property, string } from 'fast-check';

import { getErrorCode } from '../../utils/AppError';
import { parseName } from './names';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

function getRejectionCode(input, takenNames = []) {
  try {
    parseName(input, takenNames);
    return null;
  } catch (error) {
    return getErrorCode(error);
  }
}

test.each(['a', 'Глаголы', '"Quoted" \'name\'', '{{count}}', '<b>', 'constructor', FAMILY_EMOJI])(
  'keeps %s as typed',
  (name) => {
    expect(parseName(name, [])).toBe(name);
  },
);

test('trims the name', () => {
  expect(parseName('  Trip \n', [])).toBe('Trip');
});

test.each([
  ['no text', ''],
  ['white space', ' \t\n\u00a0'],
  ['invisible characters', '\u200b\u200e'],
])('rejects %s as empty', (name, input) => {
  expect(getRejectionCode(input)).toBe('nameEmpty');
});

test.each(['a', 'e\u0301', FAMILY_EMOJI, '🇪🇸'])('accepts 40 times %s but not 41', (character) => {
  expect(getRejectionCode(character.repeat(40))).toBeNull();
  expect(getRejectionCode(character.repeat(41))).toBe('nameTooLong');
});

test.each(['Café', 'CAFÉ', ' café ', 'Cafe\u0301'])('rejects "%s" as a duplicate', (input) => {
  expect(getRejectionCode(input, ['Other', 'Café'])).toBe('nameTaken');
});

test('accepts a name that differs by an accent', () => {
  expect(getRejectionCode('Cafe', ['Café'])).toBeNull();
});

test('a stored name parses to itself, and makes its input a duplicate', () => {
  assert(
    property(string({ unit: 'grapheme', maxLength: 20 }), (suffix) => {
      const name = parseName(`a${suffix}`, []);

      expect(parseName(name, [])).toBe(name);
      expect(getRejectionCode(`a${suffix}`, [name])).toBe('nameTaken');
    }),
  );
});
