import { array, assert, asyncProperty, constantFrom } from 'fast-check';
import { Platform } from 'react-native';

import { createFakeVideoPlayer } from '../../../dev/fakes/fakeVideoPlayer';
import { finishAllClips, finishClips, listPlayedUris } from '../../../tests/support/playback';
import { flushPromises } from '../../../tests/support/startStores';
import { createAudioPlayer } from '../../services/audioPlayer';
import { createPlaybackQueue } from './playbackQueue';

let player;
let queue;
let otherQueue;

function createQueues() {
  player = createFakeVideoPlayer(Platform.OS);
  const audioPlayer = createAudioPlayer(player);
  queue = createPlaybackQueue(audioPlayer);
  otherQueue = createPlaybackQueue(audioPlayer);
}

beforeEach(createQueues);

/** Each of `items` is an array of sources, or null for an item that fails to load. */
function createProgram(items, overrides) {
  return {
    itemCount: items.length,
    loadItem: async (index) => items[index] ?? Promise.reject(new Error(`No item ${index}`)),
    listSteps: (sources) =>
      sources.map((source, position) => ({ source, position, isSilence: source === 'silence' })),
    getRate: () => 1,
    shouldLoop: () => false,
    ...overrides,
  };
}

async function startQueue(items, overrides, position) {
  queue.start(createProgram(items, overrides), position);
  await flushPromises();
}

async function runActions(...actions) {
  actions.forEach((action) => action());
  await flushPromises();
}

const tapSpeaker = () => otherQueue.start(createProgram([['tapped']]));
const getStatus = () => queue.getState().status;
const LOOP = { shouldLoop: () => true };

describe('advancing', () => {
  test('plays every step in order, then finishes', async () => {
    await startQueue([['a1', 'silence', 'a2'], ['b']]);
    await finishAllClips(player);

    expect(listPlayedUris(player)).toEqual(['a1', 'silence', 'a2', 'b']);
    expect(getStatus()).toBe('finished');
  });

  test('does not advance on a stray playToEnd', async () => {
    await startQueue([['a1', 'a2', 'a3']]);

    await runActions(player.finishClip, () => player.emitEvent('playToEnd'));

    expect(queue.getState().step.source).toBe('a2');
  });

  test('does not advance on a late playToEnd of a skipped clip', async () => {
    await startQueue([['a'], ['b'], ['c']]);

    await runActions(queue.skipToNext, () => player.emitEvent('playToEnd'));

    expect(queue.getState().step.source).toBe('b');
  });

  test('skips a clip that fails to load, and its pause', async () => {
    player.failingUris.add('a1');

    await startQueue([['a1', 'silence', 'a2']]);

    expect(listPlayedUris(player)).toEqual(['a2']);
  });

  test('skips a missing clip, and its pause', async () => {
    await startQueue([['a1', 'silence', null, 'silence', 'a3']]);
    await finishAllClips(player);

    expect(listPlayedUris(player)).toEqual(['a1', 'silence', 'a3']);
  });

  test('skips an item that fails to load or has no step', async () => {
    await startQueue([null, [], ['c']]);

    expect(listPlayedUris(player)).toEqual(['c']);
  });

  test('plays speech at the rate of the program and silence at 1', async () => {
    await startQueue([['a', 'silence']], { getRate: () => 1.25 });
    expect(player.playbackRate).toBe(1.25);

    await finishClips(player);
    expect(player.playbackRate).toBe(1);
  });
});

describe('looping', () => {
  test('returns to the first item', async () => {
    await startQueue([['a'], [], ['c']], LOOP);
    await finishClips(player, 3);

    expect(listPlayedUris(player)).toEqual(['a', 'c', 'a', 'c']);
  });

  test.each([
    ['empty', []],
    ['empty', [[], []]],
    ['unavailable', [[null], null]],
    ['unavailable', [['failing'], ['failing']]],
  ])('ends as %s for the items %j', async (expectedStatus, items) => {
    player.failingUris.add('failing');

    await startQueue(items, LOOP);

    expect(getStatus()).toBe(expectedStatus);
  });

  test('wraps when the start position is past the last step', async () => {
    await startQueue([['a']], LOOP, { itemIndex: 0, position: 5 });

    expect(listPlayedUris(player)).toEqual(['a']);
  });
});

