import { Pressable, View } from 'react-native';

import { joinClassNames } from './class-names';
import { playSelectionHaptic } from './haptics';
import { Text } from './text';

/** Under 100, so that a rounding error cannot wrap the last segment. */
const ROW_WIDTH_PERCENT = 99.9;

export type SegmentOption<Value> = {
  value: Value;
  label: string;
  accessibilityLabel?: string;
};

type SegmentedControlProps<Value> = {
  /** Names the group for TalkBack. */
  label: string;
  /** Also draws `label` above the control, as a text field does. */
  showLabel?: boolean;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  showLabel = false,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  // Segments share the row equally, and wrap when large text makes one wider than its share.
  const segmentWidthPercent = ROW_WIDTH_PERCENT / options.length;

  function selectValue(nextValue: Value) {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View className="gap-1.5">
      {showLabel && <Text variant="bodyStrong">{label}</Text>}
      {/* Yoga resolves a percentage `minWidth` against the row's parent, so the row has no padding or border. */}
      <View className="rounded-button border border-border px-1">
        <View role="radiogroup" aria-label={label} className="flex-row flex-wrap">
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Pressable
                key={option.value}
                role="radio"
                aria-label={option.accessibilityLabel ?? option.label}
                aria-checked={isSelected}
                onPress={() => selectValue(option.value)}
                className="min-h-touch max-w-full grow py-1 active:opacity-70"
                style={{ minWidth: `${segmentWidthPercent}%` }}
              >
                <View
                  className={joinClassNames(
                    'grow justify-center overflow-hidden rounded-md p-0.5',
                    isSelected && 'bg-selected',
                  )}
                >
                  <Text
                    variant={isSelected ? 'bodyStrong' : 'body'}
                    tone={isSelected ? 'onSelected' : 'muted'}
                    className="text-center"
                  >
                    {option.label}
                  </Text>
                </View>
              </Pressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}
