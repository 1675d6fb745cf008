import { filterNewThisWeek, filterSummaries, findNewestDate, getVerbId } from './catalogueRules';

const SUMMARIES = [
  { infinitive: 'hablar', irregularity: 'regular', reflexive: null },
  { infinitive: 'pensar', irregularity: 'oneException', reflexive: null },
  { infinitive: 'ir', irregularity: 'irregular', reflexive: 'irse' },
  { infinitive: 'levantarse', irregularity: 'regular', reflexive: null },
];

const createSummaries = (dates) => dates.map((publishedAt) => ({ publishedAt }));

test.each([
  ['all', ['hablar', 'pensar', 'ir', 'levantarse']],
  ['regular', ['hablar', 'levantarse']],
  ['irregular', ['pensar', 'ir']],
  ['reflexive', ['ir', 'levantarse']],
])('the %s filter keeps %j', (filter, expectedInfinitives) => {
  const infinitives = filterSummaries(SUMMARIES, filter).map((summary) => summary.infinitive);

  expect(infinitives).toEqual(expectedInfinitives);
});

test.each([0, 23])('this week is the last seven local days, at hour %i', (hour) => {
  const summaries = createSummaries(['2026-12-27', '2026-12-28', '2027-01-03']);

  expect(filterNewThisWeek(summaries, new Date(2027, 0, 3, hour).getTime())).toEqual(
    summaries.slice(1),
  );
});

test('finds the newest date in any order', () => {
  const summaries = createSummaries(['2026-12-28', '2027-01-04', '2026-12-14']);

  expect(findNewestDate(summaries)).toBe('2027-01-04');
});

test.each([
  ['reír', 'reir'],
  ['soñar', 'sonyar'],
  ['argüir', 'arguir'],
])('the id of %s is %s', (infinitive, expectedId) => {
  expect(getVerbId(infinitive)).toBe(expectedId);
});
