import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { drawEmoji, renderImage } from './renderImage.js';

function readPixels(image) {
  return image.raw().toBuffer();
}

test('an image is an opaque 720×480 WebP', async () => {
  const { format, width, height, hasAlpha } = await sharp(await renderImage(['key'])).metadata();
  assert.deepEqual([format, width, height, hasAlpha], ['webp', 720, 480, false]);
});

test('the same specifiers give the same bytes', async () => {
  assert.deepEqual(await renderImage(['books', 'key']), await renderImage(['books', 'key']));
});

for (const imageSpecifiers of [['blue-square'], ['blue-square', 'red-square']]) {
  test(`${imageSpecifiers.join(' with ')} fills the centre square and stays inside it`, async () => {
    const image = await renderImage(imageSpecifiers, ['#FFFFFF', '#FFFFFF']);
    const { info } = await sharp(image).trim().toBuffer({ resolveWithObject: true });
    const left = -info.trimOffsetLeft;
    assert.ok(left >= 120 && left + info.width <= 600, `left ${left}, width ${info.width}`);
    assert.ok(info.width >= 300, `width ${info.width}`);
  });
}

test('"mirrored" flips an emoji horizontally', async () => {
  assert.deepEqual(
    await readPixels(drawEmoji('person-walking mirrored', 32)),
    await readPixels(drawEmoji('person-walking', 32).flop()),
  );
});

test('"mirrored" undoes the flip of an alias', async () => {
  assert.deepEqual(
    await readPixels(drawEmoji('backhand-index-pointing-right mirrored', 32)),
    await readPixels(drawEmoji('backhand-index-pointing-left', 32)),
  );
});

test('three emoji are an error', async () => {
  await assert.rejects(renderImage(['key', 'key', 'key']), /1 or 2/);
});
