import { hash } from 'node:crypto';
import sharp from 'sharp';
import { readEmoji } from './emoji.js';

const WIDTH = 720;
const HEIGHT = 480;
const MIRRORED_SUFFIX = ' mirrored';

// Boxes by emoji count. All lie inside the centre square, which the app crops for thumbnails.
const LAYOUTS = {
  1: [{ left: 185, top: 65, size: 350 }],
  2: [
    { left: 138, top: 120, size: 305 },
    { left: 402, top: 48, size: 180 },
  ],
};

// There is no yellow or orange one, because faces and hands would blend into it.
export const GRADIENTS = {
  sky: ['#DAF3FB', '#A9C3F0'],
  periwinkle: ['#DAEDFB', '#A9B1EF'],
  lavender: ['#DEDCFB', '#C4ABF0'],
  orchid: ['#EBDAFB', '#E4A7EF'],
  rose: ['#FCE0F0', '#F3AFC0'],
  lime: ['#F0FBDA', '#B7EBA8'],
  mint: ['#DCFBDF', '#A7EBCF'],
  aqua: ['#DAFBF1', '#A5DFEC'],
};

// No operation is ever repeated, so libvips' cache would only hold memory.
sharp.cache(false);

function selectGradient(imageSpecifiers) {
  const gradients = Object.values(GRADIENTS);
  const digest = hash('sha256', imageSpecifiers.join(), 'buffer');
  return gradients[digest.readUInt32BE() % gradients.length];
}

/** The emoji's shadow filters multiply alpha by 127, which makes every edge jagged. */
function restoreAntialiasing(svgBody) {
  return svgBody.replaceAll(' 0 0 0 127 0"', ' 0 0 0 1 0"');
}

/**
 * @param {string} imageSpecifier an emoji name, optionally followed by " mirrored".
 * @returns {sharp.Sharp} the emoji on a transparent square of `size` pixels.
 */
export function drawEmoji(imageSpecifier, size) {
  const hasSuffix = imageSpecifier.endsWith(MIRRORED_SUFFIX);
  const name = hasSuffix ? imageSpecifier.slice(0, -MIRRORED_SUFFIX.length) : imageSpecifier;
  const { body, width, height, isMirrored } = readEmoji(name);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${width} ${height}">${restoreAntialiasing(body)}</svg>`;
  return sharp(Buffer.from(svg)).flop(hasSuffix !== isMirrored);
}

function drawBackground([startColor, endColor]) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="gradient" x2="1" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#gradient)"/>
  </svg>`;
  return sharp(Buffer.from(svg));
}

/**
 * @param {string[]} imageSpecifiers the main emoji and, optionally, a smaller companion.
 * @returns {Promise<Buffer>} a 720×480 WebP.
 */
export async function renderImage(imageSpecifiers, gradient = selectGradient(imageSpecifiers)) {
  const boxes = LAYOUTS[imageSpecifiers.length];
  if (!boxes) throw new Error(`Expected 1 or 2 imageSpecifiers, got ${imageSpecifiers.length}`);
  const layers = [];
  for (const [index, { left, top, size }] of boxes.entries()) {
    layers.push({
      input: await drawEmoji(imageSpecifiers[index], size).png().toBuffer(),
      left,
      top,
    });
  }
  return drawBackground(gradient).composite(layers).removeAlpha().webp({ quality: 85 }).toBuffer();
}
