// Regenerates everything in assets/: the icons, illustrations and clips that the app bundles.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { SUBJECT_PRONOUNS } from '../src/catalogue/spokenText.js';
import { renderAppIcons } from '../src/images/renderAppIcons.js';
import { drawEmoji, GRADIENTS, renderImage } from '../src/images/renderImage.js';
import { encodeSilence } from '../src/speech/encodeMp3.js';
import { renderClip } from '../src/speech/renderClip.js';

const ASSETS_DIRECTORY = fileURLToPath(new URL('../../assets/', import.meta.url));

const ILLUSTRATIONS = {
  library: [['books', 'sparkles'], GRADIENTS.periwinkle],
  search: [['open-book', 'magnifying-glass-tilted-left'], GRADIENTS.lavender],
  offline: [['satellite-antenna', 'cloud'], GRADIENTS.sky],
  collection: [['card-index-dividers', 'glowing-star'], GRADIENTS.aqua],
  playlist: [['radio', 'musical-notes'], GRADIENTS.orchid],
  player: [['headphone', 'musical-note'], GRADIENTS.lavender],
  finished: [['trophy', 'party-popper'], GRADIENTS.mint],
  practice: [['bullseye', 'light-bulb'], GRADIENTS.sky],
  progress: [['bar-chart', 'seedling'], GRADIENTS.lime],
  error: [['construction', 'wrench'], GRADIENTS.rose],
};
const EMOJI_NAMES = ['fire', 'sparkles'];
const EMOJI_SIZE = 144;
const SILENCE_SECONDS = [1, 2, 3, 4, 5];
const PRONOUNS = { ...SUBJECT_PRONOUNS, usted: 'usted', ustedes: 'ustedes' };

async function writeAsset(relativePath, bytes) {
  const filePath = path.join(ASSETS_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, bytes);
  console.log(`assets/${relativePath} (${bytes.length} bytes)`);
}

for (const [name, bytes] of Object.entries(await renderAppIcons())) {
  await writeAsset(`${name}.png`, bytes);
}
for (const [name, [imageSpecifiers, gradient]] of Object.entries(ILLUSTRATIONS)) {
  await writeAsset(`illustrations/${name}.webp`, await renderImage(imageSpecifiers, gradient));
}
for (const name of EMOJI_NAMES) {
  const emoji = drawEmoji(name, EMOJI_SIZE);
  await writeAsset(`emoji/${name}.webp`, await emoji.webp({ quality: 90 }).toBuffer());
}
for (const seconds of SILENCE_SECONDS) {
  await writeAsset(`audio/silence-${seconds}.mp3`, encodeSilence(seconds));
}
for (const [name, spokenText] of Object.entries(PRONOUNS)) {
  await writeAsset(`audio/pronoun-${name}.mp3`, renderClip(spokenText));
}
