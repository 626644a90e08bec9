import { useState } from 'react';

import { CredentialRow } from '@/components/share/credential-row';
import { SheetContent } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { generateNetworkConfig } from '@/domain/credentials';
import { useRuntime } from '@/hooks/use-runtime';

import { NetworkFields, type DraftProps } from './network-fields';
import { SaveButton } from './save-button';

const METHOD_OPTIONS = [
  { value: 'type', label: 'Use current' },
  { value: 'copy', label: 'Create new' },
] as const;

type Method = (typeof METHOD_OPTIONS)[number]['value'];

const INSTRUCTIONS: Record<Method, string> = {
  type: 'Android doesn’t let Spotkeeper read your hotspot’s name and password. Type them exactly as its hotspot settings show them.',
  copy: 'Android doesn’t let Spotkeeper change your hotspot’s name and password. Paste these into its hotspot settings, then come back.',
};

type ConfirmNetworkFormProps = DraftProps & {
  onCopied: () => void;
  onSaved: () => void;
};

/** For a phone that keeps its configuration to itself: the owner makes the app and the system agree. */
export function ConfirmNetworkForm({ onCopied, onSaved, ...draftProps }: ConfirmNetworkFormProps) {
  const { commands, services } = useRuntime();
  const [method, setMethod] = useState<Method>('type');
  const [generatedConfig] = useState(() => generateNetworkConfig(services.random.getRandomBytes));

  return (
    <SheetContent
      footer={
        <SaveButton
          label={method === 'type' ? 'Save' : 'I’ve pasted both'}
          commandName="confirmConfig"
          config={method === 'type' ? draftProps.draft : generatedConfig}
          onSaved={onSaved}
        />
      }
    >
      <SegmentedControl
        label="Name and password"
        options={METHOD_OPTIONS}
        value={method}
        onChange={setMethod}
      />
      <Text tone="muted">{INSTRUCTIONS[method]}</Text>
      {method === 'copy' && (
        <Card>
          <CredentialRow label="Network name" value={generatedConfig.ssid} onCopied={onCopied} />
          <Divider />
          <CredentialRow
            label="Password"
            value={generatedConfig.password ?? ''}
            isSecret
            onCopied={onCopied}
          />
        </Card>
      )}
      <Button
        label="Open hotspot settings"
        icon="open-outline"
        variant="outline"
        onPress={commands.openSystemPage}
      />
      {method === 'type' && <NetworkFields {...draftProps} extraSecurity="wpa3" />}
    </SheetContent>
  );
}
