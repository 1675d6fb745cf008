import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { addToCollection } from '../../src/features/collections/collectionRules';
import { omitKey } from '../../src/utils/objects';
import {
  closeSheet,
  findRerenderedRows,
  finishAllClipsInApp,
  finishClipsInApp,
  listTableForms,
  openDeck,
  openLibrary,
  pressControls,
  pressVerbRow,
  selectOption,
  setOffline,
} from '../support/appDriver';
import { createFakeDevice } from '../support/fakeDevice';
import { listPlayedTitles, listPlayedUris } from '../support/playback';
import {
  advanceTime,
  launchApp,
  launchSeededApp,
  pressControl,
  pressElement,
  restartApp,
} from '../support/renderApp';
import {
  createEditedContent,
  createGeneratedContent,
  getSampleForm,
  getSampleVerb,
  getStoredUri,
} from '../support/sampleContent';
import { seedDevice } from '../support/startStores';

jest.useFakeTimers();

const VERB_IDS = ['hablar', 'comer', 'tener'];
const HABLAR = getSampleVerb('hablar');
const HABLO_PATH = getSampleForm('hablar', 'present', 'yo').audioUrl;

const getHeading = (name) => screen.getByRole('heading', { name });

describe('The conjugation table', () => {
  async function launchTable(settings, deviceOptions) {
    const device = await launchSeededApp({ verbIds: ['hablar'], settings }, deviceOptions);
    await pressControl('Start');
    return device;
  }

  test('plays a whole section in order', async () => {
    const device = await launchTable({ defaultPresetId: 'yoTu' });

    await pressControl('Play all: Present');
    await finishAllClipsInApp(device);

    expect(listPlayedUris(device.videoPlayer)).toEqual([
      getStoredUri(device, 'hablar', HABLO_PATH),
      'silence-1.mp3',
      getStoredUri(device, 'hablar', getSampleForm('hablar', 'present', 'tu').audioUrl),
    ]);
  });

  test('marks a missing clip as unavailable, and downloads it again on request', async () => {
    const device = await launchTable({}, { switches: { missingPaths: [HABLO_PATH] } });
    const getRow = () => within(screen.getByRole('button', { name: 'yo hablo' }));
    expect(getRow().getByText('Audio unavailable')).toBeOnTheScreen();
    await pressControl('yo hablo');
    expect(device.videoPlayer.playing).toBe(false);

    device.setSwitches({ missingPaths: [] });
    await pressControls('Download again', 'yo hablo');

    expect(getRow().queryByText('Audio unavailable')).toBeNull();
    expect(device.videoPlayer.playing).toBe(true);
  });

  test('explains a level at which the verb has no form', async () => {
    await launchSeededApp({ verbIds: ['llover'], settings: { defaultPresetId: 'yoTu' } });
    await pressControl('Start');
    expect(screen.getByText('No forms at this level')).toBeOnTheScreen();

    await pressControl('Show every form');

    expect(listTableForms()[0]).toEqual(['llueve']);
  });

  test('re-renders only the previous and the new row when a row is played', async () => {
    await launchTable();
    await pressControl('yo hablo');
    const rows = screen.getAllByRole('button', {
      name: /^(yo|tú|él|nosotros|vosotros|ellos) habl/,
    });

    const rowIndexes = await findRerenderedRows(rows, () => pressControl('vosotros habláis'));

    expect(rows).toHaveLength(12);
    expect(rowIndexes).toEqual([0, 4]);
  });
});

