import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { PERSONS, verbIdSchema } from '../../services/contentSchemas';
import { shuffleItems } from '../../utils/arrays';
import { sourceSchema } from '../organizer/sources';
import { GAP_SECONDS, REPEAT_COUNTS, SPEEDS } from '../settings/settingsSchema';
import { createPlaybackQueue } from './playbackQueue';
import { getEntryPosition, listTenseSteps } from './tenseSteps';

const SESSION_KEY = 'playerSession';
const POSITION_KEY = 'playerPosition';
const START_POSITION = { itemIndex: 0, position: 0 };

const sessionSchema = z.object({
  tenseId: z.string(),
  source: sourceSchema,
  sourceVerbIds: z.array(verbIdSchema),
  queuedVerbIds: z.array(verbIdSchema),
  options: z.object({
    persons: z.array(z.enum(PERSONS)).min(1),
    repeatCount: z.literal(REPEAT_COUNTS),
    gapSeconds: z.literal(GAP_SECONDS),
    speed: z.literal(SPEEDS),
    isLooping: z.boolean(),
    isShuffled: z.boolean(),
    includesExample: z.boolean(),
    isHandsFree: z.boolean(),
  }),
});
const positionSchema = z.object({ itemIndex: z.int().min(0), position: z.int().min(0) });

/** Reorders only the verbs after `itemIndex`, so that the position and the progress stay. */
function reorderUpcomingVerbs({ sourceVerbIds, queuedVerbIds }, itemIndex, isShuffled) {
  const playedIds = new Set(queuedVerbIds.slice(0, itemIndex + 1));
  const upcomingIds = sourceVerbIds.filter((verbId) => !playedIds.has(verbId));
  return [...playedIds, ...(isShuffled ? shuffleItems(upcomingIds) : upcomingIds)];
}

/**
 * Plays a list of verbs in one tense. Its state is the `session`, which survives a restart; its
 * `queue` holds the position. A session with an idle queue was restored and can be resumed.
 */
export function createTensePlayer({ audioPlayer, records, settings, verbs, notices }) {
  const store = createStore(() => ({ session: null }));
  const queue = createPlaybackQueue(audioPlayer);
  let resumePosition = START_POSITION;

  const getSession = () => store.getState().session;
  const saveRecords = (recordsByKey) => notices.reportFailure(records.writeRecords(recordsByKey));
  const removeSavedSession = () => saveRecords({ [SESSION_KEY]: null, [POSITION_KEY]: null });

  // The position is stored once per verb and on a pause, not for every clip.
  queue.subscribe(({ status, itemIndex, step, isSeeking }, previous) => {
    const hasStatusChanged = status !== previous.status;
    if (status === 'playing' || status === 'paused') {
      if (!step || isSeeking || !(previous.isSeeking || hasStatusChanged)) return;
      resumePosition = { itemIndex, position: getEntryPosition(step) };
      saveRecords({ [POSITION_KEY]: resumePosition });
    } else if (hasStatusChanged && status !== 'idle') {
      removeSavedSession();
    }
  });

  // `loadVerb` would stream a verb whose download was removed after it was queued.
  async function loadStoredVerb(verbId) {
    return verbs.hasStoredText(verbId) ? verbs.loadVerb(verbId) : null;
  }

  async function loadVerbAt(index) {
    const { queuedVerbIds } = getSession();
    const verb = await loadStoredVerb(queuedVerbIds[index]);
    // Loading one verb ahead avoids a gap. A failure is handled when the queue reaches that verb.
    loadStoredVerb(queuedVerbIds[index + 1]).catch(() => {});
    return verb;
  }

  function listSteps(verb) {
    const { tenseId, options } = getSession();
    const { translationLanguage: language, subtitles: hasSubtitles } = settings.getState();
    return listTenseSteps(verb, tenseId, { ...options, language, hasSubtitles });
  }

  function playSession(session, position) {
    resumePosition = position;
    store.setState({ session });
    saveRecords({ [SESSION_KEY]: session, [POSITION_KEY]: position });
    const program = {
      itemCount: session.queuedVerbIds.length,
      loadItem: loadVerbAt,
      listSteps,
      getRate: () => getSession().options.speed,
      shouldLoop: () => getSession().options.isLooping,
    };
    queue.start(program, position);
  }

  return {
    ...store,
    queue,

    async load() {
      const session = await records.readRecord(SESSION_KEY, sessionSchema);
      const position = await records.readRecord(POSITION_KEY, positionSchema);
      if (!session || getSession()) return;
      resumePosition = position ?? START_POSITION;
      store.setState({ session });
    },

    start({ tenseId, source, verbIds, persons }) {
      const { repeatCount, gapSeconds, speed } = settings.getState();
      const options = {
        persons,
        repeatCount,
        gapSeconds,
        speed,
        isLooping: false,
        isShuffled: false,
        includesExample: false,
        isHandsFree: false,
      };
      const session = { tenseId, source, sourceVerbIds: verbIds, queuedVerbIds: verbIds, options };
      playSession(session, START_POSITION);
    },

    /** Continues a paused or restored session, or plays a finished one again. */
    play() {
      const { status } = queue.getState();
      if (status === 'playing' || status === 'paused') queue.resume();
      else playSession(getSession(), status === 'idle' ? resumePosition : START_POSITION);
    },

    updateOptions(changes) {
      const previous = getSession();
      const session = { ...previous, options: { ...previous.options, ...changes } };
      if ('isShuffled' in changes) {
        const { itemIndex } = queue.getState();
        session.queuedVerbIds = reorderUpcomingVerbs(previous, itemIndex, changes.isShuffled);
      }
      store.setState({ session });
      saveRecords({ [SESSION_KEY]: session });
      queue.refreshRate();
    },

    close() {
      queue.stop();
      store.setState({ session: null });
      removeSavedSession();
    },
  };
}
