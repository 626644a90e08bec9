const { expect, test } = require('./support/fixtures');

test('the discard question is drawn above the sheet, where it can be pressed', async ({ page }) => {
  await page.goto('/?scenario=home-off');
  await page.getByRole('button', { name: /^Spotkeeper-7K4M/ }).click();
  await page.getByLabel('Network name').fill('Cabin');
  await page.getByLabel('Close Hotspot setup').click({ position: { x: 10, y: 10 } });

  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
