import { SAMPLE_RATE } from './picoEngine.js';

const SILENCE_THRESHOLD_OF_PEAK = 0.005;
const LEADING_SAMPLE_COUNT = 0.05 * SAMPLE_RATE;
const TRAILING_SAMPLE_COUNT = 0.1 * SAMPLE_RATE;
const TARGET_RMS = 10 ** (-18 / 20);
const MAX_PEAK = 10 ** (-1 / 20);
const MIN_AUDIBLE_PEAK = 10 ** (-40 / 20);

export function measurePeak(samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function measureRms(samples) {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

/**
 * Keeps 50 ms before and 100 ms after the speech.
 *
 * @throws {Error} when the samples hold no speech.
 */
export function trimSilence(samples) {
  const peak = measurePeak(samples);
  if (peak < MIN_AUDIBLE_PEAK) throw new Error(`the clip is silent (peak ${peak})`);
  const isAudible = (sample) => Math.abs(sample) >= peak * SILENCE_THRESHOLD_OF_PEAK;
  return samples.subarray(
    Math.max(0, samples.findIndex(isAudible) - LEADING_SAMPLE_COUNT),
    samples.findLastIndex(isAudible) + 1 + TRAILING_SAMPLE_COUNT,
  );
}

/** Scales to −18 dBFS RMS, or lower where the peak would otherwise exceed −1 dBFS. */
export function normalizeLoudness(samples) {
  const gain = Math.min(TARGET_RMS / measureRms(samples), MAX_PEAK / measurePeak(samples));
  return samples.map((sample) => sample * gain);
}
