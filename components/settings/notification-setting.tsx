import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/hooks/use-runtime';
import { useRecord, useStores } from '@/hooks/use-stores';

const TITLE = 'Routine notices';

export function NotificationSetting() {
  const { commands, services } = useRuntime();
  const { areNoticesEnabled } = useRecord('settings');
  const isBlocked = useStores((stores) => {
    const { startupPhase, permissions } = stores.system.getState();
    return startupPhase === 'ready' && permissions.notifications === 'denied';
  });

  return (
    <>
      <ListRow
        icon={areNoticesEnabled ? 'notifications-outline' : 'notifications-off-outline'}
        title={TITLE}
        subtitle="Automatic stops, limit warnings and skipped schedules"
        accessory={
          <Switch
            label={TITLE}
            value={areNoticesEnabled}
            onValueChange={(value) => commands.updateSettings({ areNoticesEnabled: value })}
          />
        }
      />
      <Divider />
      {isBlocked ? (
        <>
          <Text variant="caption" tone="warning">
            Android blocks all of Spotkeeper’s notifications, even urgent alerts.
          </Text>
          <Button
            label="Open settings"
            variant="outline"
            compact
            onPress={() => services.permissions.openPermissionSettings('notifications')}
          />
        </>
      ) : (
        <Text variant="caption" tone="muted">
          Never muted: alerts that the hotspot is still on, couldn’t start, or can’t be kept to your limits.
        </Text>
      )}
    </>
  );
}
