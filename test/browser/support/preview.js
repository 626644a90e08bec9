const { execFile } = require('node:child_process');
const fs = require('node:fs/promises');
const path = require('node:path');
const { promisify } = require('node:util');

const { startStaticServer } = require('./static-server');

const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

async function exportWebBuild(outputDirectory) {
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      cwd: path.join(REPOSITORY_ROOT, 'dev'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  );
}

/** Exports dev/ for the web and serves it. Each call has its own directory and port, so runs can overlap. */
async function startPreview() {
  const outputDirectory = path.join(REPOSITORY_ROOT, 'build', `web-${process.pid}`);
  await exportWebBuild(outputDirectory);
  const server = await startStaticServer(outputDirectory);

  return {
    url: server.url,
    async stop() {
      server.close();
      await fs.rm(outputDirectory, { recursive: true });
    },
  };
}

module.exports = { startPreview };
