const { swipeLeft } = require('../../test/browser/support/swipe');

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' }).click();
}

module.exports = {
  'schedules-new': { scenario: 'schedules-empty', run: (page) => pressButton(page, 'Add') },
  'schedules-edit': { scenario: 'schedules-list', run: (page) => pressButton(page, /^Turn on at 07:45/) },
  'schedules-edit-manual': {
    scenario: 'schedules-manual',
    run: (page) => pressButton(page, /^Turn on at 14:00/),
  },
  'schedules-overridden': {
    scenario: 'schedules-list',
    async run(page) {
      await pressButton(page, /^Turn on at 07:45/);
      await pressButton(page, /^Time/);
      await page.evaluate(() => window.phone.answerPicker(new Date(2027, 0, 11, 18, 0)));
    },
  },
  'schedules-past-one-off': { run: (page) => page.getByRole('switch').click() },
  'schedules-full': { run: (page) => pressButton(page, 'Add') },
  'schedules-swiped': {
    scenario: 'schedules-list',
    run: (page) => swipeLeft(page, page.getByRole('button', { name: /^Turn off at 18:00/ })),
  },
  'schedules-deleted': {
    scenario: 'schedules-list',
    async run(page) {
      await pressButton(page, /^Turn on at 07:45/);
      await pressButton(page, 'Delete');
    },
  },
};
