function scrollToText(page, text) {
  return page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

module.exports = {
  'limits-invalid': {
    scenario: 'limits-on',
    async run(page) {
      await page.getByRole('radio', { name: 'Custom timer' }).click();
      await page.getByLabel('Timer in minutes').fill('2000');
      await page.getByLabel('Data limit in MB').fill('1.024');
    },
  },
  'limits-exceeded': {
    scenario: 'limits-on',
    async run(page) {
      await page.getByRole('radio', { name: '50 MB', exact: true }).click();
      await page.getByRole('button', { name: 'Save' }).click();
    },
  },
  'limits-discard': {
    scenario: 'limits-none',
    async run(page) {
      await page.getByRole('switch', { name: 'Timer' }).click();
      await page.getByRole('button', { name: 'Back' }).click();
    },
  },
  'limits-save-failed': {
    async run(page) {
      await page.getByRole('switch', { name: 'Timer' }).click();
      await page.getByRole('button', { name: 'Save' }).click();
    },
  },
  'limits-plan': { run: (page) => scrollToText(page, 'Starts on day') },
  'limits-plan-interval': { run: (page) => scrollToText(page, 'First day of a cycle') },
  'limits-manual-end': { scenario: 'limits-manual', run: (page) => scrollToText(page, 'In the background') },
};
