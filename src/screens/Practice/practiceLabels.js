import { getSubjectPronoun } from '../../features/conjugation/persons';
import { createFormClip } from '../../features/playback/clips';

export const VERDICT_TONES = { correct: 'success', almost: 'warning', incorrect: 'error' };
export const VERDICT_ICONS = { correct: 'check-bold', almost: 'alert', incorrect: 'close-thick' };

/** Returns the subject of `form`: a pronoun, "one thing" for gustar, or null for llover. */
export function getSubjectLabel(t, verb, form) {
  if (verb.kind === 'impersonal') return null;
  return getSubjectPronoun(verb, form) ?? t(`practice.subjects.${form.person}`);
}

/** Returns the clip of a question's form, without the subtitle that would reveal or cover it. */
export function createQuestionClip({ verb, form }, language) {
  return { ...createFormClip(verb, form, language), translation: null };
}
