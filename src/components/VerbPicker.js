import { memo, useMemo, useState } from 'react';

import { useStores, useStoreState } from '../hooks/useStores';
import { useSummary } from '../hooks/useSummary';
import { useVerbSearch } from '../hooks/useVerbSearch';
import { CatalogueEmptyState } from './CatalogueEmptyState';
import { LoadingState } from './EmptyState';
import { NoResults } from './NoResults';
import { Screen } from './Screen';
import { SearchField } from './SearchField';
import { VerbList } from './VerbList';
import { VerbRow } from './VerbRow';

const PickerRow = memo(function PickerRow({ verbId, isChecked, onPress }) {
  return (
    <VerbRow verb={useSummary(verbId)} isChecked={isChecked} onPress={() => onPress(verbId)} />
  );
});

/**
 * A searchable list of the learner's verbs, followed by the rest of the catalogue when
 * `includesCatalogue`. With `checkedIds` its rows are checkboxes.
 */
export function VerbPicker({ includesCatalogue, checkedIds, onPick, ...screenProps }) {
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
