import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, settingsSchema } from './settingsSchema';

export const SETTINGS_KEY = 'settings';

export function createSettingsStore({ records }) {
  const store = createStore(() => DEFAULT_SETTINGS);
  const runSerially = pLimit(1);

  return {
    ...store,

    async load() {
      store.setState((await records.readRecord(SETTINGS_KEY, settingsSchema)) ?? DEFAULT_SETTINGS);
    },

    /** Applies `changes` once they are stored; after a failed write the state is unchanged. */
    update(changes) {
      return runSerially(async () => {
        await records.writeRecords({ [SETTINGS_KEY]: { ...store.getState(), ...changes } });
        store.setState(changes);
      });
    },
  };
}
