import { HOME_SCENES } from './homeScenes.js';
import { LIBRARY_SCENES } from './libraryScenes.js';
import { ORGANIZER_SCENES } from './organizerScenes.js';
import { PLAYER_SCENES } from './playerScenes.js';
import { PRACTICE_SCENES } from './practiceScenes.js';
import { SETTINGS_SCENES } from './settingsScenes.js';
import { STUDY_SCENES } from './studyScenes.js';

/**
 * Every screen, dialog and state, by name. A scene has the options of `openApp`, the `steps` that
 * lead from the first screen to it, and an `expectedError` pattern if it provokes a logged error.
 */
export const SCENES = {
  ...HOME_SCENES,
  ...LIBRARY_SCENES,
  ...STUDY_SCENES,
  ...PLAYER_SCENES,
  ...PRACTICE_SCENES,
  ...ORGANIZER_SCENES,
  ...SETTINGS_SCENES,
};

/** Opens a scene, passes the driver of the idle app to `inspectApp`, and closes it. */
export async function runScene(environment, sceneName, appOptions, inspectApp) {
  const { steps, expectedError, ...sceneOptions } = SCENES[sceneName];
  const app = await environment.openApp({ ...sceneOptions, ...appOptions });
  try {
    for (const runStep of steps.flat(Infinity)) await runStep(app);
    await app.waitUntilIdle();
    return await inspectApp(app);
  } finally {
    await app.close();
  }
}
