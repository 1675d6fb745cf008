import { LONG_NAMES } from '../support/sampleRecords.js';
import * as steps from './steps.js';

const openLongCollection = steps.tapControl(LONG_NAMES.collection);
const openCollectionSettings = [openLongCollection, steps.tapButton('collectionSettings.title')];
const openPlaylist = (name) => [steps.openOrganizer, steps.tapControl(name)];
const openGroups = [steps.openOrganizer, steps.tapRadio('items.groups.title')];
const NO_LIST_RECORDS = Object.fromEntries(
  ['playlist/travel', 'playlist/long', 'playlist/empty', 'group/exam', 'group/long'].map((key) => [
    key,
    null,
  ]),
);

export const ORGANIZER_SCENES = {
  collection: { steps: [steps.openCollection('new'), steps.waitForVerb('hablar')] },
  'collection-empty': {
    steps: [steps.openCollection('easy'), steps.waitForMessage('items.emptyTitle')],
  },
  'collection-long-content': { steps: [openLongCollection, steps.waitForVerb('tener')] },
  'collection-menu-sheet': {
    steps: [openLongCollection, steps.tapButton('common.moreOptions'), steps.waitForRole('dialog')],
  },
  'collection-deleted': {
    steps: [
      openLongCollection,
      steps.tapButton('common.moreOptions'),
      steps.tapButton('common.delete'),
      steps.waitForButton('common.undo'),
    ],
  },
  'collection-tense-sheet': {
    steps: [openLongCollection, steps.tapButton('items.listen'), steps.waitForRole('dialog')],
  },
  'collection-add-verbs': {
    steps: [
      openLongCollection,
      steps.tapButton('items.addVerbs'),
      steps.waitForVerb('tener', 'checkbox'),
    ],
  },
  'collection-create-sheet': {
    steps: [steps.tapButton('items.collections.create'), steps.waitForRole('dialog')],
  },
  'collection-name-taken': {
    steps: [
      steps.tapButton('items.collections.create'),
      steps.fillField('items.name', LONG_NAMES.collection),
      steps.tapButton('common.create'),
      steps.waitForMessage('errors.nameTaken'),
    ],
  },
  'collection-settings': { steps: openCollectionSettings },
  'collection-settings-preview': {
    steps: [openCollectionSettings, steps.scrollToHeading('collectionSettings.preview')],
  },
  playlists: { steps: [steps.openOrganizer, steps.waitForControl('Travel')] },
  'playlists-empty': {
    records: NO_LIST_RECORDS,
    steps: [steps.openOrganizer, steps.waitForMessage('organizer.empty.playlists.title')],
  },
  'playlists-menu-sheet': {
    steps: [
      steps.openOrganizer,
      steps.tapButton('items.optionsFor', { name: LONG_NAMES.playlist }),
      steps.waitForRole('dialog'),
    ],
  },
  playlist: { steps: [openPlaylist('Travel'), steps.waitForVerb('hablar')] },
  'playlist-long-content': {
    steps: [openPlaylist(LONG_NAMES.playlist), steps.waitForVerb('arrepentirse')],
  },
  'playlist-empty': { steps: [openPlaylist('Kitchen'), steps.waitForMessage('items.emptyTitle')] },
  'playlist-rename-sheet': {
    steps: [
      openPlaylist(LONG_NAMES.playlist),
      steps.tapButton('common.moreOptions'),
      steps.tapButton('items.playlists.edit'),
      steps.waitForRole('textbox'),
    ],
  },
  groups: { steps: [openGroups, steps.waitForControl('Exam')] },
  'groups-empty': {
    records: NO_LIST_RECORDS,
    steps: [openGroups, steps.waitForMessage('organizer.empty.groups.title')],
  },
  group: { steps: [openGroups, steps.tapControl('Exam'), steps.waitForRole('checkbox')] },
  'group-long-content': {
    steps: [openGroups, steps.tapControl(LONG_NAMES.group), steps.waitForRole('checkbox')],
  },
};
