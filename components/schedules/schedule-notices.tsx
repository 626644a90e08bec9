import { ControlModeNote } from '@/components/control-mode/control-mode-note';
import { PermissionCard } from '@/components/permissions/permission-card';
import { ONBOARDING_PERMISSIONS } from '@/domain/permissions';
import { useCapabilities, useStores } from '@/hooks/use-stores';

/** Whatever keeps schedules from running as written. */
export function ScheduleNotices() {
  const { canToggleHotspot } = useCapabilities();
  const hasScheduledStart = useStores((stores) =>
    stores.schedules.getValue().some(({ enabled, action }) => enabled && action === 'on'),
  );
  // Every schedule needs exact alarms. A scheduled start needs the same permissions as any other start.
  const permissionNames = hasScheduledStart ? ONBOARDING_PERMISSIONS : (['exactAlarms'] as const);

  return (
    <>
      {!canToggleHotspot && (
        <ControlModeNote message="Android doesn’t let Spotkeeper switch the hotspot, so a schedule alerts you instead." />
      )}
      {permissionNames.map((name) => (
        <PermissionCard key={name} name={name} />
      ))}
    </>
  );
}
