import { fireEvent, screen, within } from '@testing-library/react-native';

import { SETTINGS_KEY } from '../../src/features/settings/settingsStore';
import { FORMAT_VERSION } from '../../src/features/storage/recordStore';
import fr from '../../src/i18n/fr.json';
import { DARK_THEME } from '../../src/theme/themes';
import {
  findRerenderedRows,
  listTableForms,
  listVerbRowIds,
  openCollection,
  openLibrary,
  pressControls,
  pressVerbRow,
  selectOption,
  setOffline,
} from '../support/appDriver';
import { createFakeDevice } from '../support/fakeDevice';
import {
  advanceTime,
  launchApp,
  launchSeededApp,
  pressControl,
  restartApp,
  typeText,
} from '../support/renderApp';
import { createEditedContent, createGeneratedContent } from '../support/sampleContent';

jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });

async function launchLibrary(seed, deviceOptions) {
  const device = await launchSeededApp(seed, deviceOptions);
  await openLibrary();
  return device;
}

describe('The first session', () => {
  test('plays a Spanish form on the fourth tap', async () => {
    const device = await launchApp(createFakeDevice());

    await pressControls(/English/, 'Start with the top 20 verbs', 'Start', 'yo soy');

    expect(device.videoPlayer.playing).toBe(true);
  });

  test('downloads the 20 most frequent verbs into New', async () => {
    const { content, verbIds } = createGeneratedContent(25);
    const device = await launchSeededApp({}, { content });

    await pressControl('Start with the top 20 verbs');

    expect(screen.getByRole('button', { name: 'New, 20 verbs' })).toBeOnTheScreen();
    expect(await device.fileStore.listDirectories()).toEqual(verbIds.slice(0, 20));
  });

  test('explains why the top 20 verbs cannot be downloaded offline', async () => {
    await launchSeededApp({}, { switches: { isOffline: true } });

    await pressControl('Start with the top 20 verbs');

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });
});

describe('Library states', () => {
  test('shows a spinner until the first catalogue arrives', async () => {
    await launchApp(createFakeDevice({ switches: { delayMs: 3_000 } }));
    await pressControl(/English/);

    await openLibrary();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    await advanceTime(3_000);
    expect(listVerbRowIds()).toContain('ser');
  });

  test('asks for a connection without a cache, and loads on reconnecting', async () => {
    const device = await launchLibrary({}, { switches: { isOffline: true } });
    expect(screen.getByText('Connect to the internet once to load the library.')).toBeOnTheScreen();

    await setOffline(device, false);

    expect(listVerbRowIds()).toContain('ser');
  });

  test('shows the cache offline, and starts a waiting download on reconnecting', async () => {
    const device = await launchLibrary();
    await setOffline(device, true);
    expect(screen.getByText(/You’re offline\. This is the saved list/)).toBeOnTheScreen();

    await pressControl('Download “comer”');
    expect(screen.getByLabelText('comer: Waiting')).toBeOnTheScreen();

    await setOffline(device, false);
    expect(screen.getByLabelText('comer: Downloaded')).toBeOnTheScreen();
  });

  test('shows the cache with a banner when the catalogue request fails', async () => {
    const device = await launchSeededApp();
    device.contentClient.getCatalogue = () => Promise.reject(new Error('Connection reset'));

    await openLibrary();

    expect(screen.getByText(/The library can’t be reached/)).toBeOnTheScreen();
    expect(listVerbRowIds()).toContain('ser');
  });

  test('counts the verbs of this week, and lists them on a tap', async () => {
    const content = createEditedContent({
      comer: { publishedAt: '2027-03-08' },
      llover: { publishedAt: '2027-03-08' },
    });
    await launchLibrary({}, { content });

    await pressControl('2 new verbs this week');

    expect(listVerbRowIds()).toEqual(['comer', 'llover']);
  });

  test('re-renders only the row of the verb whose download progresses', async () => {
    const device = await launchLibrary();
    device.setSwitches({ delayMs: 100 });
    await pressControl('Download “tener”');
    const verbIds = listVerbRowIds();
    const rows = verbIds.map((verbId) => {
      let element = screen.getByTestId(`verb-${verbId}`).parent;
      while (typeof element.type !== 'string') element = element.parent;
      return element;
    });

    const rowIndexes = await findRerenderedRows(rows, () => advanceTime(1_000));

    expect(screen.getByLabelText('tener: Downloading')).toBeOnTheScreen();
    expect(rowIndexes).toEqual([verbIds.indexOf('tener')]);
  });
});

