import { NavigationContainer, type InitialState } from '@react-navigation/native';

import { ProblemToasts } from '@/components/status/problem-toasts';
import { NAVIGATION_THEMES } from '@/constants/navigation-theme';
import type { Runtime } from '@/controllers/create-runtime';
import { RuntimeContext } from '@/hooks/use-runtime';
import { useStores } from '@/hooks/use-stores';
import { useThemeName } from '@/hooks/use-theme';

import { RootNavigator } from './root-navigator';
import { ThemeProvider } from './theme-provider';

type NavigationProps = { initialNavigationState?: InitialState };

function Navigation({ initialNavigationState }: NavigationProps) {
  const themeName = useThemeName();
  const isLoading = useStores((stores) => stores.system.getState().startupPhase === 'loading');
  if (isLoading) return null;

  return (
    <NavigationContainer
      theme={NAVIGATION_THEMES[themeName]}
      initialState={initialNavigationState}
      documentTitle={{ enabled: false }}
    >
      <RootNavigator />
      <ProblemToasts />
    </NavigationContainer>
  );
}

export function AppRoot({ runtime, initialNavigationState }: NavigationProps & { runtime: Runtime }) {
  return (
    <RuntimeContext value={runtime}>
      <ThemeProvider>
        <Navigation initialNavigationState={initialNavigationState} />
      </ThemeProvider>
    </RuntimeContext>
  );
}
