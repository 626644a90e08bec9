import { useState } from 'react';

import { generateNetworkConfig } from '@/domain/credentials';
import { isSameNetwork, toNetworkConfig, type NetworkConfig } from '@/domain/hotspot-config';
import { useRuntime } from '@/hooks/use-runtime';
import { useCapabilities, useRecord } from '@/hooks/use-stores';

import { ConfirmNetworkForm } from './confirm-network-form';
import { EditNetworkForm } from './edit-network-form';

const BLANK_CONFIG: NetworkConfig = { ssid: '', security: 'wpa2', password: '', band: 'auto' };

type SetupFormProps = {
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
};

/** Holds the draft above both forms, so that typed text survives a change of control mode. */
export function SetupForm({ onDirtyChange, onSaved }: SetupFormProps) {
  const { random } = useRuntime().services;
  const { canConfigureHotspot } = useCapabilities();
  const storedConfig = useRecord('config');
  const [initialConfig] = useState(() => {
    if (storedConfig) return toNetworkConfig(storedConfig);
    return canConfigureHotspot ? generateNetworkConfig(random.getRandomBytes) : BLANK_CONFIG;
  });
  const [draft, setDraft] = useState(initialConfig);
  const [hasCopied, setHasCopied] = useState(false);

  function changeDraft(nextDraft: NetworkConfig) {
    setDraft(nextDraft);
    onDirtyChange(hasCopied || !isSameNetwork(nextDraft, initialConfig));
  }

  // Copied credentials may be in Android's settings already, so closing without confirming them asks first.
  function markCopied() {
    setHasCopied(true);
    onDirtyChange(true);
  }

  const formProps = { initialConfig, draft, onChange: changeDraft, onSaved };
  return canConfigureHotspot ? (
    <EditNetworkForm {...formProps} />
  ) : (
    <ConfirmNetworkForm {...formProps} onCopied={markCopied} />
  );
}
