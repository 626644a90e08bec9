const withBackupDisabled = require('@/modules/hotspot-service/app.plugin');

async function applyPlugin(attributes) {
  const config = withBackupDisabled({ name: 'Spotkeeper', slug: 'spotkeeper' });
  const { modResults } = await config.mods.android.manifest({
    ...config,
    modRequest: {},
    modResults: { manifest: { application: [{ $: { 'android:name': '.MainApplication', ...attributes } }] } },
  });
  return modResults.manifest.application[0].$;
}

test("the plugin overrides Expo's default of allowing backup", async () => {
  expect(await applyPlugin({ 'android:allowBackup': 'true' })).toMatchObject({
    'android:allowBackup': 'false',
  });
});

test('the plugin points the application at the data extraction rules', async () => {
  expect(await applyPlugin({})).toMatchObject({
    'android:dataExtractionRules': '@xml/spotkeeper_data_extraction_rules',
  });
});

test('the plugin keeps the other application attributes', async () => {
  expect(await applyPlugin({ 'android:label': 'Spotkeeper' })).toMatchObject({
    'android:label': 'Spotkeeper',
  });
});

test('app.json lists the plugin', () => {
  expect(require('@/app.json').expo.plugins).toContain('./modules/hotspot-service/app.plugin.js');
});
