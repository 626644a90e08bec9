// Checks what `expo export` and `expo prebuild` produce. It needs no Android SDK. Run it with `npm run test:build`.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { before, describe, test } = require('node:test');

const { AndroidConfig } = require('expo/config-plugins');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/android-export');
const MAX_BYTECODE_BYTES = 5_000_000;

function runTool(...parameters) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  return execFileSync('npx', parameters, { cwd: ROOT_DIRECTORY, env, encoding: 'utf8' });
}

function findExportedFile(suffix) {
  const name = fs
    .readdirSync(EXPORT_DIRECTORY, { recursive: true })
    .find((fileName) => fileName.endsWith(suffix));
  return path.join(EXPORT_DIRECTORY, name);
}

describe('the production bundle', () => {
  before(() =>
    runTool('expo', 'export', '--platform', 'android', '--source-maps', '--output-dir', EXPORT_DIRECTORY),
  );

  test('has the app and nothing from dev/, test/ or bench/', () => {
    const { sources } = JSON.parse(fs.readFileSync(findExportedFile('.map'), 'utf8'));

    assert.ok(sources.includes('/app/screens/home-screen.tsx'));
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|bench)\//.test(source)),
      [],
    );
  });

  test('is at most 5.0 MB of bytecode', (context) => {
    const { size } = fs.statSync(findExportedFile('.hbc'));

    context.diagnostic(`bytecode: ${size} bytes`);
    assert.ok(size <= MAX_BYTECODE_BYTES, `expected at most ${MAX_BYTECODE_BYTES} bytes, got ${size}`);
  });
});

describe('the generated Android project', () => {
  let manifest;

  before(async () => {
    runTool('expo', 'prebuild', '--platform', 'android', '--no-install');
    const manifestPath = path.join(ROOT_DIRECTORY, 'android/app/src/main/AndroidManifest.xml');
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
  });

  test('has backup and device transfer off', () => {
    const attributes = manifest.application[0].$;

    assert.equal(attributes['android:allowBackup'], 'false');
    assert.match(attributes['android:dataExtractionRules'], /^@xml\//);
  });

  // The module's own manifest is merged by Gradle, and test/native/ checks its permissions.
  test('adds only the permissions for the speed test and haptics', () => {
    const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');

    assert.deepEqual(
      permissions.map(({ $ }) => $['android:name']),
      ['android.permission.INTERNET', 'android.permission.VIBRATE'],
    );
  });

  test('links the hotspot module', () => {
    const output = runTool('expo-modules-autolinking', 'resolve', '--platform', 'android', '--json');

    assert.match(output, /app\.spotkeeper\.hotspot\.HotspotServiceModule/);
  });
});
