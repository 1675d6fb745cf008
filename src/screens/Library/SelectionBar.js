import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AddToSheet } from '../../components/AddToSheet';
import { Button } from '../../components/Button';
import { useStores } from '../../hooks/useStores';

/** The actions on the selected verbs. `onDone` leaves selection mode. */
export function SelectionBar({ verbIds, onDone }) {
  const { t } = useTranslation();
  const { downloads, notices } = useStores();
  const [isAdding, setIsAdding] = useState(false);
  const isEmpty = verbIds.length === 0;

  function openAddToSheet() {
    Keyboard.dismiss();
    setIsAdding(true);
  }

  async function downloadVerbs() {
    if (await notices.reportFailure(downloads.enqueue(verbIds))) onDone();
  }

  return (
    <View style={styles.bar}>
      <Button
        variant="secondary"
        icon="playlist-plus"
        label={t('items.addTo')}
        disabled={isEmpty}
        onPress={openAddToSheet}
        style={styles.button}
      />
      <Button
        icon="tray-arrow-down"
        label={t('downloads.download')}
        disabled={isEmpty}
        onPress={downloadVerbs}
        style={styles.button}
      />
      {isAdding && <AddToSheet verbIds={verbIds} onClose={onDone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
