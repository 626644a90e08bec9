import { screen } from '@testing-library/react-native';

import { advanceTime, performAction, pressControl, renderApp } from '../support/app';
import {
  enableLimit,
  expectStillOnAlert,
  expectStopped,
  turnHotspotOn,
  waitForStop,
} from '../support/limits';
import { MINUTE_MS, setUpPhone, TOGGLING_MODES } from '../support/phone';

async function drainFrom21To20Percent(mode) {
  const phone = setUpPhone({
    mode,
    limits: { batteryPercent: 10 },
    state: { battery: { percent: 21, isCharging: false } },
  });
  await renderApp(phone);
  await enableLimit(phone, 'Battery');
  await pressControl(phone, '20%', 'radio');
  await pressControl(phone, 'Save');
  await turnHotspotOn(phone);
  await advanceTime(phone, MINUTE_MS);
  expect(phone.getState()).toMatchObject({ wifiState: 'on', notifications: [] });

  await performAction(phone, () => phone.updateState({ battery: { percent: 20, isCharging: false } }));
  await waitForStop(phone);
  return phone;
}

test.each(TOGGLING_MODES)('check 5: in %s mode, the hotspot stops at a battery level of 20', async (mode) => {
  const phone = await drainFrom21To20Percent(mode);

  expectStopped(phone, 'battery');
  expect(screen.getByText('Off')).toBeOnTheScreen();
});

test('check 5: in manual mode, a battery level of 20 alerts and Home stays On', async () => {
  const phone = await drainFrom21To20Percent('manual');

  expectStillOnAlert(phone, '20% limit');
  expect(screen.getByText('On')).toBeOnTheScreen();
});
