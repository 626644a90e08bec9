import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';

type ScreenHeaderProps = {
  title: string;
  onBack?: () => void;
  accessory?: ReactNode;
};

export function ScreenHeader({ title, onBack, accessory }: ScreenHeaderProps) {
  return (
    <View className="min-h-header flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 py-1">
      <View className="shrink flex-row items-center">
        {onBack && (
          <IconButton
            icon="chevron-back"
            label="Back"
            tone="default"
            size={24}
            onPress={onBack}
            className="-ml-3"
          />
        )}
        <Text role="heading" variant="title" className="shrink">
          {title}
        </Text>
      </View>
      {accessory}
    </View>
  );
}
