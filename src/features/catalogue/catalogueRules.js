import { DateTime } from 'luxon';

export const FILTERS = ['all', 'regular', 'irregular', 'reflexive'];

const FILTER_PREDICATES = {
  all: () => true,
  regular: (summary) => summary.irregularity === 'regular',
  irregular: (summary) => summary.irregularity !== 'regular',
  reflexive: (summary) => summary.infinitive.endsWith('se') || summary.reflexive !== null,
};

export function filterSummaries(summaries, filter) {
  return summaries.filter(FILTER_PREDICATES[filter]);
}

/** Returns the verbs published today or on the six local days before. */
export function filterNewThisWeek(summaries, nowMs) {
  const firstDate = DateTime.fromMillis(nowMs).minus({ days: 6 }).toISODate();
  return summaries.filter((summary) => summary.publishedAt >= firstDate);
}

export function findNewestDate(summaries) {
  return summaries.reduce(
    (newestDate, { publishedAt }) => (publishedAt > newestDate ? publishedAt : newestDate),
    '',
  );
}

/** Returns the id that the content service gives `infinitive`: ASCII, with ñ as "ny". */
export function getVerbId(infinitive) {
  return infinitive
    .replace(/ñ/g, 'ny')
    .normalize('NFD')
    .replace(/[^a-z]/g, '');
}
