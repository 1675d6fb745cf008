import { PERSONS } from '../../services/contentSchemas';
import { getSubjectPronoun } from '../conjugation/persons';
import { formatTranslation } from '../conjugation/translations';
import { CLIP_BY_PRONOUN, createSilenceStep } from './bundledClips';
import { createFormClip, createNonfiniteClip, createSentenceClip } from './clips';

// Every repeat reserves an entry per person and one for the example, and every entry reserves
// five slots. A step therefore keeps its position whichever options are on.
const ENTRIES_PER_REPEAT = PERSONS.length + 1;
const SLOTS_PER_ENTRY = 5;
const MIN_ANSWER_SECONDS = 3;

function createMetadata(verb, title, subtitle) {
  return {
    title,
    artist: subtitle ?? 'Verbena',
    artwork: verb.imageUri ?? undefined,
    remoteArtwork: verb.remoteImageUri,
  };
}

/** Returns the three slots that ask for `form`: infinitive, pronoun and time to answer. */
function listPromptSlots(verb, form, { gapSeconds, language }) {
  const pronoun = getSubjectPronoun(verb, form);
  const clip = createNonfiniteClip(verb, 'infinitive', language);
  const title = pronoun ? `${verb.infinitive}: ${pronoun}…` : verb.infinitive;
  const prompt = { form, clip, isPrompt: true, metadata: createMetadata(verb, title) };
  return [
    clip.source && { ...prompt, source: clip.source },
    pronoun && { ...prompt, source: CLIP_BY_PRONOUN[pronoun] },
    { ...prompt, ...createSilenceStep(Math.max(gapSeconds, MIN_ANSWER_SECONDS)) },
  ];
}

/** Returns the two slots that say `clip`: the speech and the pause after it. */
function listSpeechSlots(verb, clip, details, { gapSeconds, hasSubtitles }) {
  const metadata = createMetadata(
    verb,
    clip.text,
    hasSubtitles ? formatTranslation(clip.translation) : null,
  );
  const step = { ...details, clip, metadata, source: clip.source };
  const silenceStep = createSilenceStep(gapSeconds);
  return [step, silenceStep && { ...step, ...silenceStep }];
}

function listFormSlots(verb, form, options) {
  const hasPrompt = options.isHandsFree && form.audioUri !== null;
  const clip = createFormClip(verb, form, options.language);
  return [
    ...(hasPrompt ? listPromptSlots(verb, form, options) : [null, null, null]),
    ...listSpeechSlots(verb, clip, { form }, options),
  ];
}

/** Returns the position at which the form or example of `step` begins, including its prompt. */
export function getEntryPosition({ position }) {
  return position - (position % SLOTS_PER_ENTRY);
}

export function listTenseForms(verb, tenseId, persons) {
  return verb.forms.filter((form) => form.tenseId === tenseId && persons.includes(form.person));
}

/** Returns the queue steps of `verb` in one tense; none when it has no form for the persons. */
export function listTenseSteps(verb, tenseId, options) {
  const forms = listTenseForms(verb, tenseId, options.persons);
  if (forms.length === 0) return [];

  const entries = forms.map((form) => ({
    entryIndex: PERSONS.indexOf(form.person),
    slots: listFormSlots(verb, form, options),
  }));
  const example = verb.examples.find((candidate) => candidate.tenseId === tenseId);
  if (example && options.includesExample) {
    const clip = createSentenceClip(verb, example, options.language);
    const slots = listSpeechSlots(verb, clip, { example }, options);
    entries.push({ entryIndex: PERSONS.length, slots });
  }

  const steps = [];
  for (let repeatIndex = 0; repeatIndex < options.repeatCount; repeatIndex += 1) {
    for (const { entryIndex, slots } of entries) {
      const firstPosition = (repeatIndex * ENTRIES_PER_REPEAT + entryIndex) * SLOTS_PER_ENTRY;
      slots.forEach((step, slotIndex) => {
        if (step) steps.push({ ...step, repeatIndex, position: firstPosition + slotIndex });
      });
    }
  }
  return steps;
}
