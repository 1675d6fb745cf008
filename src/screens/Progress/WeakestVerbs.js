import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { VerbImage } from '../../components/VerbImage';
import { listWeakestVerbs } from '../../features/practice/statistics';
import { useSetting, useStoreState } from '../../hooks/useStores';
import { useSummary } from '../../hooks/useSummary';

function WeakVerbRow({ totals: { verbId, correctCount, answerCount }, onPress }) {
  const { t } = useTranslation();
  const summary = useSummary(verbId);
  return (
    <ListRow
      title={summary.infinitive}
      subtitle={t('progress.score', { number: correctCount, total: answerCount })}
      leading={<VerbImage verb={summary} size={40} />}
      accessibilityHint={t('items.practise')}
      onPress={onPress}
    />
  );
}

/** Lists downloaded verbs only, so that its rounds work offline. */
export function WeakestVerbs({ history }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const presetId = useSetting('homePresetId');
  const downloadedVerbIds = useStoreState('downloads', (state) => state.downloadedVerbIds);
  const weakestVerbs = listWeakestVerbs(history, downloadedVerbIds);
  const startRound = (verbIds) => navigation.navigate('Practice', { verbIds, presetId });

  return (
    <Card title={t('progress.weakestVerbs')}>
      {weakestVerbs.map((totals) => (
        <WeakVerbRow
          key={totals.verbId}
          totals={totals}
          onPress={() => startRound([totals.verbId])}
        />
      ))}
      {weakestVerbs.length > 0 ? (
        <Button
          label={t('progress.practiseWeakest')}
          onPress={() => startRound(weakestVerbs.map((totals) => totals.verbId))}
        />
      ) : (
        <Text color="textSecondary">{t('progress.noWeakVerbs')}</Text>
      )}
    </Card>
  );
}
