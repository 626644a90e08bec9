import type { NotificationContent } from '@/modules/hotspot-service/types';

import type { Context } from './context';

/** Posts `notice` unless the owner has muted routine notices. */
export async function postRoutineNotice(
  { services, stores }: Context,
  notice: NotificationContent,
): Promise<void> {
  if (stores.settings.getValue().areNoticesEnabled) await services.notifications.postNotice(notice);
}
