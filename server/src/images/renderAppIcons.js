import { createRequire } from 'node:module';
import sharp from 'sharp';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/montserrat/800ExtraBold/Montserrat_800ExtraBold.ttf',
);
const SIZE = 1024;
const NAVY = '#2D4769';
const CORAL = '#B5432F';
const CREAM = '#FFFDEF';
const BLACK = '#000000';

const MARK_WIDTH = 740;
// Android may mask an adaptive icon to a circle of 66/108 of its width; the mark's corners fit it.
const ADAPTIVE_MARK_WIDTH = 480;
const TILE_RADIUS = 300;

function drawMark(width, [vColor, eColor]) {
  const text = `<span foreground="${vColor}">v</span><span foreground="${eColor}">é</span>`;
  return sharp({
    text: { text, font: 'Montserrat ExtraBold 1000', fontfile: FONT_PATH, rgba: true },
  })
    .resize({ width })
    .png()
    .toBuffer({ resolveWithObject: true });
}

async function drawIcon({ fill = 'none', radius = 0, markWidth, colors = [NAVY, CORAL] }) {
  const tile = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
    <rect width="100%" height="100%" rx="${radius}" fill="${fill}"/>
  </svg>`;
  const { data, info } = await drawMark(markWidth, colors);
  // The accent carries little weight, so the mark looks centred when it sits slightly high.
  const top = Math.round(SIZE / 2 - info.height * 0.56);
  return sharp(Buffer.from(tile)).composite([{ input: data, left: (SIZE - markWidth) / 2, top }]);
}

/** @returns {Promise<Record<string, Buffer>>} PNG bytes by asset name. */
export async function renderAppIcons() {
  const icon = await drawIcon({ fill: CREAM, markWidth: MARK_WIDTH });
  const splash = await drawIcon({ fill: CREAM, radius: TILE_RADIUS, markWidth: MARK_WIDTH });
  const adaptive = await drawIcon({ markWidth: ADAPTIVE_MARK_WIDTH });
  const monochrome = await drawIcon({ markWidth: ADAPTIVE_MARK_WIDTH, colors: [BLACK, BLACK] });
  return {
    // The App Store rejects an icon that has an alpha channel.
    icon: await icon.removeAlpha().png().toBuffer(),
    'splash-icon': await splash.png().toBuffer(),
    'adaptive-icon': await adaptive.png().toBuffer(),
    'monochrome-icon': await monochrome.png().toBuffer(),
  };
}
