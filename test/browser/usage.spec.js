const { expect, test } = require('./support/fixtures');

test('a plan limit typed on Limits shows its progress and its cycle on Usage', async ({ page }) => {
  await page.goto('/?scenario=usage-no-plan');
  await page.getByRole('button', { name: 'Set a plan limit' }).click();
  await page.getByRole('switch', { name: 'Plan limit' }).click();
  await page.getByLabel('Data per cycle').fill('7,5');
  await page.getByLabel('Starts on day').fill('22');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('radio', { name: 'Billing cycle' }).click();

  await expect(page.getByText('4.72 GB of 7.5 GB used')).toBeVisible();
  await expect(page.getByText('22 Dec – 21 Jan')).toBeVisible();
});

test('a tap on a column of the chart shows that day’s data', async ({ page }) => {
  await page.goto('/?scenario=usage-no-plan');

  await page.getByTestId('usage-plot').click();

  await expect(page.getByLabel('Fri 8 Jan: 742 MB')).toBeVisible();
});

test('"Set a plan limit" opens Limits at the plan section on a small screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await page.goto('/?scenario=usage-empty');

  await page.getByRole('button', { name: 'Set a plan limit' }).click();

  await expect(page.getByRole('switch', { name: 'Plan limit' })).toBeInViewport({ ratio: 1 });
});
