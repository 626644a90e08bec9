import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';

import { ThemeProvider } from '@/app/theme-provider';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Divider } from '@/components/ui/divider';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { LoadingState } from '@/components/ui/loading-state';
import { MetricCard, MetricRow } from '@/components/ui/metric-card';
import { NoticeCard } from '@/components/ui/notice-card';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Switch } from '@/components/ui/switch';
import { TabBar } from '@/components/ui/tab-bar';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { NAVIGATION_THEMES } from '@/constants/navigation-theme';
import { useThemeName } from '@/hooks/use-theme';

Object.assign(globalThis, { scenarioNames: ['home', 'limits', 'sheet', 'dialog', 'empty'] });
const scenario = new URLSearchParams(globalThis.location?.search).get('scenario');
const Tabs = createBottomTabNavigator();
const noop = () => {};
const toOptions = (...labels: string[]) => labels.map((label) => ({ label, value: label }));
const ICONS = {
  Home: 'wifi',
  Devices: 'laptop-outline',
  Schedules: 'calendar-outline',
  Speed: 'speedometer-outline',
  Settings: 'settings-outline',
} as const;

function Gallery() {
  const [modal, setModal] = useState(scenario);
  const close = () => setModal(null);
  useEffect(() => {
    if (scenario === 'empty') showToast('Schedule deleted', { action: { label: 'Undo', onPress: noop } });
  }, []);
  if (scenario === 'empty')
    return (
      <Screen title="Devices">
        <EmptyState
          icons={['phone-portrait-outline', 'laptop-outline', 'tablet-portrait-outline']}
          title="No devices connected yet"
          message="Show the QR code and a guest can join without typing the password."
          action={{ label: 'Show QR code', icon: 'qr-code-outline', onPress: noop }}
        />
      </Screen>
    );
  if (scenario === 'limits')
    return (
      <Screen title="Limits" onBack={noop} footer={<Button label="Save" onPress={noop} />}>
        <Text tone="muted">The hotspot turns off at the first limit it reaches.</Text>
        <Card>
          <ListRow
            icon="swap-vertical-outline"
            title="Data"
            subtitle="62 MB used so far"
            accessory={<Switch label="Data" value onValueChange={noop} />}
          />
          <SegmentedControl
            label="Data"
            options={toOptions('50 MB', '100 MB', '150 MB', 'Custom')}
            value="Custom"
            onChange={noop}
          />
          <TextField label="Amount" showLabel={false} defaultValue="2048" suffix="MB · 2 GB" />
          <Divider />
          <ListRow
            icon="timer-outline"
            title="Timer"
            accessory={<Switch label="Timer" value={false} onValueChange={noop} />}
          />
        </Card>
        <SectionHeading title="History" />
        <Button label="Cancel" variant="outline" onPress={noop} />
        <Button label="Saving" loading onPress={noop} />
        <LoadingState label="Looking for devices" />
      </Screen>
    );
  return (
    <Screen
      title="Hotspot"
      headerAccessory={<Button compact icon="add" label="Add" onPress={() => setModal('sheet')} />}
    >
      <MetricRow>
        <MetricCard
          icon="timer-outline"
          tone="primary"
          label="Timer"
          value="18:42"
          caption="left of 30 min"
          progress={0.4}
          onPress={noop}
        />
        <MetricCard
          icon="swap-vertical-outline"
          tone="download"
          label="Data"
          value="62 MB"
          caption="of 150 MB"
          progress={0.4}
        />
        <MetricCard
          icon="battery-half-outline"
          tone="success"
          label="Battery"
          value="64%"
          caption="stops at 20%"
          progress={0.64}
        />
      </MetricRow>
      <MetricRow>
        <MetricCard tone="download" label="Download" value="86.2" unit="Mbps" />
        <MetricCard tone="upload" label="Upload" value="21.4" unit="Mbps" />
        <MetricCard tone="success" label="Latency" value="–" unit="ms" />
      </MetricRow>
      <NoticeCard
        severity="warning"
        title="Allow nearby devices"
        message="Android asks for this before an app may control Wi-Fi. Your location is never read."
        action={{ label: 'Open settings', onPress: noop }}
      />
      <Card>
        <ListRow
          icon="lock-closed-outline"
          title="Spotkeeper-7K4M"
          subtitle="WPA2 · 5 GHz"
          onPress={noop}
          accessory={<IconButton icon="qr-code-outline" label="QR" variant="primary" onPress={noop} />}
        />
      </Card>
      <Card>
        <ListRow
          icon="bluetooth-outline"
          title="WWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWW"
          subtitle="Bluetooth, USB, Ethernet"
          onPress={noop}
        />
      </Card>
      <NoticeCard
        severity="error"
        title="The hotspot is still on"
        message="Android refused."
        onDismiss={noop}
      />
      <BottomSheet visible={modal === 'sheet'} title="Hotspot setup" onDismiss={close}>
        <TextField label="Network name" defaultValue="Spotkeeper-7K4M" autoFocus />
        <SegmentedControl
          label="Security"
          showLabel
          options={toOptions('WPA2', 'Open')}
          value="WPA2"
          onChange={noop}
        />
        <TextField
          label="Password"
          secureTextEntry
          defaultValue="1234567"
          error="Use at least 8 characters."
          trailing={
            <>
              <IconButton icon="eye-outline" label="Show" onPress={noop} />
              <Button variant="text" compact label="Generate" onPress={noop} className="-ml-2" />
            </>
          }
        />
        <SegmentedControl
          label="Band"
          showLabel
          options={toOptions('Auto', '2.4 GHz', '5 GHz')}
          value="5 GHz"
          onChange={noop}
        />
        <Text variant="caption" tone="muted">
          Saving restarts the hotspot. Your devices will need to reconnect.
        </Text>
        <Button label="Save" disabled onPress={noop} />
      </BottomSheet>
      <ConfirmDialog
        visible={modal === 'dialog'}
        title="Clear history?"
        message="This clears your speed tests and past sessions."
        confirmLabel="Clear"
        destructive
        onConfirm={close}
        onCancel={close}
      />
    </Screen>
  );
}

function Root() {
  return (
    <ThemeProvider>
      <NavigationContainer theme={NAVIGATION_THEMES[useThemeName()]}>
        <Tabs.Navigator
          screenOptions={{ headerShown: false }}
          tabBar={(props) => <TabBar {...props} icons={ICONS} />}
        >
          {Object.keys(ICONS).map((name) => (
            <Tabs.Screen key={name} name={name} component={Gallery} />
          ))}
        </Tabs.Navigator>
      </NavigationContainer>
    </ThemeProvider>
  );
}

registerRootComponent(Root);
