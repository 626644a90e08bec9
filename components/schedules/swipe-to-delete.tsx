import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconButton } from '@/components/ui/icon-button';

type SwipeToDeleteProps = {
  /** Read by TalkBack for the revealed button. */
  label: string;
  onDelete: () => void;
  children: ReactNode;
};

/** Spans the screen and pads `children` itself, so that they slide to the screen's edge. */
export function SwipeToDelete({ label, onDelete, children }: SwipeToDeleteProps) {
  const [isOpen, setIsOpen] = useState(false);

  function renderDeleteButton() {
    return (
      <View aria-hidden={!isOpen} className="justify-center pr-3.5">
        <IconButton icon="trash-outline" label={label} variant="danger" onPress={onDelete} />
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      renderRightActions={renderDeleteButton}
      overshootFriction={8}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      <View className="px-4">{children}</View>
    </ReanimatedSwipeable>
  );
}
