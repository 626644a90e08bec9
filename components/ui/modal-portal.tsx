import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { OverlayLayer } from './overlay-layer';

const ModalCountContext = createContext<((update: (count: number) => number) => void) | null>(null);

type ModalHostProps = {
  children: ReactNode;
};

/** Hides `children` from TalkBack while a modal is open. Paper's own `accessibilityViewIsModal` is iOS only. */
export function ModalHost({ children }: ModalHostProps) {
  const [modalCount, setModalCount] = useState(0);

  return (
    <ModalCountContext value={setModalCount}>
      <Portal.Host>
        <View aria-hidden={modalCount > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </Portal.Host>
    </ModalCountContext>
  );
}

type ModalPortalProps = {
  visible: boolean;
  children: ReactNode;
};

/** Renders a Paper modal above the app, in the area that the keyboard leaves free. */
export function ModalPortal({ visible, children }: ModalPortalProps) {
  const setModalCount = use(ModalCountContext);

  useEffect(() => {
    if (!visible) return;
    setModalCount?.((count) => count + 1);
    return () => {
      setModalCount?.((count) => count - 1);
      Keyboard.dismiss();
    };
  }, [visible, setModalCount]);

  return (
    <Portal>
      <OverlayLayer>{children}</OverlayLayer>
    </Portal>
  );
}
