function showBillingCycle(page) {
  return page.getByRole('radio', { name: 'Billing cycle' }).click();
}

module.exports = {
  'usage-cycle': { scenario: 'usage-plan-at-risk', run: showBillingCycle },
  'usage-one-day-cycle': { run: showBillingCycle },
  'usage-year-cycle': { run: showBillingCycle },
  'usage-sessions': {
    scenario: 'usage-plan-at-risk',
    run: (page) => page.getByText('Plan limit', { exact: true }).evaluate((title) => title.scrollIntoView()),
  },
};
