function pressStart(page) {
  return page.getByRole('button', { name: 'Start', exact: true }).click();
}

module.exports = {
  'speed-confirmation': { scenario: 'speed-near-limit', run: pressStart },
  'speed-server': { scenario: 'speed-empty', run: pressStart },
  'speed-server-error': {
    scenario: 'speed-empty',
    async run(page) {
      await pressStart(page);
      await page.getByLabel('Server address').fill('http://speed.example.com');
      await page.getByRole('button', { name: 'Save and start' }).click();
    },
  },
  'speed-history': {
    scenario: 'speed-ready',
    run: (page) => page.getByRole('heading', { name: 'History' }).evaluate((node) => node.scrollIntoView()),
  },
};
