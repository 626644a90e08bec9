const { expect, test } = require('./support/fixtures');

test('a device keeps its name when it is blocked and unblocked', async ({ page }) => {
  await page.goto('/?scenario=devices-list');
  await page.getByText('iPad').click();
  await page.getByRole('textbox', { name: 'Name' }).pressSequentially('Family tablet');
  await page.keyboard.press('Enter');

  await page.getByRole('button', { name: 'Block Family tablet' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('2 connected')).toBeVisible();
  await page.getByRole('button', { name: 'Unblock Family tablet' }).click();

  await expect(page.getByText('3 connected')).toBeVisible();
  await expect(page.getByText('Family tablet', { exact: true })).toBeVisible();
});

test('a hostname of 255 characters with markup and emoji fits a 320 dp screen as text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/?scenario=devices-long-names');

  const { x, width } = await page.getByText(/^<b>📱<\/b>W+$/).boundingBox();

  expect(x + width).toBeLessThanOrEqual(320);
});
