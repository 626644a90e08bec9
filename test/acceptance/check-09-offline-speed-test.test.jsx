import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '../support/app';
import { CONTROL_MODES, MINUTE_MS, setUpPhone } from '../support/phone';

describe.each(CONTROL_MODES)('in %s mode', (mode) => {
  test('check 9: in airplane mode, a speed test shows "No internet connection" and saves no result', async () => {
    const phone = setUpPhone({ mode, state: { upstream: 'none' } });
    await renderApp(phone);
    await pressControl(phone, 'Speed', 'tab');

    await pressControl(phone, 'Start');
    expect(screen.getByText('No internet connection')).toBeOnTheScreen();

    await advanceTime(phone, MINUTE_MS);
    expect(screen.getByText('No tests yet')).toBeOnTheScreen();
    expect(phone.storage.has('speed-results.v1')).toBe(false);
  });
});
