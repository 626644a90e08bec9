import { execFile } from 'node:child_process';

import { startSpeedTestServer } from '@/dev/speed-test-server/server';

let server;

afterEach(() => server?.close());

function runCommand(...commandArguments) {
  return new Promise((resolve) => {
    execFile('npm', ['run', '-s', 'speed-test', '--', ...commandArguments], (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

test('prints the measurement as one JSON line', async () => {
  server = await startSpeedTestServer();
  const { exitCode, stdout } = await runCommand(`${server.url}/`);
  expect(exitCode).toBe(0);
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    {
      downloadMbps: expect.any(Number),
      uploadMbps: expect.any(Number),
      latencyMs: expect.any(Number),
      durationMs: expect.any(Number),
    },
  ]);
});

test('prints the failure and exits with 1', async () => {
  server = await startSpeedTestServer({ onRequest: () => ({ kind: 'httpError', status: 429 }) });
  const { exitCode, stdout } = await runCommand(server.url);
  expect(exitCode).toBe(1);
  expect(JSON.parse(stdout)).toEqual({ failure: { reason: 'httpError', status: 429 } });
});

test('prints the usage and exits with 2 without BASE_URL', async () => {
  expect(await runCommand()).toMatchObject({ exitCode: 2, stderr: expect.stringContaining('Usage') });
});
