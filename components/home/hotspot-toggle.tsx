import { Pressable, useWindowDimensions, View } from 'react-native';

import { playToggleHaptic } from '@/components/ui/haptics';
import { useRuntime } from '@/hooks/use-runtime';
import { useCapabilities, useStores } from '@/hooks/use-stores';

import { selectHomeState } from './home-selectors';
import { ToggleFace, type ToggleAppearance } from './toggle-face';
import { ToggleRing } from './toggle-ring';
import { useStartBlocker } from './use-start-blocker';

const DIAMETERS = {
  regular: { outer: 216, inner: 174, face: 128 },
  compact: { outer: 168, inner: 136, face: 104 },
};
const MIN_REGULAR_WINDOW_HEIGHT = 700;

function getAppearance(isOn: boolean, isUnavailable: boolean): ToggleAppearance {
  if (isUnavailable) return 'disabled';
  return isOn ? 'on' : 'off';
}

export function HotspotToggle() {
  const { commands } = useRuntime();
  const state = useStores(selectHomeState);
  const canToggle = useCapabilities().canToggleHotspot;
  const isBlocked = useStartBlocker() !== null;
  const { height } = useWindowDimensions();

  // The hotspot counts as on from the system's confirmation of the start until its confirmation of the stop.
  const isOn = state === 'on' || state === 'stopping' || state === 'stopFailed';
  const isChanging = state === 'starting' || state === 'stopping';
  const isUnavailable = isBlocked || state === 'checking';
  const diameters = isBlocked || height < MIN_REGULAR_WINDOW_HEIGHT ? DIAMETERS.compact : DIAMETERS.regular;
  const ringProps = { isActive: isOn || isChanging, isPulsing: isChanging };

  function toggleHotspot() {
    playToggleHaptic();
    void commands.toggleHotspot();
  }

  return (
    <View className="items-center justify-center" style={{ height: diameters.outer }}>
      <ToggleRing position="outer" diameter={diameters.outer} {...ringProps} />
      <ToggleRing position="inner" diameter={diameters.inner} {...ringProps} />
      <Pressable
        role="switch"
        aria-label="Hotspot"
        aria-checked={isOn}
        aria-busy={isChanging || state === 'checking'}
        accessibilityHint={canToggle ? undefined : 'Opens Android’s hotspot settings'}
        disabled={isUnavailable || isChanging}
        onPress={toggleHotspot}
        className="rounded-full active:opacity-70"
      >
        <ToggleFace appearance={getAppearance(isOn, isUnavailable)} diameter={diameters.face} />
      </Pressable>
    </View>
  );
}
