import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Panel } from './panel';
import { PhoneScreen } from './phone-screen';
import type { Preview } from './preview';
import { SimulatorRoot } from './simulator-root';
import { PreviewContext } from './use-preview';

/** The same breakpoint as in simulator.css. */
const MIN_WIDE_WIDTH = 800;

type SimulatorProps = {
  preview: Preview;
};

/** In a narrow window the panel is mounted only while it is open, so that it adds no names to the page. */
export function Simulator({ preview }: SimulatorProps) {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <PreviewContext value={preview}>
      <SimulatorRoot>
        <PhoneScreen showsStatusBar={isWide} />
        {isWide && <Panel />}
        {!isWide && isPanelOpen && <Panel onClose={() => setIsPanelOpen(false)} />}
        {!isWide && !isPanelOpen && (
          <button type="button" className="simulator-handle" onClick={() => setIsPanelOpen(true)}>
            Simulator
          </button>
        )}
      </SimulatorRoot>
    </PreviewContext>
  );
}
