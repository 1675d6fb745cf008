import { useTranslation } from 'react-i18next';

import { getTenseName } from '../i18n/labels';
import { useStoreState } from './useStores';

/** Returns the name of a tense in the interface language; empty while the tense is unknown. */
export function useTenseName(tenseId) {
  const { i18n } = useTranslation();
  const tense = useStoreState('catalogue', (state) =>
    state.tenses.find(({ id }) => id === tenseId),
  );
  return tense ? getTenseName(tense, i18n.language) : '';
}
