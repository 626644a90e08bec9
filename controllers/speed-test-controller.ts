import { getRemainingBytes } from '@/domain/limits';
import { parseServerUrl } from '@/domain/server-url';
import { MAX_SPEED_RESULT_COUNT, type NetworkType } from '@/domain/speed-result';
import { MAX_SPEED_TEST_BYTES, type SpeedTestProgress } from '@/domain/speed-test';
import { IDLE_SPEED_TEST, type SpeedTestError } from '@/store/speed-test-store';

import type { Context } from './context';
import type { MeterController } from './meter-controller';
import { selectOpenSession } from './selectors';

export type SpeedTestStartResult =
  'started' | 'offline' | 'backgrounded' | 'needsServer' | 'needsConfirmation';

type CancelReason = 'cancelled' | 'backgrounded';

export type SpeedTestController = {
  /** The address from Settings, or else the build-time default. */
  getServerUrl(): string | null;
  /** `isConfirmed`: the owner accepts that the test may reach a running data or plan limit. */
  startTest(isConfirmed: boolean): Promise<SpeedTestStartResult>;
  cancelTest(reason: CancelReason): void;
};

export function createSpeedTestController(
  { services, stores, dispatchEvent, logError }: Context,
  meter: MeterController,
): SpeedTestController {
  let cancelReason: CancelReason | null = null;

  function isRunning(): boolean {
    return stores.speedTest.getState().phase !== null;
  }

  function getServerUrl(): string | null {
    const defaultServer = parseServerUrl(services.appInfo.defaultSpeedTestUrl ?? '');
    return stores.settings.getValue().speedTestUrl ?? ('url' in defaultServer ? defaultServer.url : null);
  }

  function canReachLimit(networkType: NetworkType): boolean {
    const session = selectOpenSession(stores);
    if (!session || networkType === 'wifi') return false;
    return getRemainingBytes(session.limits, meter.getReadings(session)) <= MAX_SPEED_TEST_BYTES;
  }

  function storeProgress({ phase, value }: SpeedTestProgress): void {
    stores.speedTest.setState(({ values }) => ({ phase, values: { ...values, [phase]: value } }));
  }

  function storeError(error: SpeedTestError): void {
    stores.speedTest.setState({ ...IDLE_SPEED_TEST, error });
  }

  /** Runs outside the queue, so that limits are enforced during the test. */
  async function runTest(serverUrl: string, networkType: NetworkType): Promise<void> {
    const outcome = await services.speedTest.start(serverUrl, storeProgress);
    if (cancelReason !== null) return storeError({ reason: cancelReason });
    if ('failure' in outcome) return storeError(outcome.failure);
    const { downloadMbps, uploadMbps, latencyMs, transferredBytes, isApproximate } = outcome.measurement;
    const result = {
      id: services.random.createId(),
      at: services.clock.getTime().toISOString(),
      downloadMbps,
      uploadMbps,
      latencyMs,
      networkType,
      transferredBytes,
      isApproximate,
    };
    const values = { download: downloadMbps, upload: uploadMbps, latency: latencyMs };
    stores.speedTest.setState({ phase: null, values, result });
    await dispatchEvent('speedTestFinished', () =>
      stores.speedResults.updateValue((results) => [result, ...results].slice(0, MAX_SPEED_RESULT_COUNT)),
    );
  }

  async function startTest(isConfirmed: boolean): Promise<SpeedTestStartResult> {
    if (isRunning()) return 'started';
    const networkType = await services.network.getNetworkType();
    if (networkType === null) {
      storeError({ reason: 'offline' });
      return 'offline';
    }
    // The app can leave the foreground while this command is queued, when there is no test to cancel yet.
    if (!stores.system.getState().isForeground) {
      storeError({ reason: 'backgrounded' });
      return 'backgrounded';
    }
    stores.speedTest.setState({ error: null });
    const serverUrl = getServerUrl();
    if (serverUrl === null) return 'needsServer';
    if (!isConfirmed && canReachLimit(networkType)) return 'needsConfirmation';
    cancelReason = null;
    stores.speedTest.setState({ ...IDLE_SPEED_TEST, phase: 'download' });
    runTest(serverUrl, networkType).catch((error) => {
      logError('speedTest', error);
      storeError({ reason: 'unexpectedError' });
    });
    return 'started';
  }

  function cancelTest(reason: CancelReason): void {
    if (!isRunning()) return;
    cancelReason = reason;
    services.speedTest.cancel();
  }

  // Clearing the history also clears the result on the gauge.
  stores.speedResults.subscribe((state, previousState) => {
    const isCleared = state.value.length === 0 && previousState.value.length > 0;
    if (isCleared && !isRunning()) stores.speedTest.setState(IDLE_SPEED_TEST);
  });

  return { getServerUrl, startTest, cancelTest };
}
