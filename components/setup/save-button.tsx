import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { validateHotspotConfig, type NetworkConfig } from '@/domain/hotspot-config';

import { useSaveConfig } from './use-save-config';

type SaveButtonProps = {
  label: string;
  commandName: 'saveConfig' | 'confirmConfig';
  config: NetworkConfig;
  onSaved: () => void;
};

/** Disabled until `config` is valid. A failed save is explained above the button. */
export function SaveButton({ label, commandName, config, onSaved }: SaveButtonProps) {
  const { isSaving, errorMessage, saveConfig } = useSaveConfig(commandName, onSaved);
  const isValid = Object.keys(validateHotspotConfig(config)).length === 0;

  return (
    <>
      {errorMessage !== null && (
        <View accessible aria-live="polite">
          <Text variant="bodyStrong" tone="error">
            Not saved
          </Text>
          <Text variant="caption" tone="error">
            {errorMessage}
          </Text>
        </View>
      )}
      <Button label={label} disabled={!isValid} loading={isSaving} onPress={() => saveConfig(config)} />
    </>
  );
}
