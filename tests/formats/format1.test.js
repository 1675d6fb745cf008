import { restoreBackup } from '../../src/features/backup/backupActions';
import { parseBackup } from '../../src/features/backup/backupFile';
import { createFakeDevice } from '../support/fakeDevice';
import { startStores } from '../support/startStores';
import backup from './backup-1.json';
import storedValues from './storage-1.json';

// The fixtures are what format 1 wrote. Every later version must open them, so never edit them.

let stores;

async function openStorageFixture() {
  const device = createFakeDevice({ switches: { isOffline: true } });
  await device.keyValueStore.setValues(Object.entries(storedValues));
  stores = await startStores(device);
}

async function restoreBackupFixture() {
  stores = await startStores(createFakeDevice({ switches: { isOffline: true } }));
  await restoreBackup(stores, parseBackup(JSON.stringify(backup)));
}

afterEach(() => stores.stop());

describe.each([
  ['storage format 1', openStorageFixture],
  ['backup version 1', restoreBackupFixture],
])('%s', (name, openFixture) => {
  beforeEach(openFixture);

  test('keeps the settings', () => {
    expect(stores.settings.getState()).toMatchObject({
      uiLanguage: 'de',
      translationLanguage: 'ru',
      theme: 'dark',
      speed: 0.75,
    });
  });

  test('keeps the collections, playlists and groups', () => {
    expect(stores.organizer.getState()).toMatchObject({
      collections: {
        hard: { verbIds: ['llover'], settings: { exampleCount: 0, presetId: 'a1' } },
        weather: { name: 'Погода ☔', color: '#4FBDB5', verbIds: ['llover'] },
      },
      playlists: { commute: { name: 'Commute', verbIds: ['tener', 'llover'], groupId: 'exam' } },
      groups: { exam: { name: 'Exam', collectionIds: ['weather'] } },
    });
  });

  test('keeps the practice history', () => {
    const { verbs, days } = stores.practice.getState().history;

    expect(verbs.get('llover').cards.present.schedule.dueDate).toBe('2027-01-12');
    expect(days.get('2027-01-10').correctCount).toBe(1);
  });

  test('has a download job for each verb', () => {
    expect(Object.keys(stores.downloads.getState().jobs)).toEqual(['llover', 'tener']);
  });
});

describe('storage format 1', () => {
  beforeEach(openStorageFixture);

  test('opens a stored verb offline', async () => {
    const { forms } = await stores.verbs.loadVerb('llover');

    expect(forms[0]).toMatchObject({ tenseId: 'present', person: 'el', text: 'llueve' });
  });

  test('keeps the catalogue', () => {
    expect(stores.catalogue.getState().summaries.map(({ id }) => id)).toEqual(['tener', 'llover']);
  });

  test('keeps the player session', () => {
    expect(stores.tensePlayer.getState().session.queuedVerbIds).toEqual(['llover']);
  });

  test('has no record that is set aside as corrupt', () => {
    expect(stores.records.getState().quarantinedCount).toBe(0);
  });
});
