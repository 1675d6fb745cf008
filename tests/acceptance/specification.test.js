import { screen, within } from '@testing-library/react-native';

import { addToCollection } from '../../src/features/collections/collectionRules';
import fr from '../../src/i18n/fr.json';
import {
  closeSheet,
  finishAllClipsInApp,
  layOutTable,
  listTableForms,
  listVerbRowIds,
  openCollection,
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
  restartApp,
} from '../support/renderApp';
import { getSampleForm, getSampleVerb, getStoredUri } from '../support/sampleContent';

jest.useFakeTimers();

const THREE_VERB_IDS = ['hablar', 'comer', 'tener'];
const PERSON_LABELS = [
  'yo',
  'tú',
  'él, ella, usted',
  'nosotros',
  'vosotros',
  'ellos, ellas, ustedes',
];

async function toggleCheckboxes(names) {
  for (const name of names) await pressControl(name, 'checkbox');
}

async function openYoTuTable() {
  await launchSeededApp({ verbIds: ['hablar'] });
  await selectOption('Level', 'Yo y Tú');
  await pressControl('Start');
  await layOutTable();
}

describe('First launch', () => {
  test('shows Home in French, and no picker at the next launch', async () => {
    const device = await launchApp(createFakeDevice());

    await pressControl(/Français/);
    expect(screen.getByText(fr.home.emptyTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: fr.home.openLibrary })).toBeOnTheScreen();

    await restartApp(device);
    expect(screen.getByText(fr.home.emptyTitle)).toBeOnTheScreen();
    expect(screen.queryByText('Français')).toBeNull();
  });

  test('lists seven languages and suggests that of the device', async () => {
    await launchApp(createFakeDevice({ languageCodes: ['ja', 'fr'] }));

    const buttons = screen.getAllByRole('button');
    expect(buttons).toHaveLength(7);
    expect(within(buttons[0]).getByText('Français')).toBeOnTheScreen();
    expect(within(buttons[0]).getByText(fr.languagePicker.suggested)).toBeOnTheScreen();
  });
});

describe('Empty start', () => {
  test('shows the empty state with a button to the Library', async () => {
    await launchSeededApp();
    expect(screen.getByText('No verbs yet, browse the library')).toBeOnTheScreen();

    await pressControl('Open the library');

    expect(listVerbRowIds()).toContain('tener');
  });
});

describe('Download and offline study', () => {
  test('opens the card of hablar and plays its audio in airplane mode', async () => {
    const device = await launchSeededApp();
    await openLibrary();
    await pressControl('Download “hablar”');
    await setOffline(device, true);
    await restartApp(device);

    await openLibrary();
    await pressVerbRow('hablar');
    await pressControl('Listen: hablar');

    expect(screen.getByText('hablando')).toBeOnTheScreen();
    expect(listPlayedUris(device.videoPlayer)).toEqual([
      getStoredUri(device, 'hablar', getSampleVerb('hablar').audioUrls.infinitive),
    ]);
  });
});

describe('Retry', () => {
  test('keeps two verbs, fails the third after three attempts, and retries on request', async () => {
    const device = await launchSeededApp({}, { switches: { failingVerbId: 'comer' } });
    const getVerb = jest.spyOn(device.contentClient, 'getVerb');
    await openLibrary();
    await pressControls(...THREE_VERB_IDS.map((verbId) => `Download “${verbId}”`));
    await pressControls('Back', 'Downloading 1 verb');
    expect(screen.getAllByText(/^Downloaded/)).toHaveLength(2);

    await advanceTime(5_000);
    expect(screen.getByText('Waiting · retries: 1 of 3')).toBeOnTheScreen();
    await advanceTime(30_000);
    expect(screen.getByText('Waiting · retries: 2 of 3')).toBeOnTheScreen();
    await advanceTime(300_000);
    expect(screen.getByText('Failed · retries: 3 of 3')).toBeOnTheScreen();

    device.setSwitches({ failingVerbId: null });
    await pressControl('Retry “comer”');

    expect(screen.getAllByText(/^Downloaded/)).toHaveLength(3);
    const requestedIds = getVerb.mock.calls.map(([verbId]) => verbId);
    expect(requestedIds.filter((verbId) => verbId !== 'comer')).toEqual(['hablar', 'tener']);
  });
});

describe('Yo y Tú preset', () => {
  test('shows 5 tenses × 2 persons', async () => {
    await openYoTuTable();

    expect(listTableForms()).toEqual([
      ['hablo', 'hablas'],
      ['hablé', 'hablaste'],
      ['hablaba', 'hablabas'],
      ['hablaré', 'hablarás'],
      ['estoy hablando', 'estás hablando'],
    ]);
  });
});

describe('Custom preset', () => {
  test('shows the error when saving with no person', async () => {
    await launchSeededApp({ verbIds: ['hablar'] });
    await selectOption('Level', 'Custom');
    await toggleCheckboxes(PERSON_LABELS);

    await pressControl('Save');

    expect(screen.getByText('Choose at least one tense and one person')).toBeOnTheScreen();
  });

  test('limits the table to a saved selection', async () => {
    await launchSeededApp({ verbIds: ['hablar'], settings: { customTenseIds: ['present'] } });
    await selectOption('Level', 'Custom');
    await toggleCheckboxes([...PERSON_LABELS.slice(1), 'Conditional']);

    await pressControls('Save', 'Start');

    expect(listTableForms()).toEqual([['hablo'], ['hablaría']]);
  });
});

