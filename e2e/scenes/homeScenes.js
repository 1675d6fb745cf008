import {
  createJobRecord,
  createPlayerRecord,
  FAILED_JOB_RECORD,
} from '../support/sampleRecords.js';
import { serializeRecord } from '../support/storage.js';
import * as steps from './steps.js';

// Only the record store reads with `get`; the preview's file store must still open.
function failStorageReads({ page }) {
  return page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new DOMException('Simulated read failure', 'UnknownError');
    };
  });
}

// Settings formats the playback speeds while it renders.
function failNumberFormatting({ page }) {
  return page.evaluate(() => {
    Object.assign(Number.prototype, { toLocaleString: null });
  });
}

export const HOME_SCENES = {
  'language-picker': {
    isEmpty: true,
    settings: { uiLanguage: null },
    steps: [steps.waitForMessage('languagePicker.title')],
  },
  home: { steps: [steps.waitForMessage('home.conjugate')] },
  'home-end': { steps: [steps.scrollToButton('home.more')] },
  'home-empty': { isEmpty: true, steps: [steps.waitForMessage('home.emptyTitle')] },
  'home-empty-unreachable': {
    isEmpty: true,
    prepare: steps.refuseRequests('/catalogue*'),
    steps: [steps.tapButton('home.startWithTopVerbs'), steps.waitForRole('alert')],
  },
  'home-long-content': {
    settings: {
      homeVerbId: 'arrepentirse',
      homePresetId: 'custom',
      homeSource: { kind: 'collections', id: 'long' },
    },
    steps: [steps.scrollToButton('items.collections.create')],
  },
  'home-all-tenses': {
    steps: [
      steps.tapButton('home.showAllTenses', { count: 21 }),
      steps.scrollToButton('home.showFewerTenses'),
    ],
  },
  'home-source-sheet': { steps: [steps.tapButton('sources.all'), steps.waitForRole('dialog')] },
  'home-choose-verb': {
    steps: [({ page }) => page.getByTestId('home-verb').click(), steps.waitForVerb('hablar')],
  },
  'home-downloading': {
    records: createJobRecord('ser'),
    prepare: steps.stallRequests('/verbs/ser'),
    steps: [steps.waitForMessage('downloads.pending', { count: 1 })],
  },
  'home-download-failed': {
    records: FAILED_JOB_RECORD,
    steps: [steps.waitForMessage('downloads.failed', { count: 1 })],
  },
  'home-mini-player': {
    records: createPlayerRecord('pluperfectSubjunctive', ['arrepentirse']),
    steps: [steps.loopAudio, steps.tapButton('player.play'), steps.waitForButton('player.pause')],
  },
  'home-corrupt-record': {
    records: { 'playlist/travel': '{"version":1,"da' },
    steps: [steps.waitForMessage('storage.recordSetAside')],
  },
  'recovery-newer-format': {
    isEmpty: true,
    records: { settings: serializeRecord({}, 999) },
    steps: [steps.waitForMessage('recovery.newerFormat.title')],
  },
  'recovery-storage-error': {
    isEmpty: true,
    prepare: failStorageReads,
    steps: [steps.waitForMessage('recovery.storageError.title')],
  },
  'recovery-render-error': {
    isEmpty: true,
    expectedError: /toLocaleString/,
    steps: [
      failNumberFormatting,
      steps.openSettings,
      steps.waitForMessage('recovery.renderError.title'),
    ],
  },
};
