import type { NotificationContent } from '@/modules/hotspot-service/types';

import type { Context } from './context';

/** Posts `notice` unless the owner has muted routine notices. Resolves to false when posting failed. */
export async function postRoutineNotice(
  { stores, postNotice }: Context,
  notice: NotificationContent,
): Promise<boolean> {
  return !stores.settings.getValue().areNoticesEnabled || postNotice(notice);
}
