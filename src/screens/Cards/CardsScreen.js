import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddToSheet } from '../../components/AddToSheet';
import { Button } from '../../components/Button';
import { DisplayOptions } from '../../components/DisplayOptions';
import { DownloadButton } from '../../components/DownloadButton';
import { EmptyState } from '../../components/EmptyState';
import { ChoiceField } from '../../components/Field';
import { HeaderButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { getSourceCollectionId, listItemVerbIds } from '../../features/organizer/sources';
import { CARD_SIZES } from '../../features/settings/settingsSchema';
import { useIsDownloaded } from '../../hooks/useIsDownloaded';
import { useStopClipsOnLeave } from '../../hooks/useStopClipsOnLeave';
import { useSetting, useStores, useStoreState, useUpdateSettings } from '../../hooks/useStores';
import { useSummary } from '../../hooks/useSummary';
import { getSourceName } from '../../i18n/labels';
import { shuffleItems } from '../../utils/arrays';
import { Deck } from './Deck';
import { DeckCard } from './DeckCard';
import { DeckControls } from './DeckControls';
import { MarkButtons } from './MarkButtons';
import { StudyCard } from './StudyCard';

function CardOptionsSheet({ onShuffle, onOpenCollectionSettings, onClose }) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <Sheet title={t('cards.options')} onClose={onClose}>
      <ChoiceField
        label={t('cards.size')}
        values={CARD_SIZES}
        formatValue={(size) => t(`cards.sizes.${size}`)}
        value={useSetting('cardSize')}
        onChange={(cardSize) => updateSettings({ cardSize })}
      />
      <DisplayOptions />
      {onShuffle && (
        <ListRow
          icon="shuffle-variant"
          title={t('cards.shuffle')}
          trailing={null}
          onPress={onShuffle}
        />
      )}
      {onOpenCollectionSettings && (
        <ListRow
          icon="cog-outline"
          title={t('collectionSettings.title')}
          onPress={onOpenCollectionSettings}
        />
      )}
    </Sheet>
  );
}

function SingleVerbDownload({ verbId }) {
  const isDownloaded = useIsDownloaded(verbId);
  const verb = useSummary(verbId);
  return isDownloaded ? null : <DownloadButton verb={verb} color="onHeader" />;
}

/** Route parameters: a `source` to swipe through, starting at `verbId` if given; or only `verbId`. */
export function CardsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { source, verbId: firstVerbId } = route.params;
  const { organizer } = useStores();
  // A snapshot, so that marking a verb does not reorder the deck under the learner's finger.
  const [deck, setDeck] = useState(() => {
    const verbIds = source ? listItemVerbIds(organizer.getState(), source) : [firstVerbId];
    return { verbIds, index: Math.max(0, verbIds.indexOf(firstVerbId)), passCount: 0 };
  });
  const [openSheet, setOpenSheet] = useState(null);
  const sourceName = useStoreState(
    'organizer',
    (state) => source && getSourceName(t, state, source),
  );

  const { verbIds, index, passCount } = deck;
  const verbId = verbIds[index];
  const collectionId = getSourceCollectionId(source);
  useStopClipsOnLeave(verbId);

  const closeSheet = () => setOpenSheet(null);
  const setIndex = (nextIndex) => setDeck((current) => ({ ...current, index: nextIndex }));

  function restartDeck(nextVerbIds) {
    closeSheet();
    setDeck({ verbIds: nextVerbIds, index: 0, passCount: passCount + 1 });
  }
  const shuffleDeck = () => restartDeck(shuffleItems(verbIds));

  function openCollectionSettings() {
    closeSheet();
    navigation.navigate('CollectionSettings', { id: collectionId });
  }

  function renderPage(pageIndex) {
    if (pageIndex < verbIds.length)
      return <StudyCard verbId={verbIds[pageIndex]} collectionId={collectionId} />;
    return (
      <DeckCard>
        <EmptyState
          isInsideCard
          illustration="finished"
          title={t('cards.endTitle')}
          message={t('cards.endMessage', { count: verbIds.length })}
        >
          <Button label={t('cards.restart')} onPress={() => restartDeck(verbIds)} />
          <Button
            variant="secondary"
            icon="shuffle-variant"
            label={t('cards.shuffle')}
            onPress={shuffleDeck}
          />
          <Button variant="plain" label={t('common.done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </DeckCard>
    );
  }

  const actions = (
    <>
      {!source && <SingleVerbDownload verbId={verbId} />}
      {verbId && (
        <HeaderButton
          icon="playlist-plus"
          label={t('items.addTo')}
          onPress={() => setOpenSheet('addTo')}
        />
      )}
      <HeaderButton
        icon="tune-variant"
        label={t('cards.options')}
        onPress={() => setOpenSheet('options')}
      />
    </>
  );
  const footer = (
    <>
      {source && <DeckControls index={index} cardCount={verbIds.length} onIndexChange={setIndex} />}
      {verbId && <MarkButtons verbId={verbId} />}
    </>
  );

  return (
    <Screen
      isImmersive
      title={sourceName ?? t('cards.title')}
      subtitle={
        source && verbId && t('common.position', { number: index + 1, total: verbIds.length })
      }
      actions={actions}
      footer={footer}
    >
      <Deck
        key={passCount}
        index={index}
        pageCount={source ? verbIds.length + 1 : 1}
        onIndexChange={setIndex}
        renderPage={renderPage}
      />
      {openSheet === 'addTo' && <AddToSheet verbIds={[verbId]} onClose={closeSheet} />}
      {openSheet === 'options' && (
        <CardOptionsSheet
          onShuffle={source && shuffleDeck}
          onOpenCollectionSettings={collectionId && openCollectionSettings}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
