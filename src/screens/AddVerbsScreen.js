import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { VerbPicker } from '../components/VerbPicker';
import { useOrganizerActions } from '../hooks/useOrganizerActions';
import { useStoreState } from '../hooks/useStores';

/** Adds verbs to the collection or playlist `{ kind, id }`, saving each tap. */
export function AddVerbsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { kind, id } = route.params;
  const { toggleVerbs } = useOrganizerActions();
  const verbIds = useStoreState('organizer', (state) => state[kind][id]?.verbIds);

  const toggleVerb = useCallback(
    (verbId) => toggleVerbs(kind, id, [verbId]),
    [toggleVerbs, kind, id],
  );

  return (
    <VerbPicker
      includesCatalogue
      title={t('items.addVerbs')}
      subtitle={t('items.verbCount', { count: verbIds?.length ?? 0 })}
      checkedIds={verbIds}
      onPick={toggleVerb}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    />
  );
}