describe('next and previous', () => {
  test('plays each clip at most once under rapid next taps', async () => {
    await startQueue([['a'], ['b'], ['c'], ['d'], ['e']]);

    await runActions(queue.skipToNext, queue.skipToNext, queue.skipToNext);
    await finishAllClips(player);

    expect(listPlayedUris(player)).toEqual(['a', 'd', 'e']);
  });

  test('finishes when next passes the end before anything played', async () => {
    await runActions(() => queue.start(createProgram([['a']])), queue.skipToNext);

    expect(getStatus()).toBe('finished');
  });

  test('restarts the first item on previous', async () => {
    await startQueue([['a1', 'a2'], ['b']]);
    await finishClips(player);

    await runActions(queue.skipToPrevious);

    expect(listPlayedUris(player)).toEqual(['a1', 'a2', 'a1']);
  });

  test('moves back past unplayable items', async () => {
    await startQueue([['a'], [], [null], ['d']], {}, { itemIndex: 3 });

    await runActions(queue.skipToPrevious);

    expect(listPlayedUris(player)).toEqual(['d', 'a']);
  });

  test('restarts the current item when every earlier one is unplayable', async () => {
    await startQueue([[], null, ['c']]);

    await runActions(queue.skipToPrevious);

    expect(listPlayedUris(player)).toEqual(['c', 'c']);
  });

  test('stays paused on next', async () => {
    await startQueue([['a'], ['b']]);

    await runActions(queue.pause, queue.skipToNext);

    expect(queue.getState()).toMatchObject({ status: 'paused', itemIndex: 1 });
    expect(listPlayedUris(player)).toEqual(['a']);
  });
});

describe('interruptions', () => {
  test('holds the next item when paused during a seek', async () => {
    await startQueue([['a'], ['b']]);

    await runActions(player.finishClip, queue.pause);
    expect(listPlayedUris(player)).toEqual(['a']);

    await runActions(queue.resume);
    expect(listPlayedUris(player)).toEqual(['a', 'b']);
  });

  test('follows pause and play on the lock screen without reloading the clip', async () => {
    await startQueue([['a']]);

    player.pause();
    expect(getStatus()).toBe('paused');

    player.play();
    expect(getStatus()).toBe('playing');
    expect(listPlayedUris(player)).toEqual(['a']);
  });

  test('pauses for a tapped speaker, and repeats the interrupted clip on resume', async () => {
    await startQueue([['a1', 'a2']]);

    tapSpeaker();
    await finishAllClips(player);
    expect(getStatus()).toBe('paused');

    await runActions(queue.resume);
    expect(listPlayedUris(player)).toEqual(['a1', 'tapped', 'a1']);
  });

  test('yields to a speaker that is tapped while the first item loads', async () => {
    const loadItem = () => flushPromises().then(() => ['a']);

    await runActions(() => queue.start(createProgram([['a']], { loadItem })), tapSpeaker);
    await flushPromises();

    expect(getStatus()).toBe('paused');
    expect(listPlayedUris(player)).toEqual(['tapped']);
  });

  test('yields to a speaker that is tapped during a later seek', async () => {
    await startQueue([['a'], ['b']]);

    await runActions(queue.skipToNext, tapSpeaker);

    expect(queue.getState()).toMatchObject({ status: 'paused', itemIndex: 1 });
    expect(listPlayedUris(player)).toEqual(['a', 'tapped']);
  });

  test('plays nothing after a stop during a seek', async () => {
    await runActions(() => queue.start(createProgram([['a']])), queue.stop);

    expect(getStatus()).toBe('idle');
    expect(listPlayedUris(player)).toEqual([]);
  });

  test('keeps the status equal to what is audible after any sequence of actions', async () => {
    const actions = {
      pause: () => queue.pause(),
      resume: () => queue.resume(),
      next: () => queue.skipToNext(),
      previous: () => queue.skipToPrevious(),
      finishClip: () => player.playing && player.finishClip(),
      pauseExternally: () => player.playing && player.pause(),
      tapSpeaker,
      awaitMicrotask: () => Promise.resolve(),
      flushPromises,
    };
    const actionNames = array(constantFrom(...Object.keys(actions)), {
      maxLength: 30,
      size: 'max',
    });

    await assert(
      asyncProperty(actionNames, async (names) => {
        createQueues();
        await startQueue([['a', 'silence'], [], ['c1', null, 'c3'], null], LOOP);
        for (const name of names) {
          const result = actions[name]();
          if (result instanceof Promise) await result;
        }
        await flushPromises();

        const playingSources = [queue.getState(), otherQueue.getState()]
          .filter(({ status }) => status === 'playing')
          .map(({ step }) => step.source);
        expect(playingSources).toEqual(player.playing ? [player.source.uri] : []);
      }),
      { numRuns: 300 },
    );
  });
});
