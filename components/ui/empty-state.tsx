import { View } from 'react-native';

import { Button, type ButtonAction } from './button';
import { Text } from './text';
import { TileIllustration, type TileIcons } from './tile-illustration';

type EmptyStateProps = {
  icons: TileIcons;
  title: string;
  message: string;
  action?: ButtonAction;
};

export function EmptyState({ icons, title, message, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2.5 pb-6">
      <TileIllustration icons={icons} />
      <Text role="heading" variant="headline" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-[294px] text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-4 w-full max-w-[294px]" />}
    </View>
  );
}
