const decodeQrCode = require('jsqr');
const { PNG } = require('pngjs');

const { expect, test } = require('./support/fixtures');

const OPEN_PAYLOAD = 'WIFI:T:nopass;S:Guest;;';
const PAYLOADS = {
  'share-on': 'WIFI:T:WPA;S:Spotkeeper-7K4M;P:tR7mKp2xWq9d;;',
  'share-longest': `WIFI:T:WPA;S:${'Д'.repeat(16)};P:${'pass\\;word'.repeat(7)};;`,
};

test.use({ deviceScaleFactor: 2 });

async function openQrCode(page, scenario) {
  await page.goto(`/?scenario=${scenario}`);
  const image = page.getByRole('img', { name: /^QR code/ });
  await expect(image).toBeVisible();
  return image;
}

async function scanScreenshot(target) {
  const { data, width, height } = PNG.sync.read(await target.screenshot());
  const code = decodeQrCode(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' });
  return { ...code, imageWidth: width };
}

for (const colorScheme of ['dark', 'light']) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('check 7: the code of an open network decodes without a password', async ({ page }) => {
      await openQrCode(page, 'share-open-network');

      expect((await scanScreenshot(page)).data).toBe(OPEN_PAYLOAD);
    });

    for (const [scenario, expectedPayload] of Object.entries(PAYLOADS)) {
      test(`the code of ${scenario} decodes to its payload`, async ({ page }) => {
        await openQrCode(page, scenario);

        expect((await scanScreenshot(page)).data).toBe(expectedPayload);
      });
    }
  });
}

test('the image includes a quiet zone of at least four modules', async ({ page }) => {
  const image = await openQrCode(page, 'share-open-network');

  const { location, version, imageWidth } = await scanScreenshot(image);

  const { topLeftCorner, topRightCorner } = location;
  const moduleSize = (topRightCorner.x - topLeftCorner.x) / (17 + 4 * version);
  const quietZone = Math.min(topLeftCorner.x, topLeftCorner.y, imageWidth - topRightCorner.x);
  expect(quietZone / moduleSize).toBeGreaterThanOrEqual(4);
});
