/** Returns the value in `text`, or null when it is not JSON or does not match `schema`. */
export function parseJson(text, schema) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
