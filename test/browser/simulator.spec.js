const { expect, test } = require('./support/fixtures');

function getPanel(page) {
  return page.getByRole('complementary', { name: 'Simulator' });
}

function clickPanelButton(page, name) {
  return getPanel(page).getByRole('button', { name }).click();
}

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1400, height: 900 } });

  test('the preview opens on a fresh install with full control', async ({ page }) => {
    await page.goto('/');

    await expect(getPanel(page).getByLabel('Scenario')).toHaveValue('fresh-install');
    await expect(getPanel(page).getByLabel('Control mode')).toHaveValue('privileged');
  });

  test('the scenario picker opens a scenario', async ({ page }) => {
    await page.goto('/');

    await getPanel(page).getByLabel('Scenario').selectOption('settings-about');

    await expect(page.getByText('Version 1.0.0')).toBeVisible();
  });

  test('a control mode reaches the app', async ({ page }) => {
    await page.goto('/?scenario=settings');

    await getPanel(page).getByLabel('Control mode').selectOption('manual');

    await expect(page.getByRole('button', { name: 'Control mode' })).toContainText('Alerts only');
  });

  test('a revoked permission reaches the app', async ({ page }) => {
    await page.goto('/?scenario=settings');

    await getPanel(page).getByLabel('Exact alarms').uncheck();

    await expect(page.getByText('1 permission missing')).toBeVisible();
  });

  test('the widget starts the hotspot while the process is dead', async ({ page }) => {
    await page.goto('/?scenario=settings');
    await getPanel(page).getByLabel('Added to the home screen').check();
    await clickPanelButton(page, 'Kill process');

    await clickPanelButton(page, 'small widget');

    await expect(getPanel(page).getByRole('button', { name: 'wide widget' })).toHaveAttribute(
      'data-state',
      'on',
    );
    await expect(page.getByText('Spotkeeper is in the background.')).toBeVisible();
  });

  test('traffic reaches the data limit, and its notification is shown', async ({ page }) => {
    await page.goto('/?scenario=speed-near-limit');
    await expect(page.getByRole('group', { name: 'Ongoing notification' })).toBeVisible();

    await getPanel(page).getByLabel('Laptop in range').check();
    await getPanel(page).getByLabel('Client traffic').selectOption('50');
    await clickPanelButton(page, '+1 m');

    await expect(
      getPanel(page).getByRole('button', { name: /^Hotspot turned off.*data limit/ }),
    ).toBeVisible();
    await expect(page.getByRole('group', { name: 'Ongoing notification' })).toBeHidden();
  });

  test('the screens use the new runtime after a reboot', async ({ page }) => {
    await page.goto('/?scenario=settings');
    await expect(page.getByRole('button', { name: 'Control mode' })).toContainText('Full control');

    await clickPanelButton(page, 'Reboot');
    await page.getByRole('button', { name: 'Open Spotkeeper' }).click();
    await clickPanelButton(page, '+15 s');
    await page.getByRole('tab', { name: 'Settings' }).click();

    await expect(page.getByRole('button', { name: /^Control mode/ })).toContainText('Alerts only');
  });

  test('the app keeps its screen while it is in the background', async ({ page }) => {
    await page.goto('/?scenario=settings');
    await page.getByRole('button', { name: /^About/ }).click();

    await clickPanelButton(page, 'Leave app');
    await page.getByRole('button', { name: 'Open Spotkeeper' }).click();

    await expect(page.getByRole('heading', { name: 'About' })).toBeVisible();
  });
});

test.describe('in a narrow window', () => {
  test('the panel is absent until its handle is clicked', async ({ page }) => {
    await page.goto('/?scenario=settings');
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    await expect(getPanel(page)).toHaveCount(0);

    await page.getByRole('button', { name: 'Simulator' }).click();

    await expect(getPanel(page)).toBeVisible();
  });

  for (const [mode, text, expectedTime] of [
    ['time', '18:45', '2027-01-11T18:45:00.000Z'],
    ['date', '2027-03-10', '2027-03-10T00:00:00.000Z'],
  ]) {
    test(`the ${mode} picker returns the entered value`, async ({ page }) => {
      await page.goto('/?scenario=settings');
      await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
      const pickedValue = page.evaluate((pickerMode) => {
        const { picker, clock } = window.phone.getRuntime().services;
        return pickerMode === 'time'
          ? picker.pickTime(clock.getTime(), true)
          : picker.pickDate(clock.getTime());
      }, mode);

      await page.getByLabel(`Select ${mode}`).fill(text);
      await page.getByRole('button', { name: 'OK', exact: true }).click();

      expect(await pickedValue).toEqual(new Date(expectedTime));
    });
  }

  test('an unknown scenario is named, beside links to the known ones', async ({ page }) => {
    await page.goto('/?scenario=missing');

    await expect(page.getByRole('heading')).toHaveText('There is no scenario named “missing”');
    await expect(page.getByRole('link', { name: 'fresh-install' })).toBeVisible();
  });
});
