const { expect, test } = require('./support/fixtures');

test('a first speed test asks for the server, runs, and appears in the history', async ({ page }) => {
  await page.goto('/?scenario=speed-empty');

  await page.getByRole('button', { name: 'Start' }).click();
  await page.getByLabel('Server address').fill('speed.example.com');
  await page.getByRole('button', { name: 'Save and start' }).click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  await page.evaluate(() => window.phone.advanceTime(6000));

  await expect(page.getByText('This test used 18 MB of data.')).toBeVisible();
  await expect(page.getByLabel(/^Today, .*Download 86\.2 Mbps, Upload 21\.4 Mbps/)).toBeVisible();
});

test('the Cancel button does not move during a test on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/?scenario=speed-ready');
  const startBounds = await page.getByRole('button', { name: 'Start' }).boundingBox();

  await page.getByRole('button', { name: 'Start' }).click();
  await expect(page.getByLabel(/^Upload \d/)).toBeVisible();

  expect(await page.getByRole('button', { name: 'Cancel' }).boundingBox()).toEqual(startBounds);
});