describe('The verb card', () => {
  async function launchCard(verbId, settings, deviceOptions) {
    const device = await launchSeededApp({ verbIds: [verbId], settings }, deviceOptions);
    await openDeck('New');
    return device;
  }

  test('flips to the conjugations, and hides the side that is turned away', async () => {
    await launchCard('hablar');
    expect(screen.queryByText('hablaste')).toBeNull();

    await pressControl('Tap to see the forms');
    expect(screen.getByText('hablo')).toBeOnTheScreen();
    expect(screen.getByText('hablaste')).toBeOnTheScreen();
    expect(screen.queryByText('hablando')).toBeNull();

    await pressControl('Turn the card back');
    expect(screen.getByText('hablando')).toBeOnTheScreen();
    expect(screen.queryByText('hablaste')).toBeNull();
  });

  test('keeps the meaning of a small card on its back, even while its audio plays', async () => {
    await launchCard('hablar', { cardSize: 'small' });

    await pressControl('Listen: hablar');
    expect(screen.queryByText(/to speak/)).toBeNull();

    await pressControl('Tap to see the meaning');
    expect(screen.getByText('to speak, to talk')).toBeOnTheScreen();
  });

  test('shows every example at full size, and remembers the size', async () => {
    const lastExample = HABLAR.examples.at(-1).es;
    const device = await launchCard('hablar');
    expect(screen.queryByText(lastExample)).toBeNull();
    await pressControl('Card options');
    await selectOption('Card size', 'Full');

    await restartApp(device);
    await openDeck('New');

    expect(screen.getByText(lastExample)).toBeOnTheScreen();
  });

  test('shows the reflexive form and related verbs of a verb that has them', async () => {
    await launchCard('ir');
    expect(screen.getByText('irse')).toBeOnTheScreen();

    await pressControl('Tap to see the forms');

    expect(getHeading('Synonyms')).toBeOnTheScreen();
    expect(getHeading('Antonyms')).toBeOnTheScreen();
  });

  test('hides the sections that a verb does not have', async () => {
    await launchCard('ser');
    expect(screen.queryByText('Reflexive')).toBeNull();

    await pressControl('Tap to see the forms');

    expect(screen.queryByText(/Synonyms|Antonyms/)).toBeNull();
  });

  test('links only the synonyms that are in the catalogue', async () => {
    const content = createEditedContent({ hablar: { synonyms: ['charlar', 'pensar'] } });
    await launchCard('hablar', {}, { content });
    await pressControl('Tap to see the forms');
    expect(screen.getByText('charlar')).toBeOnTheScreen();
    expect(screen.queryByRole('link', { name: 'charlar' })).toBeNull();

    await pressControl('pensar', 'link');

    expect(screen.getByText('pensando')).toBeOnTheScreen();
  });

  test('marks a translation that fell back to English', async () => {
    const content = createEditedContent({
      hablar: { translations: omitKey(HABLAR.translations, 'fr') },
    });

    await launchCard('hablar', { translationLanguage: 'fr' }, { content });

    expect(screen.getByText('to speak, to talk EN')).toBeOnTheScreen();
    expect(screen.getByText(HABLAR.examples[0].translations.fr)).toBeOnTheScreen();
  });

  test('leads to the conjugation table', async () => {
    await launchCard('hablar');

    await pressControls('Tap to see the forms', 'All conjugations');

    expect(listTableForms()[0]).toContain('habláis');
  });

  test('streams a verb that is not downloaded, and downloads it when it is marked', async () => {
    const device = await launchSeededApp();
    await openLibrary();
    await pressVerbRow('hablar');

    await pressControl('Listen: hablar');
    expect(listPlayedUris(device.videoPlayer)).toEqual([
      device.contentClient.getFileUri(HABLAR.audioUrls.infinitive),
    ]);

    await selectOption('Mark as', 'Hard');
    await pressControl('Back');
    expect(screen.getByLabelText('hablar: Downloaded')).toBeOnTheScreen();
  });

  test('explains offline that a verb is not downloaded', async () => {
    const device = await launchSeededApp();
    await setOffline(device, true);
    await openLibrary();

    await pressVerbRow('hablar');

    expect(screen.getByText(/this verb isn’t downloaded yet/)).toBeOnTheScreen();
  });
});

describe('The deck', () => {
  async function launchDeck() {
    const device = await launchSeededApp({ verbIds: VERB_IDS });
    await openDeck('New');
    return device;
  }

  async function swipeDeck(translationX) {
    act(() =>
      fireGestureHandler(getByGestureTestId('deck-pan'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationX },
        { state: State.END, translationX, velocityX: 0 },
      ]),
    );
    await advanceTime();
  }

  test('turns on a long swipe in either direction, and not on a short one', async () => {
    await launchDeck();

    await swipeDeck(-30);
    expect(getHeading('hablar')).toBeOnTheScreen();
    await swipeDeck(-300);
    expect(getHeading('comer')).toBeOnTheScreen();
    expect(screen.queryByText('hablando')).toBeNull();
    await swipeDeck(300);
    expect(getHeading('hablar')).toBeOnTheScreen();
  });

  test('stops the audio when the card changes', async () => {
    const device = await launchDeck();
    await pressControl('Listen: hablar');
    expect(device.videoPlayer.playing).toBe(true);

    await pressControl('Next card');

    expect(device.videoPlayer.playing).toBe(false);
  });

  test('ends after the last card, and starts again', async () => {
    await launchDeck();

    await pressControls('Next card', 'Next card', 'Next card');
    expect(screen.getByText('You went through 3 cards.')).toBeOnTheScreen();

    await pressControl('Start again');
    expect(getHeading('hablar')).toBeOnTheScreen();
  });

  test('keeps its order when a verb is marked, and undoes the mark', async () => {
    await launchDeck();

    await selectOption('Mark as', 'Hard');
    expect(screen.getByText('“hablar” moved to Hard')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();

    await pressControl('Undo');
    expect(screen.getByRole('radio', { name: 'New' })).toBeChecked();
  });

  test('mounts three pages of 500', async () => {
    const { verbIds } = createGeneratedContent(500 - VERB_IDS.length);
    const device = await seedDevice(createFakeDevice(), { verbIds: VERB_IDS });
    // Offline, the downloads of the added verbs wait.
    device.setSwitches({ isOffline: true });
    await seedDevice(device, { applyRule: (state) => addToCollection(state, 'new', verbIds) });
    await launchApp(device);
    await openDeck('New');

    await pressControl('Next card');

    expect(screen.getByText('2 of 500')).toBeOnTheScreen();
    expect(screen.getAllByTestId('deck-page', { includeHiddenElements: true })).toHaveLength(3);
  });
});

