import * as steps from './steps.js';

const openCustomLevel = steps.tapRadio('presets.names.custom');
const openAbout = [steps.openSettings, steps.tapButton('about.title')];

export const SETTINGS_SCENES = {
  settings: { steps: [steps.openSettings, steps.waitForMessage('settings.general')] },
  'settings-middle': { steps: [steps.openSettings, steps.scrollToHeading('display.title')] },
  'settings-end': { steps: [steps.openSettings, steps.scrollToButton('about.title')] },
  'settings-language-sheet': {
    steps: [
      steps.openSettings,
      steps.tapButton('settings.uiLanguage'),
      steps.waitForRole('dialog'),
    ],
  },
  'custom-level': { steps: [openCustomLevel, steps.waitForRole('checkbox')] },
  'custom-level-invalid': {
    settings: { customPersons: ['yo'] },
    steps: [
      openCustomLevel,
      steps.tapControl('yo', 'checkbox'),
      steps.tapButton('common.save'),
      steps.waitForMessage('presets.invalidSelection'),
    ],
  },
  about: { steps: [openAbout, steps.waitForMessage('about.notes.voice.title')] },
  'about-end': { steps: [openAbout, steps.scrollToHeading('about.creditsTitle')] },
};
