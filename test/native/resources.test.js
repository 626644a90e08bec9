const { COLORS } = require('@/constants/theme');

const {
  findAll,
  kotlinText,
  manifestText,
  parseXml,
  readModuleFile,
  resourceFiles,
} = require('./module-sources');

const REMOTE_VIEWS_TAGS = ['FrameLayout', 'ImageView', 'LinearLayout', 'ProgressBar', 'TextView', 'include'];
const TINT_COLORS = ['halo', 'ripple'];

const resourceText = Object.values(resourceFiles).join('\n');

function findTypedNames(text, pattern) {
  return [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

function listDefinedResources() {
  const fileResources = Object.keys(resourceFiles)
    .filter((file) => !file.startsWith('values'))
    .map((file) => file.replace('.xml', ''));
  return new Set([
    ...fileResources,
    ...findTypedNames(resourceText, /<(color|string|style) name="(\w+)"/g),
    ...findTypedNames(resourceText, /@\+(id)\/(\w+)/g),
  ]);
}

function listUsedResources() {
  return new Set([
    ...findTypedNames(kotlinText, /(?<!android\.)\bR\.(\w+)\.(\w+)/g),
    ...findTypedNames(resourceText + manifestText + readModuleFile('app.plugin.js'), /["'>]@(\w+)\/(\w+)/g),
  ]);
}

/** Returns the color resources of `file`, by theme token name. */
function readColors(file) {
  const entries = [...resourceFiles[file].matchAll(/name="spotkeeper_(\w+)">(#\w+)/g)]
    .filter(([, name]) => !TINT_COLORS.includes(name))
    .map(([, name, value]) => [name.replace(/_(\w)/g, (_, letter) => letter.toUpperCase()), value]);
  return Object.fromEntries(entries);
}

test.each(Object.keys(resourceFiles))('%s is well-formed', async (file) => {
  await expect(parseXml(resourceFiles[file])).resolves.toEqual(expect.any(Object));
});

test('the module defines exactly the resources that it uses', () => {
  expect([...listDefinedResources()].sort()).toEqual([...listUsedResources()].sort());
});

test('the layouts use only views that RemoteViews can inflate', () => {
  const layouts = Object.entries(resourceFiles).filter(([file]) => file.startsWith('layout/'));
  const tags = new Set(layouts.flatMap(([, text]) => findAll(text, /<(\w[\w.]*)/g)));
  expect([...tags].sort()).toEqual(REMOTE_VIEWS_TAGS);
});

test.each(['small', 'wide'])('the %s widget has the root id that receives the tap', async (size) => {
  const { LinearLayout } = await parseXml(resourceFiles[`layout/spotkeeper_widget_${size}.xml`]);
  expect(LinearLayout.$['android:id']).toBe('@android:id/background');
});

test('the widget has no periodic update to wake the app', () => {
  expect(resourceFiles['xml/spotkeeper_widget_info.xml']).toContain('android:updatePeriodMillis="0"');
});

test('the light colors are the theme tokens', () => {
  expect(COLORS.light).toMatchObject(readColors('values/colors.xml'));
});

test('the dark colors are the theme tokens', () => {
  expect(COLORS.dark).toMatchObject({
    ...readColors('values/colors.xml'),
    ...readColors('values-night/colors.xml'),
  });
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes every storage domain', async (section) => {
  const rules = await parseXml(resourceFiles['xml/spotkeeper_data_extraction_rules.xml']);
  expect(rules['data-extraction-rules'][section][0].exclude.map((rule) => rule.$)).toEqual(
    ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ domain, path: '.' })),
  );
});
