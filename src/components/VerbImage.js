import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFileName } from '../features/verbs/verbMedia';
import { useIsDownloaded } from '../hooks/useIsDownloaded';
import { useStores } from '../hooks/useStores';
import { useColors } from '../theme/themes';
import { RADIUS } from '../theme/tokens';
import { Text } from './Text';

function listImageUris({ contentClient, fileStore }, { id, imageUrl }, isDownloaded) {
  if (!imageUrl) return [];
  const storedUri = isDownloaded && fileStore.getFileUri(id, getFileName(imageUrl));
  return [storedUri, contentClient.getFileUri(imageUrl)].filter(Boolean);
}

/**
 * A verb's picture: the stored file, else the service's, else its first letter. With `size` it is
 * a square thumbnail. It is decorative, because the infinitive always stands beside it.
 */
export function VerbImage({ verb, size, style }) {
  const colors = useColors();
  const { services } = useStores();
  const isDownloaded = useIsDownloaded(verb.id);
  const [failedUris, setFailedUris] = useState([]);
  const uri = listImageUris(services, verb, isDownloaded).find(
    (candidate) => !failedUris.includes(candidate),
  );

  const shape = size ? { width: size, height: size, borderRadius: size / 4 } : styles.picture;
  return (
    <View
      aria-hidden
      style={[styles.frame, shape, { backgroundColor: colors.infoBackground }, style]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={verb.id}
          contentFit="cover"
          onError={() => setFailedUris([...failedUris, uri])}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text variant={size ? 'title' : 'display'} color="infoText">
          {verb.infinitive[0]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  picture: { width: '100%', aspectRatio: 1.7, borderRadius: RADIUS.button },
});
