const {
  findAll,
  kotlinFiles,
  kotlinText,
  manifestText,
  parseXml,
  readModuleFile,
} = require('./module-sources');

const PACKAGE = 'app.spotkeeper.hotspot';
const COMPONENT_CLASS =
  /^class (\w+) : (?:Activity|AppWidgetProvider|BroadcastReceiver|Service|TileService)\(/gm;

let components;

function listClasses(pattern) {
  return Object.values(kotlinFiles).flatMap((source) => {
    const [packageName] = findAll(source, /^package (.+)/gm);
    return findAll(source, pattern).map((className) => `${packageName}.${className}`);
  });
}

function findComponent(className) {
  return components.find((component) => component.$['android:name'].endsWith(`.${className}`));
}

function listActions(className) {
  const filters = findComponent(className)['intent-filter'];
  return filters.flatMap((filter) => filter.action.map((action) => action.$['android:name']));
}

beforeAll(async () => {
  const [application] = (await parseXml(manifestText)).manifest.application;
  components = ['activity', 'provider', 'receiver', 'service'].flatMap((tag) => application[tag]);
});

test('the manifest declares exactly the component classes of the module', () => {
  const names = components.map((component) => component.$['android:name']);
  expect(names.filter((name) => name.startsWith(PACKAGE)).sort()).toEqual(
    listClasses(COMPONENT_CLASS).sort(),
  );
});

test('autolinking names the module class', () => {
  const { android } = JSON.parse(readModuleFile('expo-module.config.json'));
  expect(android.modules).toEqual(listClasses(/^class (\w+) : Module\(/gm));
});

test('the keep rules name existing classes', () => {
  const keptClasses = findAll(readModuleFile('android/consumer-rules.pro'), /^-keep\w* class (\S+)/gm);
  expect(listClasses(/^(?:class|object) (\w+)/gm)).toEqual(expect.arrayContaining(keptClasses));
});

test('only the components that another system process must reach are exported', () => {
  const exportedComponents = components.filter((component) => component.$['android:exported'] !== 'false');
  expect(exportedComponents.map((component) => component.$['android:name']).sort()).toEqual([
    `${PACKAGE}.background.BluetoothReceiver`,
    `${PACKAGE}.widget.HotspotTileService`,
    'rikka.shizuku.ShizukuProvider',
  ]);
});

test.each([
  ['HotspotTileService', 'android.permission.BIND_QUICK_SETTINGS_TILE'],
  ['ShizukuProvider', 'android.permission.INTERACT_ACROSS_USERS_FULL'],
])('a caller of %s needs %s', (className, permission) => {
  expect(findComponent(className).$['android:permission']).toBe(permission);
});

test('the Bluetooth receiver listens only to protected broadcasts', () => {
  expect(listActions('BluetoothReceiver')).toEqual([
    'android.bluetooth.device.action.ACL_CONNECTED',
    'android.bluetooth.device.action.ACL_DISCONNECTED',
  ]);
});

test('the Bluetooth receiver is disabled until a trigger is set', () => {
  expect(findComponent('BluetoothReceiver').$['android:enabled']).toBe('false');
});

test('every pending intent is immutable', () => {
  const flags = findAll(kotlinText, /PendingIntent\.get\w+\(.*, (\S+)\)/g);
  expect(new Set(flags)).toEqual(new Set(['PendingIntent.FLAG_IMMUTABLE']));
});

test('every system change that drops or shifts an alarm is received', () => {
  expect(listActions('SystemChangeReceiver')).toEqual([
    'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.TIMEZONE_CHANGED',
    'android.intent.action.TIME_SET',
  ]);
});

test('the foreground service declares the type that it starts with', () => {
  expect([
    findComponent('HotspotForegroundService').$['android:foregroundServiceType'],
    ...findAll(kotlinText, /FOREGROUND_SERVICE_TYPE_(\w+)/g),
  ]).toEqual(['connectedDevice', 'CONNECTED_DEVICE']);
});

test('the manifest requests exactly the permissions that docs/android.md explains', () => {
  const [section] = findAll(readModuleFile('../../docs/android.md'), /^## Permissions$([^]*?)^## /gm);
  const documentedPermissions = findAll(section, /^\| (.*?) \|/gm).flatMap((cell) =>
    findAll(cell, /`(\w+)`/g),
  );
  const permissions = findAll(manifestText, /<uses-permission\s+android:name="android\.permission\.(\w+)"/g);
  expect(permissions.sort()).toEqual(documentedPermissions.sort());
});

test('location is requested only up to Android 12', () => {
  expect(findAll(manifestText, /_LOCATION" android:maxSdkVersion="(\d+)"/g)).toEqual(['32', '32']);
});
