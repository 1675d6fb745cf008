import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStartPlayer } from '../hooks/useStartPlayer';
import { useStoreState } from '../hooks/useStores';
import { useColors } from '../theme/themes';
import { RADIUS } from '../theme/tokens';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { TenseRow } from './TenseRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

function StudyAction({ icon, label, isPrimary, onPress }) {
  const colors = useColors();
  const color = isPrimary ? 'onPrimary' : 'text';
  const backgroundColor = isPrimary ? colors.primary : colors.surface;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.action, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <Text variant="captionStrong" color={color} isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The three ways to study a collection, playlist or group: cards, listening and practice. */
export function StudyActions({ source }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startPlayer = useStartPlayer();
  const tenses = useStoreState('catalogue', (state) => state.tenses);
  const [isChoosingTense, setIsChoosingTense] = useState(false);

  function playTense(tenseId) {
    setIsChoosingTense(false);
    startPlayer({ tenseId, source });
  }

  return (
    <View style={styles.row}>
      <StudyAction
        isPrimary
        icon="cards"
        label={t('items.study')}
        onPress={() => navigation.navigate('Cards', { source })}
      />
      <StudyAction
        icon="headphones"
        label={t('items.listen')}
        onPress={() => setIsChoosingTense(true)}
      />
      <StudyAction
        icon="target"
        label={t('items.practise')}
        onPress={() => navigation.navigate('Practice', { source })}
      />
      {isChoosingTense && (
        <Sheet title={t('player.chooseTense')} onClose={() => setIsChoosingTense(false)}>
          {tenses.map((tense) => (
            <TenseRow key={tense.id} tense={tense} onPress={() => playTense(tense.id)} />
          ))}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 76,
    alignItems: 'center',
    gap: 2,
    padding: 8,
    borderRadius: RADIUS.button,
  },
});
