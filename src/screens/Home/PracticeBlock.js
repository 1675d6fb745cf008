import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmojiImage } from '../../components/EmojiImage';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePracticeOverview } from '../../hooks/usePracticeOverview';
import { useSetting } from '../../hooks/useStores';

const MIN_WIDTH_WITH_EMOJI = 360;

function getHeadline(t, overview) {
  if (!overview?.hasVerbs) return t('practice.title');
  if (overview.dueCount > 0) return t('practice.dueCount', { count: overview.dueCount });
  return t(overview.hasNewCards ? 'practice.newForms' : 'practice.nothingDueTitle');
}

export function PracticeBlock({ isStacked }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const presetId = useSetting('homePresetId');
  const overview = usePracticeOverview(presetId);
  const hasStreak = overview?.streak > 0;
  const headline = getHeadline(t, overview);
  const caption = hasStreak
    ? t('progress.streak', { count: overview.streak })
    : t('progress.title');

  return (
    <Card style={[styles.card, !isStacked && styles.cardInRow]}>
      <Touchable
        aria-label={`${headline}, ${caption}`}
        accessibilityHint={t('progress.open')}
        onPress={() => navigation.navigate('Progress')}
        style={styles.status}
      >
        {width / fontScale >= MIN_WIDTH_WITH_EMOJI && (
          <EmojiImage name={hasStreak ? 'fire' : 'sparkles'} size={36} />
        )}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{headline}</Text>
          <View style={styles.caption}>
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
            <Icon name="chevron-right" size={16} color="textSecondary" />
          </View>
        </View>
      </Touchable>
      <Button
        label={t('items.practise')}
        onPress={() => navigation.navigate('Practice', { presetId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, paddingLeft: 14 },
  cardInRow: { flexDirection: 'row', alignItems: 'center' },
  status: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
  caption: { flexDirection: 'row', alignItems: 'center' },
});
