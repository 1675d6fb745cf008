import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { addToCollection, findMark } from '../features/collections/collectionRules';
import { appendVerbs, deleteItem, hasAllVerbs, removeVerb } from '../features/organizer/itemRules';
import { restoreItem, restoreMark, restoreVerb } from '../features/organizer/membershipRules';
import { useStores } from './useStores';

function createOrganizerActions({ notices, organizer }, t) {
  const applyChange = (applyRule) => notices.reportFailure(organizer.update(applyRule));

  function applyUndoableChange({ applyRule, undoRule, messageKey, values }) {
    const change = organizer.update(applyRule).then((previousState) => {
      const run = () => applyChange((state) => undoRule(state, previousState));
      notices.showNotice(messageKey, { values, action: { labelKey: 'common.undo', run } });
    });
    return notices.reportFailure(change);
  }

  function markVerbs(verbIds, mark, messageKey, values) {
    return applyUndoableChange({
      applyRule: (state) => addToCollection(state, mark, verbIds),
      undoRule: (state, previousState) =>
        verbIds.reduce((nextState, verbId) => restoreMark(nextState, previousState, verbId), state),
      messageKey,
      values: { ...values, name: t(`collections.system.${mark}`) },
    });
  }

  return {
    applyChange,

    markVerb(verb, mark) {
      if (findMark(organizer.getState(), verb.id) === mark) return;
      markVerbs([verb.id], mark, 'cards.marked', { verb: verb.infinitive });
    },

    /** Takes `verbIds` out of a collection or playlist that holds them all, and else adds them. */
    toggleVerbs(kind, id, verbIds) {
      const item = organizer.getState()[kind][id];
      if (hasAllVerbs(item, verbIds)) {
        applyChange((state) =>
          verbIds.reduce((nextState, verbId) => removeVerb(nextState, kind, id, verbId), state),
        );
      } else if (item.system) {
        markVerbs(verbIds, id, 'items.movedTo');
      } else {
        applyChange((state) => appendVerbs(state, kind, id, verbIds));
      }
    },

    removeVerb: (kind, id, verb) =>
      applyUndoableChange({
        applyRule: (state) => removeVerb(state, kind, id, verb.id),
        undoRule: (state, previousState) => restoreVerb(state, previousState, kind, id, verb.id),
        messageKey: 'items.verbRemoved',
        values: { verb: verb.infinitive },
      }),

    deleteItem: (kind, item) =>
      applyUndoableChange({
        applyRule: (state) => deleteItem(state, kind, item.id),
        undoRule: (state, previousState) => restoreItem(state, previousState, kind, item.id),
        messageKey: 'items.deleted',
        values: { name: item.name },
      }),
  };
}

/** Returns the organizer's changes as the screens make them: failures shown, Undo offered. */
export function useOrganizerActions() {
  const { t } = useTranslation();
  const stores = useStores();
  return useMemo(() => createOrganizerActions(stores, t), [stores, t]);
}
