function pressButtons(...names) {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name, exact: true }).click();
  };
}

module.exports = {
  'onboarding-permission': { scenario: 'fresh-install', run: pressButtons('Get started') },
  'onboarding-settings-permission': {
    scenario: 'fresh-install',
    run: pressButtons('Get started', 'Not now', 'Not now'),
  },
  'onboarding-allowed': { scenario: 'onboarding-manual-mode', run: pressButtons('Get started') },
  'onboarding-location': { run: pressButtons('Get started') },
  'onboarding-manual-mode': { run: pressButtons('Get started', 'Continue', 'Continue', 'Continue') },
};
