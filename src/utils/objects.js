export function omitKey(object, key) {
  const copy = { ...object };
  delete copy[key];
  return copy;
}

export function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));
}

export function isSameJson(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}
