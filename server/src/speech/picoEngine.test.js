import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSynthesizer } from './picoEngine.js';
import { transcribeText } from './transcribeText.js';

const synthesizeSpeech = await createSynthesizer();

function synthesizeText(text) {
  return synthesizeSpeech(transcribeText(text));
}

function isSameAudio(first, second) {
  return Buffer.from(first.buffer).equals(Buffer.from(second.buffer));
}

test('output does not depend on earlier texts', () => {
  const first = synthesizeText('yo hablo');
  synthesizeText('¿Vienes mañana?');
  assert.ok(isSameAudio(synthesizeText('yo hablo'), first));
});

for (const [first, second] of [
  ['hablo', 'habló'],
  ['hablara', 'hablará'],
  ['continuo', 'continúo'],
  ['continuo', 'continuó'],
  ['continúo', 'continuó'],
]) {
  test(`${first} and ${second} sound different`, () => {
    assert.ok(!isSameAudio(synthesizeText(first), synthesizeText(second)));
  });
}

// Pico omits an unknown symbol without a warning, so each symbol is compared with an unknown one.
const UNKNOWN_SYMBOL = 'Q';
const SYMBOL = /t_S|u_\^|j\\\\|[a-zA-Z4]/g;
const WORDS_WITH_EVERY_SYMBOL = 'chillad yegua baile deuda riñón cejas fingió tengo prueba calma';

for (const word of WORDS_WITH_EVERY_SYMBOL.split(' ')) {
  test(`Pico pronounces every phoneme of ${word}`, () => {
    const [opening, transcription, closing] = transcribeText(word).split("'");
    const samples = synthesizeText(word);
    for (const { 0: symbol, index } of transcription.matchAll(SYMBOL)) {
      const altered =
        transcription.slice(0, index) + UNKNOWN_SYMBOL + transcription.slice(index + symbol.length);
      const alteredSamples = synthesizeSpeech([opening, altered, closing].join("'"));
      assert.ok(!isSameAudio(alteredSamples, samples), `${symbol} has no effect`);
    }
  });
}

test('every word of a long sentence is spoken', () => {
  const words = 'Ayer me dijo que no iba a la playa con sus hijos, y se quedó en casa'.split(' ');
  const samples = synthesizeText(words.join(' '));
  for (const [index, word] of words.entries()) {
    const shortened = synthesizeText(words.toSpliced(index, 1).join(' '));
    assert.ok(!isSameAudio(shortened, samples), `${word} has no effect`);
  }
});

test('a warning from Pico is an error', () => {
  assert.throws(() => synthesizeSpeech("<phoneme ph='a/>"), /Pico rejected the markup/);
});

test('the engine still works after an error', () => {
  const expected = synthesizeText('hablo');
  assert.throws(() => synthesizeSpeech("<phoneme ph='a/>"));
  assert.ok(isSameAudio(synthesizeText('hablo'), expected));
});
