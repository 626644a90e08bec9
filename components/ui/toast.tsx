import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Button, type ButtonAction } from './button';
import { joinClassNames } from './class-names';
import { OverlayLayer } from './overlay-layer';
import { SeverityIcon, type Severity } from './severity-icon';
import { Text } from './text';

const TOAST_TYPE = 'message';
const SHORT_DURATION_MS = 4_000;
const LONG_DURATION_MS = 8_000;
/** Clears the tab bar and a screen's pinned footer. */
const BOTTOM_OFFSET = 84;

type ToastContent = {
  message: string;
  severity?: Severity;
  action?: ButtonAction;
};

export function showToast(message: string, options: Omit<ToastContent, 'message'> = {}): void {
  const needsAttention = options.action !== undefined || options.severity === 'error';
  Toast.show({
    type: TOAST_TYPE,
    visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
    props: { message, ...options },
  });
}

function ToastCard({ isVisible, props: content }: ToastConfigParams<Partial<ToastContent>>) {
  const { message, severity = 'success', action } = content;
  if (message === undefined) return null;

  function runAction() {
    Toast.hide();
    action?.onPress();
  }

  // The library keeps the last toast mounted after it has slid out.
  return (
    <View
      aria-hidden={!isVisible}
      className={joinClassNames(
        'min-h-control w-[92%] max-w-[480px] flex-row items-center gap-3 rounded-card border border-disabled bg-raised px-3.5',
        !isVisible && 'pointer-events-none',
      )}
    >
      <SeverityIcon severity={severity} />
      <Text role="alert" aria-live="polite" className="flex-1 py-3">
        {message}
      </Text>
      {action && <Button label={action.label} variant="text" compact onPress={runAction} className="-mr-3" />}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { [TOAST_TYPE]: (params) => <ToastCard {...params} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  return (
    <OverlayLayer>
      <Toast
        config={TOAST_CONFIG}
        type={TOAST_TYPE}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
      />
    </OverlayLayer>
  );
}
