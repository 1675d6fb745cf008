import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { CONTENT_COLUMN, RADIUS, SCREEN_MARGIN } from '../theme/tokens';
import { Card } from './Card';
import { Entrance } from './Entrance';
import { Text } from './Text';

const ILLUSTRATIONS = {
  collection: require('../../assets/illustrations/collection.webp'),
  error: require('../../assets/illustrations/error.webp'),
  finished: require('../../assets/illustrations/finished.webp'),
  library: require('../../assets/illustrations/library.webp'),
  offline: require('../../assets/illustrations/offline.webp'),
  player: require('../../assets/illustrations/player.webp'),
  playlist: require('../../assets/illustrations/playlist.webp'),
  practice: require('../../assets/illustrations/practice.webp'),
  progress: require('../../assets/illustrations/progress.webp'),
  search: require('../../assets/illustrations/search.webp'),
};

/** An illustrated card that says why there is nothing to show. Its children are its buttons. */
export function EmptyCard({ illustration, title, message, isInsideCard, children }) {
  const Container = isInsideCard ? View : Card;
  return (
    <Container style={[styles.content, !isInsideCard && styles.card]}>
      <View aria-hidden style={styles.illustrationFrame}>
        <Image
          source={ILLUSTRATIONS[illustration]}
          contentFit="cover"
          style={styles.illustration}
        />
      </View>
      <Text role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </Text>
      {message && (
        <Text color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
      )}
      {children}
    </Container>
  );
}

/** An `EmptyCard` in the middle of the space that it is given. */
export function EmptyState(props) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <Entrance>
        <EmptyCard {...props} />
      </Entrance>
    </ScrollView>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <ActivityIndicator size="large" aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { ...CONTENT_COLUMN, flexGrow: 1, justifyContent: 'center', padding: SCREEN_MARGIN },
  content: { gap: 12 },
  card: { padding: 20 },
  illustrationFrame: { width: '100%', maxWidth: 510, alignSelf: 'center' },
  illustration: { width: '100%', aspectRatio: 1.7, borderRadius: RADIUS.button },
  title: { marginTop: 8 },
  message: { marginBottom: 4 },
});
