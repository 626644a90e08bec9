const { startPreview } = require('./preview');

module.exports = async function setUpPreview() {
  const preview = await startPreview();
  // Each worker evaluates playwright.config.js again, and reads its baseURL from this variable.
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
};
