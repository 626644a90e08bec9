import './simulator.css';

import type { ReactNode } from 'react';

import { COLORS } from '@/constants/theme';
import { createColorVariables } from '@/constants/theme-variables';
import { useThemeName } from '@/hooks/use-theme';

type SimulatorRootProps = {
  children: ReactNode;
};

/** Fills the window, and gives simulator.css the app's color tokens. */
export function SimulatorRoot({ children }: SimulatorRootProps) {
  const colorScheme = useThemeName();

  return (
    <div className="simulator" style={{ ...createColorVariables(COLORS[colorScheme]), colorScheme }}>
      {children}
    </div>
  );
}