describe('The player', () => {
  async function launchPlayer({ verbIds = VERB_IDS, settings } = {}, deviceOptions) {
    const seed = { verbIds, settings: { gapSeconds: 0, defaultPresetId: 'yoTu', ...settings } };
    const device = await launchSeededApp(seed, deviceOptions);
    await pressControl(/^Play: Present,/);
    return device;
  }

  const getNowPlaying = () => screen.getByTestId('now-playing');

  test('shows each form and the progress, and moves by verb', async () => {
    const device = await launchPlayer();
    expect(getNowPlaying()).toHaveTextContent('yo hablo');
    await finishClipsInApp(device, 1);
    expect(getNowPlaying()).toHaveTextContent('tú hablas');

    await pressControl('Next verb');
    expect(getNowPlaying()).toHaveTextContent('yo como');
    expect(screen.getByText('Verb 2 of 3')).toBeOnTheScreen();

    await pressControl('Previous verb');
    expect(getNowPlaying()).toHaveTextContent('yo hablo');
  });

  test('shows subtitles despite hidden translations, until they are switched off', async () => {
    await launchPlayer({ settings: { hideTranslations: true } });
    expect(screen.getByTestId('subtitle')).toHaveTextContent('I speak');

    await pressControl('Subtitles', 'switch');

    expect(screen.queryByText('I speak')).toBeNull();
  });

  test('shows Play after a call, and continues the same clip', async () => {
    const device = await launchPlayer();

    act(() => device.videoPlayer.pause());
    await pressControl('Play');

    expect(device.videoPlayer.playing).toBe(true);
    expect(listPlayedTitles(device.videoPlayer)).toEqual(['yo hablo']);
  });

  test('hides the form in hands-free mode until it is said', async () => {
    const device = await launchPlayer();
    await pressControl('Player options');
    await pressControl(/^Hands-free practice/, 'switch');
    await closeSheet();

    await finishClipsInApp(device, 1);
    expect(getNowPlaying()).toHaveTextContent('tú …');

    await finishClipsInApp(device, 3);
    expect(getNowPlaying()).toHaveTextContent('tú hablas');
  });

  test('starts over with Loop on', async () => {
    const device = await launchPlayer({ verbIds: ['hablar'] });
    await pressControl('Loop', 'switch');

    await finishClipsInApp(device, 2);

    expect(listPlayedTitles(device.videoPlayer)).toEqual(['yo hablo', 'tú hablas', 'yo hablo']);
  });

  test('offers to play again when it finishes', async () => {
    const device = await launchPlayer();
    await finishAllClipsInApp(device);

    await pressControl('Play again');

    expect(getNowPlaying()).toHaveTextContent('yo hablo');
  });

  test('shows "Nothing to play" for a collection without verbs', async () => {
    await launchSeededApp({ verbIds: ['hablar'] });
    await pressControl('All my verbs');
    await pressControl(/^Hard/, 'radio');

    await pressControl(/^Play: Present,/);

    expect(getHeading('Nothing to play')).toBeOnTheScreen();
    expect(screen.getByText('There are no downloaded verbs here yet.')).toBeOnTheScreen();
  });

  test('shows "Nothing to play" when no verb has a form for the persons', async () => {
    await launchPlayer({ verbIds: ['llover'] });

    expect(screen.getByText(/aren’t used in this tense/)).toBeOnTheScreen();
  });

  test('shows "Audio unavailable" when every clip is missing', async () => {
    const missingPaths = HABLAR.forms.map((form) => form.audioUrl);

    await launchPlayer({ verbIds: ['hablar'] }, { switches: { missingPaths } });

    expect(getHeading('Audio unavailable')).toBeOnTheScreen();
  });

  describe('after leaving its screen', () => {
    test('keeps playing, with a mini player that leads back', async () => {
      const device = await launchPlayer();

      await pressControl('Back');
      await finishClipsInApp(device, 1);
      expect(screen.getByText('tú hablas')).toBeOnTheScreen();

      await pressControl(/^Open the player/);
      expect(getNowPlaying()).toHaveTextContent('tú hablas');
    });

    test('pauses for a speaker that is tapped elsewhere, and resumes on Play', async () => {
      const device = await launchPlayer();
      await pressControls('Back', 'Start', 'yo hablé');
      await finishAllClipsInApp(device);
      expect(device.videoPlayer.playedSources).toHaveLength(2);

      await pressControl('Play');

      expect(listPlayedTitles(device.videoPlayer).at(-1)).toBe('yo hablo');
    });

    test('closes the mini player on Stop', async () => {
      const device = await launchPlayer();

      await pressControls('Back', 'Stop');

      expect(device.videoPlayer.playing).toBe(false);
      expect(screen.queryByRole('button', { name: /^Open the player/ })).toBeNull();
    });

    test('resumes at the same form after a restart', async () => {
      const device = await launchPlayer();
      await finishClipsInApp(device, 3);
      await pressElement(screen.getByLabelText('Pause'));

      await restartApp(device);
      expect(screen.getByText('Continue listening')).toBeOnTheScreen();
      await pressControl(/^Open the player/);

      expect(listPlayedTitles(device.videoPlayer)).toEqual(['tú comes']);
    });
  });
});
