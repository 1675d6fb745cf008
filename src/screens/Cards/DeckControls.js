import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';

/** The buttons that do what a swipe does, around the deck's progress. */
export function DeckControls({ index, cardCount, onIndexChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <HeaderButton
        icon="chevron-left"
        size={30}
        label={t('cards.previous')}
        disabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <ProgressBar
        label={t('common.position', { number: Math.min(index + 1, cardCount), total: cardCount })}
        progress={Math.min(index + 1, cardCount) / cardCount}
        style={styles.progress}
      />
      <HeaderButton
        icon="chevron-right"
        size={30}
        label={t('cards.next')}
        disabled={index === cardCount}
        onPress={() => onIndexChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: -14, marginBottom: -6 },
  progress: { flex: 1 },
});
