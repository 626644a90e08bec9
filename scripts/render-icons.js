// Usage: npm run icons
//
// Renders each SVG in assets/sources/ to a PNG of the same name and size in assets/images/.

const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');

const { getLaunchOptions } = require('../test/browser/support/chromium');

const SOURCE_DIRECTORY = path.resolve(__dirname, '../assets/sources');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/images');

async function main() {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: 1280, height: 1280 } });
  for (const fileName of fs.readdirSync(SOURCE_DIRECTORY)) {
    await page.setContent(fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'));
    const outputPath = path.join(OUTPUT_DIRECTORY, `${path.parse(fileName).name}.png`);
    await page.locator('svg').screenshot({ path: outputPath, omitBackground: true });
  }
  await browser.close();
}

main();
