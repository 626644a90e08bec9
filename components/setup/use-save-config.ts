import { useState } from 'react';

import { showToast } from '@/components/ui/toast';
import type { NetworkConfig } from '@/domain/hotspot-config';
import { useRuntime } from '@/hooks/use-runtime';

import { SAVE_ERROR_MESSAGES } from './setup-text';

type ConfigSaver = {
  isSaving: boolean;
  /** Why the latest save failed. */
  errorMessage: string | null;
  saveConfig(config: NetworkConfig): Promise<void>;
};

/** Calls `onSaved` only after a successful save, so that a failure keeps the form. */
export function useSaveConfig(commandName: 'saveConfig' | 'confirmConfig', onSaved: () => void): ConfigSaver {
  const { commands } = useRuntime();
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function saveConfig(config: NetworkConfig): Promise<void> {
    setIsSaving(true);
    setErrorMessage(null);
    const result = (await commands[commandName](config)) ?? 'internalError';
    setIsSaving(false);
    if (result === 'written' || result === 'unchanged' || result === 'saved') {
      showToast('Hotspot setup saved');
      onSaved();
    } else {
      setErrorMessage(SAVE_ERROR_MESSAGES[result]);
    }
  }

  return { isSaving, errorMessage, saveConfig };
}
