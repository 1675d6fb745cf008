import { useTranslation } from 'react-i18next';

import { addToCollection, findMark } from '../features/collections/collectionRules';
import { deleteItem, removeVerb } from '../features/organizer/itemRules';
import { restoreItem, restoreMark, restoreVerb } from '../features/organizer/membershipRules';
import { useStores } from './useStores';

/** Returns the organizer's changes as the screens make them: failures shown, Undo offered. */
export function useOrganizerActions() {
  const { t } = useTranslation();
  const { notices, organizer } = useStores();

  const applyChange = (applyRule) => notices.reportFailure(organizer.update(applyRule));

  function applyUndoableChange({ applyRule, undoRule, messageKey, values }) {
    const change = organizer.update(applyRule).then((previousState) => {
      const run = () => applyChange((state) => undoRule(state, previousState));
      notices.showNotice(messageKey, { values, action: { labelKey: 'common.undo', run } });
    });
    return notices.reportFailure(change);
  }

  return {
    applyChange,

    async markVerb(verb, mark) {
      if (findMark(organizer.getState(), verb.id) === mark) return true;
      return applyUndoableChange({
        applyRule: (state) => addToCollection(state, mark, [verb.id]),
        undoRule: (state, previousState) => restoreMark(state, previousState, verb.id),
        messageKey: 'cards.marked',
        values: { verb: verb.infinitive, name: t(`collections.system.${mark}`) },
      });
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
