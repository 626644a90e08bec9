import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/section-heading';

type SettingsSectionProps = {
  title: string;
  children: ReactNode;
};

export function SettingsSection({ title, children }: SettingsSectionProps) {
  return (
    <View className="gap-2">
      <SectionHeading title={title} />
      <Card>{children}</Card>
    </View>
  );
}
