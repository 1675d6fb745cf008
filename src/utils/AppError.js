/**
 * A failure that the learner can be told about. `code` selects the translated message under
 * `errors` in the locale files; `message` is for developers only.
 */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error) {
  return error instanceof AppError ? error.code : 'unknown';
}
