const { expect, test } = require('./support/fixtures');
const { swipeLeft } = require('./support/swipe');

test('a schedule that is added in the editor turns the hotspot on', async ({ page }) => {
  await page.goto('/?scenario=schedules-empty');
  await page.getByRole('button', { name: 'Add a schedule' }).click();
  await page.getByRole('button', { name: /^Time/ }).click();
  await page.evaluate(() => window.phone.answerPicker(new Date(2027, 0, 11, 9, 35)));
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Next: turns on today at 09:35')).toBeVisible();

  await page.evaluate(() => window.phone.advanceTime(6 * 60_000));
  await page.getByRole('tab', { name: 'Devices' }).click();

  await expect(page.getByText('No devices connected yet')).toBeVisible();
});

test('a swipe reveals Delete, and Undo restores the schedule', async ({ page }) => {
  await page.goto('/?scenario=schedules-list');
  const row = page.getByRole('button', { name: /^Turn off at 18:00/ });

  await swipeLeft(page, row);
  await page.getByRole('button', { name: /^Delete Turn off at 18:00/ }).click();
  await expect(row).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(row).toBeVisible();
});

test('the editor shows Save without scrolling on a small screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/?scenario=schedules-list');

  await page.getByRole('button', { name: 'Add', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
});
