import { readFile } from 'node:fs/promises';
import createPicoModule from '@echogarden/svoxpico-wasm';

export const SAMPLE_RATE = 16_000;

const VOICE_DIRECTORY = new URL('../../voice/', import.meta.url);
const VOICE_FILE_NAMES = ['es-ES_ta.bin', 'es-ES_zl0_sg.bin'];
const SYSTEM_MEMORY_BYTES = 2_500_000;
const OUTPUT_BUFFER_BYTES = 1024;
const MAX_INPUT_BYTES = 16_384;

// Constants of picodefs.h and picoapi.h.
const PICO_OK = 0;
const PICO_STEP_IDLE = 200;
const PICO_STEP_BUSY = 201;
const PICO_RETSTRINGSIZE = 200;

/** Loads SVOX Pico and its Spanish voice. The returned function blocks the thread. */
export async function createSynthesizer() {
  const pico = await createPicoModule();

  function callApi(name, ...parameters) {
    const status = pico[`_pico_${name}`](...parameters);
    if (![PICO_OK, PICO_STEP_IDLE, PICO_STEP_BUSY].includes(status)) {
      throw new Error(`pico_${name} failed with status ${status}`);
    }
    return status;
  }

  function allocateString(text) {
    const bytes = Buffer.from(`${text}\0`);
    const pointer = pico._malloc(bytes.length);
    pico.HEAPU8.set(bytes, pointer);
    return pointer;
  }

  const resultPointer = pico._malloc(4);
  const dataTypePointer = pico._malloc(2);
  const stringPointer = pico._malloc(PICO_RETSTRINGSIZE);
  const inputPointer = pico._malloc(MAX_INPUT_BYTES);
  const outputPointer = pico._malloc(OUTPUT_BUFFER_BYTES);
  const readInt32Result = () => pico.HEAP32[resultPointer / 4];
  const readInt16Result = () => pico.HEAP16[resultPointer / 2];

  const systemMemoryPointer = pico._malloc(SYSTEM_MEMORY_BYTES);
  callApi('initialize', systemMemoryPointer, SYSTEM_MEMORY_BYTES, resultPointer);
  const system = readInt32Result();
  const voiceName = allocateString('es-ES');
  callApi('createVoiceDefinition', system, voiceName);
  for (const fileName of VOICE_FILE_NAMES) {
    pico.FS.writeFile(fileName, await readFile(new URL(fileName, VOICE_DIRECTORY)));
    callApi('loadResource', system, allocateString(fileName), resultPointer);
    callApi('getResourceName', system, readInt32Result(), stringPointer);
    callApi('addResourceToVoiceDefinition', system, voiceName, stringPointer);
  }
  callApi('newEngine', system, voiceName, resultPointer);
  const engine = readInt32Result();

  // All of Pico's state is in its system memory. Even a new engine reads what an earlier text left
  // there, so only restoring this snapshot makes the same markup give the same samples.
  const snapshot = pico.HEAPU8.slice(
    systemMemoryPointer,
    systemMemoryPointer + SYSTEM_MEMORY_BYTES,
  );

  /** Pico only warns about malformed markup or an overlong phrase, and then omits or splits it. */
  function assertNoWarning() {
    callApi('getNrEngineWarnings', engine, resultPointer);
    if (readInt32Result() === 0) return;
    // Pico does not terminate the message.
    pico.HEAPU8.fill(0, stringPointer, stringPointer + PICO_RETSTRINGSIZE);
    callApi('getEngineWarning', engine, 0, resultPointer, stringPointer);
    const bytes = pico.HEAPU8.subarray(stringPointer, pico.HEAPU8.indexOf(0, stringPointer));
    throw new Error(`Pico rejected the markup: ${Buffer.from(bytes)}`);
  }

  function readSamples(samples) {
    let status;
    do {
      status = callApi(
        'getData',
        engine,
        outputPointer,
        OUTPUT_BUFFER_BYTES,
        resultPointer,
        dataTypePointer,
      );
      const start = outputPointer / 2;
      for (let index = 0; index < readInt16Result() / 2; index += 1) {
        samples.push(pico.HEAP16[start + index] / 32_768);
      }
      assertNoWarning();
    } while (status === PICO_STEP_BUSY);
  }

  /** @returns {Float32Array} mono samples from -1 to 1 at SAMPLE_RATE. */
  return function synthesizeSpeech(markup) {
    // The terminating NUL makes Pico flush the last sentence.
    const input = Buffer.from(`${markup}\0`);
    if (input.length > MAX_INPUT_BYTES) {
      throw new Error(`markup has ${input.length} bytes; the limit is ${MAX_INPUT_BYTES}`);
    }
    pico.HEAPU8.set(input, inputPointer);
    pico.HEAPU8.set(snapshot, systemMemoryPointer);

    const samples = [];
    let offset = 0;
    while (offset < input.length) {
      callApi('putTextUtf8', engine, inputPointer + offset, input.length - offset, resultPointer);
      offset += readInt16Result();
      readSamples(samples);
    }
    return Float32Array.from(samples);
  };
}
