import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useClock } from '../../../shared/utils/clock';
import { clampNumber } from '../../../shared/utils/number.utils';

interface Countdown {
  secondsLeft: number;
  restartCountdown(): void;
}

/** Starts at mount. It follows the clock, because timers stop while the user is in the mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const clock = useClock();
  const [startedAt, setStartedAt] = useState(clock.now);
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.round((now.getTime() - startedAt.getTime()) / millisecondsInSecond);
  const secondsLeft = clampNumber(durationSeconds - elapsedSeconds, 0, durationSeconds);

  useEffect(() => {
    if (secondsLeft > 0) {
      return clock.setTimer(() => setNow(clock.now()), millisecondsInSecond);
    }
  }, [clock, now, secondsLeft]);

  return { secondsLeft, restartCountdown: () => setStartedAt(clock.now()) };
}
