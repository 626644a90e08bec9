import { Checkbox, PercentSlider, Section } from '../controls';
import { usePhoneState, usePreview } from '../use-preview';

export function BatterySection() {
  const { phone } = usePreview();
  const { battery } = usePhoneState();

  return (
    <Section title="Battery">
      <PercentSlider
        label="Level"
        percent={battery.percent ?? 0}
        onChange={(percent) => phone.updateState({ battery: { ...battery, percent } })}
      />
      <Checkbox
        label="Charging"
        checked={battery.isCharging}
        onChange={(isCharging) => phone.updateState({ battery: { ...battery, isCharging } })}
      />
    </Section>
  );
}
