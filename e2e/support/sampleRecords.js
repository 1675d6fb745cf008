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
