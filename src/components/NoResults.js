import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyCard } from './EmptyState';

export function NoResults({ onReset }) {
  const { t } = useTranslation();
  return (
    <EmptyCard
      illustration="search"
      title={t('library.noResultsTitle')}
      message={t('library.noResultsMessage')}
    >
      <Button variant="secondary" label={t('library.resetSearch')} onPress={onReset} />
    </EmptyCard>
  );
}
