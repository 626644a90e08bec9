import { Pressable, View } from 'react-native';

import { joinClassNames } from './class-names';
import { playSelectionHaptic } from './haptics';
import { Text } from './text';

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
  disabled?: boolean;
};

export function SegmentedControl<Value extends string | number>({
  label,
  showLabel = false,
  options,
  value,
  onChange,
  disabled = false,
}: SegmentedControlProps<Value>) {
  // Segments share the row equally, and wrap when large text makes one wider than its share.
  const segmentWidthPercent = Math.floor(100 / options.length);

  function selectValue(nextValue: Value) {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View className="gap-1.5">
      {showLabel && <Text variant="bodyStrong">{label}</Text>}
      <View
        role="radiogroup"
        aria-label={label}
        className={joinClassNames(
          'flex-row flex-wrap rounded-button border border-border px-1',
          disabled && 'opacity-50',
        )}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-label={option.accessibilityLabel ?? option.label}
              aria-checked={isSelected}
              disabled={disabled}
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
  );
}
