import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android sends only the "did" events.
const EVENT_PREFIX = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';

/**
 * Returns the height that the keyboard covers above the bottom safe area, or 0. An edge-to-edge
 * window is not resized, so every view that holds a field makes room itself.
 */
export function useKeyboardHeight(bottomInset) {
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().height : 0,
  );

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`${EVENT_PREFIX}Show`, (event) =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(`${EVENT_PREFIX}Hide`, () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // iOS counts the home indicator's area as part of the keyboard; Android leaves its bar out.
  return Platform.OS === 'ios' ? Math.max(0, height - bottomInset) : height;
}
