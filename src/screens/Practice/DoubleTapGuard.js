import { useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Ignores the second half of a double tap on the button that its children replaced. */
export function DoubleTapGuard({ children }) {
  const [isGuarding, setIsGuarding] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View pointerEvents={isGuarding ? 'none' : 'auto'}>{children}</View>;
}
