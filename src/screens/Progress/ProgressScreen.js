import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Entrance } from '../../components/Entrance';
import { Screen, ScreenContent } from '../../components/Screen';
import { useSetting, useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { ActivityCalendar } from './ActivityCalendar';
import { StreakCard } from './StreakCard';
import { TenseChart } from './TenseChart';
import { WeakestVerbs } from './WeakestVerbs';

/** The statistics visit every record, so they must not follow a round that covers this screen. */
function usePracticeStateWhileFocused() {
  const { practice } = useStores();
  const [state, setState] = useState(practice.getState);
  useFocusEffect(
    useCallback(() => {
      setState(practice.getState());
      return practice.subscribe(setState);
    }, [practice]),
  );
  return state;
}

export function ProgressScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const presetId = useSetting('homePresetId');
  const { isLoaded, history } = usePracticeStateWhileFocused();
  const hasAnswers = history.days.size > 0;

  return (
    <Screen title={t('progress.title')}>
      {!isLoaded && <LoadingState />}
      {isLoaded && !hasAnswers && (
        <EmptyState
          illustration="progress"
          title={t('progress.emptyTitle')}
          message={t('progress.emptyMessage')}
        >
          <Button
            label={t('progress.startRound')}
            onPress={() => navigation.navigate('Practice', { presetId })}
          />
        </EmptyState>
      )}
      {hasAnswers && (
        <ScreenContent>
          <Entrance order={0}>
            <StreakCard history={history} today={today} />
          </Entrance>
          <Entrance order={1}>
            <ActivityCalendar days={history.days} today={today} />
          </Entrance>
          <Entrance order={2}>
            <TenseChart history={history} />
          </Entrance>
          <WeakestVerbs history={history} />
        </ScreenContent>
      )}
    </Screen>
  );
}
