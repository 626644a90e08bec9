const { expect, test } = require('./support/fixtures');

const HEADING_COLORS = { dark: 'rgb(255, 255, 255)', light: 'rgb(20, 18, 22)' };

for (const [colorScheme, expectedColor] of Object.entries(HEADING_COLORS)) {
  test(`a heading has the text color of the system's ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/');

    await expect(page.getByRole('heading').first()).toHaveCSS('color', expectedColor);
  });
}

test('a heading uses the semibold font file without a synthesized weight', async ({ page }) => {
  await page.goto('/');

  const heading = page.getByRole('heading').first();
  await expect(heading).toHaveCSS('font-family', 'PlusJakartaSans-SemiBold');
  await expect(heading).toHaveCSS('font-weight', '400');
});
