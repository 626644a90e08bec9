import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useShallow } from 'zustand/react/shallow';

import { ManualModePage } from '@/components/onboarding/manual-mode-page';
import {
  selectOnboardingPages,
  type OnboardingPageName,
  type PageProps,
} from '@/components/onboarding/onboarding-pages';
import { PermissionPage } from '@/components/onboarding/permission-page';
import { WelcomePage } from '@/components/onboarding/welcome-page';
import { useRuntime } from '@/hooks/use-runtime';
import { useStores } from '@/hooks/use-stores';

// Each page is a route, so that Android's back gesture returns to the previous one.
const Stack = createNativeStackNavigator<Record<OnboardingPageName, undefined>>();

function OnboardingPage({ name, ...pageProps }: PageProps & { name: OnboardingPageName }) {
  if (name === 'welcome') return <WelcomePage {...pageProps} />;
  if (name === 'manualMode') return <ManualModePage {...pageProps} />;
  return <PermissionPage name={name} {...pageProps} />;
}

export function OnboardingScreen() {
  const { commands } = useRuntime();
  const pageNames = useStores(useShallow(selectOnboardingPages));

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
      {pageNames.map((name, index) => (
        <Stack.Screen key={name} name={name}>
          {({ navigation }) => (
            <OnboardingPage
              name={name}
              stepNumber={index}
              stepCount={pageNames.length - 1}
              onBack={navigation.goBack}
              onNext={() => {
                const nextName = pageNames[index + 1];
                if (nextName) navigation.navigate(nextName);
                else void commands.updateSettings({ isOnboardingComplete: true });
              }}
            />
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
