export function splitIntoChunks(items, chunkSize) {
  const chunks = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}

export function removeDuplicates(items) {
  return [...new Set(items)];
}

export function removeItem(items, item) {
  return items.filter((candidate) => candidate !== item);
}

export function toggleItem(items, item) {
  return items.includes(item) ? removeItem(items, item) : [...items, item];
}

export function insertItem(items, item, index) {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function moveItem(items, item, toIndex) {
  return items.includes(item) ? insertItem(removeItem(items, item), item, toIndex) : items;
}

/** Returns a Fisher–Yates permutation of `items`. `getRandom` yields numbers in [0, 1). */
export function shuffleItems(items, getRandom = Math.random) {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(getRandom() * (index + 1));
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex], shuffled[index]];
  }
  return shuffled;
}

export function indexBy(items, keyName) {
  return Object.fromEntries(items.map((item) => [item[keyName], item]));
}
