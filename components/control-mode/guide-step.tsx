import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinClassNames } from '@/components/ui/class-names';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export type StepStatus = 'done' | 'current' | 'upcoming';

const STATUS_LABELS: Record<StepStatus, string> = { done: 'done', current: 'to do now', upcoming: 'later' };

type GuideStepProps = {
  stepNumber: number;
  title: string;
  status: StepStatus;
  /** Shown only while the step is current. */
  children: ReactNode;
};

export function GuideStep({ stepNumber, title, status, children }: GuideStepProps) {
  const isCurrent = status === 'current';

  return (
    <View className="gap-1">
      <View
        accessible
        aria-label={`Step ${stepNumber}, ${title}: ${STATUS_LABELS[status]}`}
        className="flex-row items-center gap-3"
      >
        <View
          className={joinClassNames(
            'h-7 w-7 items-center justify-center rounded-full',
            isCurrent ? 'bg-selected' : 'bg-raised',
          )}
        >
          {status === 'done' ? (
            <Icon name="checkmark" size={16} tone="success" />
          ) : (
            <Text
              variant="captionStrong"
              tone={isCurrent ? 'onSelected' : 'muted'}
              maxFontSizeMultiplier={1.3}
            >
              {stepNumber}
            </Text>
          )}
        </View>
        <Text variant="label" tone={status === 'upcoming' ? 'muted' : 'default'} className="flex-1">
          {title}
        </Text>
      </View>
      {isCurrent && <View className="gap-3 pb-1 pl-10">{children}</View>}
    </View>
  );
}
