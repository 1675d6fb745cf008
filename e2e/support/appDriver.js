import { createTranslator } from './messages.js';

const IDLE_FRAME_COUNT = 6;

// Runs in the page. Spinners never stop, so their mutations do not count.
async function waitForIdleFrames(frameCount) {
  let idleCount = 0;
  const observer = new MutationObserver((mutations) => {
    const isInSpinner = ({ target }) => target.closest?.('[role="progressbar"]');
    if (!mutations.every(isInSpinner)) idleCount = 0;
  });
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  while (idleCount < frameCount) {
    await new Promise(requestAnimationFrame);
    const isLoading =
      document.fonts.status === 'loading' ||
      [...document.images].some((image) => !image.complete && image.loading !== 'lazy');
    idleCount = isLoading ? 0 : idleCount + 1;
  }
  observer.disconnect();
}

// A row's accessible name continues with ", " and its subtitle.
function createNamePattern(name) {
  return new RegExp(`^${name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}(, |$)`);
}

/** Drives the app in `page` by role and accessible name. `errors` collects what it logs or throws. */
export function createAppDriver(page, { language, tenses }) {
  const t = createTranslator(language);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    // Chromium itself logs every failed request, which is expected while offline.
    const isRequestFailure = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRequestFailure) errors.push(message.text());
  });

  const findControl = (name, role = 'button') =>
    page.getByRole(role, { name: createNamePattern(name) }).first();

  // A screen lower in the stack stays in the DOM, but has no accessible roles.
  const findVerbRow = (verbId, role = 'button') =>
    page.getByRole(role).and(page.getByTestId(`verb-${verbId}`));

  return {
    page,
    t,
    errors,
    findControl,
    findVerbRow,
    getTenseName: (tenseId) => tenses.find(({ id }) => id === tenseId).name[language],
    tapControl: (name, role) => findControl(name, role).click(),
    tapButton: (messageKey, values) => findControl(t(messageKey, values)).click(),
    tapRadio: (messageKey) => findControl(t(messageKey), 'radio').click(),
    fillField: (messageKey, text) => findControl(t(messageKey), 'textbox').fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).last().waitFor(),
    waitUntilIdle: () => page.evaluate(waitForIdleFrames, IDLE_FRAME_COUNT),
    setOffline: () => page.context().setOffline(true),

    /** Repeats the current clip forever, so that the screen stays in its playing state. */
    loopAudio: () => page.locator('audio').evaluate((audio) => (audio.loop = true)),

    scrollTo: (locator) =>
      locator.evaluate((element) => element.scrollIntoView({ block: 'center' })),
  };
}
