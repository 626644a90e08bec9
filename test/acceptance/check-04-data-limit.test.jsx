import { screen } from '@testing-library/react-native';

import { LAPTOP } from '@/dev/sample-data';

import { advanceTime, performAction, pressControl, renderApp } from '../support/app';
import { enableLimit, expectStillOnAlert, expectStopped, turnHotspotOn } from '../support/limits';
import { getNotificationTexts, MB, SECOND_MS, setUpPhone, TOGGLING_MODES } from '../support/phone';

const DOWNLOAD_MBPS = 20;
const DOWNLOAD_DURATION_MS = Math.ceil(((60 * MB * 8) / (DOWNLOAD_MBPS * 1e6)) * SECOND_MS);

async function download60MbWith50MbLimit(mode) {
  const phone = setUpPhone({ mode, state: { clients: [LAPTOP] } });
  await renderApp(phone);
  await enableLimit(phone, 'Data');
  await pressControl(phone, '50 MB', 'radio');
  await pressControl(phone, 'Save');
  await turnHotspotOn(phone);
  await performAction(phone, () => phone.updateState({ trafficMbps: DOWNLOAD_MBPS }));
  await advanceTime(phone, DOWNLOAD_DURATION_MS);
  return phone;
}

test.each(TOGGLING_MODES)('check 4: in %s mode, a 50 MB limit stops a 60 MB download', async (mode) => {
  const phone = await download60MbWith50MbLimit(mode);

  expectStopped(phone, 'data');
  expect(phone.counters.getTotalBytes()).toBeGreaterThanOrEqual(50 * MB);
  expect(phone.counters.getTotalBytes()).toBeLessThan(53 * MB);
  expect(screen.getByText('Off')).toBeOnTheScreen();
  expect(getNotificationTexts(phone)).toContainEqual(expect.stringContaining('50 MB data limit was reached'));
});

test('check 4: in manual mode, a 50 MB limit alerts during a 60 MB download and Home stays On', async () => {
  const phone = await download60MbWith50MbLimit('manual');

  expectStillOnAlert(phone, '50 MB data limit');
  expect(screen.getByText('On')).toBeOnTheScreen();
});
