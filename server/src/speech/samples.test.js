import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { SAMPLE_RATE } from './picoEngine.js';
import { measurePeak, measureRms, normalizeLoudness, trimSilence } from './samples.js';

function createSamples(seconds, amplitude) {
  return Array.from({ length: seconds * SAMPLE_RATE }, (_, index) => amplitude * (-1) ** index);
}

function convertToDecibels(amplitude) {
  return Math.round(20 * Math.log10(amplitude));
}

test('trimming keeps 50 ms before and 100 ms after the speech', () => {
  const noise = createSamples(1, 0.001);
  const trimmed = trimSilence(Float32Array.from([...noise, ...createSamples(0.5, 0.5), ...noise]));
  assert.equal(trimmed.indexOf(0.5) / SAMPLE_RATE, 0.05);
  assert.equal(trimmed.length / SAMPLE_RATE, 0.65);
});

test('trimming keeps speech that starts on the first sample', () => {
  const samples = Float32Array.from(createSamples(0.5, 0.5));
  assert.equal(trimSilence(samples).length, samples.length);
});

test('a silent render is an error', () => {
  assert.throws(() => trimSilence(Float32Array.from(createSamples(1, 0.001))), /silent/);
});

test('an empty render is an error', () => {
  assert.throws(() => trimSilence(new Float32Array()), /silent/);
});

test('any level is normalised to −18 dBFS RMS', () => {
  const property = fc.property(fc.double({ min: 0.01, max: 1, noNaN: true }), (amplitude) => {
    const samples = Float32Array.from(createSamples(0.1, amplitude));
    assert.equal(convertToDecibels(measureRms(normalizeLoudness(samples))), -18);
  });
  fc.assert(property, { seed: 1 });
});

test('normalising keeps a transient below full scale', () => {
  const samples = Float32Array.from([...createSamples(1, 0.01), 0.9]);
  assert.equal(convertToDecibels(measurePeak(normalizeLoudness(samples))), -1);
});
