import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useRuntime } from '@/hooks/use-runtime';

/** Of fixed length, so that it does not reveal the password's. */
const MASK = '•'.repeat(12);

type CredentialRowProps = {
  label: string;
  value: string;
  /** Masks `value` until it is revealed, and marks its copy as sensitive. */
  isSecret?: boolean;
  onCopied?: () => void;
};

export function CredentialRow({ label, value, isSecret = false, onCopied }: CredentialRowProps) {
  const { clipboard } = useRuntime().services;
  const [isRevealed, setIsRevealed] = useState(false);
  const isMasked = isSecret && !isRevealed;
  const noun = label.toLowerCase();

  async function copyValue() {
    try {
      await clipboard.copyText(value, isSecret);
    } catch {
      showToast(`The ${noun} couldn’t be copied. Try again.`, { severity: 'error' });
      return;
    }
    showToast(`${label} copied`);
    onCopied?.();
  }

  return (
    <View className="-mr-2 flex-row items-center">
      <View accessible aria-label={`${label}: ${isMasked ? 'hidden' : value}`} className="flex-1">
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="label" numberOfLines={isMasked ? 1 : undefined}>
          {isMasked ? MASK : value}
        </Text>
      </View>
      {isSecret && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={`${isRevealed ? 'Hide' : 'Show'} ${noun}`}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
      <IconButton icon="copy-outline" label={`Copy ${noun}`} onPress={copyValue} />
    </View>
  );
}
