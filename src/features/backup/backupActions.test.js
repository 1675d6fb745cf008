import backupJson from '../../../tests/formats/backup-1.json';
import { createFakeDevice } from '../../../tests/support/fakeDevice';
import { flushPromises, seedDevice, startStores } from '../../../tests/support/startStores';
import { fillDisk, recordKillPoints } from '../../../tests/support/storageFaults';
import { exportBackup, restoreBackup } from './backupActions';
import { parseBackup } from './backupFile';

const backup = parseBackup(JSON.stringify(backupJson));

let device;
let stores;

function summarizeLearnerData({ settings, organizer, practice }) {
  return {
    language: settings.getState().uiLanguage,
    playlistIds: Object.keys(organizer.getState().playlists),
    practisedVerbIds: [...practice.getState().history.verbs.keys()],
  };
}

const DATA_BEFORE = { language: 'en', playlistIds: [], practisedVerbIds: ['comer'] };
const DATA_AFTER = { language: 'de', playlistIds: ['commute'], practisedVerbIds: ['llover'] };

beforeEach(async () => {
  device = await seedDevice(createFakeDevice(), { verbIds: ['comer'] });
  device.setSwitches({ isOffline: true });
  stores = await startStores(device);
  await stores.practice.saveAnswer((await stores.verbs.loadVerb('comer')).forms[0], 'correct');
});

afterEach(() => stores.stop());

test('an export holds the practice history', async () => {
  await exportBackup(stores);

  const [, text] = device.documentExchange.shareJsonFile.mock.calls[0];
  expect(parseBackup(text).practice.verbs).toEqual([
    ...stores.practice.getState().history.verbs.values(),
  ]);
});

test('a restore replaces the learner’s data', async () => {
  await restoreBackup(stores, backup);

  expect(summarizeLearnerData(stores)).toEqual(DATA_AFTER);
});

test('a verb that is only on this phone stays, in New', async () => {
  await restoreBackup(stores, backup);

  expect(stores.organizer.getState().collections.new.verbIds).toEqual(['comer']);
});

test('a restore on a full disk changes nothing', async () => {
  fillDisk(device, 3);

  await expect(restoreBackup(stores, backup)).rejects.toMatchObject({ code: 'storage' });
  expect(summarizeLearnerData(stores)).toEqual(DATA_BEFORE);
});

test('a kill at any write of a restore leaves all of the old data or all of the new', async () => {
  const killPoints = await recordKillPoints(device, async () => {
    await restoreBackup(stores, backup);
    await flushPromises();
  });

  for (const { storage } of killPoints) {
    const restartedDevice = Object.assign(
      createFakeDevice({ switches: { isOffline: true } }),
      storage,
    );
    const restartedStores = await startStores(restartedDevice);
    restartedStores.stop();
    expect([DATA_BEFORE, DATA_AFTER]).toContainEqual(summarizeLearnerData(restartedStores));
  }
});
