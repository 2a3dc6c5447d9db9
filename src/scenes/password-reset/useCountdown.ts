import {useEffect, useState} from 'react';

interface Countdown {
  remainingSeconds: number;
  restart: () => void;
}

/** Follows the clock, because timers pause while the user is in the mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((Date.now() - startTime) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isRunning, startTime]);

  return {
    remainingSeconds,
    restart() {
      setStartTime(Date.now());
      setElapsedSeconds(0);
    },
  };
}
