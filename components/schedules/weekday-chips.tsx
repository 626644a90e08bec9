import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { RADII, SIZES, TYPE_SCALE } from '@/constants/theme';
import { useScaledWindowWidth } from '@/hooks/use-scaled-window-width';
import { useThemeColors } from '@/hooks/use-theme';

import { getOrderedWeekdays } from './schedule-text';

/** Seven touch targets, their gaps and the sheet's padding. */
const MIN_SINGLE_ROW_WIDTH = 380;
/** Above this, "Wed" does not fit a quarter of a 320 dp screen. */
const MAX_FONT_SCALE = 1.8;

type WeekdayChipsProps = {
  weekdays: number[];
  firstWeekday: number;
  onChange: (weekdays: number[]) => void;
};

export function WeekdayChips({ weekdays, firstWeekday, onChange }: WeekdayChipsProps) {
  const colors = useThemeColors();
  const scaledWidth = useScaledWindowWidth();
  const widthStyle = scaledWidth >= MIN_SINGLE_ROW_WIDTH ? styles.singleRowChip : styles.twoRowChip;

  function toggleWeekday(weekday: number) {
    playSelectionHaptic();
    onChange(
      weekdays.includes(weekday)
        ? weekdays.filter((other) => other !== weekday)
        : [...weekdays, weekday].sort(),
    );
  }

  return (
    <View className="flex-row flex-wrap gap-x-0.5 gap-y-1">
      {getOrderedWeekdays(firstWeekday).map(({ weekday, name }) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Chip
            key={weekday}
            accessibilityLabel={name}
            selected={isSelected}
            showSelectedCheck={false}
            selectedColor={isSelected ? colors.onSelected : colors.textMuted}
            onPress={() => toggleWeekday(weekday)}
            style={[
              styles.chip,
              widthStyle,
              { backgroundColor: isSelected ? colors.selected : colors.raised },
            ]}
            textStyle={styles.label}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {name.slice(0, 3)}
          </Chip>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { borderWidth: 0, borderRadius: RADII.button },
  singleRowChip: { flex: 1 },
  twoRowChip: { width: '24.4%' },
  // The label's margins set the height of Paper's touch target.
  label: {
    ...TYPE_SCALE.body,
    flexGrow: 1,
    marginLeft: 0,
    marginRight: 0,
    marginVertical: (SIZES.touch - TYPE_SCALE.body.lineHeight) / 2,
    textAlign: 'center',
  },
});
