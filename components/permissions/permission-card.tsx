import { NoticeCard } from '@/components/ui/notice-card';
import type { PermissionName } from '@/domain/permissions';

import { usePermission } from './use-permission';

type PermissionCardProps = {
  name: PermissionName;
};

/** Renders nothing unless the permission is denied. */
export function PermissionCard({ name }: PermissionCardProps) {
  const { status, title, reason, openSettings } = usePermission(name);
  if (status !== 'denied') return null;

  return (
    <NoticeCard
      severity="warning"
      title={title}
      message={reason}
      action={{ label: 'Open settings', onPress: openSettings }}
    />
  );
}