describe('Mode toggle', () => {
  test('regroups the same forms by person', async () => {
    await openYoTuTable();
    const formsByTense = listTableForms();

    await selectOption('Group by', 'Person');

    expect(listTableForms()).toEqual([
      formsByTense.map(([yoForm]) => yoForm),
      formsByTense.map(([, tuForm]) => tuForm),
    ]);
    expect(screen.getByRole('heading', { name: 'tú' })).toBeOnTheScreen();
  });
});

describe('Hidden translations', () => {
  const [example] = getSampleVerb('hablar').examples;

  test('shows the translation of an example only as a subtitle', async () => {
    const device = await launchSeededApp({ verbIds: ['hablar'] });
    await pressControls('Start', 'Display');
    await pressControl('Translations', 'switch');
    await closeSheet();
    expect(screen.queryByText(example.translations.en)).toBeNull();

    await pressControl(example.es);
    expect(screen.getAllByText(example.translations.en)).toHaveLength(1);
    expect(screen.getByTestId('subtitle')).toHaveTextContent(example.translations.en);

    await finishAllClipsInApp(device);
    expect(screen.queryByText(example.translations.en)).toBeNull();
  });

  test('shows no translation when subtitles are off too', async () => {
    const settings = { hideTranslations: true, subtitles: false };
    const device = await launchSeededApp({ verbIds: ['hablar'], settings });

    await pressControls('Start', example.es);

    expect(device.videoPlayer.playing).toBe(true);
    expect(screen.queryByText(example.translations.en)).toBeNull();
  });
});

describe('Collection settings', () => {
  const countShownExamples = (verbId) =>
    getSampleVerb(verbId).examples.filter(({ es }) => screen.queryByText(es)).length;

  test('removes the examples from Hard cards and leaves New cards unchanged', async () => {
    await launchSeededApp({
      verbIds: ['hablar', 'tener'],
      applyRule: (state) => addToCollection(state, 'hard', ['tener']),
    });
    await openCollection('Hard');
    await pressControl('Collection settings');
    expect(countShownExamples('tener')).toBe(2);

    await selectOption('Number of examples', '0');
    expect(countShownExamples('tener')).toBe(0);

    await pressControls('Back', 'Cards');
    expect(screen.getByText('teniendo')).toBeOnTheScreen();
    expect(countShownExamples('tener')).toBe(0);

    await pressControls('Back', 'Back');
    await openDeck('New');
    expect(countShownExamples('hablar')).toBe(2);
  });
});

describe('Marking verbs', () => {
  test('moves a New verb to Easy and updates the counts', async () => {
    await launchSeededApp({ verbIds: THREE_VERB_IDS });
    expect(screen.getByRole('button', { name: 'New, 3 verbs' })).toBeOnTheScreen();
    await openDeck('New');

    await selectOption('Mark as', 'Easy');

    await pressControl('Back');
    expect(listVerbRowIds()).toEqual(['comer', 'tener']);
    await pressControl('Back');
    expect(screen.getByRole('button', { name: 'New, 2 verbs' })).toBeOnTheScreen();
    await pressControl('Easy, 1 verb');
    expect(listVerbRowIds()).toEqual(['hablar']);
  });
});

describe('Tense player', () => {
  async function playPreteriteTwice(settings) {
    const device = await launchSeededApp({
      verbIds: THREE_VERB_IDS,
      settings: { gapSeconds: 0, ...settings },
    });
    await openCollection('New');
    await pressControls('Listen', /^Play: Preterite,/, 'Player options');
    await selectOption('Repeat', '2×');
    await closeSheet();
    await finishAllClipsInApp(device);
    return device;
  }

  test('plays A, A, B, B, C, C through all persons', async () => {
    const device = await playPreteriteTwice();

    const expectedUris = THREE_VERB_IDS.flatMap((verbId) => {
      const forms = getSampleVerb(verbId).forms.filter((form) => form.tenseId === 'preterite');
      return [...forms, ...forms].map((form) => getStoredUri(device, verbId, form.audioUrl));
    });
    expect(expectedUris).toHaveLength(36);
    expect(listPlayedUris(device.videoPlayer)).toEqual(expectedUris);
  });

  test('plays exactly six files with one person', async () => {
    const device = await playPreteriteTwice({ defaultPresetId: 'custom', customPersons: ['yo'] });

    const expectedUris = THREE_VERB_IDS.flatMap((verbId) => {
      const uri = getStoredUri(device, verbId, getSampleForm(verbId, 'preterite', 'yo').audioUrl);
      return [uri, uri];
    });
    expect(listPlayedUris(device.videoPlayer)).toEqual(expectedUris);
    expect(listPlayedTitles(device.videoPlayer).at(-1)).toBe('yo tuve');
  });
});

describe('Irregular badge', () => {
  test('shows the badge and change type of tener in the Library and on its card', async () => {
    await launchSeededApp();
    await openLibrary();
    const badgeText = 'Irregular · e→ie, g-stem';
    expect(within(screen.getByTestId('verb-tener')).getByText(badgeText)).toBeOnTheScreen();

    await pressVerbRow('tener');

    expect(screen.getByText(badgeText)).toBeOnTheScreen();
  });
});
