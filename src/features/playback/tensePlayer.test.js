import { Platform } from 'react-native';

import { createFakeDevice } from '../../../tests/support/fakeDevice';
import {
  finishAllClips,
  finishClips,
  listPlayedTitles,
  listPlayedUris,
} from '../../../tests/support/playback';
import {
  createGeneratedContent,
  getSampleForm,
  getSampleVerb,
  getStoredUri,
} from '../../../tests/support/sampleContent';
import { flushPromises, seedDevice, startStores } from '../../../tests/support/startStores';
import { ALL_VERBS_SOURCE } from '../organizer/sources';
import { getFileName } from '../verbs/verbMedia';

// No test advances these timers, so every queue here plays as it does on a locked Android phone.
jest.useFakeTimers();

const VERB_IDS = ['hablar', 'comer', 'tener'];

let device;
let stores;

afterEach(() => stores.stop());

async function startPlayer({ verbIds = VERB_IDS, settings, switches, ...options } = {}) {
  device = createFakeDevice({ switches });
  await seedDevice(device, { verbIds, settings: { gapSeconds: 0, ...settings } });
  stores = await startStores(device);
  await startSession({ verbIds, ...options });
}

async function startSession({ isHandsFree, ...options }) {
  const defaults = { tenseId: 'present', source: ALL_VERBS_SOURCE, persons: ['yo'] };
  stores.tensePlayer.start({ ...defaults, ...options });
  if (isHandsFree) stores.tensePlayer.updateOptions({ isHandsFree });
  await flushPromises();
}

async function restartStores() {
  await flushPromises();
  stores.stop();
  stores = await startStores(device);
}

async function resumePlayer() {
  stores.tensePlayer.play();
  await flushPromises();
}

const getQueueState = () => stores.tensePlayer.queue.getState();
const getFormUri = (verbId, person) =>
  getStoredUri(device, verbId, getSampleForm(verbId, 'present', person).audioUrl);

describe('the queue', () => {
  test('plays to its end with pauses while every timer is frozen', async () => {
    await startPlayer({ settings: { gapSeconds: 2 } });

    await finishAllClips(device.videoPlayer);

    expect(listPlayedUris(device.videoPlayer)).toEqual(
      VERB_IDS.flatMap((verbId) => [getFormUri(verbId, 'yo'), 'silence-2.mp3']),
    );
    expect(getQueueState().status).toBe('finished');
  });

  test('loads only the current and the next of 500 verbs', async () => {
    const { content, verbIds } = createGeneratedContent(500);
    device = createFakeDevice();
    stores = await startStores(device);
    for (const { verb } of content.entries) {
      await stores.verbs.saveVerb(verb.id, verb);
      await device.fileStore.writeFile(verb.id, getFileName(verb.forms[0].audioUrl), [0]);
    }
    const loadVerb = jest.spyOn(stores.verbs, 'loadVerb');

    await startSession({ verbIds });

    expect(device.videoPlayer.playing).toBe(true);
    expect(loadVerb.mock.calls.flat()).toEqual(verbIds.slice(0, 2));
  });

  test('skips a verb without a form for the persons', async () => {
    await startPlayer({ verbIds: ['llover', 'comer'] });

    expect(listPlayedTitles(device.videoPlayer)).toEqual(['yo como']);
  });

  test('skips a clip that was not downloaded', async () => {
    const missingPaths = [getSampleForm('hablar', 'present', 'yo').audioUrl];

    await startPlayer({ persons: ['yo', 'tu'], switches: { missingPaths } });

    expect(listPlayedTitles(device.videoPlayer)).toEqual(['tú hablas']);
  });

  test('skips a verb whose download is removed while it is queued', async () => {
    await startPlayer();

    await stores.downloads.remove('comer');
    await finishAllClips(device.videoPlayer);

    expect(listPlayedTitles(device.videoPlayer)).toEqual(['yo hablo', 'yo tengo']);
  });

  test('plays a finished session again from its first verb', async () => {
    await startPlayer();
    await finishAllClips(device.videoPlayer);

    await resumePlayer();

    expect(listPlayedTitles(device.videoPlayer).at(-1)).toBe('yo hablo');
  });
});

describe('the lock screen', () => {
  test('shows the form, its translation and the image', async () => {
    await startPlayer();

    expect(device.videoPlayer.source.metadata).toEqual({
      title: 'yo hablo',
      artist: 'I speak',
      artwork: Platform.select({
        ios: device.contentClient.getFileUri(getSampleVerb('hablar').imageUrl),
        android: getStoredUri(device, 'hablar', getSampleVerb('hablar').imageUrl),
      }),
    });
  });

  test('shows no translation when subtitles are off', async () => {
    await startPlayer({ settings: { subtitles: false } });

    expect(device.videoPlayer.source.metadata.artist).toBe('Verbena');
  });
});

