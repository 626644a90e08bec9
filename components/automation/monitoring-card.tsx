import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/hooks/use-runtime';
import { useStores } from '@/hooks/use-stores';

const TITLE = 'Always apply limits';

export function MonitoringCard() {
  const { commands } = useRuntime();
  const isEnabled = useStores((stores) => stores.settings.getValue().isMonitoringEnabled);

  return (
    <Card>
      <ListRow
        icon="eye-outline"
        title={TITLE}
        accessory={
          <Switch
            label={TITLE}
            value={isEnabled}
            onValueChange={(isMonitoringEnabled) => commands.updateSettings({ isMonitoringEnabled })}
          />
        }
      />
      <Text variant="caption" tone="muted">
        {isEnabled
          ? 'Spotkeeper stays in the background, with a silent notification, and applies your limits wherever you turn the hotspot on.'
          : 'Android doesn’t wake Spotkeeper when you use its own hotspot switch, so your limits only begin once you open the app. Turn this on to have them begin right away.'}
      </Text>
    </Card>
  );
}
