import { SAMPLE_CONFIG } from '@/dev/sample-data';
import { DEFAULT_PHONE_STATE } from '@/dev/phone/phone-state';

import { getSession, runCommand, SECOND_MS, setUpPhone, startSharing } from '../support/phone';

const FACTORY_CONFIG = DEFAULT_PHONE_STATE.systemConfig;

function getRecord(phone, name) {
  return phone.getRuntime().stores[name].getValue();
}

test('opening a fresh install writes nothing to the system', async () => {
  const phone = setUpPhone();

  await phone.openApp();

  expect(phone.getState().systemConfig).toEqual(FACTORY_CONFIG);
});

test('the first start stores the previous and the generated configuration before it starts', async () => {
  const phone = setUpPhone();
  let storageAtStart;
  phone.addCallListener((name) => name === 'hotspot.start' && (storageAtStart = new Map(phone.storage)));

  await startSharing(phone);

  expect(JSON.parse(storageAtStart.get('previous-config.v1'))).toEqual(FACTORY_CONFIG);
  expect(JSON.parse(storageAtStart.get('hotspot-config.v1'))).toMatchObject(phone.getState().systemConfig);
});

test('the first start keeps the phone’s configuration when it cannot be backed up', async () => {
  const phone = setUpPhone({ state: { unwritableKeys: ['previous-config'] } });

  await startSharing(phone);

  expect(phone.getState()).toMatchObject({ wifiState: 'on', systemConfig: FACTORY_CONFIG });
});

test('a generated configuration that the system rejects is not kept', async () => {
  const phone = setUpPhone({ state: { configWriteError: 'invalidConfig' } });

  await startSharing(phone);

  expect(getSession(phone).state).toBe('error');
  expect(getRecord(phone, 'config')).toMatchObject(FACTORY_CONFIG);
});

test('a WPA3 password set in the system settings is adopted and never reverted', async () => {
  const systemConfig = { ...FACTORY_CONFIG, security: 'wpa3', password: 'changed-elsewhere' };
  const phone = setUpPhone({ records: { config: SAMPLE_CONFIG }, state: { systemConfig } });

  await startSharing(phone);

  expect(phone.getState().systemConfig).toEqual(systemConfig);
  expect(getRecord(phone, 'config')).toMatchObject(systemConfig);
});

test('gaining full control after a first start adopts the phone’s configuration', async () => {
  const phone = setUpPhone({ mode: 'standard' });
  await startSharing(phone);
  await phone.setHotspotOn(false);

  await phone.updateState({ shizukuStatus: 'ready' });
  await startSharing(phone);

  expect(phone.getState().systemConfig).toEqual(FACTORY_CONFIG);
});

test('a later save keeps the first previous configuration', async () => {
  const phone = setUpPhone();
  await startSharing(phone);

  await runCommand(phone, 'saveConfig', SAMPLE_CONFIG);

  expect(getRecord(phone, 'previousConfig')).toEqual(FACTORY_CONFIG);
});

test('a save that the system refuses changes nothing', async () => {
  const phone = setUpPhone();
  await startSharing(phone);
  const config = getRecord(phone, 'config');
  await phone.updateState({ configWriteError: 'invalidConfig' });

  const result = await runCommand(phone, 'saveConfig', SAMPLE_CONFIG);
  await phone.advanceTime(SECOND_MS);

  expect(result).toBe('invalidConfig');
  expect(getRecord(phone, 'config')).toBe(config);
});

test('saving an open network drops the password', async () => {
  const phone = setUpPhone();
  await phone.openApp();

  await runCommand(phone, 'saveConfig', { ...SAMPLE_CONFIG, security: 'open' });

  expect(phone.storage.get('hotspot-config.v1')).not.toContain(SAMPLE_CONFIG.password);
  expect(phone.getState().systemConfig.password).toBeNull();
});

test.each(['standard', 'manual'])(
  '%s mode stores no configuration that the owner has not confirmed',
  async (mode) => {
    const phone = setUpPhone({ mode });

    await startSharing(phone);

    expect(getRecord(phone, 'config')).toBeNull();
  },
);
