import { DateTime } from 'luxon';

/** Fixed, so that verbs scheduled for later do not change the results. */
export const CATALOGUE_DATE = '2027-01-10';

export const DOWNLOADED_VERB_IDS = ['tener', 'hablar', 'pensar', 'arrepentirse', 'llover'];

/** Names of the maximum length, 40 characters. The group's has no space at which to wrap. */
export const LONG_NAMES = {
  collection: 'Verbs that I always get wrong on Mondays',
  playlist: 'Morning commute with all the tricky ones',
  group: 'Abschlussprüfungsvorbereitungsverbliste!',
};

function createCollection(id, position, color, verbIds, name) {
  const fields = { id, position, color, verbIds, name: name ?? id, system: !name, settings: {} };
  return { [`collection/${id}`]: fields };
}

function createPlaylist(id, position, verbIds, name, groupId = null) {
  return { [`playlist/${id}`]: { id, position, verbIds, name, groupId } };
}

function createGroup(id, position, collectionIds, name) {
  return { [`group/${id}`]: { id, position, collectionIds, name } };
}

export const ORGANIZER_RECORDS = {
  ...createCollection('easy', 0, '#5DBB7B', []),
  ...createCollection('new', 1, '#6FA3DC', ['tener', 'hablar', 'pensar', 'llover']),
  ...createCollection('hard', 2, '#E5715F', ['arrepentirse']),
  ...createCollection('long', 3, '#A68BE5', ['arrepentirse', 'tener'], LONG_NAMES.collection),
  ...createPlaylist('travel', 0, ['hablar', 'tener', 'pensar'], 'Travel', 'exam'),
  ...createPlaylist('long', 1, ['arrepentirse', 'llover'], LONG_NAMES.playlist, 'long'),
  ...createPlaylist('empty', 2, [], 'Kitchen'),
  ...createGroup('exam', 0, ['hard'], 'Exam'),
  ...createGroup('long', 1, ['long'], LONG_NAMES.group),
};

export function createJobRecord(verbId, fields) {
  const job = {
    verbId,
    position: DOWNLOADED_VERB_IDS.length,
    state: 'queued',
    attempts: 0,
    lastError: null,
    nextAttemptAt: null,
    byteCount: 0,
  };
  return { [`download/${verbId}`]: { ...job, ...fields } };
}

export const FAILED_JOB_RECORD = createJobRecord('ser', {
  state: 'failed',
  attempts: 3,
  lastError: 'invalidResponse',
});

/** Returns the record of a Tense player session that was interrupted by a restart. */
export function createPlayerRecord(tenseId, verbIds, options) {
  return {
    playerSession: {
      tenseId,
      source: { kind: 'playlists', id: 'long' },
      sourceVerbIds: verbIds,
      queuedVerbIds: verbIds,
      options: {
        persons: ['nosotros'],
        repeatCount: 1,
        gapSeconds: 0,
        speed: 1,
        isLooping: false,
        isShuffled: false,
        includesExample: false,
        isHandsFree: false,
        ...options,
      },
    },
  };
}

function addDays(dayCount) {
  return DateTime.fromISO(CATALOGUE_DATE).plus({ days: dayCount }).toISODate();
}

function createCard(correctCount, dueDayCount) {
  const dates = { reviewDate: addDays(-2), dueDate: addDays(dueDayCount) };
  const schedule = { ...dates, stability: 3, difficulty: 5 };
  return { answerCount: 10, correctCount, schedule, missWeights: {} };
}

/** Returns a history with a four-day streak on `CATALOGUE_DATE`; the imperfect is not due then. */
export function createPracticeRecords() {
  const dayEntries = [0, 1, 2, 3, 5, 6, 8].map((age) => {
    const date = addDays(-age);
    const totals = { answerCount: 12 + age * 4, correctCount: 9 + age * 3, newCount: 0 };
    return [`practice/day/${date}`, { date, ...totals }];
  });
  const verbEntries = DOWNLOADED_VERB_IDS.map((verbId, index) => {
    const cards = {
      present: createCard(10 - index, 0),
      future: createCard(5 + index, 0),
      imperfect: createCard(3 + index, 3),
    };
    return [`practice/verb/${verbId}`, { verbId, cards, defectiveTenses: {} }];
  });
  return Object.fromEntries([...dayEntries, ...verbEntries]);
}
