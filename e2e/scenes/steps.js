import { CATALOGUE_DATE } from '../support/sampleRecords.js';

// A step is a function of the app driver. A scene runs its steps in order.

export const tapButton = (messageKey, values) => (app) => app.tapButton(messageKey, values);
export const tapRadio = (messageKey) => (app) => app.tapRadio(messageKey);
export const tapControl = (name, role) => (app) => app.tapControl(name, role);
export const tapVerb = (verbId, role) => (app) => app.findVerbRow(verbId, role).click();
export const fillField = (messageKey, text) => (app) => app.fillField(messageKey, text);
export const tapTense = (tenseId) => (app) =>
  app.tapButton('player.playTense', { tense: app.getTenseName(tenseId) });

export const waitForMessage = (messageKey, values) => (app) =>
  app.waitForText(app.t(messageKey, values));
export const waitForButton = (messageKey, values) => (app) =>
  app.findControl(app.t(messageKey, values)).waitFor();
export const waitForControl = (name, role) => (app) => app.findControl(name, role).waitFor();
export const waitForRole = (role) => (app) => app.page.getByRole(role).first().waitFor();
export const waitForVerb = (verbId, role) => (app) => app.findVerbRow(verbId, role).waitFor();

export const scrollToButton = (messageKey) => (app) =>
  app.scrollTo(app.findControl(app.t(messageKey)));
export const scrollToHeading = (messageKey) => (app) =>
  app
    .findControl(app.t(messageKey), 'heading')
    .evaluate((heading) => heading.scrollIntoView({ block: 'start' }));

export const setOffline = (app) => app.setOffline();
export const setClockToCatalogueDate = (app) =>
  app.page.clock.setSystemTime(`${CATALOGUE_DATE}T12:00`);
export const loopAudio = (app) => app.loopAudio();

/** Leaves the requests that match `urlPattern` unanswered. */
export const stallRequests = (urlPattern) => (app) => app.page.route(urlPattern, () => {});
export const refuseRequests = (urlPattern) => (app) =>
  app.page.route(urlPattern, (route) => route.fulfill({ status: 503 }));

export const openLibrary = tapButton('library.search');
export const openSettings = tapButton('settings.title');
export const openOrganizer = tapButton('home.more');
export const openDownloads = [openSettings, tapButton('downloads.title')];
export const openCollection = (systemId) => tapButton(`collections.system.${systemId}`);
export const searchLibrary = (query) => [openLibrary, fillField('library.search', query)];
