import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Modal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { joinClassNames } from './class-names';
import { ModalPortal } from './modal-portal';
import { Text } from './text';

const ENTER_DISTANCE = 96;
const DISMISS_DISTANCE = 80;

type BottomSheetProps = {
  visible: boolean;
  title: string;
  /** Called for the back gesture, a tap on the backdrop and a downward drag of the title. */
  onDismiss: () => void;
  /** Mounted each time the sheet opens. They render one `SheetContent`. */
  children: ReactNode;
};

export function BottomSheet({ visible, title, onDismiss, children }: BottomSheetProps) {
  return (
    <ModalPortal visible={visible}>
      <Modal
        visible={visible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={`Close ${title}`}
        style={styles.wrapper}
        contentContainerStyle={styles.surface}
      >
        <SheetPanel title={title} onDismiss={onDismiss}>
          {children}
        </SheetPanel>
      </Modal>
    </ModalPortal>
  );
}

function SheetPanel({ title, onDismiss, children }: Omit<BottomSheetProps, 'visible'>) {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTER_DISTANCE);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0));
  }, [offset]);

  // The panel always returns to its position, because `onDismiss` may ask for confirmation first.
  const dragGesture = Gesture.Pan()
    .onUpdate((event) => {
      offset.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      offset.set(withTiming(0));
    });

  return (
    <Animated.View style={[styles.panel, offsetStyle]}>
      <View
        role="dialog"
        aria-label={title}
        className="shrink rounded-t-sheet bg-background"
        style={{ paddingBottom: insets.bottom }}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="gap-4 px-4 pb-3 pt-2.5">
            <View className="h-1 w-8 self-center rounded-full bg-disabled" />
            <Text role="heading" variant="title">
              {title}
            </Text>
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}

type SheetContentProps = {
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

export function SheetContent({ footer, children }: SheetContentProps) {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-4 pb-2 pt-1">
        {children}
      </ScrollView>
      <View className={joinClassNames('gap-2 px-4 pt-2', footer !== undefined && 'pb-4')}>{footer}</View>
    </>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: 24 },
  surface: { flexShrink: 1, width: '100%', maxWidth: 640, alignSelf: 'center', shadowColor: 'transparent' },
  panel: { flexShrink: 1 },
});
