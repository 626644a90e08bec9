import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Dialog, DialogActions } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { getDeviceNameLength, isRandomizedMac, MAX_DEVICE_NAME_LENGTH } from '@/domain/devices';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRuntime } from '@/hooks/use-runtime';

import { formatMac } from './device-text';
import { useDevice } from './use-device';

type RenameDialogProps = {
  visible: boolean;
  mac: string;
  onClose: () => void;
};

export function RenameDialog({ visible, mac, onClose }: RenameDialogProps) {
  const { setIsDirty, close, requestClose, dialogProps } = useDiscardGuard(onClose);

  return (
    <Dialog visible={visible} title="Name this device" onDismiss={requestClose}>
      <RenameForm key={mac} mac={mac} onDirtyChange={setIsDirty} onClose={close} />
      <ConfirmDialog
        {...dialogProps}
        title="Discard this name?"
        message="The name you typed hasn’t been saved."
      />
    </Dialog>
  );
}

type RenameFormProps = {
  mac: string;
  onDirtyChange: (isDirty: boolean) => void;
  onClose: () => void;
};

function RenameForm({ mac, onDirtyChange, onClose }: RenameFormProps) {
  const { commands } = useRuntime();
  const device = useDevice(mac);
  const savedName = device?.customName ?? '';
  const [name, setName] = useState(savedName);
  const error = findError(name, device !== undefined);

  function changeName(text: string) {
    setName(text);
    onDirtyChange(text !== savedName);
  }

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
        onChangeText={changeName}
        onSubmitEditing={() => void saveName()}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        error={error}
        hint={getHint(mac, savedName !== '')}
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
