import { setImmediate } from 'node:timers/promises';

import { createStores } from '../../src/features/createStores';
import { connectStores, loadEssentials, loadRemainder } from '../../src/features/lifecycle';

/** Resolves once all pending promise callbacks have run. It works with fake timers too. */
export async function flushPromises() {
  await setImmediate();
}

/** Starts the stores on `device` as the app does, without rendering. `stop` shuts them down. */
export async function startStores(device) {
  const stores = createStores(device.createServices());
  await loadEssentials(stores);
  const stop = connectStores(stores);
  await loadRemainder(stores);
  await flushPromises();
  return { ...stores, stop };
}

/** Leaves `device` as after a first session: English chosen and `verbIds` downloaded. */
export async function seedDevice(device, { verbIds = [], settings = {}, applyRule } = {}) {
  const stores = await startStores(device);
  await stores.settings.update({ uiLanguage: 'en', ...settings });
  await stores.downloads.enqueue(verbIds);
  await flushPromises();
  if (applyRule) await stores.organizer.update(applyRule);
  await flushPromises();
  stores.stop();
  return device;
}
