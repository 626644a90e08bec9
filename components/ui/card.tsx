import { View, type ViewProps } from 'react-native';

import { joinClassNames } from './class-names';

export function Card({ className, ...viewProps }: ViewProps) {
  return (
    <View className={joinClassNames('gap-3 rounded-card bg-card px-3.5 py-3', className)} {...viewProps} />
  );
}
