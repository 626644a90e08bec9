import { View } from 'react-native';

import { Spinner } from './spinner';
import { Text } from './text';

type LoadingStateProps = {
  label: string;
};

export function LoadingState({ label }: LoadingStateProps) {
  return (
    <View accessible aria-busy aria-live="polite" className="grow items-center justify-center gap-4 py-8">
      <Spinner size="large" />
      <Text tone="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}
