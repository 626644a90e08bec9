import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';

const STATEMENTS: { icon: IconName; text: string }[] = [
  {
    icon: 'phone-portrait-outline',
    text: 'Your password, devices and history stay on this phone. They’re left out of Android’s backups too.',
  },
  { icon: 'eye-off-outline', text: 'There’s no account, no advertising and no tracking.' },
  {
    icon: 'speedometer-outline',
    text: 'Spotkeeper goes online only for a speed test that you start. That server sees your IP address.',
  },
];

export function PrivacyStatement() {
  return (
    <Card>
      <SectionHeading title="Privacy" />
      {STATEMENTS.map(({ icon, text }) => (
        <View key={icon} className="flex-row items-start gap-3">
          <Icon name={icon} size={20} tone="primary" />
          <Text tone="muted" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}
