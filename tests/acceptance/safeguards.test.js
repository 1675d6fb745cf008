import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { addToCollection } from '../../src/features/collections/collectionRules';
import {
  layOutTable,
  listVerbRowIds,
  openLibrary,
  pressControls,
  setOffline,
} from '../support/appDriver';
import { advanceTime, launchSeededApp, pressControl } from '../support/renderApp';
import { createGeneratedContent } from '../support/sampleContent';

jest.useFakeTimers();

describe('Marking several verbs', () => {
  test('can be undone', async () => {
    await launchSeededApp({
      verbIds: ['hablar', 'tener'],
      applyRule: (state) => addToCollection(state, 'hard', ['tener']),
    });
    await openLibrary();
    await pressControls('Select', 'Select all', 'Add to…');
    await pressControl('Easy', 'checkbox');

    await pressControls('Undo', 'Done', 'Back');

    expect(screen.getByRole('button', { name: 'Hard, 1 verb' })).toBeOnTheScreen();
  });
});

describe('Stopping all downloads', () => {
  test('keeps only the finished verbs', async () => {
    const device = await launchSeededApp({ verbIds: ['hablar'] });
    await setOffline(device, true);
    await openLibrary();
    await pressControls('Select', 'Select all', 'Download', 'Back', /waiting for a connection/);

    await pressControls('Stop all downloads', 'Stop all downloads');

    expect(listVerbRowIds()).toEqual(['hablar']);
  });
});

describe('A practice round', () => {
  async function answerFirstQuestion() {
    await launchSeededApp({ verbIds: ['hablar'] });
    await pressControl('Practise');
    fireEvent.press(screen.getAllByTestId('option')[0]);
    await advanceTime(0);
  }

  test('keeps its feedback on screen after a double tap', async () => {
    await answerFirstQuestion();

    await pressControl('Continue');

    expect(screen.getByTestId('correct-form')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('shows its summary when the back button stops it', async () => {
      await answerFirstQuestion();

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.getByText('Round stopped')).toBeOnTheScreen();
    });
  }
});

describe('Person mode', () => {
  test('labels a third-person command as usted', async () => {
    const settings = { conjugationMode: 'person', defaultPresetId: 'a1' };
    await launchSeededApp({ verbIds: ['hablar'], settings });

    await pressControl('Start');
    await layOutTable();

    expect(screen.getByText('Imperative · usted')).toBeOnTheScreen();
  });
});

describe('A large library', () => {
  test('mounts only its first rows', async () => {
    await launchSeededApp({}, { content: createGeneratedContent(150).content });

    await openLibrary();

    expect(listVerbRowIds()).toHaveLength(9);
  });
});
