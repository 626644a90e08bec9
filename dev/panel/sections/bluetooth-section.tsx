import { CAR } from '../../sample-data';
import { Action, Checkbox, Section } from '../controls';
import { usePhoneState, usePreview } from '../use-preview';

export function BluetoothSection() {
  const { phone } = usePreview();
  const { isBluetoothEnabled, pairedDevices } = usePhoneState();
  const otherDevices = pairedDevices.filter(({ address }) => address !== CAR.address);
  const isCarPaired = otherDevices.length < pairedDevices.length;
  const canConnect = isBluetoothEnabled && isCarPaired;

  return (
    <Section title="Bluetooth">
      <Checkbox
        label="Enabled"
        checked={isBluetoothEnabled}
        onChange={(isEnabled) => phone.updateState({ isBluetoothEnabled: isEnabled })}
      />
      <Checkbox
        label="Car paired"
        checked={isCarPaired}
        onChange={(isPaired) =>
          phone.updateState({ pairedDevices: isPaired ? [...otherDevices, CAR] : otherDevices })
        }
      />
      <div className="simulator-actions">
        <Action
          label="Connect car"
          onClick={() => phone.setBluetoothConnected(CAR.address, true)}
          disabled={!canConnect}
        />
        <Action
          label="Disconnect car"
          onClick={() => phone.setBluetoothConnected(CAR.address, false)}
          disabled={!canConnect}
        />
      </div>
    </Section>
  );
}
