import { View } from 'react-native';

import { Card } from '@/components/ui/card';

const ROW_COUNT = 3;

/** Stands in for the cards until their values are confirmed. */
export function HomeSkeleton() {
  return (
    <View aria-hidden className="gap-3">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index}>
          <View className="min-h-touch flex-row items-center gap-3">
            <View className="h-11 w-11 rounded-input bg-raised" />
            <View className="gap-2">
              <View className="h-3 w-36 rounded-full bg-raised" />
              <View className="h-2.5 w-24 rounded-full bg-raised" />
            </View>
          </View>
        </Card>
      ))}
    </View>
  );
}
