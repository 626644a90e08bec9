import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Instant } from '@/domain/session';
import type { ClockService } from '@/services/clock-service';

import { useRuntime } from './use-runtime';
import { useStores } from './use-stores';

function readClock(clock: ClockService): Instant {
  return { time: clock.getTime(), elapsedMs: clock.getElapsedMs() };
}

/** The current time, read again every `intervalMs` while the screen is visible. Call it in the smallest component. */
export function useNow(intervalMs: number): Instant {
  const { clock } = useRuntime().services;
  const isFocused = useIsFocused();
  const isForeground = useStores((stores) => stores.system.getState().isForeground);
  const [now, setNow] = useState(() => readClock(clock));

  useEffect(() => {
    if (!isFocused || !isForeground) return;
    const updateNow = (): void => setNow(readClock(clock));
    updateNow();
    const timer = setInterval(updateNow, intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs, isFocused, isForeground]);

  return now;
}
