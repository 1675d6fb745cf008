import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';

import { moveItem } from '../utils/arrays';
import { IconButton } from './IconButton';
import { MenuSheet } from './MenuSheet';
import { LIST_CONTENT_STYLE } from './Screen';

const DRAG_DELAY_MS = 200;

/** Hold it to drag its row; tap it for a menu with the same moves, and `extraActions`. */
export function ReorderHandle({ name, index, itemCount, onMove, extraActions = [] }) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actions = [
    index > 0 && { title: t('items.moveUp'), icon: 'arrow-up', onPress: () => onMove(index - 1) },
    index < itemCount - 1 && {
      title: t('items.moveDown'),
      icon: 'arrow-down',
      onPress: () => onMove(index + 1),
    },
    ...extraActions,
  ];
  return (
    <>
      <IconButton
        icon="drag"
        color="textSecondary"
        label={t('items.optionsFor', { name })}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={startDrag}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet title={name} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

/** A list of `ids` whose rows hold a `ReorderHandle`. `onMove(id, toIndex)` saves a drop. */
export function ReorderList({ ids, onMove, renderRow, ...props }) {
  // Shown from the drop until the save ends, so that the row does not jump back meanwhile.
  const [droppedIds, setDroppedIds] = useState(null);
  // Waiting for the long press leaves quick swipes to scrolling and to the iOS back gesture.
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20), []);

  async function saveDrop({ from, to }) {
    setDroppedIds(moveItem(ids, ids[from], to));
    await onMove(ids[from], to);
    setDroppedIds(null);
  }

  return (
    <ReorderableList
      data={droppedIds ?? ids}
      keyExtractor={(id) => id}
      renderItem={({ item: id, index }) => renderRow(id, index)}
      onReorder={saveDrop}
      panGesture={panGesture}
      contentContainerStyle={LIST_CONTENT_STYLE}
      {...props}
    />
  );
}
