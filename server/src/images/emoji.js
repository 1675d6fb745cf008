import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { createRequire } from 'node:module';

// Parsing this 100 MB file takes several times that in memory. It has one key per line, indented
// with tabs, so entries are located by byte offset and parsed one at a time.
const ICON_SET_PATH = createRequire(import.meta.url).resolve(
  '@iconify-json/fluent-emoji/icons.json',
);
const ENTRY_START = /^\n\t\t"([^"]+)": (?=\{)/;
const ENTRY_END = '\n\t\t}';
const NEWLINE = 0x0a;
const CHUNK_BYTES = 1024 * 1024;
const MAX_KEY_LINE_BYTES = 128;
const DEFAULT_SIZE = 32;

let rangesByName;

function readIconSet(read) {
  const descriptor = openSync(ICON_SET_PATH);
  try {
    return read(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** Maps each name to a byte range that starts with its JSON object and ends at the next entry. */
function indexEntries(descriptor) {
  const fileSize = fstatSync(descriptor).size;
  // Chunks overlap so that a key line on a chunk boundary is read whole.
  const buffer = Buffer.alloc(CHUNK_BYTES + MAX_KEY_LINE_BYTES);
  const ranges = new Map();
  let previousRange;
  for (let position = 0; position < fileSize; position += CHUNK_BYTES) {
    const chunk = buffer.subarray(0, readSync(descriptor, buffer, { position }));
    let offset = chunk.indexOf(NEWLINE);
    while (offset !== -1 && offset < CHUNK_BYTES) {
      const match = ENTRY_START.exec(chunk.toString('latin1', offset, offset + MAX_KEY_LINE_BYTES));
      if (match) {
        if (previousRange) previousRange.end = position + offset;
        previousRange = { start: position + offset + match[0].length, end: fileSize };
        ranges.set(match[1], previousRange);
      }
      offset = chunk.indexOf(NEWLINE, offset + 1);
    }
  }
  return ranges;
}

function getRange(name) {
  rangesByName ??= readIconSet(indexEntries);
  return rangesByName.get(name);
}

export function hasEmoji(name) {
  return getRange(name) !== undefined;
}

/** @returns {{body: string, width: number, height: number, isMirrored: boolean}} SVG content. */
export function readEmoji(name) {
  const range = getRange(name);
  if (!range) throw new Error(`Unknown emoji "${name}"`);
  const bytes = Buffer.alloc(range.end - range.start);
  readIconSet((descriptor) => readSync(descriptor, bytes, { position: range.start }));
  const entry = JSON.parse(bytes.toString('utf8', 0, bytes.indexOf(ENTRY_END) + ENTRY_END.length));

  if (entry.parent) return { ...readEmoji(entry.parent), isMirrored: entry.hFlip === true };
  const { body, width = DEFAULT_SIZE, height = DEFAULT_SIZE } = entry;
  return { body, width, height, isMirrored: false };
}
