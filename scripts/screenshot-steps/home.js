module.exports = {
  'home-scrolled': {
    scenario: 'home-manual-limit',
    run: (page) => page.getByRole('button', { name: /^Usage/ }).scrollIntoViewIfNeeded(),
  },
};