describe('Library search and filters', () => {
  test('finds verbs by infinitive, meaning and form', async () => {
    await launchLibrary();

    await typeText('Search verbs', ' HABLAR ');
    expect(listVerbRowIds()).toEqual(['hablar']);
    await typeText('Search verbs', 'to eat');
    expect(listVerbRowIds()).toEqual(['comer']);
    await typeText('Search verbs', 'fui');
    expect(listVerbRowIds()).toEqual(['ser', 'ir']);
  });

  test('offers all verbs again when nothing matches', async () => {
    await launchLibrary();
    const allVerbIds = listVerbRowIds();

    await typeText('Search verbs', 'zzz');
    expect(screen.getByText('No verbs found')).toBeOnTheScreen();

    await pressControl('Show all verbs');
    expect(listVerbRowIds()).toEqual(allVerbIds);
  });

  test('filters regular, irregular and reflexive verbs', async () => {
    await launchLibrary();

    await selectOption('Filter', 'Regular');
    expect(listVerbRowIds()).toEqual(['hablar', 'gustar', 'levantarse', 'comer']);
    await selectOption('Filter', 'Irregular');
    expect(listVerbRowIds()).toEqual(['ser', 'tener', 'ir', 'pensar', 'llover']);
    await selectOption('Filter', 'Reflexive');
    expect(listVerbRowIds()).toEqual(['ir', 'levantarse', 'comer']);
  });
});

describe('Library multi-select', () => {
  test('downloads the selected verbs', async () => {
    await launchLibrary();
    await pressControl('Select');
    await pressVerbRow('ser');
    await pressVerbRow('comer');
    expect(screen.getByText('2 selected')).toBeOnTheScreen();

    await pressControl('Download');

    expect(screen.getAllByLabelText(/: Downloaded$/)).toHaveLength(2);
    expect(screen.queryByText('2 selected')).toBeNull();
  });

  test('starts on a long press, and adds the selection to a collection', async () => {
    await launchLibrary();
    fireEvent(screen.getByTestId('verb-ir'), 'longPress');
    await pressVerbRow('ser');

    await pressControl('Add to…');
    await pressControl('Hard', 'checkbox');
    await pressControls('Done', 'Back');

    await openCollection('Hard');
    expect(listVerbRowIds()).toEqual(['ir', 'ser']);
  });
});

