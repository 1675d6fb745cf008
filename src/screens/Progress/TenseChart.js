import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { listTenseTotals } from '../../features/practice/statistics';
import { useStoreState } from '../../hooks/useStores';
import { formatPercent, getTenseName } from '../../i18n/labels';

function getBarColor(accuracy) {
  if (accuracy >= 0.8) return 'successText';
  return accuracy >= 0.6 ? 'primary' : 'accent';
}

export function TenseChart({ history }) {
  const { t, i18n } = useTranslation();
  const tenses = useStoreState('catalogue', (state) => state.tenses);

  return (
    <Card title={t('progress.tenseAccuracy')} style={styles.card}>
      {listTenseTotals(history, tenses).map(({ tense, accuracy, correctCount, answerCount }) => (
        <View key={tense.id} style={styles.row}>
          <View style={styles.labels}>
            <Text variant="captionStrong" style={styles.name}>
              {getTenseName(tense, i18n.language)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('common.position', { number: correctCount, total: answerCount })}
            </Text>
            <Text variant="bodyStrong">{formatPercent(accuracy, i18n.language)}</Text>
          </View>
          <ProgressBar
            progress={accuracy}
            color={getBarColor(accuracy)}
            label={getTenseName(tense, i18n.language)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { gap: 4 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  name: { flexGrow: 1 },
});
