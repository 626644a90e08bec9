import {
  appendRequest,
  estimateDownloadRate,
  estimateUploadRate,
  getLastSample,
  getMedian,
  ORIGIN_SAMPLE,
  type RateEstimate,
} from '@/domain/speed-estimator';
import { DOWNLOAD_REQUEST_BYTES, getNextUploadBytes } from '@/domain/speed-request-size';
import type { SpeedMeasurement, SpeedTestPhase, SpeedTestProgress } from '@/domain/speed-test';

import type { SpeedTestHttpClient } from './http-client';
import { createPayloadFactory } from './payload';

type ReportValue = (value: number) => void;
type TransferResult = RateEstimate & { bytes: number };

const WARM_UP_REQUEST_COUNT = 3;
const LATENCY_REQUEST_COUNT = 5;

async function timeRequest(sendRequest: () => Promise<void>): Promise<number> {
  const startTime = performance.now();
  await sendRequest();
  return performance.now() - startTime;
}

/** Opens the connection and returns its shortest round trip, which excludes the handshakes. */
async function warmUpConnection(sendEmptyRequest: () => Promise<void>): Promise<number> {
  let roundTripMs = Infinity;
  for (let index = 0; index < WARM_UP_REQUEST_COUNT; index++) {
    roundTripMs = Math.min(roundTripMs, await timeRequest(sendEmptyRequest));
  }
  return roundTripMs;
}

async function measureDownload(client: SpeedTestHttpClient, report: ReportValue): Promise<TransferResult> {
  const roundTripMs = await warmUpConnection(() => client.downloadBytes(0));
  const samples = [ORIGIN_SAMPLE];
  const startTime = performance.now();
  await client.downloadBytes(DOWNLOAD_REQUEST_BYTES, (bytes) => {
    samples.push({ timeMs: performance.now() - startTime, bytes });
    const estimate = estimateDownloadRate(samples, roundTripMs);
    report(estimate.mbps);
    return estimate.isComplete ? 'stop' : 'continue';
  });
  return { ...estimateDownloadRate(samples, roundTripMs), bytes: getLastSample(samples).bytes };
}

/** Times whole requests, because upload progress events count writes to the socket buffer. */
async function measureUpload(client: SpeedTestHttpClient, report: ReportValue): Promise<TransferResult> {
  const createPayload = createPayloadFactory();
  const roundTripMs = await warmUpConnection(() => client.uploadPayload(createPayload(0)));
  let samples = [ORIGIN_SAMPLE];
  let byteCount = getNextUploadBytes(samples, roundTripMs);
  while (byteCount !== null) {
    const payload = createPayload(byteCount);
    const transferMs = Math.max((await timeRequest(() => client.uploadPayload(payload))) - roundTripMs, 0);
    samples = appendRequest(samples, { timeMs: transferMs, bytes: byteCount });
    const estimate = estimateUploadRate(samples, roundTripMs);
    report(estimate.mbps);
    byteCount = estimate.isComplete ? null : getNextUploadBytes(samples, roundTripMs);
  }
  return { ...estimateUploadRate(samples, roundTripMs), bytes: getLastSample(samples).bytes };
}

/** Uses the upload's connection, which is still open; aborting the download closed the other one. */
async function measureLatency(client: SpeedTestHttpClient, report: ReportValue): Promise<number> {
  const roundTrips: number[] = [];
  const getLatencyMs = () => Math.round(getMedian(roundTrips));
  while (roundTrips.length < LATENCY_REQUEST_COUNT) {
    roundTrips.push(await timeRequest(() => client.uploadPayload(new ArrayBuffer(0))));
    report(getLatencyMs());
  }
  return getLatencyMs();
}

export async function measureSpeed(
  client: SpeedTestHttpClient,
  onProgress: (progress: SpeedTestProgress) => void,
): Promise<SpeedMeasurement> {
  function startPhase(phase: SpeedTestPhase): ReportValue {
    onProgress({ phase, value: null });
    return (value) => onProgress({ phase, value });
  }

  const startTime = performance.now();
  const download = await measureDownload(client, startPhase('download'));
  const upload = await measureUpload(client, startPhase('upload'));
  const latencyMs = await measureLatency(client, startPhase('latency'));
  return {
    downloadMbps: download.mbps,
    uploadMbps: upload.mbps,
    latencyMs,
    durationMs: Math.round(performance.now() - startTime),
    transferredBytes: download.bytes + upload.bytes,
    isApproximate: download.isApproximate || upload.isApproximate,
  };
}
