import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { generatePassword } from '@/domain/credentials';
import { useRuntime } from '@/hooks/use-runtime';

import { getSpaceHint } from './setup-text';

type PasswordFieldProps = {
  password: string;
  onChange: (password: string) => void;
  error: string | undefined;
  canGenerate: boolean;
};

export function PasswordField({ password, onChange, error, canGenerate }: PasswordFieldProps) {
  const { random } = useRuntime().services;
  const [isRevealed, setIsRevealed] = useState(false);

  function replacePassword() {
    onChange(generatePassword(random.getRandomBytes));
    setIsRevealed(true);
  }

  return (
    <TextField
      label="Password"
      value={password}
      onChangeText={onChange}
      error={error}
      hint={getSpaceHint(password)}
      secureTextEntry={!isRevealed}
      // This input type keeps the keyboard from correcting or learning a revealed password.
      keyboardType={isRevealed ? 'visible-password' : 'default'}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      importantForAutofill="no"
      trailing={
        <>
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
          {canGenerate && (
            <Button label="Generate" variant="text" compact onPress={replacePassword} className="-ml-2" />
          )}
        </>
      }
    />
  );
}
