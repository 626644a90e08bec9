import { useState } from 'react';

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
  onEdit: (hasChanges: boolean) => void;
  onSaved: () => void;
  onRemoved: () => void;
};

export function ServerForm({ saveLabel, onEdit, onSaved, onRemoved }: ServerFormProps) {
  const { commands, services } = useRuntime();
  const { speedTestUrl } = useRecord('settings');
  const [initialText] = useState(speedTestUrl ?? '');
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<ServerUrlError | null>(null);

  function changeText(nextText: string) {
    setText(nextText);
    setError(null);
    onEdit(nextText !== initialText);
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
    <>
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
      <Button label={saveLabel} onPress={saveUrl} />
      {initialText !== '' && (
        <Button
          label={services.appInfo.defaultSpeedTestUrl ? 'Use the default server' : 'Remove server'}
          variant="text"
          compact
          onPress={removeUrl}
          className="-mt-2"
        />
      )}
    </>
  );
}
