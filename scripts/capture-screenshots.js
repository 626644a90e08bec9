// Usage: npm run screenshots [-- NAME_FILTER]
//
// Captures each scenario of the dev entry in both themes and two sizes, into build/screenshots/.
// NAME_FILTER is a regular expression. A file in screenshot-steps/ adds captures that need interaction:
//
//   module.exports = {
//     'setup-sheet': { scenario: 'home-on', run: (page) => page.getByLabel('Edit network').click() },
//   };
//
// `scenario` defaults to the key, in which case the steps apply to that scenario's own capture.

const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');

const { getLaunchOptions, PHONE_CONTEXT_OPTIONS } = require('../test/browser/support/chromium');
const { collectPageErrors } = require('../test/browser/support/page-errors');
const { startPreview } = require('../test/browser/support/preview');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../build/screenshots');
const STEPS_DIRECTORY = path.join(__dirname, 'screenshot-steps');
const ACTION_TIMEOUT_MS = 15_000;
const ANIMATION_DURATION_MS = 600;

const VARIANTS = [
  { colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
  { colorScheme: 'light', viewport: { width: 320, height: 568 } },
];

function loadSteps() {
  const stepFiles = fs.existsSync(STEPS_DIRECTORY) ? fs.readdirSync(STEPS_DIRECTORY) : [];
  return Object.assign({}, ...stepFiles.map((fileName) => require(path.join(STEPS_DIRECTORY, fileName))));
}

async function readScenarioNames(browser, previewUrl) {
  const page = await browser.newPage();
  page.on('pageerror', (error) => console.error(error));
  await page.goto(previewUrl);
  const namesHandle = await page.waitForFunction(() => window.scenarioNames);
  const scenarioNames = await namesHandle.jsonValue();
  await page.close();
  return scenarioNames;
}

async function captureVariant(browser, previewUrl, { name, scenario = name, run }, variant) {
  const page = await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, ...variant, deviceScaleFactor: 2 });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const errors = collectPageErrors(page);
  try {
    await page.goto(`${previewUrl}/?scenario=${encodeURIComponent(scenario)}`, { waitUntil: 'networkidle' });
    await page.getByRole('heading', { includeHidden: true }).first().waitFor({ state: 'attached' });
    await run?.(page);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  } catch (error) {
    errors.push(error.message);
  }
  const fileName = `${variant.colorScheme}-${variant.viewport.width}.png`;
  const image = await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, fileName) });
  await page.close();
  return { image, width: variant.viewport.width, errors };
}

async function writeContactSheet(browser, screenshots, outputPath) {
  const imageTags = screenshots.map(
    ({ image, width }) => `<img width="${width}" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  const page = await browser.newPage();
  await page.setContent(
    `<main style="display: inline-flex; align-items: start; gap: 16px; padding: 16px; background: gray">
      ${imageTags.join('')}
    </main>`,
  );
  await page.locator('main').screenshot({ path: outputPath });
  await page.close();
}

async function captureScenarios(browser, previewUrl, nameFilter) {
  const steps = loadSteps();
  const allNames = new Set([...(await readScenarioNames(browser, previewUrl)), ...Object.keys(steps)]);
  const names = [...allNames].filter((name) => nameFilter.test(name));
  if (names.length === 0) throw new Error(`No scenario matches ${nameFilter}: ${[...allNames].join(', ')}`);

  for (const name of names) {
    const screenshots = await Promise.all(
      VARIANTS.map((variant) => captureVariant(browser, previewUrl, { name, ...steps[name] }, variant)),
    );
    const contactSheetPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
    await writeContactSheet(browser, screenshots, contactSheetPath);
    console.log(path.relative(process.cwd(), contactSheetPath));

    for (const error of new Set(screenshots.flatMap((screenshot) => screenshot.errors))) {
      console.error(`${name}: ${error}`);
      process.exitCode = 1;
    }
  }
}

async function main() {
  const nameFilter = new RegExp(process.argv[2] ?? '');
  const preview = await startPreview();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    await captureScenarios(browser, preview.url, nameFilter);
  } finally {
    await browser.close();
    await preview.stop();
  }
}

main();
