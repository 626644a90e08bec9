import { startSpeedTestServer } from '@/dev/speed-test-server/server';
import { createSpeedTestService } from '@/services/speed-test-service';

export const LINK = { downloadMbps: 80, uploadMbps: 8, roundTripMs: 40 };

export const isDownload = ({ direction, byteCount }) => direction === 'download' && byteCount > 0;
export const isUpload = ({ direction, byteCount }) => direction === 'upload' && byteCount > 0;

const servers = [];
let clockTimer;

// The sockets are real and the clock is fake: time passes only where a test advances it.
beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setInterval', 'clearInterval'] }),
);

afterEach(async () => {
  stopClock();
  jest.useRealTimers();
  await Promise.all(servers.splice(0).map((server) => server.close()));
});

/** Starts a loopback server and a service. `onRequest` may return a fault; `onProgress` sees each event. */
export async function createHarness({ onRequest, onProgress } = {}) {
  const requests = [];
  const events = [];
  const service = createSpeedTestService();
  const server = await startSpeedTestServer({
    onRequest(request) {
      requests.push(request);
      return onRequest?.(request);
    },
  });
  servers.push(server);

  function runTest() {
    return service.start(server.url, (event) => {
      events.push(event);
      onProgress?.(event);
    });
  }

  return { service, server, requests, events, runTest };
}

/** Advances the fake clock by 25 ms per turn of the event loop, until `stopClock` or the end of the test. */
function startClock() {
  clockTimer = setInterval(() => jest.advanceTimersByTime(25), 1);
}

function stopClock() {
  clearInterval(clockTimer);
}

/** An `onRequest` handler that makes each request take as long as it would on a link. */
export function simulateLink({ downloadMbps, uploadMbps, roundTripMs }) {
  return ({ direction, byteCount }) => {
    const mbps = direction === 'download' ? downloadMbps : uploadMbps;
    jest.advanceTimersByTime(roundTripMs + byteCount / (mbps * 125));
  };
}

export async function runOnSimulatedLink() {
  const harness = await createHarness({ onRequest: simulateLink(LINK) });
  return { ...harness, ...(await harness.runTest()) };
}

/** The server answers with `fault` each request that `isTarget` selects. */
export function createFaultHarness(isTarget, fault, { onFault, onProgress } = {}) {
  return createHarness({
    onProgress,
    onRequest(request) {
      if (!isTarget(request)) return undefined;
      onFault?.();
      return fault;
    },
  });
}

/** The clock runs from the faulty response until the next phase starts. */
export function createTimedFaultHarness(isTarget, fault) {
  return createFaultHarness(isTarget, fault, {
    onFault: startClock,
    onProgress: ({ value }) => value === null && stopClock(),
  });
}

/** The service is cancelled while the faulty response is pending. */
export async function createCancelHarness(isTarget, fault) {
  const harness = await createFaultHarness(isTarget, fault, {
    onFault: () => setImmediate(harness.service.cancel),
  });
  return harness;
}
