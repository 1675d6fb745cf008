import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  BACK_GESTURE_WIDTH,
  CONTENT_COLUMN,
  SCREEN_MARGIN,
  TRANSITION_MS,
} from '../../theme/tokens';

const SWIPE_START_DISTANCE = 16;
const SCROLL_START_DISTANCE = 12;
const SWIPE_THRESHOLD_FRACTION = 0.25;
const VELOCITY_SECONDS = 0.15;

function Page({ index, position, isCurrent, children }) {
  const { width } = useWindowDimensions();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View
      testID="deck-page"
      aria-hidden={!isCurrent}
      inert={!isCurrent}
      style={[StyleSheet.absoluteFill, animatedStyle]}
    >
      <View style={styles.page}>{children}</View>
    </Animated.View>
  );
}

/** Swipes through `pageCount` pages, of which only the current one and its neighbours are mounted. */
export function Deck({ index, pageCount, onIndexChange, renderPage }) {
  const { width } = useWindowDimensions();
  const position = useSharedValue(index);

  useEffect(() => {
    position.set(withTiming(index, { duration: TRANSITION_MS }));
  }, [index, position]);

  const pan = Gesture.Pan()
    .withTestId('deck-pan')
    .enabled(pageCount > 1)
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .failOffsetY([-SCROLL_START_DISTANCE, SCROLL_START_DISTANCE])
    .onUpdate((event) => {
      position.set(index - event.translationX / width);
    })
    .onEnd((event, hasSucceeded) => {
      const projectedOffset = -(event.translationX + event.velocityX * VELOCITY_SECONDS) / width;
      const step =
        hasSucceeded && Math.abs(projectedOffset) > SWIPE_THRESHOLD_FRACTION
          ? Math.sign(projectedOffset)
          : 0;
      const nextIndex = Math.min(Math.max(index + step, 0), pageCount - 1);
      position.set(withTiming(nextIndex, { duration: TRANSITION_MS }));
      if (nextIndex !== index) scheduleOnRN(onIndexChange, nextIndex);
    });

  const mountedIndexes = [index - 1, index, index + 1].filter(
    (pageIndex) => pageIndex >= 0 && pageIndex < pageCount,
  );
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={styles.deck}>
        {mountedIndexes.map((pageIndex) => (
          <Page
            key={pageIndex}
            index={pageIndex}
            position={position}
            isCurrent={pageIndex === index}
          >
            {renderPage(pageIndex)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  deck: { flex: 1, overflow: 'hidden' },
  page: { ...CONTENT_COLUMN, flex: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
