import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { countDaysBetween } from '../../features/practice/localDates';
import { usePracticeOverview } from '../../hooks/usePracticeOverview';
import { useToday } from '../../hooks/useToday';

function describeNextReview(t, today, nextDueDate) {
  if (!nextDueDate) return t('practice.nothingDueMessage');
  const count = countDaysBetween(today, nextDueDate);
  return count === 1 ? t('practice.nextReviewTomorrow') : t('practice.nextReview', { count });
}

export function NothingDueState({ presetId, onPractise }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const overview = usePracticeOverview(presetId);

  return (
    <EmptyState
      illustration="practice"
      title={t('practice.nothingDueTitle')}
      message={describeNextReview(t, today, overview?.nextDueDate)}
    >
      <Button label={t('practice.practiseAnyway')} onPress={onPractise} />
      <Button
        variant="secondary"
        label={t('progress.open')}
        onPress={() => navigation.popTo('Progress')}
      />
    </EmptyState>
  );
}
