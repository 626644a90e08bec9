module.exports = {
  'devices-rename': {
    scenario: 'devices-list',
    run: (page) => page.getByText('Work laptop').click(),
  },
  'devices-rename-too-long': {
    scenario: 'devices-list',
    async run(page) {
      await page.getByText('iPad').click();
      await page.getByRole('textbox', { name: 'Name' }).fill('The tablet that the children use in the car');
    },
  },
  'devices-block': {
    scenario: 'devices-list',
    run: (page) => page.getByRole('button', { name: 'Block iPad' }).click(),
  },
};
