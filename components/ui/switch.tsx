import { Pressable, View } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';

import { useThemeColors } from '@/hooks/use-theme';

import { joinClassNames } from './class-names';
import { playToggleHaptic } from './haptics';

const TRANSPARENT_TRACK = { false: 'transparent', true: 'transparent' };

type SwitchProps = {
  /** Read by TalkBack. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

/**
 * Android's switch has a thin track and is under 48 dp high. So Paper's switch draws only the thumb, on a
 * full-height track, and the surrounding target handles touches and TalkBack.
 */
export function Switch({ label, value, onValueChange, disabled = false }: SwitchProps) {
  const colors = useThemeColors();

  function toggleValue() {
    playToggleHaptic();
    onValueChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={toggleValue}
      className="h-touch w-touch items-center justify-center active:opacity-70"
    >
      <View
        aria-hidden
        className={joinClassNames(
          'pointer-events-none h-[26px] w-[46px] items-center justify-center rounded-full',
          value ? 'bg-primary' : 'bg-disabled',
          disabled && 'opacity-40',
        )}
      >
        <PaperSwitch
          value={value}
          color={colors.onPrimary}
          thumbColor={colors.onPrimary}
          trackColor={TRANSPARENT_TRACK}
          focusable={false}
        />
      </View>
    </Pressable>
  );
}
