import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../support/fakeDevice';
import { launchApp, launchSeededApp, pressControl } from '../support/renderApp';

jest.useFakeTimers();

describe('Empty start', () => {
  test('shows the empty state without verbs', async () => {
    await launchSeededApp();

    expect(screen.getByText('No verbs yet, browse the library')).toBeOnTheScreen();
  });

  test('leads to the Library', async () => {
    await launchApp(createFakeDevice());
    await pressControl(/English/);

    await pressControl('Open the library');

    expect(screen.getByText('tener')).toBeOnTheScreen();
  });
});
