import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { BlockDialog } from '@/components/devices/block-dialog';
import { BlockedDevices } from '@/components/devices/blocked-devices';
import { ConnectedCount } from '@/components/devices/connected-count';
import { ConnectedDevices } from '@/components/devices/connected-devices';
import { RenameDialog } from '@/components/devices/rename-dialog';
import { Screen } from '@/components/ui/screen';
import { useRuntime } from '@/hooks/use-runtime';
import { useThemeColors } from '@/hooks/use-theme';

export function DevicesScreen() {
  const { commands } = useRuntime();
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // The dialogs live outside the list, so that they stay open when their device disconnects.
  const [selectedMac, setSelectedMac] = useState<string | null>(null);
  const [openDialog, setOpenDialog] = useState<'rename' | 'block' | null>(null);

  useFocusEffect(
    useCallback(() => {
      void commands.setDeviceListVisible(true);
      return () => void commands.setDeviceListVisible(false);
    }, [commands]),
  );

  async function refreshList() {
    setIsRefreshing(true);
    await commands.refreshState();
    await commands.refreshClients();
    setIsRefreshing(false);
  }

  function openRenameDialog(mac: string) {
    setSelectedMac(mac);
    setOpenDialog('rename');
  }

  function openBlockDialog(mac: string) {
    setSelectedMac(mac);
    setOpenDialog('block');
  }

  function closeDialog() {
    setOpenDialog(null);
  }

  return (
    <Screen title="Devices" headerAccessory={<ConnectedCount />} scrollable={false}>
      <ScrollView
        contentContainerClassName="grow gap-3 px-4 pb-4"
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshList}
            colors={[colors.primaryText]}
            progressBackgroundColor={colors.raised}
          />
        }
      >
        <ConnectedDevices
          isRefreshing={isRefreshing}
          onRefresh={refreshList}
          onRename={openRenameDialog}
          onBlock={openBlockDialog}
        />
        <BlockedDevices />
      </ScrollView>
      {selectedMac !== null && (
        <>
          <RenameDialog visible={openDialog === 'rename'} mac={selectedMac} onClose={closeDialog} />
          <BlockDialog visible={openDialog === 'block'} mac={selectedMac} onClose={closeDialog} />
        </>
      )}
    </Screen>
  );
}
