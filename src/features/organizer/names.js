import { countGraphemes } from 'unicode-segmenter/grapheme';

import { AppError } from '../../utils/AppError';
import { normalizeText } from '../../utils/text';

const MAX_NAME_LENGTH = 40;

// White space, soft hyphens, zero-width characters, direction marks and variation selectors.
const INVISIBLE_TEXT_PATTERN = /^[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0e\ufe0f]*$/;

const getComparisonKey = (name) => normalizeText(name).toLowerCase();

/** Returns `input` as it is stored, or throws when it is empty, too long or in `takenNames`. */
export function parseName(input, takenNames) {
  const name = normalizeText(input);
  const length = countGraphemes(name);
  if (INVISIBLE_TEXT_PATTERN.test(name)) throw new AppError('nameEmpty', 'Name is empty');
  if (length > MAX_NAME_LENGTH) {
    throw new AppError('nameTooLong', `Name has ${length} characters, limit ${MAX_NAME_LENGTH}`);
  }
  if (takenNames.map(getComparisonKey).includes(getComparisonKey(name))) {
    throw new AppError('nameTaken', `Name "${name}" is already used`);
  }
  return name;
}
