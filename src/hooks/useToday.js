import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getLocalDate, getMsUntilNextDate } from '../features/practice/localDates';

/** Returns the local date. It changes at midnight, and when the app returns to the foreground. */
export function useToday() {
  const [today, setToday] = useState(() => getLocalDate(Date.now()));

  useEffect(() => {
    let timer;
    function scheduleUpdate() {
      clearTimeout(timer);
      timer = setTimeout(updateToday, getMsUntilNextDate(Date.now()));
    }
    function updateToday() {
      setToday(getLocalDate(Date.now()));
      scheduleUpdate();
    }
    scheduleUpdate();
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return today;
}
