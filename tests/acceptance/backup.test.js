import { screen } from '@testing-library/react-native';

import { MAX_BACKUP_BYTES } from '../../src/features/backup/backupFile';
import { addToCollection, createCollection } from '../../src/features/collections/collectionRules';
import { pressControls } from '../support/appDriver';
import { launchSeededApp, pressControl } from '../support/renderApp';

jest.useFakeTimers();

function addTravelCollection(state) {
  const withCollection = createCollection(state, {
    id: 'travel',
    name: 'Viaje ✈️',
    color: '#F2C14E',
  });
  return addToCollection(addToCollection(withCollection, 'travel', ['ir']), 'hard', ['tener']);
}

async function exportFromOldPhone() {
  const device = await launchSeededApp({
    verbIds: ['ir', 'tener'],
    applyRule: addTravelCollection,
  });
  await pressControls('Settings', 'Save a backup');
  screen.unmount();
  const [, text] = device.documentExchange.shareJsonFile.mock.calls[0];
  return text;
}

async function pickOnNewPhone(text, byteCount = text.length) {
  const device = await launchSeededApp();
  await pressControl('Settings');
  device.documentExchange.pickFile.mockResolvedValue({ byteCount, readText: async () => text });
  const storedValues = new Map(device.keyValueStore.values);
  await pressControl('Restore from a backup');
  return { device, storedValues };
}

describe('Backup', () => {
  test('shows what a file holds before restoring it', async () => {
    await pickOnNewPhone(await exportFromOldPhone());

    expect(screen.getByTestId('backup-verbs')).toHaveTextContent('Verbs2');
  });

  test('changes nothing when the learner cancels', async () => {
    const { device, storedValues } = await pickOnNewPhone(await exportFromOldPhone());

    await pressControl('Cancel');

    expect(device.keyValueStore.values).toEqual(storedValues);
  });

  test('brings the collections to a new phone', async () => {
    await pickOnNewPhone(await exportFromOldPhone());

    await pressControls('Replace and restore', 'Back');

    expect(screen.getByRole('button', { name: 'Viaje ✈️, 1 verb' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Hard, 1 verb' })).toBeOnTheScreen();
  });

  test('downloads the restored verbs', async () => {
    const { device } = await pickOnNewPhone(await exportFromOldPhone());

    await pressControl('Replace and restore');

    expect(await device.fileStore.listDirectories()).toEqual(['ir', 'tener']);
  });

  test.each([
    ['another file', '{"name":"x"}', undefined, 'This file isn’t a Verbena backup.'],
    [
      'a truncated file',
      '{"format":"verbena-backup","ver',
      undefined,
      'This backup is damaged or incomplete.',
    ],
    ['a newer file', '{"format":"verbena-backup","version":2}', undefined, /from a newer Verbena/],
    ['an oversized file', '', MAX_BACKUP_BYTES + 1, /over 20 MB/],
  ])('refuses %s with its cause', async (description, text, byteCount, message) => {
    const { device, storedValues } = await pickOnNewPhone(text, byteCount);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(device.keyValueStore.values).toEqual(storedValues);
  });
});
