import * as steps from './steps.js';

const openCustomLevel = steps.tapRadio('presets.names.custom');
const openAbout = [steps.openSettings, steps.tapButton('about.title')];
const openLicences = [openAbout, steps.tapButton('about.licences')];

async function pickBackupFile(app, file) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tapButton('backup.restore'),
  ]);
  await fileChooser.setFiles(file);
}

async function pickExportedBackup(app) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapButton('backup.export'),
  ]);
  await pickBackupFile(app, await download.path());
}

const pickWrongFile = (app) =>
  pickBackupFile(app, { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Hola') });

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
  'backup-restore-sheet': {
    steps: [steps.openSettings, pickExportedBackup, steps.waitForRole('dialog')],
  },
  'backup-wrong-file': {
    steps: [steps.openSettings, pickWrongFile, steps.waitForMessage('errors.backupWrongFile')],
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
  licences: { steps: [openLicences, steps.waitForControl('Fluent Emoji')] },
  'licences-sheet': {
    steps: [openLicences, steps.tapControl('Fluent Emoji'), steps.waitForRole('dialog')],
  },
};
