import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ClearHistorySheet } from '@/components/settings/clear-history-sheet';
import { HotspotRows } from '@/components/settings/hotspot-rows';
import { NotificationSetting } from '@/components/settings/notification-setting';
import { SettingsSection } from '@/components/settings/settings-section';
import { ServerSheet } from '@/components/speed/server-sheet';
import { formatServerUrl } from '@/components/speed/speed-text';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/hooks/use-runtime';
import { useSpeedTestUrl } from '@/hooks/use-speed-test-url';

export function SettingsScreen() {
  const navigation = useNavigation();
  const { appVersion } = useRuntime().services.appInfo;
  const serverUrl = useSpeedTestUrl();
  const [openSheet, setOpenSheet] = useState<'server' | 'clearHistory' | null>(null);

  return (
    <Screen title="Settings">
      <SettingsSection title="Hotspot">
        <HotspotRows />
        <Divider />
        <Text variant="caption" tone="muted">
          To share without opening the app, add Spotkeeper’s widget to your home screen or its tile to Quick
          Settings.
        </Text>
      </SettingsSection>
      <SettingsSection title="Notifications">
        <NotificationSetting />
      </SettingsSection>
      <SettingsSection title="App">
        <ListRow
          icon="server-outline"
          title="Speed test server"
          subtitle={serverUrl ? formatServerUrl(serverUrl) : 'Not set'}
          onPress={() => setOpenSheet('server')}
        />
        <ListRow
          icon="trash-outline"
          title="Clear history"
          subtitle="Tests, sessions, usage or devices"
          onPress={() => setOpenSheet('clearHistory')}
        />
        <ListRow
          icon="information-circle-outline"
          title="About"
          subtitle={`Version ${appVersion}, privacy and licenses`}
          onPress={() => navigation.navigate('About')}
        />
      </SettingsSection>
      <ServerSheet visible={openSheet === 'server'} onClose={() => setOpenSheet(null)} />
      <ClearHistorySheet visible={openSheet === 'clearHistory'} onClose={() => setOpenSheet(null)} />
    </Screen>
  );
}
