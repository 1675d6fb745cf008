import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { addToCollection } from '../../src/features/collections/collectionRules';
import { addVerbs } from '../../src/features/organizer/membershipRules';
import { createGroup, createPlaylist } from '../../src/features/playlists/playlistRules';
import {
  finishAllClipsInApp,
  listVerbRowIds,
  openCollection,
  openDeck,
  pressControls,
  pressVerbRow,
  selectOption,
} from '../support/appDriver';
import { listPlayedTitles } from '../support/playback';
import {
  advanceTime,
  launchSeededApp,
  pressControl,
  restartApp,
  typeText,
} from '../support/renderApp';

jest.useFakeTimers();

const SEED = {
  verbIds: ['hablar', 'comer', 'tener'],
  settings: { gapSeconds: 0, defaultPresetId: 'custom', customPersons: ['yo'] },
};

function addSampleItems(state) {
  let nextState = addToCollection(state, 'hard', ['tener']);
  nextState = createPlaylist(nextState, { id: 'commute', name: 'Commute' });
  nextState = addVerbs(nextState, 'playlists', 'commute', ['comer', 'tener']);
  nextState = createPlaylist(nextState, { id: 'evening', name: 'Evening' });
  return createGroup(nextState, { id: 'exam', name: 'Exam' });
}

async function launchOrganizer() {
  const device = await launchSeededApp({ ...SEED, applyRule: addSampleItems });
  await pressControl(/^More/);
  return device;
}

const openGroupsTab = () => selectOption('Playlists and groups', 'Groups');

function listItemLabels() {
  return screen
    .queryAllByRole('button', { name: /, \d+ verbs?$/ })
    .map(({ props }) => props.accessibilityLabel);
}

async function submitName(name, buttonName = 'Create') {
  await typeText('Name', name);
  await pressControl(buttonName);
}

async function playPresent(device) {
  await pressControls('Listen', /^Play: Present,/);
  await finishAllClipsInApp(device);
  return listPlayedTitles(device.videoPlayer);
}

describe('Names', () => {
  test('refuses an empty, 41-character or duplicate name inline, and keeps the text', async () => {
    await launchOrganizer();
    await pressControl('New playlist');

    for (const [name, expectedMessage] of [
      ['', 'Enter a name.'],
      ['   ', 'Enter a name.'],
      ['a'.repeat(41), 'Use 40 characters or fewer.'],
      [' commute ', 'This name is already in use.'],
    ]) {
      await submitName(name);
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
    }
  });

  test('refuses the name of a system collection', async () => {
    await launchSeededApp(SEED);
    await pressControl('New collection');

    await submitName('easy');

    expect(screen.getByText('This name is already in use.')).toBeOnTheScreen();
  });

  test('stores and shows emoji, Cyrillic, quotes and markup as typed', async () => {
    const names = ['👩‍👩‍👧'.repeat(40), 'Глаголы "на" \'завтра\'', '{{count}} <b> $t(home.start)'];
    const device = await launchSeededApp(SEED);
    await pressControl(/^More/);
    for (const name of names) {
      await pressControl('New playlist');
      await submitName(name);
      await pressControl('Back');
    }

    await restartApp(device);
    await pressControl(/^More/);

    expect(listItemLabels()).toEqual(names.map((name) => `${name}, 0 verbs`));
    await pressControls(`Move or edit “${names[2]}”`, 'Delete');
    expect(screen.getByText(`“${names[2]}” deleted`)).toBeOnTheScreen();
  });

  test('creates one item on a double tap', async () => {
    await launchOrganizer();
    await pressControl('New playlist');
    await typeText('Name', 'Travel');
    const createButton = screen.getByRole('button', { name: 'Create' });

    fireEvent.press(createButton);
    fireEvent.press(createButton);
    await advanceTime();
    await pressControl('Back');

    expect(listItemLabels()).toEqual(['Commute, 2 verbs', 'Evening, 0 verbs', 'Travel, 0 verbs']);
  });

  if (Platform.OS === 'android') {
    test('closes the dialog, and not the screen, on the back button', async () => {
      await launchOrganizer();
      await pressControl('New playlist');

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await advanceTime();

      expect(screen.queryByLabelText('Name')).toBeNull();
      expect(screen.getByRole('heading', { name: 'Playlists and groups' })).toBeOnTheScreen();
    });
  }
});

