import '@/global.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ui/error-boundary';
import type { IconName } from '@/components/ui/icon';
import { ModalHost } from '@/components/ui/modal-portal';
import { ToastHost } from '@/components/ui/toast';
import { PAPER_THEMES } from '@/constants/paper-theme';
import { COLORS, FONT_FAMILIES } from '@/constants/theme';
import { createColorVariables } from '@/constants/theme-variables';
import { useThemeName } from '@/hooks/use-theme';

const FONT_SOURCES = {
  ...Ionicons.font,
  [FONT_FAMILIES.regular]: require('@/assets/fonts/PlusJakartaSans-Regular.ttf'),
  [FONT_FAMILIES.semibold]: require('@/assets/fonts/PlusJakartaSans-SemiBold.ttf'),
  [FONT_FAMILIES.bold]: require('@/assets/fonts/PlusJakartaSans-Bold.ttf'),
};

const THEME_VARIABLES = {
  dark: vars(createColorVariables(COLORS.dark)),
  light: vars(createColorVariables(COLORS.light)),
};

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Ionicons name={name as IconName} size={size} color={color} aria-hidden />,
};

type ThemeProviderProps = {
  children: ReactNode;
};

/** Provides everything that components/ui/ needs. A context that sheets and dialogs read must wrap it. */
export function ThemeProvider({ children }: ThemeProviderProps) {
  const themeName = useThemeName();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[themeName].background);
  }, [themeName]);

  // The splash screen stays until the first view is drawn. After a font error, the system font is used.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {/* The variables are set above the portal host, so that sheets and dialogs inherit them. */}
        <View className="flex-1 overflow-hidden" style={THEME_VARIABLES[themeName]}>
          <PaperProvider theme={PAPER_THEMES[themeName]} settings={PAPER_SETTINGS}>
            <ErrorBoundary>
              <ModalHost>{children}</ModalHost>
            </ErrorBoundary>
          </PaperProvider>
          <ToastHost />
          <StatusBar style="auto" />
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
