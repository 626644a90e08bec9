import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { joinClassNames } from '@/components/ui/class-names';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TileIllustration, type TileIcons } from '@/components/ui/tile-illustration';

import type { PageProps } from './onboarding-pages';

type StepHeaderProps = Omit<PageProps, 'onNext'>;

function StepHeader({ stepNumber, stepCount, onBack }: StepHeaderProps) {
  return (
    <View className="min-h-header flex-row items-center pl-1 pr-control">
      <IconButton icon="chevron-back" label="Back" tone="default" size={24} onPress={onBack} />
      <View
        accessible
        aria-label={`Step ${stepNumber} of ${stepCount}`}
        className="flex-1 flex-row justify-center gap-1.5"
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            className={joinClassNames(
              'h-1 w-8 rounded-full',
              index < stepNumber ? 'bg-primary-text' : 'bg-disabled',
            )}
          />
        ))}
      </View>
    </View>
  );
}

type OnboardingLayoutProps = StepHeaderProps & {
  icons: TileIcons;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
};

export function OnboardingLayout({
  icons,
  title,
  message,
  footer,
  children,
  ...stepProps
}: OnboardingLayoutProps) {
  return (
    <Screen scrollable={false} footer={footer}>
      {stepProps.stepNumber > 0 && <StepHeader {...stepProps} />}
      <ScrollView contentContainerClassName="grow justify-center gap-2.5 px-4 pb-4">
        <TileIllustration icons={icons} />
        <Text role="heading" variant="headline" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="max-w-[320px] self-center pb-3 text-center">
          {message}
        </Text>
        {children}
      </ScrollView>
    </Screen>
  );
}
