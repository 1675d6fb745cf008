import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { VerbPicker } from '../components/VerbPicker';
import { useStores } from '../hooks/useStores';

/** Chooses the verb of Home's Conjugate block. */
export function ChooseVerbScreen({ navigation }) {
  const { t } = useTranslation();
  const { notices, settings } = useStores();

  const chooseVerb = useCallback(
    (homeVerbId) => {
      navigation.popTo('Home');
      notices.reportFailure(settings.update({ homeVerbId }));
    },
    [navigation, notices, settings],
  );

  return <VerbPicker title={t('home.chooseVerb')} onPick={chooseVerb} />;
}
