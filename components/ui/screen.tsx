import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from './screen-header';

type ScreenProps = {
  /** Without a title, the screen has no header. */
  title?: string;
  onBack?: () => void;
  headerAccessory?: ReactNode;
  /** When false, `children` fill the screen without padding: for a list that scrolls itself. */
  scrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Screen({
  title,
  onBack,
  headerAccessory,
  scrollable = true,
  scrollViewRef,
  footer,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    // An edge-to-edge window is not resized for the keyboard, so the screen pads itself.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        className="flex-1 bg-background"
        style={{
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: isAboveTabBar ? 0 : insets.bottom,
        }}
      >
        {title !== undefined && <ScreenHeader title={title} onBack={onBack} accessory={headerAccessory} />}
        {scrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-3 px-4 pb-4"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <View className="gap-2 px-4 pb-4 pt-2">{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
