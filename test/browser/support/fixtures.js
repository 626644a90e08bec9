const { expect, test: baseTest } = require('@playwright/test');

const { collectPageErrors } = require('./page-errors');

/** Playwright's `test`, which also fails on any console error or uncaught exception in the page. */
const test = baseTest.extend({
  async page({ page }, runTest) {
    const errors = collectPageErrors(page);
    await runTest(page);
    expect(errors, 'console errors and uncaught exceptions').toEqual([]);
  },
});

module.exports = { expect, test };
