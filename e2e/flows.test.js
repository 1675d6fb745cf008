import assert from 'node:assert/strict';
import path from 'node:path';
import { after, describe, test } from 'node:test';

import { readEndedClips, startAudioLog } from './support/audioLog.js';
import { DOWNLOAD_TIMEOUT_MS, startEnvironment } from './support/environment.js';
import { createTranslator } from './support/messages.js';
import { dragPointer, getCenter } from './support/pointer.js';

const environment = await startEnvironment();
after(environment.close);

/** Defines a test of the app, with motion on, that also fails on a console error. */
function testApp(title, appOptions, runTest) {
  test(title, async (context) => {
    const app = await environment.openApp({
      reducedMotion: 'no-preference',
      prepare: startAudioLog,
      ...appOptions,
    });
    context.after(app.close);
    await runTest(app);
    assert.deepEqual(app.errors, []);
  });
}

async function fetchClipName(verbId, tenseId, person) {
  const { forms } = await environment.fetchJson(`/verbs/${verbId}`);
  const { audioUrl } = forms.find((form) => form.tenseId === tenseId && form.person === person);
  return path.basename(audioUrl);
}

async function playTense(app, tenseId) {
  await app.tapButton('player.playTense', { tense: app.getTenseName(tenseId) });
  await app.waitForText(app.t('player.finishedTitle'));
  return readEndedClips(app);
}

async function openNewDeck(app) {
  await app.tapButton('collections.system.new');
  await app.tapButton('items.study');
  await app.findControl(app.t('audio.listen', { text: 'tener' })).waitFor();
  await app.waitUntilIdle();
}

async function openTravelPlaylist(app) {
  await app.tapButton('home.more');
  await app.tapControl('Travel');
  await app.findVerbRow('hablar').waitFor();
  await app.waitUntilIdle();
}

function findVerbRows({ page }) {
  return page.getByRole('button').and(page.getByTestId(/^verb-/));
}

function listVerbIds(app) {
  return findVerbRows(app).evaluateAll((rows) =>
    rows.map((row) => row.dataset.testid.replace('verb-', '')),
  );
}

describe('offline audio', () => {
  testApp(
    'a downloaded verb plays a form to its end after a restart without a network',
    { isEmpty: true, settings: { uiLanguage: null } },
    async (app) => {
      await app.page.getByRole('button', { name: 'English' }).click();
      await app.tapButton('home.openLibrary');
      await app.fillField('library.search', 'hablar');
      await app.tapButton('downloads.downloadVerb', { verb: 'hablar' });
      await app
        .findControl(`hablar: ${app.t('downloads.states.done')}`, 'img')
        .waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });

      await app.setOffline();
      await app.page.reload();
      await app.tapButton('home.start');
      await app.tapControl('yo hablo');

      const [clip] = await readEndedClips(app);
      assert.equal(clip.fileName, await fetchClipName('hablar', 'present', 'yo'));
      assert.ok(clip.duration > 0.3, `duration is ${clip.duration} s`);
    },
  );

  const playerSettings = {
    homeSource: { kind: 'playlists', id: 'travel' },
    homePresetId: 'custom',
    customPersons: ['yo'],
  };

  testApp(
    'the Tense player plays each verb of a playlist twice, in order',
    { settings: { ...playerSettings, repeatCount: 2, gapSeconds: 0 } },
    async (app) => {
      const verbIds = ['hablar', 'hablar', 'tener', 'tener', 'pensar', 'pensar'];
      const expectedNames = await Promise.all(
        verbIds.map((verbId) => fetchClipName(verbId, 'preterite', 'yo')),
      );
      await app.setOffline();

      const clips = await playTense(app, 'preterite');

      assert.deepEqual(
        clips.map((clip) => clip.fileName),
        expectedNames,
      );
    },
  );

  testApp(
    'the Tense player plays a silence clip after each form',
    { settings: { ...playerSettings, gapSeconds: 1 } },
    async (app) => {
      await app.setOffline();

      const clips = await playTense(app, 'present');

      assert.deepEqual(
        clips.map((clip) => clip.fileName.startsWith('silence-1.')),
        [false, true, false, true, false, true],
      );
    },
  );
});

describe('gestures', () => {
  testApp('swiping a card to the left shows the next verb', {}, async (app) => {
    await openNewDeck(app);

    await dragPointer(app, { from: { x: 330, y: 170 }, to: { x: 70, y: 170 } });

    await app.findControl(app.t('audio.listen', { text: 'hablar' })).waitFor();
    assert.ok(await app.page.getByText('2 of 4').isVisible());
  });

  testApp('dragging a playlist row stores the new order', {}, async (app) => {
    const findHandle = (name) => app.findControl(app.t('items.optionsFor', { name }));
    await openTravelPlaylist(app);

    const { x, y } = await getCenter(findHandle('pensar'));
    await dragPointer(app, {
      from: await getCenter(findHandle('hablar')),
      // react-native-reorderable-list ignores a drop that is exactly on the target's position.
      to: { x, y: y + 10 },
      holdMs: 1000,
    });
    await findVerbRows(app).last().and(app.findVerbRow('hablar')).waitFor();
    await app.waitUntilIdle();
    await app.page.reload();
    await openTravelPlaylist(app);

    assert.deepEqual(await listVerbIds(app), ['tener', 'pensar', 'hablar']);
  });
});

describe('after a reload', () => {
  testApp(
    'the chosen language replaces the language picker',
    { isEmpty: true, settings: { uiLanguage: null } },
    async (app) => {
      const emptyTitle = createTranslator('fr')('home.emptyTitle');
      await app.page.getByRole('button', { name: 'Français' }).click();
      await app.waitForText(emptyTitle);

      await app.page.reload();

      await app.waitForText(emptyTitle);
      assert.equal(await app.page.getByRole('button', { name: 'Français' }).count(), 0);
    },
  );

  testApp('a marked verb is in its new collection', {}, async (app) => {
    await openNewDeck(app);
    await app.tapRadio('collections.system.easy');
    await app.page.getByRole('alert').waitFor();

    await app.page.reload();
    await app.tapButton('collections.system.easy');
    await app.findVerbRow('tener').waitFor();

    assert.deepEqual(await listVerbIds(app), ['tener']);
  });

  testApp('the Tense player resumes at the verb where it stopped', {}, async (app) => {
    await app.loopAudio();
    await app.tapButton('player.playTense', { tense: app.getTenseName('present') });
    await app.tapButton('player.next');
    await app.page.getByTestId('now-playing').getByText('yo hablo').waitFor();
    await app.tapButton('player.pause');
    await app.waitUntilIdle();

    await app.page.reload();
    await app.tapButton('player.open');

    const [clip] = await readEndedClips(app);
    assert.equal(clip.fileName, await fetchClipName('hablar', 'present', 'yo'));
  });
});
