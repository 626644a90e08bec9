import type { RequestBehavior } from '../../phone/phone-state';
import { Action, Checkbox, Section, Select } from '../controls';
import { usePhoneState, usePreview } from '../use-preview';

const STOP_OPTIONS: [RequestBehavior, string][] = [
  ['confirm', 'Confirm'],
  ['internalError', 'Refuse'],
  ['stall', 'Stall'],
];
const START_OPTIONS: [RequestBehavior, string][] = [...STOP_OPTIONS, ['noChannel', 'Find no channel']];

export function HotspotSection() {
  const { phone } = usePreview();
  const { wifiState, systemConfig, startBehavior, stopBehavior, isCarrierRefusing } = usePhoneState();

  return (
    <Section title="System hotspot">
      <dl>
        <dt>State</dt>
        <dd>{wifiState}</dd>
        <dt>Name</dt>
        <dd>{systemConfig.ssid}</dd>
        <dt>Password</dt>
        <dd>{systemConfig.password ?? 'None'}</dd>
      </dl>
      <div className="simulator-actions">
        <Action
          label="Turn on outside"
          onClick={() => phone.setHotspotOn(true)}
          disabled={wifiState === 'on'}
        />
        <Action
          label="Turn off or drop"
          onClick={() => phone.setHotspotOn(false)}
          disabled={wifiState === 'off'}
        />
      </div>
      <Select
        label="Start requests"
        value={startBehavior}
        options={START_OPTIONS}
        onChange={(behavior) => phone.updateState({ startBehavior: behavior })}
      />
      <Select
        label="Stop requests"
        value={stopBehavior}
        options={STOP_OPTIONS}
        onChange={(behavior) => phone.updateState({ stopBehavior: behavior })}
      />
      <Checkbox
        label="Carrier refuses Standard mode"
        checked={isCarrierRefusing}
        onChange={(isRefusing) => phone.updateState({ isCarrierRefusing: isRefusing })}
      />
    </Section>
  );
}
