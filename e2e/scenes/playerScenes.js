import { createPlayerRecord } from '../support/sampleRecords.js';
import { isImagePath } from '../support/storage.js';
import * as steps from './steps.js';

const waitForForm = ({ page }) => page.getByTestId('now-playing').waitFor();
const playPreterite = [steps.loopAudio, steps.tapTense('preterite'), waitForForm];
const resumeSession = [steps.loopAudio, steps.tapButton('player.open'), waitForForm];

export const PLAYER_SCENES = {
  player: { settings: { repeatCount: 2 }, steps: playPreterite },
  'player-paused': {
    settings: { subtitles: false },
    steps: [playPreterite, steps.tapButton('player.pause')],
  },
  'player-long-content': {
    records: createPlayerRecord('pluperfectSubjunctive', ['arrepentirse'], { isLooping: true }),
    steps: resumeSession,
  },
  'player-hands-free': {
    records: createPlayerRecord('present', ['tener'], { isHandsFree: true }),
    steps: resumeSession,
  },
  'player-options-sheet': {
    steps: [playPreterite, steps.tapButton('player.options'), steps.waitForRole('dialog')],
  },
  'player-finished': {
    records: createPlayerRecord('present', ['tener']),
    steps: [steps.tapButton('player.open'), steps.waitForMessage('player.finishedTitle')],
  },
  'player-empty': {
    settings: { homeSource: { kind: 'collections', id: 'easy' } },
    steps: [steps.tapTense('present'), steps.waitForMessage('player.emptyTitle')],
  },
  'player-missing-audio': {
    keepsFile: isImagePath,
    steps: [steps.tapTense('present'), steps.waitForMessage('player.unavailableMessage')],
  },
};
