const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const PHONE_CONTEXT_OPTIONS = { viewport: { width: 390, height: 844 }, locale: 'en-US', timezoneId: 'UTC' };

function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidatePath) => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

function getLaunchOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}

module.exports = { getLaunchOptions, PHONE_CONTEXT_OPTIONS };
