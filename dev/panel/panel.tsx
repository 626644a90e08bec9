import { SCENARIOS } from '../scenarios';
import { Action, Select } from './controls';
import { AccessSection } from './sections/access-section';
import { BatterySection } from './sections/battery-section';
import { BluetoothSection } from './sections/bluetooth-section';
import { ClockSection } from './sections/clock-section';
import { HotspotSection } from './sections/hotspot-section';
import { NetworkSection } from './sections/network-section';
import { NotificationsSection } from './sections/notifications-section';
import { ProcessSection } from './sections/process-section';
import { SystemPagesSection } from './sections/system-pages-section';
import { WidgetSection } from './sections/widget-section';
import { usePreview } from './use-preview';

const SCENARIO_OPTIONS = Object.keys(SCENARIOS).map((name) => [name, name] as const);

type PanelProps = {
  /** Set where the panel covers the app. */
  onClose?: () => void;
};

export function Panel({ onClose }: PanelProps) {
  const { scenarioName } = usePreview();

  return (
    <aside aria-label="Simulator" className="simulator-panel simulator-text">
      <header>
        <div>
          <h2>Simulated phone</h2>
          <p className="simulator-note">Everything that Android would do around the app.</p>
        </div>
        {onClose && <Action label="Back to the app" onClick={onClose} />}
        <Select
          label="Scenario"
          value={scenarioName}
          options={SCENARIO_OPTIONS}
          onChange={(name) => window.location.assign(`?scenario=${name}`)}
        />
      </header>
      <div className="simulator-sections">
        <div>
          <WidgetSection />
          <NotificationsSection />
          <SystemPagesSection />
          <ProcessSection />
        </div>
        <div>
          <ClockSection />
          <HotspotSection />
          <NetworkSection />
        </div>
        <div>
          <AccessSection />
          <BatterySection />
          <BluetoothSection />
        </div>
      </div>
    </aside>
  );
}
