import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Entrance } from '../../components/Entrance';
import { HeaderButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenContent } from '../../components/Screen';
import { useStores, useStoreState } from '../../hooks/useStores';
import { CollectionStrip } from './CollectionStrip';
import { ConjugateBlock } from './ConjugateBlock';
import { DownloadBanner } from './DownloadBanner';
import { EmptyHome } from './EmptyHome';
import { PracticeBlock } from './PracticeBlock';
import { TensesBlock } from './TensesBlock';

// With larger text the practice block scrolls, because a fixed header would fill a small screen.
const MAX_FONT_SCALE_IN_HEADER = 1.3;

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const hasLargeText = useWindowDimensions().fontScale > MAX_FONT_SCALE_IN_HEADER;
  const { downloads } = useStores();
  const hasVerbs = useStoreState('downloads', ({ isLoaded, jobs }) =>
    isLoaded ? Object.keys(jobs).length > 0 : downloads.hasStoredJobs(),
  );

  const actions = (
    <>
      <HeaderButton
        icon="magnify"
        label={t('library.search')}
        onPress={() => navigation.navigate('Library')}
      />
      <HeaderButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen
      title="Verbena"
      variant="hero"
      leading={null}
      actions={actions}
      headerContent={hasVerbs && !hasLargeText && <PracticeBlock />}
    >
      {hasVerbs ? (
        <ScreenContent>
          {hasLargeText && <PracticeBlock isStacked />}
          <Entrance order={0}>
            <CollectionStrip />
          </Entrance>
          <DownloadBanner />
          <Entrance order={1}>
            <ConjugateBlock />
          </Entrance>
          <Entrance order={2}>
            <TensesBlock />
          </Entrance>
          <ListRow
            icon="playlist-music-outline"
            title={t('home.more')}
            subtitle={t('organizer.title')}
            onPress={() => navigation.navigate('Organizer')}
          />
        </ScreenContent>
      ) : (
        <EmptyHome />
      )}
    </Screen>
  );
}
