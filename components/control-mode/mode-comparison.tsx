import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { joinClassNames } from '@/components/ui/class-names';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tone';
import { CONTROL_MODE_LABELS } from '@/controllers/text/labels';
import type { ControlMode } from '@/domain/system';
import { useHasLargeText } from '@/hooks/use-scaled-window-width';

const MODES: ControlMode[] = ['manual', 'standard', 'privileged'];

const SUPPORT_LEVELS = {
  yes: { icon: 'checkmark', tone: 'success', label: 'yes' },
  alert: { icon: 'notifications-outline', tone: 'warning', label: 'alerts you' },
  no: { icon: 'remove', tone: 'muted', label: 'no' },
} satisfies Record<string, { icon: IconName; tone: Tone; label: string }>;

type Feature = { name: string } & Record<ControlMode, keyof typeof SUPPORT_LEVELS>;

const FEATURES: Feature[] = [
  { name: 'Count time and data', manual: 'yes', standard: 'yes', privileged: 'yes' },
  { name: 'On and off in one tap', manual: 'no', standard: 'yes', privileged: 'yes' },
  { name: 'Turn off at a limit', manual: 'alert', standard: 'yes', privileged: 'yes' },
  { name: 'Run schedules', manual: 'alert', standard: 'yes', privileged: 'yes' },
  { name: 'Set name and password', manual: 'no', standard: 'no', privileged: 'yes' },
  { name: 'Name and block devices', manual: 'no', standard: 'no', privileged: 'yes' },
];

function describeFeature(feature: Feature): string {
  const answers = MODES.map((mode) => `${CONTROL_MODE_LABELS[mode]}: ${SUPPORT_LEVELS[feature[mode]].label}`);
  return [feature.name, ...answers].join('. ');
}

type ModeComparisonProps = {
  currentMode: ControlMode;
};

export function ModeComparison({ currentMode }: ModeComparisonProps) {
  const hasLargeText = useHasLargeText();

  return (
    <Card>
      <View>
        <View aria-hidden className="flex-row justify-end pb-2">
          {MODES.map((mode) => (
            <View
              key={mode}
              className={joinClassNames(
                'w-16 justify-center overflow-hidden rounded-button py-1',
                mode === currentMode && 'bg-selected',
              )}
            >
              <Text
                variant="captionStrong"
                tone={mode === currentMode ? 'onSelected' : 'muted'}
                maxFontSizeMultiplier={1.1}
                className="text-center"
              >
                {CONTROL_MODE_LABELS[mode].replace(' ', '\n')}
              </Text>
            </View>
          ))}
        </View>
        {FEATURES.map((feature) => (
          <View
            key={feature.name}
            accessible
            aria-label={describeFeature(feature)}
            className="min-h-11 flex-row flex-wrap content-center items-center justify-end border-t border-border py-1.5"
          >
            <Text variant="caption" className={hasLargeText ? 'w-full' : 'flex-1'}>
              {feature.name}
            </Text>
            {MODES.map((mode) => {
              const { icon, tone } = SUPPORT_LEVELS[feature[mode]];
              return (
                <View key={mode} className="w-16 items-center">
                  <Icon name={icon} size={18} tone={tone} />
                </View>
              );
            })}
          </View>
        ))}
      </View>
      <Text variant="caption" tone="muted">
        A bell means that Spotkeeper alerts you and you flip the switch. Standard needs Android 11 to 15.
      </Text>
    </Card>
  );
}
