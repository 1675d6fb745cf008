import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CatalogueEmptyState } from '../../components/CatalogueEmptyState';
import { ChipGroup } from '../../components/ChipGroup';
import { LoadingState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/IconButton';
import { NoResults } from '../../components/NoResults';
import { Screen, TitleBar } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TextButton } from '../../components/TextButton';
import { VerbList } from '../../components/VerbList';
import {
  filterNewThisWeek,
  FILTERS,
  filterSummaries,
} from '../../features/catalogue/catalogueRules';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useStores, useStoreState } from '../../hooks/useStores';
import { useVerbSearch } from '../../hooks/useVerbSearch';
import { removeDuplicates, toggleItem } from '../../utils/arrays';
import { NewVerbsBanner, OfflineBanner } from './LibraryBanners';
import { LibraryRow } from './LibraryRow';
import { SelectionBar } from './SelectionBar';

/** `selectedIds` is null outside selection mode, which Android's back button leaves. */
function useVerbSelection() {
  const [selectedIds, setSelectedIds] = useState(null);
  const toggleVerb = useCallback(
    (verbId) => setSelectedIds((ids) => toggleItem(ids ?? [], verbId)),
    [],
  );

  useHardwareBack(selectedIds !== null, () => setSelectedIds(null));

  return { selectedIds, setSelectedIds, toggleVerb };
}

export function LibraryScreen({ navigation }) {
  const { t } = useTranslation();
  const { catalogue } = useStores();
  const summaries = useStoreState('catalogue', (state) => state.summaries);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const [showsNewOnly, setShowsNewOnly] = useState(false);
  const [isPulling, setIsPulling] = useState(false);
  const [openedAt] = useState(Date.now);
  const { selectedIds, setSelectedIds, toggleVerb } = useVerbSelection();
  const matches = useVerbSearch(query);

  const newCount = useMemo(
    () => filterNewThisWeek(summaries, openedAt).length,
    [summaries, openedAt],
  );
  const verbIds = useMemo(() => {
    const filtered = filterSummaries(matches ?? [], filter);
    return (showsNewOnly ? filterNewThisWeek(filtered, openedAt) : filtered).map(({ id }) => id);
  }, [matches, filter, showsNewOnly, openedAt]);
  const openCard = useCallback((verbId) => navigation.navigate('Cards', { verbId }), [navigation]);

  useEffect(() => {
    catalogue.refresh();
  }, [catalogue]);

  async function refreshAll() {
    setIsPulling(true);
    await catalogue.refresh({ shouldFetchAll: true });
    setIsPulling(false);
  }

  function resetSearch() {
    setQuery('');
    setFilter('all');
    setShowsNewOnly(false);
  }

  if (summaries.length === 0) {
    return (
      <Screen title={t('library.title')}>
        <CatalogueEmptyState />
      </Screen>
    );
  }

  const stopSelecting = () => setSelectedIds(null);
  const titleBar = selectedIds ? (
    <TitleBar
      title={t('library.selectedCount', { count: selectedIds.length })}
      leading={<HeaderButton icon="close" label={t('common.cancel')} onPress={stopSelecting} />}
      actions={
        <HeaderButton
          icon="checkbox-multiple-marked-outline"
          label={t('library.selectAll')}
          onPress={() => setSelectedIds(removeDuplicates([...selectedIds, ...verbIds]))}
        />
      }
    />
  ) : (
    <TitleBar
      title={t('library.title')}
      actions={
        <TextButton
          label={t('library.select')}
          color="onHeader"
          onPress={() => setSelectedIds([])}
          style={styles.selectButton}
        />
      }
    />
  );

  const listHeader = (
    <View style={styles.listHeader}>
      <ChipGroup
        isScrollable
        label={t('library.filter')}
        options={FILTERS.map((value) => ({ value, label: t(`library.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <OfflineBanner />
      {newCount > 0 && (showsNewOnly || query === '') && (
        <NewVerbsBanner
          count={newCount}
          isActive={showsNewOnly}
          onPress={() => setShowsNewOnly(!showsNewOnly)}
        />
      )}
    </View>
  );

  return (
    <Screen
      titleBar={titleBar}
      headerContent={<SearchField value={query} onChangeText={setQuery} />}
      footer={selectedIds && <SelectionBar verbIds={selectedIds} onDone={stopSelecting} />}
    >
      <VerbList
        testID="library-list"
        verbIds={verbIds}
        renderVerb={(verbId) => (
          <LibraryRow
            verbId={verbId}
            isChecked={selectedIds?.includes(verbId)}
            onPress={selectedIds ? toggleVerb : openCard}
            showsReflexive={filter === 'reflexive'}
            onLongPress={toggleVerb}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={matches ? <NoResults onReset={resetSearch} /> : <LoadingState />}
        refreshing={isPulling}
        onRefresh={refreshAll}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  selectButton: { paddingHorizontal: 12 },
  listHeader: { gap: 6, marginTop: -8, marginBottom: 8 },
});
