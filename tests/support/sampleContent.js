import bundledContent from '../../dev/fakeContentData.json';
import { getFileName } from '../../src/features/verbs/verbMedia';

const findEntry = (verbId) => bundledContent.entries.find(({ verb }) => verb.id === verbId);

/** Returns a verb of the bundled fake content, as the service sends it. */
export function getSampleVerb(verbId) {
  return findEntry(verbId).verb;
}

export function getSampleForm(verbId, tenseId, person) {
  return getSampleVerb(verbId).forms.find(
    (form) => form.tenseId === tenseId && form.person === person,
  );
}

/** Returns the URI of `mediaPath` once its verb is downloaded to `device`. */
export function getStoredUri(device, verbId, mediaPath) {
  return device.fileStore.getFileUri(verbId, getFileName(mediaPath));
}

/** Returns the bundled content with `changesByVerbId` applied to each verb and its summary. */
export function createEditedContent(changesByVerbId) {
  const entries = bundledContent.entries.map((entry) => {
    const changes = changesByVerbId[entry.verb.id];
    return {
      ...entry,
      summary: { ...entry.summary, ...changes },
      verb: { ...entry.verb, ...changes },
    };
  });
  return { ...bundledContent, entries };
}

/** Returns `{ content, verbIds }` with `verbCount` one-form copies of hablar, by frequency. */
export function createGeneratedContent(verbCount) {
  const template = findEntry('hablar');
  const entries = Array.from({ length: verbCount }, (_, index) => {
    // Verb ids hold only letters.
    const id = `verb${String(index).replace(/\d/g, (digit) => 'abcdefghij'[digit])}`;
    const identity = { id, infinitive: id, frequencyRank: index + 1 };
    const forms = [{ ...template.verb.forms[0], verbId: id }];
    return {
      ...template,
      summary: { ...template.summary, ...identity, searchForms: [] },
      verb: { ...template.verb, ...identity, forms, examples: [], phrases: [] },
    };
  });
  return { content: { ...bundledContent, entries }, verbIds: entries.map(({ verb }) => verb.id) };
}
