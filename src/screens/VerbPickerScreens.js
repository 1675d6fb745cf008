import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { CatalogueEmptyState } from '../components/CatalogueEmptyState';
import { LoadingState } from '../components/EmptyState';
import { NoResults } from '../components/NoResults';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { VerbList } from '../components/VerbList';
import { VerbRow } from '../components/VerbRow';
import { removeVerb } from '../features/organizer/itemRules';
import { addVerbs } from '../features/organizer/membershipRules';
import { useStores, useStoreState } from '../hooks/useStores';
import { useSummary } from '../hooks/useSummary';
import { useVerbSearch } from '../hooks/useVerbSearch';

const PickerRow = memo(function PickerRow({ verbId, isChecked, onPress }) {
  return (
    <VerbRow verb={useSummary(verbId)} isChecked={isChecked} onPress={() => onPress(verbId)} />
  );
});

/**
 * A searchable list of the learner's verbs, followed by the rest of the catalogue when
 * `includesCatalogue`. With `checkedIds` its rows are checkboxes.
 */
function VerbPicker({ includesCatalogue, checkedIds, onPick, ...screenProps }) {
  const { downloads } = useStores();
  const hasCatalogue = useStoreState('catalogue', (state) => state.summaries.length > 0);
  const [query, setQuery] = useState('');
  // A snapshot, so that a row does not move when picking it starts its download.
  const [jobs] = useState(downloads.getState().jobs);
  const matches = useVerbSearch(query);

  const verbIds = useMemo(() => {
    const ids = (matches ?? []).map((summary) => summary.id);
    const otherIds = includesCatalogue ? ids.filter((id) => !jobs[id]) : [];
    return [...ids.filter((id) => jobs[id]), ...otherIds];
  }, [matches, jobs, includesCatalogue]);

  return (
    <Screen headerContent={<SearchField value={query} onChangeText={setQuery} />} {...screenProps}>
      {hasCatalogue ? (
        <VerbList
          verbIds={verbIds}
          renderVerb={(verbId) => (
            <PickerRow verbId={verbId} isChecked={checkedIds?.includes(verbId)} onPress={onPick} />
          )}
          ListEmptyComponent={
            matches ? <NoResults onReset={() => setQuery('')} /> : <LoadingState />
          }
        />
      ) : (
        <CatalogueEmptyState />
      )}
    </Screen>
  );
}

/** Chooses the verb of Home's Conjugate block. */
export function ChooseVerbScreen({ navigation }) {
  const { t } = useTranslation();
  const { notices, settings } = useStores();

  const chooseVerb = useCallback(
    (homeVerbId) => {
      navigation.popTo('Home');
      notices.reportFailure(settings.update({ homeVerbId }));
    },
    [navigation, notices, settings],
  );

  return <VerbPicker title={t('home.chooseVerb')} onPick={chooseVerb} />;
}

/** Adds verbs to the collection or playlist `{ kind, id }`, saving each tap. */
export function AddVerbsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { kind, id } = route.params;
  const { notices, organizer } = useStores();
  const verbIds = useStoreState('organizer', (state) => state[kind][id]?.verbIds);

  const toggleVerb = useCallback(
    (verbId) => {
      const applyToggle = (state) =>
        state[kind][id].verbIds.includes(verbId)
          ? removeVerb(state, kind, id, verbId)
          : addVerbs(state, kind, id, [verbId]);
      notices.reportFailure(organizer.update(applyToggle));
    },
    [notices, organizer, kind, id],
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
