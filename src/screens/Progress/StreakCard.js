import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EmojiImage } from '../../components/EmojiImage';
import { StatTiles } from '../../components/StatTiles';
import { Text } from '../../components/Text';
import { getLongestStreak, getStreak, sumTotals } from '../../features/practice/statistics';
import { formatPercent } from '../../i18n/labels';

export function StreakCard({ history, today }) {
  const { t, i18n } = useTranslation();
  const streak = getStreak(history, today);
  const todayRecord = history.days.get(today);
  const { accuracy } = sumTotals([...history.days.values()]);
  const reminderKey = streak > 0 ? 'progress.keepStreak' : 'progress.startStreak';

  return (
    <Card style={styles.card}>
      <View style={styles.headline}>
        <EmojiImage name={streak > 0 ? 'fire' : 'sparkles'} size={48} />
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {streak > 0 ? t('progress.streak', { count: streak }) : t('progress.noStreak')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {todayRecord
              ? t('progress.answersToday', { count: todayRecord.answerCount })
              : t(reminderKey)}
          </Text>
        </View>
      </View>
      <StatTiles
        tiles={[
          { label: t('progress.longestStreak'), value: getLongestStreak(history), tone: 'orange' },
          {
            label: t('progress.accuracy'),
            value: formatPercent(accuracy, i18n.language),
            tone: 'success',
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  headline: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
