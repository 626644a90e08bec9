import { useState } from 'react';

import { SheetContent } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { parseServerUrl, type ServerUrlError } from '@/domain/server-url';
import { useRuntime } from '@/hooks/use-runtime';
import { useRecord } from '@/hooks/use-stores';

const EXAMPLE_ADDRESS = 'speed.example.com';

const ERROR_MESSAGES: Record<ServerUrlError, string> = {
  empty: `Enter the server’s address, such as ${EXAMPLE_ADDRESS}.`,
  insecure: 'Android refuses http:// because it isn’t encrypted. Use https:// instead.',
  credentials: 'Remove the user name and password from the address.',
  invalid: `This isn’t a web address. Check for spaces or typos; it looks like ${EXAMPLE_ADDRESS}.`,
};

type ServerFormProps = {
  saveLabel: string;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
  onRemoved: () => void;
};

export function ServerForm({ saveLabel, onDirtyChange, onSaved, onRemoved }: ServerFormProps) {
  const { commands, services } = useRuntime();
  const { speedTestUrl } = useRecord('settings');
  const [initialText] = useState(speedTestUrl ?? '');
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<ServerUrlError | null>(null);

  function changeText(nextText: string) {
    setText(nextText);
    setError(null);
    onDirtyChange(nextText !== initialText);
  }

  async function saveUrl() {
    const parsedUrl = parseServerUrl(text);
    if ('error' in parsedUrl) setError(parsedUrl.error);
    else if (await commands.updateSettings({ speedTestUrl: parsedUrl.url })) onSaved();
  }

  async function removeUrl() {
    if (await commands.updateSettings({ speedTestUrl: null })) onRemoved();
  }

  return (
    <SheetContent footer={<Button label={saveLabel} onPress={saveUrl} />}>
      <Text tone="muted">
        A test exchanges random data with a server of your choice, which sees your IP address.
      </Text>
      <TextField
        label="Server address"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={saveUrl}
        hint={`For example, ${EXAMPLE_ADDRESS}. It must use https://; Android refuses http://.`}
        error={error ? ERROR_MESSAGES[error] : undefined}
        inputMode="url"
        enterKeyHint="done"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <Text variant="caption" tone="muted">
        The server must answer GET /__down?bytes=N with N bytes, and accept POST /__up.
      </Text>
      {initialText !== '' && (
        <Button
          label={services.appInfo.defaultSpeedTestUrl ? 'Use the default server' : 'Remove server'}
          variant="outline"
          compact
          onPress={removeUrl}
        />
      )}
    </SheetContent>
  );
}
