import { createJobRecord, FAILED_JOB_RECORD } from '../support/sampleRecords.js';
import * as steps from './steps.js';

const selectVerbs = [
  steps.openLibrary,
  steps.tapButton('library.select'),
  steps.tapVerb('ser', 'checkbox'),
  steps.tapVerb('estar', 'checkbox'),
];
const UNFINISHED_JOB_RECORDS = { ...FAILED_JOB_RECORD, ...createJobRecord('estar') };

export const LIBRARY_SCENES = {
  library: { steps: [steps.openLibrary, steps.waitForVerb('ser')] },
  'library-search': { steps: [steps.searchLibrary('fui'), steps.waitForVerb('ir')] },
  'library-reflexive': {
    steps: [steps.openLibrary, steps.tapRadio('library.filters.reflexive')],
  },
  'library-new-verbs': {
    prepare: steps.setClockToCatalogueDate,
    steps: [steps.openLibrary, steps.tapButton('library.newThisWeek', { count: 5 })],
  },
  'library-no-results': {
    steps: [steps.searchLibrary('xyzzy'), steps.waitForMessage('library.noResultsTitle')],
  },
  'library-selection': { steps: selectVerbs },
  'library-add-to-sheet': {
    steps: [selectVerbs, steps.tapButton('items.addTo'), steps.waitForRole('dialog')],
  },
  'library-download-states': {
    records: UNFINISHED_JOB_RECORDS,
    prepare: steps.stallRequests('/verbs/estar'),
    steps: [steps.openLibrary, steps.waitForButton('downloads.retryVerb', { verb: 'ser' })],
  },
  'library-loading': {
    isEmpty: true,
    prepare: steps.stallRequests('/catalogue*'),
    steps: [steps.openLibrary, steps.waitForRole('progressbar')],
  },
  'library-offline': {
    steps: [steps.setOffline, steps.openLibrary, steps.waitForMessage('library.offlineBanner')],
  },
  'library-offline-no-cache': {
    isEmpty: true,
    prepare: steps.setOffline,
    steps: [steps.openLibrary, steps.waitForMessage('library.offlineTitle')],
  },
  'library-unreachable': {
    prepare: steps.refuseRequests('/catalogue*'),
    steps: [steps.openLibrary, steps.waitForMessage('library.unreachableBanner')],
  },
  'library-error': {
    isEmpty: true,
    prepare: steps.refuseRequests('/catalogue*'),
    steps: [steps.openLibrary, steps.waitForMessage('library.unavailableTitle')],
  },
  downloads: { steps: [steps.openDownloads, steps.waitForVerb('hablar')] },
  'downloads-empty': {
    isEmpty: true,
    steps: [steps.openDownloads, steps.waitForMessage('downloads.emptyTitle')],
  },
  'downloads-failed': {
    records: UNFINISHED_JOB_RECORDS,
    prepare: steps.stallRequests('/verbs/estar'),
    steps: [steps.openDownloads, steps.waitForButton('downloads.retryAll')],
  },
  'downloads-offline': {
    records: createJobRecord('ser'),
    prepare: steps.setOffline,
    steps: [steps.openDownloads, steps.waitForMessage('downloads.waitingForNetwork')],
  },
  'downloads-stop-sheet': {
    records: { ...createJobRecord('ser'), ...createJobRecord('estar') },
    prepare: steps.setOffline,
    steps: [
      steps.openDownloads,
      steps.tapButton('downloads.cancelAll'),
      steps.waitForRole('dialog'),
    ],
  },
  'downloads-remove-sheet': {
    steps: [
      steps.openDownloads,
      steps.tapButton('downloads.removeVerb', { verb: 'arrepentirse' }),
      steps.waitForRole('dialog'),
    ],
  },
};
