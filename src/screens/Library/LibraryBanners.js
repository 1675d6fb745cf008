import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { EmojiImage } from '../../components/EmojiImage';
import { useStoreState } from '../../hooks/useStores';

export function OfflineBanner() {
  const { t } = useTranslation();
  const isConnected = useStoreState('network', (state) => state.isConnected);
  const errorCode = useStoreState('catalogue', (state) => state.errorCode);
  if (isConnected && !errorCode) return null;

  const serviceMessage =
    errorCode === 'storage' ? t('errors.storage') : t('library.unreachableBanner');
  const message = isConnected ? serviceMessage : t('library.offlineBanner');
  return <Banner tone="warning" icon="cloud-off-outline" message={message} />;
}

/** Toggles between all verbs and this week's. */
export function NewVerbsBanner({ count, isActive, onPress }) {
  const { t } = useTranslation();
  return (
    <Banner
      leading={<EmojiImage name="sparkles" size={24} />}
      message={t('library.newThisWeek', { count })}
      trailingIcon={isActive ? 'close' : 'chevron-right'}
      onPress={onPress}
    />
  );
}
