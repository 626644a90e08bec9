// This import comes first, because axios reads the globals when it loads.
import { nativeRequests, openBlobIds } from './native-network-modules';

import { DeviceEventEmitter } from 'react-native';

import {
  createCancelHarness,
  createFaultHarness,
  createTimedFaultHarness,
  isDownload,
  isUpload,
  LINK,
  runOnSimulatedLink,
} from './harness';

beforeEach(() => {
  nativeRequests.length = 0;
  openBlobIds.clear();
});

test('measures both rates and the latency', async () => {
  const { measurement } = await runOnSimulatedLink();
  expect(measurement.downloadMbps / LINK.downloadMbps).toBeCloseTo(1, 1);
  expect(measurement.uploadMbps).toBeCloseTo(LINK.uploadMbps);
  expect(measurement.latencyMs).toBe(LINK.roundTripMs);
});

test('downloads as a blob through XMLHttpRequest and uploads through fetch', async () => {
  await runOnSimulatedLink();
  const requestKinds = nativeRequests.map(({ method, client, responseType }) => [
    method,
    client,
    responseType,
  ]);
  expect(new Set(requestKinds.map((kind) => kind.join(' ').trim()))).toEqual(
    new Set(['GET xhr blob', 'POST fetch']),
  );
});

test('closes every blob', async () => {
  await runOnSimulatedLink();
  expect([...openBlobIds]).toEqual([]);
});

test('sends no cookies', async () => {
  await runOnSimulatedLink();
  expect(new Set(nativeRequests.map(({ sendsCookies }) => sendsCookies))).toEqual(new Set([false]));
});

test('does not let an upload follow a redirect', async () => {
  await runOnSimulatedLink();
  expect(nativeRequests.at(-1)).toMatchObject({ method: 'POST', redirect: 'manual' });
});

test('delivers exactly the upload bytes that it counts', async () => {
  const { measurement, requests } = await runOnSimulatedLink();
  const receivedBytes = requests.reduce((sum, request) => sum + request.receivedBytes, 0);
  expect(receivedBytes).toBe(measurement.transferredBytes - requests.find(isDownload).byteCount);
});

test('samples every native progress event, which axios would throttle', async () => {
  const onNativeProgress = jest.fn();
  const subscription = DeviceEventEmitter.addListener('didReceiveNetworkDataProgress', onNativeProgress);
  const { runTest, events } = await createTimedFaultHarness(isDownload, { kind: 'trickle' });
  await runTest();
  subscription.remove();
  const sampleEvents = events.filter(({ phase, value }) => phase === 'download' && value !== null);
  expect(sampleEvents.length).toBeGreaterThan(3);
  expect(sampleEvents).toHaveLength(onNativeProgress.mock.calls.length);
});

test('aborts the download once the estimate is complete', async () => {
  const { runTest, requests } = await createTimedFaultHarness(isDownload, { kind: 'trickle' });
  expect(await runTest()).toHaveProperty('measurement');
  expect(await requests.find(isDownload).ended).toBe('aborted');
});

test.each([
  [
    'an HTTP error on the download',
    isDownload,
    { kind: 'httpError', status: 429 },
    { reason: 'httpError', status: 429 },
  ],
  [
    'an HTTP error on an upload',
    isUpload,
    { kind: 'httpError', status: 403 },
    { reason: 'httpError', status: 403 },
  ],
  ['a sign-in page on the download', isDownload, { kind: 'signInPage' }, { reason: 'unexpectedResponse' }],
  ['a sign-in page on an upload', isUpload, { kind: 'signInPage' }, { reason: 'unexpectedResponse' }],
  ['a lost connection', isDownload, { kind: 'disconnect' }, { reason: 'unreachable' }],
])('reports %s', async (_, isTarget, fault, expectedFailure) => {
  const { runTest } = await createFaultHarness(isTarget, fault);
  expect(await runTest()).toEqual({ failure: expectedFailure });
});

test.each([
  ['download', isDownload],
  ['upload', isUpload],
])('cancel during the %s ends the request at the server', async (_, isTarget) => {
  const { runTest, requests } = await createCancelHarness(isTarget, { kind: 'hang' });
  expect(await runTest()).toEqual({ failure: { reason: 'cancelled' } });
  expect(await requests.at(-1).ended).toBe('aborted');
});
