import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

type SectionHeadingProps = {
  title: string;
  accessory?: ReactNode;
};

export function SectionHeading({ title, accessory }: SectionHeadingProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-1">
      <Text role="heading" variant="label" className="shrink">
        {title}
      </Text>
      {accessory}
    </View>
  );
}
