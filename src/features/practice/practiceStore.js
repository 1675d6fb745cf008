import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { isSameJson } from '../../utils/objects';
import { applyAnswer } from './answerRules';
import { getLocalDate } from './localDates';
import { planRound } from './planRound';
import { findDefectiveTenses } from './practiceForms';
import { getVerbRecord, PRACTICE_RECORD_KINDS } from './practiceRecords';

/**
 * Holds `history`: the practice records in the maps `verbs` and `days`, by id. A change updates the
 * maps in place and publishes a new `history` object, so that an answer never copies the library.
 */
export function createPracticeStore({ records, settings, organizer, catalogue, verbs }) {
  const store = createStore(() => ({
    isLoaded: false,
    history: { verbs: new Map(), days: new Map() },
  }));
  const runSerially = pLimit(1);

  function getContext() {
    const { history } = store.getState();
    const { dailyNewLimit } = settings.getState();
    return { history, dailyNewLimit, today: getLocalDate(Date.now()) };
  }

  /**
   * Writes each record on its own, in the order given, and publishes them after the last write. A
   * retry after a failure thus starts from the same state and cannot count an answer twice.
   */
  async function saveRecords(recordsByKind) {
    const entries = Object.entries(recordsByKind);
    for (const [kind, record] of entries) {
      const { keyPrefix, getId } = PRACTICE_RECORD_KINDS[kind];
      await records.writeRecords({ [keyPrefix + getId(record)]: record });
    }
    const { history } = store.getState();
    for (const [kind, record] of entries) {
      history[kind].set(PRACTICE_RECORD_KINDS[kind].getId(record), record);
    }
    store.setState({ history: { ...history } });
  }

  async function saveDefectiveTenses(verb) {
    const record = getVerbRecord(store.getState().history, verb.id);
    const tenseIds = catalogue.getState().tenses.map((tense) => tense.id);
    const defectiveTenses = findDefectiveTenses(verb, tenseIds);
    if (isSameJson(defectiveTenses, record.defectiveTenses)) return;
    await saveRecords({ verbs: { ...record, defectiveTenses } });
  }

  return {
    ...store,

    load() {
      return runSerially(async () => {
        const history = {};
        for (const [kind, { keyPrefix, schema, getId }] of Object.entries(PRACTICE_RECORD_KINDS)) {
          const storedRecords = await records.readRecords(keyPrefix, schema);
          history[kind] = new Map(storedRecords.map((record) => [getId(record), record]));
        }
        store.setState({ isLoaded: true, history });
      });
    },

    /**
     * Resolves to the questions of a round; see `planRound`. A verb that fails to load is skipped,
     * and its error is thrown only if no question remains.
     */
    async planQuestions({ verbIds, selection, hasExtraPractice, getRandom = Math.random }) {
      const verbsById = new Map();
      let loadError = null;

      async function loadVerb(verbId) {
        if (verbsById.has(verbId)) return verbsById.get(verbId);
        verbsById.set(verbId, null);
        try {
          const verb = await verbs.loadVerb(verbId);
          await runSerially(() => saveDefectiveTenses(verb));
          verbsById.set(verbId, verb);
        } catch (error) {
          loadError = error;
        }
        return verbsById.get(verbId);
      }

      const questions = await planRound(
        { ...getContext(), verbIds, selection },
        {
          hardVerbIds: organizer.getState().collections.hard.verbIds,
          hideExamples: settings.getState().hideExamples,
          hasExtraPractice,
          loadVerb,
          getRandom,
        },
      );
      if (questions.length === 0 && loadError) throw loadError;
      return questions;
    },

    /** The verb goes first, so that a day never counts an answer that the schedule lacks. */
    saveAnswer(form, verdict) {
      return runSerially(() => {
        const { verbRecord, dayRecord } = applyAnswer(getContext(), form, verdict);
        return saveRecords({ verbs: verbRecord, days: dayRecord });
      });
    },
  };
}
