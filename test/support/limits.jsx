import { screen } from '@testing-library/react-native';

import { getCapabilities } from '@/dev/phone/phone-state';

import { advanceTime, performAction, pressControl } from './app';
import { getSession, SECOND_MS } from './phone';

/** Opens Limits from a Home without limits, and enables the limit named `title`. */
export async function enableLimit(phone, title) {
  await pressControl(phone, /No limits set/);
  await pressControl(phone, title, 'switch');
}

/** Presses Home's toggle, and in manual mode also turns the hotspot on as the owner would. */
export async function turnHotspotOn(phone) {
  await pressControl(phone, 'Hotspot', 'switch');
  if (getCapabilities(phone.getState()).canToggleHotspot)
    await advanceTime(phone, phone.getState().startDelayMs);
  else await performAction(phone, () => phone.setHotspotOn(true));
  expect(screen.getByText('On')).toBeOnTheScreen();
}

/** Lets the system confirm a requested stop. */
export function waitForStop(phone) {
  return advanceTime(phone, SECOND_MS);
}

export function expectStopped(phone, endReason) {
  expect(phone.getState().wifiState).toBe('off');
  expect(getSession(phone)).toMatchObject({ state: 'off', endReason });
}

/** The result of a reached limit in manual mode. */
export function expectStillOnAlert(phone, bodyText) {
  expect(phone.getState().wifiState).toBe('on');
  expect(phone.getState().notifications).toContainEqual(
    expect.objectContaining({
      kind: 'alert',
      title: 'The hotspot is still on',
      body: expect.stringContaining(bodyText),
      tapAction: 'openSystemPage',
    }),
  );
}
