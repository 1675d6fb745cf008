import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useColors } from '../../theme/themes';
import { CARD_SHADOW, RADIUS } from '../../theme/tokens';

const FLIP_MS = 300;

function CardFace({ rotation, restAngle, isShown, onPress, face }) {
  const colors = useColors();
  const animatedStyle = useAnimatedStyle(() => {
    const angle = rotation.get() - restAngle;
    return {
      opacity: Math.abs(angle) < 90 ? 1 : 0,
      transform: [{ perspective: 1200 }, { rotateY: `${angle}deg` }],
    };
  });
  return (
    <Animated.View
      aria-hidden={!isShown}
      inert={!isShown}
      pointerEvents={isShown ? 'auto' : 'none'}
      style={[
        StyleSheet.absoluteFill,
        styles.face,
        { backgroundColor: colors.surface },
        animatedStyle,
      ]}
    >
      <ScrollView contentContainerStyle={styles.scrollContent}>
        {/* Screen readers and keyboards use the flip button in the face's own content instead. */}
        <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.content}>
          {face.content}
        </Pressable>
      </ScrollView>
      <View style={styles.footer}>{face.footer}</View>
    </Animated.View>
  );
}

/**
 * A two-sided card that turns on a tap. `renderFront(flip)` and `renderBack(flip)` each return
 * `{ content, footer }`. The back is mounted on the first flip.
 */
export function FlipCard({ renderFront, renderBack }) {
  const [flipCount, setFlipCount] = useState(0);
  const rotation = useSharedValue(0);
  const isFlipped = flipCount % 2 === 1;

  function flipCard() {
    rotation.set(withTiming(isFlipped ? 0 : 180, { duration: FLIP_MS }));
    setFlipCount(flipCount + 1);
  }

  return (
    <View style={styles.card}>
      <CardFace
        rotation={rotation}
        restAngle={0}
        isShown={!isFlipped}
        onPress={flipCard}
        face={renderFront(flipCard)}
      />
      {flipCount > 0 && (
        <CardFace
          rotation={rotation}
          restAngle={180}
          isShown={isFlipped}
          onPress={flipCard}
          face={renderBack(flipCard)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  face: { ...CARD_SHADOW, borderRadius: RADIUS.card, overflow: 'hidden' },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: 8, padding: 16, paddingBottom: 4 },
  footer: { paddingHorizontal: 16 },
});
