import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { EMPTY_SYSTEM_COLLECTIONS, findMark } from '../../features/collections/collectionRules';
import { useOrganizerActions } from '../../hooks/useOrganizerActions';
import { useStoreState } from '../../hooks/useStores';
import { useSummary } from '../../hooks/useSummary';
import { getItemName } from '../../i18n/labels';
import { useColors } from '../../theme/themes';
import { RADIUS } from '../../theme/tokens';
import { getColorTone, getItemIcon } from '../../theme/tones';

const MARKS = ['hard', 'new', 'easy'];
// In a narrower window the icon stands above the name.
const MIN_WIDTH_FOR_ROW = 360;

export function MarkButtons({ verbId }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const flexDirection = width / fontScale >= MIN_WIDTH_FOR_ROW ? 'row' : 'column';
  const verb = useSummary(verbId);
  const { markVerb } = useOrganizerActions();
  const currentMark = useStoreState('organizer', (state) => findMark(state, verbId));

  return (
    <View role="radiogroup" aria-label={t('cards.markAs')} style={styles.row}>
      {MARKS.map((mark) => {
        const collection = EMPTY_SYSTEM_COLLECTIONS[mark];
        const tone = getColorTone(collection.color);
        const backgroundColor = colors[`${tone}Background`];
        const borderColor = mark === currentMark ? colors.onHeader : backgroundColor;
        return (
          <Touchable
            key={mark}
            role="radio"
            aria-label={getItemName(t, collection)}
            aria-checked={mark === currentMark}
            onPress={() => markVerb(verb, mark)}
            style={[styles.button, { flexDirection, backgroundColor, borderColor }]}
          >
            <Icon name={getItemIcon('collections', collection)} size={18} color={`${tone}Text`} />
            <Text variant="bodyStrong" color={`${tone}Text`} maxFontSizeMultiplier={1.2}>
              {getItemName(t, collection)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  button: {
    flex: 1,
    alignItems: 'center',
    columnGap: 4,
    minHeight: 52,
    borderRadius: RADIUS.button,
    borderWidth: 3,
  },
});
