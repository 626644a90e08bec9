import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppRoot } from '@/app/app-root';
import { createNavigationState } from '@/dev/scenarios/scenario';

/** How far JavaScript timers advance for animations to finish. The phone's clock does not move with it. */
const ANIMATION_MS = 1000;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

/** Runs `action` on the phone or the screen, then lets the app react and its animations finish. */
export async function performAction(phone, action) {
  await act(async () => {
    await action();
    await phone.advanceTime(0);
  });
  await act(async () => {
    jest.advanceTimersByTime(ANIMATION_MS);
    await phone.advanceTime(0);
  });
}

/** Opens the whole app on `phone`, at Home or at `route`. */
export async function renderApp(phone, route) {
  const runtime = await phone.openApp();
  render(<AppRoot runtime={runtime} initialNavigationState={createNavigationState(route)} />);
  await performAction(phone, () => undefined);
}

export function advanceTime(phone, durationMs) {
  return performAction(phone, () => phone.advanceTime(durationMs));
}

export function pressControl(phone, name, role = 'button') {
  return performAction(phone, () => fireEvent.press(screen.getByRole(role, { name })));
}

export function enterText(phone, label, text) {
  return performAction(phone, () => fireEvent.changeText(screen.getByLabelText(label), text));
}
