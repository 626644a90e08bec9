import { getCalendars } from 'expo-localization';

import { nativeModule } from '@/modules/hotspot-service';

export type ClockService = {
  getTime(): Date;
  /** Monotonic time since boot, including sleep. */
  getElapsedMs(): number;
  getBootCount(): number;
  uses24HourClock(): boolean;
  /** 0 is Sunday. */
  getFirstWeekday(): number;
};

export function createClockService(): ClockService {
  return {
    getTime: () => new Date(),
    getElapsedMs: () => nativeModule.getElapsedMs(),
    getBootCount: () => nativeModule.getBootCount(),
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
    // expo-localization numbers Sunday as 1.
    getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? 2) - 1,
  };
}
