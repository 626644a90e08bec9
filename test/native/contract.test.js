const { HEADLESS_TASK_KEY } = require('@/modules/hotspot-service/types');

const { findAll, kotlinFiles, kotlinText, readModuleFile } = require('./module-sources');
const {
  describeFields,
  describeFunctions,
  getProperties,
  getStringLiterals,
  getType,
} = require('./typescript-contract');

const FUNCTION_GROUPS = [
  'HotspotFunctions',
  'BackgroundFunctions',
  'BluetoothFunctions',
  'PlatformFunctions',
];

const TYPES_BY_RECORD = {
  Alert: 'Alert',
  Capabilities: 'Capabilities',
  Client: 'Client',
  DeadlineAlarm: 'DeadlineAlarm',
  NetworkConfig: 'NetworkConfig',
  NotificationAction: 'OngoingNotification.actions',
  NotificationContent: 'NotificationContent',
  OngoingNotification: 'OngoingNotification',
  PairedDevice: 'BluetoothDevice',
  SystemState: 'SystemState',
  TetherState: 'TetherState',
  WidgetState: 'WidgetState',
};

const TYPES_BY_ENUM = {
  Band: 'NetworkConfig.band',
  ControlMode: 'ControlMode',
  PermissionStatus: 'PermissionStatus',
  Security: 'NetworkConfig.security',
  SessionState: 'WidgetState.state',
  ShizukuStatus: 'ShizukuStatus',
  SpecialPermission: 'SpecialPermission',
  SystemErrorCode: 'SystemErrorCode',
  TapAction: 'WidgetState.tapAction',
  TetherKind: 'TetherKind',
  TetherRequirement: 'TetherState.unmetRequirement',
  Upstream: 'SystemState.upstream',
  WifiState: 'SystemState.wifiState',
};

const moduleSource = kotlinFiles['HotspotServiceModule.kt'];
const headlessEventSource = kotlinFiles['core/HeadlessEvent.kt'];

function replaceRecordNames(text) {
  return text.replace(new RegExp(`\\b(${Object.keys(TYPES_BY_RECORD).join('|')})\\b`, 'g'), 'Record');
}

function getKotlinEnumValues(name) {
  const [body] = findAll(kotlinText, new RegExp(`enum class ${name}\\(.*\\{([^}]*)\\}`, 'g'));
  return findAll(body, /"(\w+)"/g).sort();
}

function getKotlinFields(name) {
  const [body] = findAll(kotlinText, new RegExp(`class ${name}\\(([^]*?)\\) : Record`, 'g'));
  return findAll(body, /@Field val (\w+: [\w<>?]+)/g)
    .map(replaceRecordNames)
    .sort();
}

test('the module has the name that index.ts requires', () => {
  const [requiredName] = findAll(readModuleFile('index.ts'), /requireNativeModule<\w+>\('(\w+)'\)/g);
  expect(findAll(moduleSource, /\bName\("(\w+)"\)/g)).toEqual([requiredName]);
});

test('the module defines exactly the declared functions, with their kinds and parameters', () => {
  const definitions = moduleSource.matchAll(
    /\b(\w*Function)\("(\w+)"\)(?: Coroutine)? \{(?: (\w+: .+?) ->)?/g,
  );
  const kotlinFunctions = [...definitions].map(
    ([, kind, name, parameters = '']) => `${kind} ${name}(${replaceRecordNames(parameters)})`,
  );
  const declaredFunctions = FUNCTION_GROUPS.flatMap((group) => describeFunctions(getType(group)));
  expect(kotlinFunctions.sort()).toEqual(declaredFunctions.sort());
});

test('the module defines exactly the declared events', () => {
  expect(getKotlinEnumValues('ModuleEvent')).toEqual(
    Object.keys(getProperties(getType('ModuleEvents'))).sort(),
  );
});

test('every module event is emitted', () => {
  const [body] = findAll(kotlinText, /enum class ModuleEvent\(.*\{([^}]*)\}/g);
  const emittedConstants = new Set(findAll(kotlinText, /emitEvent\(ModuleEvent\.(\w+)/g));
  expect(emittedConstants).toEqual(new Set(findAll(body, /(\w+)\(/g)));
});

test('the headless task has the declared key', () => {
  expect(findAll(kotlinText, /HEADLESS_TASK_KEY = "(\w+)"/g)).toEqual([HEADLESS_TASK_KEY]);
});

test('the headless events have the declared types and fields', () => {
  const kotlinEvents = findAll(headlessEventSource, /: HeadlessEvent\((.*)\)/g).map((argumentText) =>
    findAll(argumentText, /"(\w+)"/g).join(' '),
  );
  const declaredEvents = getType('HeadlessEvent').types.map((member) => {
    const { type, ...fields } = getProperties(member);
    return [type.value, ...Object.keys(fields)].join(' ');
  });
  expect(kotlinEvents.sort()).toEqual(declaredEvents.sort());
});

test('every notification action maps to an event', () => {
  const declaredTypes = getStringLiterals(getType('OngoingNotification.actions.eventType'));
  expect(findAll(headlessEventSource, /"(\w+)" ->/g).sort()).toEqual(declaredTypes.sort());
});

test('every Kotlin record is compared with a TypeScript type', () => {
  const recordNames = findAll(kotlinText, /@OptimizedRecord\n(?:data )?class (\w+)/g);
  expect(recordNames.sort()).toEqual(Object.keys(TYPES_BY_RECORD));
});

test.each(Object.entries(TYPES_BY_RECORD))('record %s has the fields of %s', (recordName, typePath) => {
  expect(getKotlinFields(recordName)).toEqual(describeFields(getType(typePath)).sort());
});

test.each(Object.entries(TYPES_BY_ENUM))('enum %s has the values of %s', (enumName, typePath) => {
  expect(getKotlinEnumValues(enumName)).toEqual(getStringLiterals(getType(typePath)).sort());
});

test('the C++ function has the JNI name of the external Kotlin function', () => {
  const [methodName] = findAll(kotlinFiles['background/TimeZoneCache.kt'], /external fun (\w+)/g);
  expect(readModuleFile('android/src/main/cpp/time-zone-cache.cpp')).toContain(
    `Java_app_spotkeeper_hotspot_background_TimeZoneCache_${methodName}(`,
  );
});

test('Kotlin loads the library that CMake builds', () => {
  const builtLibraries = findAll(readModuleFile('android/CMakeLists.txt'), /add_library\((\w+)/g);
  expect(findAll(kotlinText, /loadLibrary\("(\w+)"\)/g)).toEqual(builtLibraries);
});

test('alerts use the notification id of expo-notifications, so either can replace the other', () => {
  const delegateSource = readModuleFile(
    '../../node_modules/expo-notifications/android/src/main/java/expo/modules/notifications/service/delegates/ExpoPresentationDelegate.kt',
  );
  const [expoId] = findAll(delegateSource, /ANDROID_NOTIFICATION_ID = (\d+)/g);
  expect(findAll(kotlinText, /ALERT_NOTIFICATION_ID = (\d+)/g)).toEqual([expoId]);
});

test('the permission service checks the channel that alerts use', () => {
  const pattern = /ALERTS_CHANNEL_ID = ["'](\w+)["']/g;
  const [checkedId] = findAll(readModuleFile('../../services/permission-service.ts'), pattern);
  expect(findAll(kotlinText, pattern)).toEqual([checkedId]);
});
