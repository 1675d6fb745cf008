import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTenseName } from '../i18n/labels';
import { Icon } from './Icon';
import { useRowStyle } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tense with a sample form, which starts the player. */
export function TenseRow({ tense, onPress }) {
  const { t, i18n } = useTranslation();
  const rowStyle = useRowStyle();
  const name = getTenseName(tense, i18n.language);
  return (
    <Touchable
      aria-label={`${t('player.playTense', { tense: name })}, ${tense.sample}`}
      onPress={onPress}
      style={rowStyle}
    >
      <View style={styles.texts}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="textSecondary" isSpanish>
          {tense.sample}
        </Text>
      </View>
      <Icon name="play-circle" size={30} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