describe('Settings', () => {
  async function launchSettings() {
    const device = await launchSeededApp({ verbIds: ['hablar'] });
    await pressControl('Settings');
    return device;
  }

  test('changes the interface language at once, and keeps the translation language', async () => {
    await launchSettings();

    await pressControl(/^App language/);
    await pressControl('Français', 'radio');
    await pressControl(fr.common.back);

    expect(screen.getByText(fr.home.conjugate)).toBeOnTheScreen();
    expect(screen.getByText('to speak, to talk')).toBeOnTheScreen();
  });

  test('changes the translation language, and keeps the interface language', async () => {
    await launchSettings();

    await pressControl(/^Translation language/);
    await pressControl('Deutsch', 'radio');
    await pressControl('Back');

    expect(screen.getByText('sprechen, reden')).toBeOnTheScreen();
  });

  test('keeps the theme and the default level across a restart', async () => {
    const device = await launchSettings();
    await selectOption('Theme', 'Dark');
    await selectOption('Level', 'Yo y Tú');

    await restartApp(device);

    expect(screen.getByText('Conjugate')).toHaveStyle({ color: DARK_THEME.colors.text });
    await pressControl('Start');
    expect(listTableForms()[0]).toEqual(['hablo', 'hablas']);
  });

  test('starts the player with the audio defaults', async () => {
    const device = await launchSettings();
    await selectOption('Repeat', '3×');
    await selectOption('Pause after each form', '4 s');
    await selectOption('Speed', '0.75×');

    await pressControls('Back', /^Play: Present,/);

    expect(screen.getByRole('button', { name: 'Repeat, 3×' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pause, 4 s' })).toBeOnTheScreen();
    expect(device.videoPlayer.playbackRate).toBe(0.75);
  });

  test('reports a failed save and keeps the previous value', async () => {
    const device = await launchSettings();
    device.keyValueStore.setValues = () => Promise.reject(new Error('Disk full'));

    await selectOption('Theme', 'Dark');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Automatic' })).toBeChecked();
  });

  test('says in About that the voice is synthetic', async () => {
    await launchSettings();

    await pressControl('About Verbena');

    expect(screen.getByText('The voice is synthetic')).toBeOnTheScreen();
    expect(screen.getByText(/^Version \d/)).toBeOnTheScreen();
  });
});

describe('The download list', () => {
  const RETRY_PERIOD_MS = 335_000;

  async function launchDownloadList(seed, deviceOptions) {
    const device = await launchSeededApp(seed, deviceOptions);
    await pressControls('Settings', /^Downloads/);
    return device;
  }

  const launchWithFailingVerb = () =>
    launchDownloadList({ verbIds: ['hablar', 'comer'] }, { switches: { failingVerbId: 'comer' } });

  test('gives the reason of a failure, and retries all', async () => {
    const device = await launchWithFailingVerb();
    await advanceTime(RETRY_PERIOD_MS);
    expect(within(screen.getByTestId('verb-comer')).getByText(/out of service/)).toBeOnTheScreen();
    device.setSwitches({ failingVerbId: null });

    await pressControl('Retry all');

    expect(screen.getByText(/^2 verbs · [\d.]+ MB$/)).toBeOnTheScreen();
  });

  test('cancels a waiting download', async () => {
    await launchWithFailingVerb();

    await pressControl('Cancel the download of “comer”');

    expect(listVerbRowIds()).toEqual(['hablar']);
  });

  test('removes a download and its files only after a confirmation', async () => {
    const device = await launchDownloadList({ verbIds: ['hablar', 'comer'] });
    await pressControls('Remove the download of “comer”', 'Cancel');
    expect(listVerbRowIds()).toEqual(['hablar', 'comer']);

    await pressControls('Remove the download of “comer”', 'Remove', 'Back', 'Back');

    expect(screen.getByRole('button', { name: 'New, 1 verb' })).toBeOnTheScreen();
    expect(await device.fileStore.listDirectories()).toEqual(['hablar']);
  });
});

describe('Recovery screens', () => {
  test('asks for an update, and changes nothing, when the data has a newer format', async () => {
    const device = await launchSeededApp({ verbIds: ['hablar'] });
    const { values } = device.keyValueStore;
    values.set(SETTINGS_KEY, JSON.stringify({ version: FORMAT_VERSION + 1, data: {} }));
    const expectedValues = new Map(values);

    await restartApp(device);

    expect(screen.getByText('Update Verbena')).toBeOnTheScreen();
    expect(values).toEqual(expectedValues);
  });

  test('returns to Home after a render error', async () => {
    const device = await launchSeededApp({ verbIds: ['hablar'] });
    // React logs every error that a boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const getFileUri = jest.spyOn(device.contentClient, 'getFileUri').mockImplementation(() => {
      throw new Error('getFileUri failed during render');
    });

    await openLibrary();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    getFileUri.mockRestore();
    logError.mockRestore();
    await pressControl('Try again');
    expect(screen.getByRole('button', { name: 'New, 1 verb' })).toBeOnTheScreen();
  });
});
