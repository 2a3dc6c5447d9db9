import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

const UPDATE_INTERVAL_MS = 15_000;

/** Re-renders as time passes, so that slots and deadlines expire while a scene stays open. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateTime = (): void => setNow(new Date());
    const intervalId = setInterval(updateTime, UPDATE_INTERVAL_MS);
    // Timers are suspended while the app is in the background.
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);

  return now;
}
