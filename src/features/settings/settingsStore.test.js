import { createFakeDevice } from '../../../tests/support/fakeDevice';
import { startStores } from '../../../tests/support/startStores';
import { findSuggestedLanguage } from './languages';
import { DEFAULT_SETTINGS } from './settingsSchema';

test('overlapping updates are all kept across a restart', async () => {
  const device = createFakeDevice();
  const { settings } = await startStores(device);
  await Promise.all([settings.update({ uiLanguage: 'fr' }), settings.update({ speed: 0.75 })]);

  const restartedStores = await startStores(device);

  expect(restartedStores.settings.getState()).toEqual({
    ...DEFAULT_SETTINGS,
    uiLanguage: 'fr',
    speed: 0.75,
  });
});

test.each([
  [['es', 'ru', 'en'], 'ru'],
  [[null, 'pt'], 'pt'],
  [['ja'], null],
])('for the device languages %j the suggestion is %s', (languageCodes, expectedLanguage) => {
  expect(findSuggestedLanguage(languageCodes)).toBe(expectedLanguage);
});
