import { isEqualJson } from '@/utils/is-equal-json';

import { DEFAULT_PHONE_STATE, type PhoneState, type SimulatedClient } from '../../phone/phone-state';
import { GUEST_PHONE, LAPTOP } from '../../sample-data';
import { APPROXIMATE_MEASUREMENT } from '../../scenarios/speed';
import { Checkbox, Section, Select } from '../controls';
import { usePhoneState, usePreview } from '../use-preview';

const UPSTREAM_OPTIONS = [
  ['cellular', 'Mobile data'],
  ['wifi', 'Wi-Fi'],
  ['none', 'Airplane mode'],
] as const;

const TRAFFIC_OPTIONS = [0, 1, 5, 50, 300, 1000].map((mbps) => [mbps, `${mbps} Mbps`] as const);

const CLIENTS = { 'Laptop in range': LAPTOP, 'Guest phone in range': GUEST_PHONE };

const SPEED_TEST_OUTCOMES: Record<string, PhoneState['speedTestOutcome']> = {
  Steady: DEFAULT_PHONE_STATE.speedTestOutcome,
  Approximate: APPROXIMATE_MEASUREMENT,
  Timeout: { reason: 'timeout' },
  Stalled: { reason: 'stalled' },
  Unreachable: { reason: 'unreachable' },
  'Sign-in page': { reason: 'unexpectedResponse' },
  'HTTP 403': { reason: 'httpError', status: 403 },
  'HTTP 429': { reason: 'httpError', status: 429 },
  'HTTP 500': { reason: 'httpError', status: 500 },
};
const OUTCOME_NAMES = Object.keys(SPEED_TEST_OUTCOMES);

export function NetworkSection() {
  const { phone } = usePreview();
  const { upstream, clients, trafficMbps, speedTestOutcome, isCableConnected } = usePhoneState();
  const outcomeName = OUTCOME_NAMES.find((name) => isEqualJson(SPEED_TEST_OUTCOMES[name], speedTestOutcome));

  function setClientInRange(client: SimulatedClient, isInRange: boolean) {
    const otherClients = clients.filter(({ mac }) => mac !== client.mac);
    return phone.updateState({ clients: isInRange ? [...otherClients, client] : otherClients });
  }

  return (
    <Section title="Network">
      <Select
        label="Upstream"
        value={upstream}
        options={UPSTREAM_OPTIONS}
        onChange={(value) => phone.updateState({ upstream: value })}
      />
      {Object.entries(CLIENTS).map(([label, client]) => (
        <Checkbox
          key={label}
          label={label}
          checked={clients.some(({ mac }) => mac === client.mac)}
          onChange={(isInRange) => setClientInRange(client, isInRange)}
        />
      ))}
      <Select
        label="Client traffic"
        value={trafficMbps}
        options={TRAFFIC_OPTIONS}
        onChange={(mbps) => phone.updateState({ trafficMbps: mbps })}
      />
      <Checkbox
        label="USB or Ethernet cable"
        checked={isCableConnected}
        onChange={(isConnected) => phone.updateState({ isCableConnected: isConnected })}
      />
      <Select
        label="Speed test"
        value={outcomeName ?? 'From the scenario'}
        options={OUTCOME_NAMES.map((name) => [name, name] as const)}
        onChange={(name) => phone.updateState({ speedTestOutcome: SPEED_TEST_OUTCOMES[name] })}
      />
      <p className="simulator-note">Any server address works here.</p>
    </Section>
  );
}
