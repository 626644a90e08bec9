import { getRemainingBytes } from '@/domain/limits';
import { parseServerUrl } from '@/domain/server-url';
import { MAX_SPEED_RESULT_COUNT, type NetworkType } from '@/domain/speed-result';
import { MAX_SPEED_TEST_BYTES, type SpeedTestProgress } from '@/domain/speed-test';
import { IDLE_SPEED_TEST } from '@/store/speed-test-store';

import type { Context } from './context';
import type { MeterController } from './meter-controller';
import { selectOpenSession } from './selectors';

export type SpeedTestStartResult = 'started' | 'offline' | 'needsServer' | 'needsConfirmation';

export type SpeedTestController = {
  /** The address from Settings, or else the build-time default. */
  getServerUrl(): string | null;
  /** `isConfirmed`: the owner accepts that the test may reach a running data or plan limit. */
  startTest(isConfirmed: boolean): Promise<SpeedTestStartResult>;
  cancelTest(reason: 'cancelled' | 'backgrounded'): void;
};

export function createSpeedTestController(
  { services, stores, dispatch, logError }: Context,
  meter: MeterController,
): SpeedTestController {
  let cancelReason: 'cancelled' | 'backgrounded' | null = null;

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

  /** Runs outside the queue, so that limits are enforced during the test. */
  async function runTest(serverUrl: string, networkType: NetworkType): Promise<void> {
    const outcome = await services.speedTest.start(serverUrl, storeProgress);
    if ('failure' in outcome || cancelReason !== null) {
      const failure = 'failure' in outcome ? outcome.failure : null;
      stores.speedTest.setState({
        ...IDLE_SPEED_TEST,
        error: cancelReason ? { reason: cancelReason } : failure,
      });
      return;
    }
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
    await dispatch('speedTestFinished', () =>
      stores.speedResults.update((results) => [result, ...results].slice(0, MAX_SPEED_RESULT_COUNT)),
    );
  }

  async function startTest(isConfirmed: boolean): Promise<SpeedTestStartResult> {
    if (isRunning()) return 'started';
    const networkType = await services.network.getNetworkType();
    if (networkType === null) {
      stores.speedTest.setState({ ...IDLE_SPEED_TEST, error: { reason: 'offline' } });
      return 'offline';
    }
    const serverUrl = getServerUrl();
    if (serverUrl === null) return 'needsServer';
    if (!isConfirmed && canReachLimit(networkType)) return 'needsConfirmation';
    cancelReason = null;
    stores.speedTest.setState({ ...IDLE_SPEED_TEST, phase: 'download' });
    runTest(serverUrl, networkType).catch((error) => {
      logError('speedTest', error);
      stores.speedTest.setState({ ...IDLE_SPEED_TEST, error: { reason: 'unexpectedError' } });
    });
    return 'started';
  }

  function cancelTest(reason: 'cancelled' | 'backgrounded'): void {
    if (!isRunning()) return;
    cancelReason = reason;
    services.speedTest.cancel();
  }

  return { getServerUrl, startTest, cancelTest };
}
