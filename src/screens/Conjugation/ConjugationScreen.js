import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CatalogueEmptyState } from '../../components/CatalogueEmptyState';
import { DisplayOptions } from '../../components/DisplayOptions';
import { EmptyCard } from '../../components/EmptyState';
import { HeaderButton } from '../../components/IconButton';
import { useRowStyle } from '../../components/ListRow';
import { ModeToggle } from '../../components/ModeToggle';
import { OptionSheet } from '../../components/OptionSheet';
import { LIST_CONTENT_STYLE, Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { UsageNote } from '../../components/UsageNote';
import { VerbLoadState } from '../../components/VerbLoadState';
import { PRESET_IDS } from '../../features/conjugation/presets';
import { buildTableSections } from '../../features/conjugation/tableSections';
import { formatTranslation, translateVerb } from '../../features/conjugation/translations';
import { useSelection } from '../../hooks/useSelection';
import { useStopClipsOnLeave } from '../../hooks/useStopClipsOnLeave';
import { useSetting, useStoreState } from '../../hooks/useStores';
import { useSummary } from '../../hooks/useSummary';
import { useVerb } from '../../hooks/useVerb';
import { TableSection } from './TableSection';

function ConjugationTable({ verb, selection, onShowAll }) {
  const { t } = useTranslation();
  const tenses = useStoreState('catalogue', (state) => state.tenses);
  const mode = useSetting('conjugationMode');
  const sections = useMemo(
    () => buildTableSections({ verb, tenses, selection, mode }),
    [verb, tenses, selection, mode],
  );
  if (tenses.length === 0) return <CatalogueEmptyState />;

  return (
    <FlatList
      key={mode}
      testID="conjugation-table"
      data={sections}
      renderItem={({ item }) => <TableSection verb={verb} section={item} tenses={tenses} />}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={5}
      contentContainerStyle={[LIST_CONTENT_STYLE, styles.table]}
      ListHeaderComponent={<UsageNote note={verb.note} />}
      ListHeaderComponentStyle={verb.note && styles.note}
      ListEmptyComponent={
        <EmptyCard
          illustration="search"
          title={t('conjugation.emptyTitle')}
          message={t('conjugation.emptyMessage', { verb: verb.infinitive })}
        >
          <Button label={t('conjugation.showAll')} onPress={onShowAll} />
        </EmptyCard>
      }
    />
  );
}

/** Route parameters: `verbId`, and optionally the `presetId` or the `collectionId` that applies. */
export function ConjugationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const rowStyle = useRowStyle();
  const { verbId, presetId, collectionId } = route.params;
  const summary = useSummary(verbId);
  const { verb, ...loadState } = useVerb(verbId);
  const selection = useSelection({ presetId, collectionId });
  const language = useSetting('translationLanguage');
  const hideTranslations = useSetting('hideTranslations');
  const [openSheet, setOpenSheet] = useState(null);
  useStopClipsOnLeave();

  const closeSheet = () => setOpenSheet(null);
  const setPreset = (id) => navigation.setParams({ presetId: id });

  const actions = (
    <>
      <HeaderButton
        icon="target"
        label={t('items.practise')}
        disabled={!verb}
        onPress={() =>
          navigation.navigate('Practice', { verbIds: [verbId], presetId, collectionId })
        }
      />
      <HeaderButton
        icon="eye-outline"
        label={t('display.title')}
        onPress={() => setOpenSheet('display')}
      />
    </>
  );
  const controls = (
    <View style={styles.controls}>
      <ModeToggle />
      <TextButton
        label={t(`presets.names.${selection.presetId}`)}
        accessibilityHint={t('presets.title')}
        color="text"
        trailingIcon="chevron-down"
        onPress={() => setOpenSheet('preset')}
        style={[rowStyle, styles.presetButton]}
      />
    </View>
  );

  return (
    <Screen
      isSpanish
      title={(verb ?? summary).infinitive}
      subtitle={
        hideTranslations ? null : formatTranslation(translateVerb(verb ?? summary, language, 1))
      }
      actions={actions}
      headerContent={controls}
    >
      {verb ? (
        <ConjugationTable verb={verb} selection={selection} onShowAll={() => setPreset('all')} />
      ) : (
        <VerbLoadState {...loadState} />
      )}
      {openSheet === 'display' && (
        <Sheet title={t('display.title')} onClose={closeSheet}>
          <DisplayOptions />
        </Sheet>
      )}
      {openSheet === 'preset' && (
        <OptionSheet
          title={t('presets.title')}
          options={PRESET_IDS.map((id) => ({
            value: id,
            title: t(`presets.names.${id}`),
            subtitle: t(`presets.descriptions.${id}`),
          }))}
          value={selection.presetId}
          onSelect={setPreset}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  presetButton: { gap: 2, flexGrow: 1 },
  table: { paddingTop: 12, paddingBottom: 64 },
  note: { marginBottom: 12 },
});
