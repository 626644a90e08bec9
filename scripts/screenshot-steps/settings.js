module.exports = {
  'settings-server': {
    scenario: 'settings',
    run: (page) => page.getByRole('button', { name: 'Speed test server' }).click(),
  },
  'settings-clear-history': {
    scenario: 'settings',
    async run(page) {
      await page.getByRole('button', { name: 'Clear history' }).click();
      await page.getByRole('checkbox', { name: 'Speed test results' }).click();
      await page.getByRole('checkbox', { name: 'Daily usage' }).click();
    },
  },
  'settings-license-text': {
    scenario: 'settings-licenses',
    run: (page) => page.getByRole('button', { name: '@expo/vector-icons' }).click(),
  },
};
