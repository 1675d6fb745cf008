import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ItemIcon } from '../../components/ItemIcon';
import { OptionSheet } from '../../components/OptionSheet';
import { TenseRow } from '../../components/TenseRow';
import { TextButton } from '../../components/TextButton';
import { sortItems } from '../../features/organizer/itemRules';
import { ITEM_KINDS } from '../../features/organizer/schemas';
import { ALL_VERBS_SOURCE, findSourceItem } from '../../features/organizer/sources';
import { useStartPlayer } from '../../hooks/useStartPlayer';
import { useSetting, useStoreState, useUpdateSettings } from '../../hooks/useStores';
import { getItemName, getSourceName } from '../../i18n/labels';

const COLLAPSED_TENSE_COUNT = 3;

function SourceSheet({ source, onSelect, onClose }) {
  const { t } = useTranslation();
  const organizerState = useStoreState('organizer', (state) => state);
  const choices = [
    {
      source: ALL_VERBS_SOURCE,
      title: t('sources.all'),
      leading: <ItemIcon kind="all" item={{}} />,
    },
    ...Object.keys(ITEM_KINDS).flatMap((kind) =>
      sortItems(organizerState[kind]).map((item) => ({
        source: { kind, id: item.id },
        title: getItemName(t, item),
        subtitle: t(`items.${kind}.name`),
        leading: <ItemIcon kind={kind} item={item} />,
      })),
    ),
  ];
  return (
    <OptionSheet
      title={t('sources.title')}
      options={choices.map(({ title, subtitle, leading }, value) => ({
        value,
        title,
        subtitle,
        leading,
      }))}
      value={choices.findIndex((choice) => choice.source.id === source.id)}
      onSelect={(index) => onSelect(choices[index].source)}
      onClose={onClose}
    />
  );
}

export function TensesBlock() {
  const { t } = useTranslation();
  const startPlayer = useStartPlayer();
  const updateSettings = useUpdateSettings();
  const tenses = useStoreState('catalogue', (state) => state.tenses);
  const fallbackPresetId = useSetting('homePresetId');
  const savedSource = useSetting('homeSource');
  const source = useStoreState('organizer', (state) =>
    findSourceItem(state, savedSource) ? savedSource : ALL_VERBS_SOURCE,
  );
  const sourceName = useStoreState('organizer', (state) => getSourceName(t, state, source));
  const [isExpanded, setIsExpanded] = useState(false);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  if (tenses.length === 0) return null;

  const sourceButton = (
    <TextButton
      label={sourceName}
      accessibilityHint={t('sources.title')}
      color="textSecondary"
      trailingIcon="chevron-down"
      onPress={() => setIsChoosingSource(true)}
    />
  );

  return (
    <Card title={t('home.tenses')} action={sourceButton}>
      {(isExpanded ? tenses : tenses.slice(0, COLLAPSED_TENSE_COUNT)).map((tense) => (
        <TenseRow
          key={tense.id}
          tense={tense}
          onPress={() => startPlayer({ tenseId: tense.id, source, fallbackPresetId })}
        />
      ))}
      <TextButton
        label={
          isExpanded ? t('home.showFewerTenses') : t('home.showAllTenses', { count: tenses.length })
        }
        color="text"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.expandButton}
      />
      {isChoosingSource && (
        <SourceSheet
          source={source}
          onSelect={(homeSource) => updateSettings({ homeSource })}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  expandButton: { marginTop: -8, marginBottom: -16 },
});
