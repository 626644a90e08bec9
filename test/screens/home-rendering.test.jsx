import { MetricCard } from '@/components/ui/metric-card';
import { Text } from '@/components/ui/text';
import { createHomeScenario } from '@/dev/scenarios/home';

import { advanceTime, renderApp } from '../support/app';
import { SECOND_MS, setUpPhone, startSharing } from '../support/phone';

jest.mock('@/components/ui/metric-card', () => ({
  ...jest.requireActual('@/components/ui/metric-card'),
  MetricCard: jest.fn(() => null),
}));
jest.mock('@/components/ui/text', () => ({ Text: jest.fn(() => null) }));

test('a poll renders the data tile and nothing else', async () => {
  const phone = setUpPhone(
    createHomeScenario({ limits: { timerEnabled: false }, state: { trafficMbps: 8 } }),
  );
  await startSharing(phone);
  await renderApp(phone);
  MetricCard.mockClear();
  Text.mockClear();

  await advanceTime(phone, 10 * SECOND_MS);

  expect(new Set(MetricCard.mock.calls.map(([props]) => props.label))).toEqual(new Set(['Data']));
  expect(Text).not.toHaveBeenCalled();
});
