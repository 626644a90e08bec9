import { nativeModule } from '@/modules/hotspot-service';
import type { BackgroundFunctions } from '@/modules/hotspot-service/types';

/** The timer, the alarms, the foreground service and the widget: what keeps working without a screen. */
export type BackgroundService = BackgroundFunctions;

export function createBackgroundService(): BackgroundService {
  return nativeModule;
}
