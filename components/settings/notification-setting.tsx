import { usePermission } from '@/components/permissions/use-permission';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { useIsPhoneChecked } from '@/hooks/use-is-phone-checked';
import { useRuntime } from '@/hooks/use-runtime';
import { useRecord } from '@/hooks/use-stores';

const TITLE = 'Routine notices';

export function NotificationSetting() {
  const { commands } = useRuntime();
  const { areNoticesEnabled } = useRecord('settings');
  const isPhoneChecked = useIsPhoneChecked();
  const { status, openSettings } = usePermission('notifications');
  const isBlocked = isPhoneChecked && status === 'denied';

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
          <Button label="Open settings" variant="outline" compact onPress={openSettings} />
        </>
      ) : (
        <Text variant="caption" tone="muted">
          Never muted: alerts that the hotspot is still on, couldn’t start, or can’t be kept to your limits.
        </Text>
      )}
    </>
  );
}