describe('Collections', () => {
  async function createCollection(name) {
    await pressControl('New collection');
    await selectOption('Colour', 'Teal');
    await submitName(name);
  }

  test('adds verbs to a new collection, and leaves them in New', async () => {
    await launchSeededApp(SEED);
    await createCollection('Travel');

    await pressControl('Add verbs');
    await pressVerbRow('comer');
    await pressControls('Done', 'Back');

    expect(listItemLabels()).toEqual(expect.arrayContaining(['New, 3 verbs', 'Travel, 1 verb']));
  });

  test('renames a collection and keeps its colour', async () => {
    await launchSeededApp(SEED);
    await createCollection('Travel');

    await pressControls('More options', 'Edit name and colour');
    expect(screen.getByRole('radio', { name: 'Teal' })).toBeChecked();
    await submitName('Holiday', 'Save');

    expect(screen.getByRole('heading', { name: 'Holiday' })).toBeOnTheScreen();
  });

  test('deletes a collection, and restores it on Undo', async () => {
    await launchSeededApp(SEED);
    await createCollection('Travel');

    await pressControls('More options', 'Delete');
    expect(listItemLabels()).not.toContain('Travel, 0 verbs');

    await pressControl('Undo');
    expect(listItemLabels()).toContain('Travel, 0 verbs');
  });

  test('explains an empty system collection, and offers no rename or delete', async () => {
    await launchSeededApp(SEED);

    await openCollection('Hard');

    expect(screen.getByText(/Tap Hard on a verb’s card/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'More options' })).toBeNull();
  });

  test('restores a removed verb at its index on Undo', async () => {
    await launchSeededApp(SEED);
    await openCollection('New');

    await pressControl('Remove “comer”');
    expect(listVerbRowIds()).toEqual(['hablar', 'tener']);

    await pressControl('Undo');
    expect(listVerbRowIds()).toEqual(SEED.verbIds);
  });

  test('creates a collection from a card, with that verb in it', async () => {
    await launchSeededApp(SEED);
    await openDeck('New');

    await pressControls('Add to…', 'New collection');
    await submitName('Talking');
    await pressControls('Done', 'Back', 'Back');

    await openCollection('Talking');
    expect(listVerbRowIds()).toEqual(['hablar']);
  });
});

describe('Playlists', () => {
  test('plays its verbs in their new order after a move', async () => {
    const device = await launchOrganizer();
    await pressControl('Commute, 2 verbs');

    await pressControls('Move or edit “tener”', 'Move up');

    expect(listVerbRowIds()).toEqual(['tener', 'comer']);
    expect(await playPresent(device)).toEqual(['yo tengo', 'yo como']);
  });

  test('downloads an added verb, and removes another', async () => {
    const device = await launchOrganizer();
    await pressControls('Commute, 2 verbs', 'Add verbs');
    await pressVerbRow('ser');

    await pressControls('Done', 'Move or edit “comer”', 'Remove “comer”');

    expect(await playPresent(device)).toEqual(['yo tengo', 'yo soy']);
  });

  test('keeps a new name and order across a restart', async () => {
    const device = await launchOrganizer();
    await pressControls('Move or edit “Commute”', 'Move down');
    await pressControls('Move or edit “Evening”', 'Rename playlist');
    await submitName('Night', 'Save');

    await restartApp(device);
    await pressControl(/^More/);

    expect(listItemLabels()).toEqual(['Night, 0 verbs', 'Commute, 2 verbs']);
  });
});

describe('Groups', () => {
  async function launchFilledGroup() {
    const device = await launchOrganizer();
    await openGroupsTab();
    await pressControl('Exam, 0 verbs');
    await pressControl(/^Hard/, 'checkbox');
    await pressControl(/^Commute/, 'checkbox');
    return device;
  }

  test('plays the union of its collections and playlists without duplicates', async () => {
    const device = await launchFilledGroup();

    expect(await playPresent(device)).toEqual(['yo tengo', 'yo como']);
  });

  test('keeps its members when it is deleted', async () => {
    await launchFilledGroup();

    await pressControls('More options', 'Delete');

    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
    await selectOption('Playlists and groups', 'Playlists');
    expect(listItemLabels()).toContain('Commute, 2 verbs');
  });

  test('can be created, reordered and renamed', async () => {
    await launchOrganizer();
    await openGroupsTab();
    await pressControl('New group');
    await submitName('Work');

    await pressControls('Back', 'Move or edit “Work”', 'Move up');
    await pressControls('Move or edit “Exam”', 'Rename group');
    await submitName('Test', 'Save');

    expect(listItemLabels()).toEqual(['Work, 0 verbs', 'Test, 0 verbs']);
  });
});