describe('changing options', () => {
  test('applies the speed to the playing clip without reloading it', async () => {
    await startPlayer();

    stores.tensePlayer.updateOptions({ speed: 0.75 });

    expect(device.videoPlayer.playbackRate).toBe(0.75);
    expect(listPlayedTitles(device.videoPlayer)).toEqual(['yo hablo']);
  });

  test('stays paused when the speed changes, and resumes at the new speed', async () => {
    await startPlayer();
    stores.tensePlayer.queue.pause();

    stores.tensePlayer.updateOptions({ speed: 1.25 });
    await flushPromises();
    expect(device.videoPlayer.playing).toBe(false);
    expect(getQueueState().status).toBe('paused');

    await resumePlayer();
    expect(device.videoPlayer).toMatchObject({ playing: true, playbackRate: 1.25 });
  });

  test.each([
    [{ repeatCount: 2 }, ['yo hablo', 'tú hablas']],
    [{ persons: ['ellos', 'yo'] }, ['ellos hablan']],
    [{ includesExample: true }, [getSampleVerb('hablar').examples[0].es]],
  ])('continues from the current form after %j', async (changes, expectedTitles) => {
    await startPlayer({ verbIds: ['hablar'], persons: ['yo', 'tu'] });
    await finishClips(device.videoPlayer);

    stores.tensePlayer.updateOptions(changes);
    await finishAllClips(device.videoPlayer);

    expect(listPlayedTitles(device.videoPlayer)).toEqual([
      'yo hablo',
      'tú hablas',
      ...expectedTitles,
    ]);
  });

  test('applies a new pause after the current form', async () => {
    await startPlayer();

    stores.tensePlayer.updateOptions({ gapSeconds: 4 });
    await finishClips(device.videoPlayer);

    expect(device.videoPlayer.source.uri).toBe('silence-4.mp3');
  });

  test('shuffles only the upcoming verbs, and plays each once', async () => {
    await startPlayer({ verbIds: [...VERB_IDS, 'ser', 'ir'] });
    await finishClips(device.videoPlayer);
    const random = jest.spyOn(Math, 'random').mockReturnValue(0);

    stores.tensePlayer.updateOptions({ isShuffled: true });
    random.mockRestore();
    await finishAllClips(device.videoPlayer);

    const upcomingTitles = listPlayedTitles(device.videoPlayer).slice(2);
    expect(listPlayedTitles(device.videoPlayer).slice(0, 2)).toEqual(['yo hablo', 'yo como']);
    expect(upcomingTitles).not.toEqual(['yo tengo', 'yo soy', 'yo voy']);
    expect(upcomingTitles.sort()).toEqual(['yo soy', 'yo tengo', 'yo voy']);
  });
});

describe('hands-free mode', () => {
  const getInfinitiveUri = (verbId) =>
    getStoredUri(device, verbId, getSampleVerb(verbId).audioUrls.infinitive);

  test('says the infinitive and the pronoun, pauses, then says the form', async () => {
    await startPlayer({ verbIds: ['hablar'], persons: ['tu'], isHandsFree: true });

    await finishAllClips(device.videoPlayer);

    expect(listPlayedUris(device.videoPlayer)).toEqual([
      getInfinitiveUri('hablar'),
      'pronoun-tu.mp3',
      'silence-3.mp3',
      getFormUri('hablar', 'tu'),
    ]);
  });

  test('keeps the answer off the lock screen until it is said', async () => {
    await startPlayer({ verbIds: ['hablar'], isHandsFree: true });

    await finishAllClips(device.videoPlayer);

    expect(listPlayedTitles(device.videoPlayer)).toEqual([
      ...Array(3).fill('hablar: yo…'),
      'yo hablo',
    ]);
  });

  test('says no pronoun for an impersonal verb', async () => {
    await startPlayer({ verbIds: ['llover'], persons: ['el'], isHandsFree: true });

    await finishAllClips(device.videoPlayer);

    expect(listPlayedUris(device.videoPlayer)).toEqual([
      getInfinitiveUri('llover'),
      'silence-3.mp3',
      getFormUri('llover', 'el'),
    ]);
  });

  test('does not ask for a form whose clip is missing', async () => {
    const missingPaths = [getSampleForm('hablar', 'present', 'yo').audioUrl];

    await startPlayer({ isHandsFree: true, switches: { missingPaths } });

    expect(listPlayedTitles(device.videoPlayer)).toEqual(['comer: yo…']);
  });
});

describe('after a restart', () => {
  test('is silent until it is resumed, then plays the interrupted verb', async () => {
    await startPlayer();
    await finishClips(device.videoPlayer);

    await restartStores();
    expect(listPlayedTitles(device.videoPlayer)).toEqual([]);

    await resumePlayer();
    expect(listPlayedTitles(device.videoPlayer)).toEqual(['yo como']);
  });

  test('resumes at the form in whose pause it was paused, with its options', async () => {
    await startPlayer({ persons: ['yo', 'tu'], settings: { gapSeconds: 1 } });
    await finishClips(device.videoPlayer, 3);
    stores.tensePlayer.updateOptions({ speed: 1.25 });
    stores.tensePlayer.queue.pause();

    await restartStores();
    await resumePlayer();

    expect(listPlayedUris(device.videoPlayer)).toEqual([getFormUri('hablar', 'tu')]);
    expect(device.videoPlayer.playbackRate).toBe(1.25);
  });

  test('resumes at the first form of the verb that was loading at the pause', async () => {
    await startPlayer({ persons: ['yo', 'tu'] });
    await finishClips(device.videoPlayer);
    stores.tensePlayer.queue.skipToNext();
    stores.tensePlayer.queue.pause();

    await restartStores();
    await resumePlayer();

    expect(listPlayedTitles(device.videoPlayer)).toEqual(['yo como']);
  });

  test.each([
    ['finished', () => finishAllClips(device.videoPlayer)],
    ['closed', () => stores.tensePlayer.close()],
  ])('has no session that was %s', async (_, endSession) => {
    await startPlayer();
    await endSession();

    await restartStores();

    expect(stores.tensePlayer.getState().session).toBeNull();
  });
});
