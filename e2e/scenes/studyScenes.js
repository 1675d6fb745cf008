import { isImagePath } from '../support/storage.js';
import * as steps from './steps.js';

const openDeck = (systemId) => [steps.openCollection(systemId), steps.tapButton('items.study')];
const flipCard = [steps.tapButton('cards.flipToForms'), steps.waitForButton('cards.flipBack')];
const openRemoteCard = [steps.openLibrary, steps.tapVerb('ser')];
const openTable = steps.tapButton('home.start');
const waitForForm = steps.waitForControl('yo tengo');

const LONGEST_FORM_SETTINGS = {
  homeVerbId: 'arrepentirse',
  homePresetId: 'custom',
  customTenseIds: ['pluperfectSubjunctive', 'futurePerfectSubjunctive'],
  customPersons: ['nosotros', 'vosotros', 'ellos'],
};

export const STUDY_SCENES = {
  'card-medium': { steps: [openDeck('new'), steps.waitForButton('cards.flipToForms')] },
  'card-medium-back': { steps: [openDeck('new'), flipCard] },
  'card-small': {
    settings: { cardSize: 'small' },
    steps: [openDeck('new'), steps.waitForButton('cards.flipToMeaning')],
  },
  'card-small-back': {
    settings: { cardSize: 'small' },
    steps: [openDeck('new'), steps.tapButton('cards.flipToMeaning')],
  },
  'card-full': {
    settings: { cardSize: 'full' },
    steps: [openDeck('new'), steps.waitForButton('cards.flipToForms')],
  },
  'card-full-back-end': {
    settings: { cardSize: 'full' },
    steps: [openDeck('new'), flipCard, steps.scrollToHeading('verb.phrases')],
  },
  'card-long-content': { steps: [openDeck('hard'), steps.waitForButton('cards.flipToForms')] },
  'card-long-content-back': { steps: [openDeck('hard'), flipCard] },
  'card-marked': {
    steps: [openDeck('new'), steps.tapRadio('collections.system.easy'), steps.waitForRole('alert')],
  },
  'card-options-sheet': {
    steps: [openDeck('new'), steps.tapButton('cards.options'), steps.waitForRole('dialog')],
  },
  'card-deck-end': {
    steps: [openDeck('hard'), steps.tapButton('cards.next'), steps.waitForButton('cards.restart')],
  },
  'card-not-downloaded': { steps: [openRemoteCard, steps.waitForButton('cards.flipToForms')] },
  'card-loading': {
    prepare: steps.stallRequests('/verbs/ser'),
    steps: [openRemoteCard, steps.waitForRole('progressbar')],
  },
  'card-offline': {
    steps: [steps.setOffline, openRemoteCard, steps.waitForMessage('verb.notDownloaded')],
  },
  'card-error': {
    prepare: steps.refuseRequests('/verbs/ser'),
    steps: [openRemoteCard, steps.waitForMessage('verb.loadFailed')],
  },
  'card-missing-audio': { keepsFile: isImagePath, steps: [openDeck('new'), flipCard] },
  'table-tense': { steps: [openTable, waitForForm] },
  'table-person': { settings: { conjugationMode: 'person' }, steps: [openTable, waitForForm] },
  'table-usage-note': {
    steps: [
      openTable,
      (app) => app.tapButton('conjugation.usage', { name: app.getTenseName('present') }),
    ],
  },
  'table-subtitle': {
    settings: { hideTranslations: true },
    steps: [openTable, steps.loopAudio, steps.tapControl('yo tengo')],
  },
  'table-long-content': {
    settings: LONGEST_FORM_SETTINGS,
    steps: [openTable, steps.waitForControl('nosotros nos hubiéramos arrepentido')],
  },
  'table-long-content-person': {
    settings: { ...LONGEST_FORM_SETTINGS, conjugationMode: 'person' },
    steps: [openTable, steps.waitForControl('nosotros nos hubiéramos arrepentido')],
  },
  'table-impersonal': {
    settings: { homeVerbId: 'llover' },
    steps: [openTable, steps.waitForControl('llueve')],
  },
  'table-empty': {
    settings: { homeVerbId: 'llover', homePresetId: 'yoTu' },
    steps: [openTable, steps.waitForMessage('conjugation.emptyTitle')],
  },
  'table-missing-audio': {
    keepsFile: isImagePath,
    steps: [openTable, steps.tapControl('yo tengo'), steps.waitForRole('alert')],
  },
  'table-display-sheet': {
    steps: [openTable, steps.tapButton('display.title'), steps.waitForRole('dialog')],
  },
  'table-level-sheet': {
    steps: [openTable, steps.tapButton('presets.names.esencial'), steps.waitForRole('dialog')],
  },
};
