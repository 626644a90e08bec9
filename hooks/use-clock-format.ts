import { useSyncExternalStore } from 'react';

import { useRuntime } from './use-runtime';

type ClockFormat = {
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
};

/** The phone's settings. They change only in another app, and the system store changes on the return from it. */
export function useClockFormat(): ClockFormat {
  const { services, stores } = useRuntime();
  const { subscribe } = stores.system;
  return {
    uses24HourClock: useSyncExternalStore(subscribe, services.clock.uses24HourClock),
    firstWeekday: useSyncExternalStore(subscribe, services.clock.getFirstWeekday),
  };
}
