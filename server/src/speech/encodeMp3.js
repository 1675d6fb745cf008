import { createMp3Encoder } from 'wasm-media-encoders';
import { SAMPLE_RATE } from './picoEngine.js';

const BITRATE_KBPS = 32;
// LAME adds this many samples to every stream, as encoder delay and padding.
const PADDING_SAMPLE_COUNT = 1152;

const encoder = await createMp3Encoder();

/** @param {Float32Array} samples mono, at SAMPLE_RATE. */
export function encodeMp3(samples) {
  encoder.configure({ sampleRate: SAMPLE_RATE, channels: 1, bitrate: BITRATE_KBPS });
  // The encoder reuses its output buffer, so the frames are copied before the next call.
  const frames = Buffer.from(encoder.encode([samples]));
  return Buffer.concat([frames, encoder.finalize()]);
}

export function encodeSilence(seconds) {
  return encodeMp3(new Float32Array(seconds * SAMPLE_RATE - PADDING_SAMPLE_COUNT));
}
