function openSetup(page) {
  return page.getByRole('button', { name: /Spotkeeper-7K4M|Confirm your network/ }).click();
}

async function enterPassword(page, password) {
  await openSetup(page);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

module.exports = {
  'setup-error': { scenario: 'home-on', run: (page) => enterPassword(page, '1234567') },
  'setup-restore': { run: openSetup },
  'setup-open-network': {
    scenario: 'home-off',
    async run(page) {
      await openSetup(page);
      await page.getByRole('radio', { name: 'Open' }).click();
    },
  },
  'setup-save-failed': {
    async run(page) {
      await enterPassword(page, 'new password ');
      await page.getByRole('button', { name: 'Save' }).click();
    },
  },
  'setup-discard': {
    scenario: 'home-off',
    async run(page) {
      await enterPassword(page, 'new password');
      await page.getByLabel('Close Hotspot setup').click({ position: { x: 10, y: 10 } });
    },
  },
  'setup-type': { scenario: 'home-standard', run: openSetup },
  'setup-copy': {
    scenario: 'home-standard',
    async run(page) {
      await openSetup(page);
      await page.getByRole('radio', { name: 'Create new' }).click();
    },
  },
  'share-longest': { run: (page) => page.getByRole('button', { name: 'Show password' }).click() },
  'control-mode-comparison': {
    scenario: 'control-mode-not-installed',
    run: (page) => page.getByText(/^A bell means/).scrollIntoViewIfNeeded(),
  },
};
