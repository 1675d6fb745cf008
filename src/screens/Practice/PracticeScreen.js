import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { VerbLoadState } from '../../components/VerbLoadState';
import { NothingDueState } from './NothingDueState';
import { Round } from './Round';
import { usePlannedQuestions } from './usePlannedQuestions';

function NoRoundState({ plan, request, onRestart, onOpenLibrary }) {
  const { t } = useTranslation();
  if (!plan?.questions) {
    return <VerbLoadState errorCode={plan?.errorCode} retry={() => onRestart()} />;
  }
  if (!plan.hasVerbs) {
    return (
      <EmptyState
        illustration="library"
        title={t('practice.noVerbsTitle')}
        message={t('practice.noVerbsMessage')}
      >
        <Button label={t('home.openLibrary')} onPress={onOpenLibrary} />
      </EmptyState>
    );
  }
  if (!request.hasExtraPractice) {
    return (
      <NothingDueState
        presetId={request.presetId}
        onPractise={() => onRestart({ hasExtraPractice: true })}
      />
    );
  }
  return (
    <EmptyState
      illustration="search"
      title={t('conjugation.emptyTitle')}
      message={t('practice.noFormsMessage')}
    >
      <Button
        label={t('practice.useAllPersons')}
        onPress={() => onRestart({ presetId: 'esencial' })}
      />
    </EmptyState>
  );
}

function PlannedRound({ request, onRestart, onOpenLibrary }) {
  const { t } = useTranslation();
  const plan = usePlannedQuestions(request);
  if (plan?.questions?.length > 0) {
    return <Round questions={plan.questions} onRestart={() => onRestart()} />;
  }
  return (
    <Screen title={t('practice.title')} isImmersive>
      <NoRoundState
        plan={plan}
        request={request}
        onRestart={onRestart}
        onOpenLibrary={onOpenLibrary}
      />
    </Screen>
  );
}

/**
 * Takes `{ source }` or `{ verbIds, collectionId }`, and an optional `presetId`. With neither it
 * asks only what is due or new among all downloaded verbs.
 */
export function PracticeScreen({ navigation, route }) {
  const [request, setRequest] = useState({
    ...route.params,
    hasExtraPractice: Boolean(route.params?.source ?? route.params?.verbIds),
    roundIndex: 0,
  });

  return (
    <PlannedRound
      key={request.roundIndex}
      request={request}
      onRestart={(changes) =>
        setRequest({ ...request, ...changes, roundIndex: request.roundIndex + 1 })
      }
      onOpenLibrary={() => navigation.replace('Library')}
    />
  );
}
