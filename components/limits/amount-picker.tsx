import { useState } from 'react';

import { SegmentedControl, type SegmentOption } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { LIMIT_PRESETS } from '@/domain/limits';
import { PRESET_FIELDS, type PresetLimitKind } from '@/domain/limits-draft';
import { BYTES_PER_MB } from '@/domain/units';
import { formatBytes, formatMinutes } from '@/utils/format';

import type { LimitSectionProps } from './limit-card';
import { describeFieldError, LIMIT_TITLES } from './limit-text';

type Choice = number | 'custom';

type AmountFormat = {
  fieldLabel: string;
  unit: string;
  formatAmount(amount: number): string;
};

const AMOUNT_FORMATS: Record<PresetLimitKind, AmountFormat> = {
  timer: { fieldLabel: 'Timer in minutes', unit: 'min', formatAmount: formatMinutes },
  data: {
    fieldLabel: 'Data limit in MB',
    unit: 'MB',
    formatAmount: (megabytes) => formatBytes(megabytes * BYTES_PER_MB),
  },
  battery: { fieldLabel: 'Battery level in percent', unit: '%', formatAmount: (percent) => `${percent}%` },
  idle: { fieldLabel: 'Idle time in minutes', unit: 'min', formatAmount: formatMinutes },
};

/** "MB", or "MB · 2 GB" once the amount reaches a larger unit. */
function formatSuffix({ unit, formatAmount }: AmountFormat, amount: number): string {
  const amountText = formatAmount(amount);
  const isInFieldUnit = amountText.replace(' ', '') === `${amount}${unit}`;
  return isInFieldUnit ? unit : `${unit} · ${amountText}`;
}

type AmountPickerProps = LimitSectionProps & { kind: PresetLimitKind };

/** The presets of a limit, and the field for a custom amount. */
export function AmountPicker({ form, kind }: AmountPickerProps) {
  const [hasChosenCustom, setHasChosenCustom] = useState(false);
  const field = PRESET_FIELDS[kind];
  const format = AMOUNT_FORMATS[kind];
  const { isCustom, text } = form.draft[kind];
  const amount = form.limits[field];
  const error = describeFieldError(form.errors, field);
  const options: SegmentOption<Choice>[] = [
    ...LIMIT_PRESETS[field].map((preset) => ({ value: preset, label: format.formatAmount(preset) })),
    { value: 'custom', label: 'Custom', accessibilityLabel: `Custom ${LIMIT_TITLES[kind].toLowerCase()}` },
  ];

  function selectChoice(choice: Choice) {
    setHasChosenCustom(choice === 'custom');
    form.updateDraft(
      kind,
      choice === 'custom' ? { isCustom: true } : { isCustom: false, text: String(choice) },
    );
  }

  return (
    <>
      <SegmentedControl
        label={`${LIMIT_TITLES[kind]} presets`}
        options={options}
        value={isCustom ? 'custom' : amount}
        onChange={selectChoice}
      />
      {isCustom && (
        <TextField
          label={format.fieldLabel}
          showLabel={false}
          value={text}
          onChangeText={(value) => form.updateDraft(kind, { text: value })}
          inputMode="numeric"
          autoFocus={hasChosenCustom}
          suffix={error ? format.unit : formatSuffix(format, amount)}
          error={error}
        />
      )}
    </>
  );
}
