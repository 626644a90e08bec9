import type { InitialState } from '@react-navigation/native';

import type { RootStackParamList, TabParamList } from '@/app/routes';

import type { PhoneSetup } from '../phone/set-up-phone';
import type { SimulatedPhone } from '../phone/simulated-phone';

export type RouteName = keyof TabParamList | Exclude<keyof RootStackParamList, 'Tabs' | 'Onboarding'>;

/** A named state of the phone and the app, opened with `?scenario=NAME`. */
export type Scenario = PhoneSetup & {
  route?: RouteName;
  /** Runs before the app is shown. */
  prepare?(phone: SimulatedPhone): Promise<unknown>;
  /** Holds a passing state, such as Starting. */
  isClockPaused?: boolean;
};

const TAB_NAMES: string[] = [
  'Home',
  'Devices',
  'Schedules',
  'Speed',
  'Settings',
] satisfies (keyof TabParamList)[];

export function createNavigationState(route: RouteName | undefined): InitialState | undefined {
  if (route === undefined) return undefined;
  return TAB_NAMES.includes(route)
    ? { routes: [{ name: 'Tabs', state: { routes: [{ name: route }] } }] }
    : { routes: [{ name: 'Tabs' }, { name: route }] };
}
