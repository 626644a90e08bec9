import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog, DialogActions } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { getDeviceNameLength, isRandomizedMac, MAX_DEVICE_NAME_LENGTH } from '@/domain/devices';
import { useRuntime } from '@/hooks/use-runtime';

import { formatMac } from './device-text';
import { useDevice } from './use-device';

type RenameDialogProps = {
  visible: boolean;
  mac: string;
  onClose: () => void;
};

export function RenameDialog({ visible, mac, onClose }: RenameDialogProps) {
  return (
    <Dialog visible={visible} title="Name this device" onDismiss={onClose}>
      <RenameForm key={mac} mac={mac} onClose={onClose} />
    </Dialog>
  );
}

function RenameForm({ mac, onClose }: Omit<RenameDialogProps, 'visible'>) {
  const { commands } = useRuntime();
  const device = useDevice(mac);
  const [name, setName] = useState(device?.customName ?? '');
  const error = findError(name, device !== undefined);

  async function saveName() {
    if (error === undefined && (await commands.setDeviceName(mac, name)) === 'saved') onClose();
  }

  return (
    <>
      <Text tone="muted" numberOfLines={2}>
        {[formatMac(mac), device?.hostname].filter(Boolean).join(' · ')}
      </Text>
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => void saveName()}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        error={error}
        hint={getHint(mac, Boolean(device?.customName))}
      />
      <DialogActions>
        <Button label="Cancel" variant="outline" onPress={onClose} className="grow" />
        <Button
          label="Save"
          disabled={error !== undefined}
          onPress={() => void saveName()}
          className="grow"
        />
      </DialogActions>
    </>
  );
}

function findError(name: string, isRemembered: boolean): string | undefined {
  if (!isRemembered) return 'Spotkeeper can’t remember more devices. Clear another device’s name first.';
  const length = getDeviceNameLength(name);
  return length > MAX_DEVICE_NAME_LENGTH
    ? `Use at most ${MAX_DEVICE_NAME_LENGTH} characters. This name has ${length}.`
    : undefined;
}

function getHint(mac: string, hasName: boolean): string {
  if (hasName) return 'Leave it empty to clear the name.';
  return isRandomizedMac(mac)
    ? 'This device uses a randomized address. If that changes, it appears as a new device.'
    : 'The name is kept for the next time it connects.';
}
