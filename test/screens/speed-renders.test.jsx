import { SpeedScreen } from '@/app/screens/speed-screen';
import { SpeedCaption } from '@/components/speed/speed-caption';
import { SpeedGauge } from '@/components/speed/speed-gauge';
import { SpeedHistory } from '@/components/speed/speed-history';
import { createSampleResults, SAMPLE_SERVER_URL } from '@/dev/scenarios/speed';

import { advanceTime, pressControl, renderApp } from '../support/app';
import { SECOND_MS, setUpPhone } from '../support/phone';

function mockComponent(modulePath, name) {
  const component = jest.fn(jest.requireActual(modulePath)[name]);
  // React Navigation warns about a screen whose function name is not capitalized.
  return { [name]: Object.defineProperty(component, 'name', { value: name }) };
}

jest.mock('@/app/screens/speed-screen', () => mockComponent('@/app/screens/speed-screen', 'SpeedScreen'));
jest.mock('@/components/speed/speed-caption', () =>
  mockComponent('@/components/speed/speed-caption', 'SpeedCaption'),
);
jest.mock('@/components/speed/speed-gauge', () =>
  mockComponent('@/components/speed/speed-gauge', 'SpeedGauge'),
);
jest.mock('@/components/speed/speed-history', () =>
  mockComponent('@/components/speed/speed-history', 'SpeedHistory'),
);

test('progress events render the gauge, but not the screen, its caption or the history', async () => {
  const phone = setUpPhone({
    settings: { speedTestUrl: SAMPLE_SERVER_URL },
    records: { speedResults: createSampleResults(3) },
  });
  await renderApp(phone, 'Speed');
  await pressControl(phone, 'Start');
  jest.clearAllMocks();

  await advanceTime(phone, 5 * SECOND_MS);

  expect(SpeedGauge).toHaveBeenCalled();
  expect(SpeedScreen).not.toHaveBeenCalled();
  expect(SpeedCaption).not.toHaveBeenCalled();
  expect(SpeedHistory).not.toHaveBeenCalled();
});
