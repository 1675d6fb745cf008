import { encodeMp3 } from './encodeMp3.js';
import { createSynthesizer } from './picoEngine.js';
import { normalizeLoudness, trimSilence } from './samples.js';
import { transcribeText } from './transcribeText.js';

const synthesizeSpeech = await createSynthesizer();

/** Returns MP3 bytes. It blocks its thread, so the server calls it through speechPool.js. */
export function renderClip(spokenText) {
  const samples = synthesizeSpeech(transcribeText(spokenText));
  return encodeMp3(normalizeLoudness(trimSilence(samples)));
}
