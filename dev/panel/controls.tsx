import { useId, type ReactNode } from 'react';

type SectionProps = {
  title: string;
  children: ReactNode;
};

export function Section({ title, children }: SectionProps) {
  return (
    <section aria-label={title} className="simulator-section">
      <h3>{title}</h3>
      {children}
    </section>
  );
}

type ActionProps = {
  label: string;
  onClick: () => unknown;
  disabled?: boolean;
};

export function Action({ label, onClick, disabled }: ActionProps) {
  return (
    <button type="button" className="simulator-button" disabled={disabled} onClick={() => onClick()}>
      {label}
    </button>
  );
}

type SelectProps<Value> = {
  label: string;
  value: Value;
  options: readonly (readonly [value: Value, label: string])[];
  onChange: (value: Value) => unknown;
};

export function Select<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>) {
  const id = useId();
  // A scenario can set a value that the panel does not offer.
  const isListed = options.some(([optionValue]) => optionValue === value);

  function selectIndex(index: number) {
    const option = options[index];
    if (option) onChange(option[0]);
  }

  return (
    <div className="simulator-row">
      <label htmlFor={id}>{label}</label>
      <select id={id} value={value} onChange={(event) => selectIndex(event.target.selectedIndex)}>
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
        {!isListed && <option>{value}</option>}
      </select>
    </div>
  );
}

type CheckboxProps = {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
  disabled?: boolean;
};

export function Checkbox({ label, checked, onChange, disabled }: CheckboxProps) {
  return (
    <label className="simulator-row">
      {label}
      <input
        type="checkbox"
        checked={checked}
        disabled={disabled}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

type PercentSliderProps = {
  label: string;
  percent: number;
  onChange: (percent: number) => unknown;
};

export function PercentSlider({ label, percent, onChange }: PercentSliderProps) {
  return (
    <label className="simulator-row">
      {label}: {percent}%
      <input type="range" value={percent} onChange={(event) => onChange(event.target.valueAsNumber)} />
    </label>
  );
}
