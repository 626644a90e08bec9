import { SAMPLE_CONFIG } from '@/dev/sample-data';

import { SECOND_MS, setUpPhone, TOGGLING_MODES } from '../support/phone';

/** No screen is ever mounted, the process is dead at the tap, and Shizuku's binder takes 3 s. */
async function addAndTapWidget(mode, records) {
  const phone = setUpPhone({ mode, records, state: { binderDelayMs: 3 * SECOND_MS } });
  await phone.updateState({ widgetCount: 1 });
  await phone.advanceTime(5 * SECOND_MS);
  phone.killProcess();
  await phone.tapWidget();
  return phone;
}

describe.each([
  ['with a stored configuration', { config: SAMPLE_CONFIG }],
  ['without a stored configuration', {}],
])('%s', (_, records) => {
  test.each(TOGGLING_MODES)(
    'check 11: a widget tap turns the hotspot on and shows On, in %s mode',
    async (mode) => {
      const phone = await addAndTapWidget(mode, records);
      expect(phone.getState().widget.state).not.toBe('on');

      await phone.advanceTime(5 * SECOND_MS);

      expect(phone.getState()).toMatchObject({ wifiState: 'on', widget: { stateLabel: 'On' } });
    },
  );

  test('check 11: a widget tap opens the system page and shows On after the change, in manual mode', async () => {
    const phone = await addAndTapWidget('manual', records);
    await phone.advanceTime(20 * SECOND_MS);
    expect(phone.getState()).toMatchObject({
      openedPages: ['tetherSettings'],
      widget: { stateLabel: 'Off' },
    });

    await phone.setHotspotOn(true);

    expect(phone.getState().widget.stateLabel).toBe('On');
  });
});

test('check 11: the first start from the widget generates the name and password, in privileged mode', async () => {
  const phone = await addAndTapWidget('privileged', {});

  await phone.advanceTime(5 * SECOND_MS);

  const { systemConfig, widget } = phone.getState();
  expect(systemConfig).toMatchObject({ ssid: expect.stringMatching(/^Spotkeeper-/), security: 'wpa2' });
  expect(widget.networkName).toBe(systemConfig.ssid);
});
