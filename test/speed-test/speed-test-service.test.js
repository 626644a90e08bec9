import '@/dev/speed-test-server/install-android-network';

import { gzipSync } from 'node:zlib';

import { MAX_SPEED_TEST_BYTES, SPEED_TEST_TIMEOUT_MS } from '@/domain/speed-test';
import { createPayloadFactory } from '@/services/speed-test/payload';

import {
  createCancelHarness,
  createFaultHarness,
  createHarness,
  createTimedFaultHarness,
  runOnSimulatedLink,
  isDownload,
  isUpload,
  LINK,
  simulateLink,
} from './harness';

const isFirstRequest = () => true;

function sumBytes(requests) {
  return requests.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

describe('a successful test', () => {
  test('measures both rates and the latency', async () => {
    const { measurement } = await runOnSimulatedLink();
    expect(measurement.downloadMbps / LINK.downloadMbps).toBeCloseTo(1, 1);
    expect(measurement.uploadMbps).toBeCloseTo(LINK.uploadMbps);
    expect(measurement.latencyMs).toBe(LINK.roundTripMs);
  });

  test('starts download, upload and latency in that order', async () => {
    const { events } = await runOnSimulatedLink();
    const startedPhases = events.filter(({ value }) => value === null).map(({ phase }) => phase);
    expect(startedPhases).toEqual(['download', 'upload', 'latency']);
  });

  test('ends each phase with its final value', async () => {
    const { events, measurement } = await runOnSimulatedLink();
    expect(Object.fromEntries(events.map(({ phase, value }) => [phase, value]))).toEqual({
      download: measurement.downloadMbps,
      upload: measurement.uploadMbps,
      latency: measurement.latencyMs,
    });
  });

  test('reports the payload that the server handled', async () => {
    const { measurement, requests } = await runOnSimulatedLink();
    expect(measurement.transferredBytes).toBe(sumBytes(requests));
  });

  test('disables caching and compression on every request', async () => {
    const { requests } = await runOnSimulatedLink();
    for (const { headers } of requests) {
      expect(headers).toMatchObject({ 'cache-control': 'no-store', 'accept-encoding': 'identity' });
    }
  });

  test('never repeats a URL', async () => {
    const { requests } = await runOnSimulatedLink();
    expect(new Set(requests.map(({ url }) => url)).size).toBe(requests.length);
  });

  test('leaves no timer running', async () => {
    await runOnSimulatedLink();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('aborts the download once the estimate is complete', async () => {
    const { runTest, requests } = await createTimedFaultHarness(isDownload, { kind: 'trickle' });
    expect(await runTest()).toHaveProperty('measurement');
    expect(await requests.find(isDownload).ended).toBe('aborted');
  });

  test('stays within the byte limit, as approximate, on a link too fast to sample', async () => {
    const { runTest, requests } = await createHarness();
    expect((await runTest()).measurement.isApproximate).toBe(true);
    expect(sumBytes(requests)).toBeLessThanOrEqual(MAX_SPEED_TEST_BYTES);
  });

  test('uploads a payload that gzip cannot shrink', () => {
    expect(gzipSync(Buffer.from(createPayloadFactory()(200_000))).length).toBeGreaterThanOrEqual(200_000);
  });
});

describe('a failed test', () => {
  test.each([
    ['the first request', 403, isFirstRequest],
    ['the download', 429, isDownload],
    ['a later upload', 503, (request) => isUpload(request) && request.byteCount > 100_000],
  ])('reports an HTTP error on %s', async (_, status, isTarget) => {
    const { runTest } = await createFaultHarness(isTarget, { kind: 'httpError', status });
    expect(await runTest()).toEqual({ failure: { reason: 'httpError', status } });
  });

  test('reports an HTTP error in the latency phase', async () => {
    const { runTest, events } = await createFaultHarness(() => events.at(-1).phase === 'latency', {
      kind: 'httpError',
      status: 500,
    });
    expect(await runTest()).toEqual({ failure: { reason: 'httpError', status: 500 } });
  });

  test.each([
    ['a sign-in page on the first request', isFirstRequest, { kind: 'signInPage' }],
    ['a sign-in page on the download', isDownload, { kind: 'signInPage' }],
    ['a sign-in page on an upload', isUpload, { kind: 'signInPage' }],
    ['a redirected upload', isUpload, { kind: 'redirect', location: '/' }],
    ['a download that is shorter than requested', isDownload, { kind: 'shortBody' }],
  ])('reports %s as an unexpected response', async (_, isTarget, fault) => {
    const { runTest } = await createFaultHarness(isTarget, fault);
    expect(await runTest()).toEqual({ failure: { reason: 'unexpectedResponse' } });
  });

  test.each([
    ['an error page', { kind: 'httpError', status: 500 }, { reason: 'httpError', status: 500 }],
    ['a sign-in page', { kind: 'signInPage' }, { reason: 'unexpectedResponse' }],
  ])('does not measure %s that never ends', async (_, fault, expectedFailure) => {
    const { runTest, events } = await createTimedFaultHarness(isDownload, { ...fault, isEndless: true });
    expect(await runTest()).toEqual({ failure: expectedFailure });
    expect(events).toEqual([{ phase: 'download', value: null }]);
  });

  test('reports a refused connection as unreachable', async () => {
    const { runTest, server } = await createHarness();
    await server.close();
    expect(await runTest()).toEqual({ failure: { reason: 'unreachable' } });
  });

  test.each([
    ['download', isDownload],
    ['upload', isUpload],
  ])('reports a connection lost during the %s as unreachable', async (_, isTarget) => {
    const { runTest } = await createFaultHarness(isTarget, { kind: 'disconnect' });
    expect(await runTest()).toEqual({ failure: { reason: 'unreachable' } });
  });

  test.each([
    ['the first request', isFirstRequest, 'hang'],
    ['the download', isDownload, 'stall'],
    ['an upload', isUpload, 'hang'],
  ])('reports a stall on %s and ends the request', async (_, isTarget, kind) => {
    const { runTest, requests } = await createTimedFaultHarness(isTarget, { kind });
    expect(await runTest()).toEqual({ failure: { reason: 'stalled' } });
    expect(await requests.at(-1).ended).toBe('aborted');
  });

  test('times out at 30 s when the server is slow but never stalls', async () => {
    const responseDelayMs = 5_000;
    const { runTest, requests } = await createHarness({
      onRequest: () => jest.advanceTimersByTime(responseDelayMs),
    });
    expect(await runTest()).toEqual({ failure: { reason: 'timeout' } });
    expect(requests).toHaveLength(SPEED_TEST_TIMEOUT_MS / responseDelayMs);
  });
});

describe('cancel', () => {
  const CANCELLED = { failure: { reason: 'cancelled' } };

  test.each([
    ['download', isDownload, 'trickle'],
    ['upload', isUpload, 'hang'],
  ])('during the %s ends the request at the server', async (_, isTarget, kind) => {
    const { runTest, requests } = await createCancelHarness(isTarget, { kind });
    expect(await runTest()).toEqual(CANCELLED);
    expect(await requests.at(-1).ended).toBe('aborted');
  });

  test('between two phases sends no further request', async () => {
    const { runTest, service, requests } = await createHarness({
      onProgress: ({ phase }) => phase === 'upload' && service.cancel(),
    });
    expect(await runTest()).toEqual(CANCELLED);
    expect(requests.map(({ direction }) => direction)).not.toContain('upload');
  });

  test('without a running test does not affect the next one', async () => {
    const { runTest, service } = await createHarness({ onRequest: simulateLink(LINK) });
    service.cancel();
    expect(await runTest()).toHaveProperty('measurement');
  });

  test('is implied by starting a second test', async () => {
    const { runTest } = await createHarness({ onRequest: simulateLink(LINK) });
    expect(await Promise.all([runTest(), runTest()])).toEqual([
      CANCELLED,
      { measurement: expect.any(Object) },
    ]);
  });
});
