import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeMp3, encodeSilence } from './encodeMp3.js';

const BYTES_PER_SECOND = 32_000 / 8;
const FRAME_SECONDS = 0.036;

test('frames are MPEG-2 layer III at 32 kbps and 16 kHz', () => {
  assert.equal(encodeMp3(new Float32Array(1600)).toString('hex', 0, 3), 'fff348');
});

test('silence lasts the requested time, to within one frame', () => {
  for (const seconds of [1, 5]) {
    assert.ok(Math.abs(encodeSilence(seconds).length / BYTES_PER_SECOND - seconds) < FRAME_SECONDS);
  }
});
