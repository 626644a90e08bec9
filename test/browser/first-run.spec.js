const { expect, test } = require('./support/fixtures');

const DOWNLOAD_BYTES = 60 * 1_048_576;
const MAX_POLL_INTERVAL_MS = 10_000;

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function completeOnboarding(page) {
  await pressButton(page, 'Get started');
  const pages = [
    ['Allow nearby devices', 'Allow'],
    ['Allow notifications', 'Allow'],
    ['Allow modifying system settings', 'Allow in settings'],
    ['Allow alarms and reminders', 'Allow in settings'],
  ];
  for (const [title, buttonName] of pages) {
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await pressButton(page, buttonName);
  }
}

async function setDataLimit(page, presetName) {
  await page.getByRole('button', { name: /^No limits set/ }).click();
  await page.getByRole('switch', { name: 'Data', exact: true }).click();
  await page.getByRole('radio', { name: presetName, exact: true }).click();
  await pressButton(page, 'Save');
}

function downloadBytes(page, byteCount) {
  return page.evaluate(
    ([bytes, durationMs]) => {
      window.phone.counters.addBytes(bytes);
      return window.phone.advanceTime(durationMs);
    },
    [byteCount, MAX_POLL_INTERVAL_MS],
  );
}

test('a fresh install goes through onboarding, starts, and stops at a data limit with a notification', async ({
  page,
}) => {
  const toggle = page.getByRole('switch', { name: 'Hotspot' });
  await page.goto('/');
  await completeOnboarding(page);
  await toggle.click();
  await expect(toggle).toBeChecked();
  await setDataLimit(page, '50 MB');
  await expect(page.getByRole('button', { name: 'Data 0 MB of 50 MB' })).toBeVisible();

  await downloadBytes(page, DOWNLOAD_BYTES);

  await expect(toggle).not.toBeChecked();
  await expect(page.getByText(/^Data limit reached/)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.phone.getState().notifications.map(({ body }) => body)))
    .toContain('Your 50 MB data limit was reached.');
});
