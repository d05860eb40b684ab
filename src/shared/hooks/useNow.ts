import { useEffect, useState } from 'react';
import { useClock } from '../utils/clock';

const REFRESH_INTERVAL_MS = 15_000;

/** Returns the current time, and renders again often enough for a display in minutes. */
export function useNow(): Date {
  const clock = useClock();
  const [now, setNow] = useState(clock.now);
  useEffect(() => clock.setTimer(() => setNow(clock.now()), REFRESH_INTERVAL_MS), [clock, now]);
  return now;
}
