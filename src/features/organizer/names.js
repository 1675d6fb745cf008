import { countGraphemes } from 'unicode-segmenter/grapheme';

import { AppError } from '../../utils/AppError';
import { normalizeText } from '../../utils/text';

export const MAX_NAME_LENGTH = 40;

const getComparisonKey = (name) => normalizeText(name).toLowerCase();

/** Returns `input` as it is stored, or throws when it is empty, too long or in `takenNames`. */
export function parseName(input, takenNames) {
  const name = normalizeText(input);
  const length = countGraphemes(name);
  if (length === 0) throw new AppError('nameEmpty', 'Name is empty');
  if (length > MAX_NAME_LENGTH) {
    throw new AppError('nameTooLong', `Name has ${length} characters, limit ${MAX_NAME_LENGTH}`);
  }
  if (takenNames.map(getComparisonKey).includes(getComparisonKey(name))) {
    throw new AppError('nameTaken', `Name "${name}" is already used`);
  }
  return name;
}
