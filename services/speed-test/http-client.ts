import { create as createAxios, isCancel, type AxiosProgressEvent, type AxiosRequestConfig } from 'axios';

import type { SpeedTestFailure } from '@/domain/speed-test';

import { SpeedTestError } from './speed-test-error';

export type SpeedTestHttpClient = {
  /** Reports the cumulative byte count, and aborts the request and resolves once `onBytes` returns `'stop'`. */
  downloadBytes(byteCount: number, onBytes?: (receivedBytes: number) => 'continue' | 'stop'): Promise<void>;
  /** Resolves when the server has answered, which is after it has received the last byte. */
  uploadPayload(payload: ArrayBuffer): Promise<void>;
};

type HttpClientOptions = {
  baseUrl: string;
  signal: AbortSignal;
  /** Called whenever the server delivers data or completes a response. */
  onActivity: () => void;
};

/** React Native's Blob holds native memory until it is closed; a browser's has no `close`. */
type ClosableBlob = Blob & { close?: () => void };

const UNEXPECTED_RESPONSE: SpeedTestFailure = { reason: 'unexpectedResponse' };

function findStatusFailure(status: number): SpeedTestFailure | null {
  if (status >= 400) return { reason: 'httpError', status };
  return status >= 200 && status < 300 ? null : UNEXPECTED_RESPONSE;
}

/** Checks a download from its headers, so that a long error page or sign-in page is not measured. */
function findHeaderFailure(request: XMLHttpRequest, byteCount: number): SpeedTestFailure | null {
  const contentLength = Number(request.getResponseHeader('Content-Length') ?? byteCount);
  const isHtml = /html/i.test(request.getResponseHeader('Content-Type') ?? '');
  return (
    findStatusFailure(request.status) ?? (isHtml || contentLength !== byteCount ? UNEXPECTED_RESPONSE : null)
  );
}

/** On React Native axios does not pass `withCredentials` to fetch, and Expo's default sends cookies. */
function fetchWithoutCookies(input: URL | Request | string, init?: RequestInit): Promise<Response> {
  return fetch(input, { ...init, credentials: 'omit' });
}

/**
 * With `Request: null`, axios hands the body straight to fetch; React Native's Request class would copy it
 * while the upload is being timed. axios documents that value, but its type declarations omit it.
 */
const FETCH_ENV = { fetch: fetchWithoutCookies, Request: null } as unknown as AxiosRequestConfig['env'];

/** Defeats caches that ignore `Cache-Control`. */
function createNonce(): string {
  return Math.random().toString(36).slice(2);
}

export function createHttpClient({ baseUrl, signal, onActivity }: HttpClientOptions): SpeedTestHttpClient {
  const client = createAxios({
    baseURL: baseUrl,
    headers: { Accept: '*/*', 'Accept-Encoding': 'identity', 'Cache-Control': 'no-store' },
    withCredentials: false,
    validateStatus: null,
    signal,
  });

  // XMLHttpRequest with a blob keeps the body in native code; every other way copies it into JavaScript.
  const downloadBytes: SpeedTestHttpClient['downloadBytes'] = async (byteCount, onBytes) => {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let observedRequest: XMLHttpRequest | null = null;
    let headerFailure: SpeedTestFailure | null = null;

    function handleProgress({ loaded }: ProgressEvent): void {
      onActivity();
      // Aborting a complete response would leave its blob in native memory, with no handle to close.
      if (onBytes?.(loaded) === 'stop' && loaded < byteCount) abortRequest();
    }

    // axios throttles progress to 3 stale events a second. Only its first event is on time, and that one
    // exposes the request, whose own events arrive every 100 ms.
    function observeRequest({ event }: AxiosProgressEvent): void {
      if (observedRequest) return;
      const request: XMLHttpRequest = event.target;
      observedRequest = request;
      headerFailure = findHeaderFailure(request, byteCount);
      if (headerFailure) return abortRequest();
      request.addEventListener('progress', handleProgress);
      handleProgress(event);
    }

    signal.addEventListener('abort', abortRequest);
    try {
      const { status, data } = await client.get<ClosableBlob>('/__down', {
        adapter: 'xhr',
        responseType: 'blob',
        params: { bytes: byteCount, nonce: createNonce() },
        signal: signal.aborted ? signal : controller.signal,
        onDownloadProgress: onBytes && observeRequest,
      });
      const failure = findStatusFailure(status) ?? (data.size === byteCount ? null : UNEXPECTED_RESPONSE);
      data.close?.();
      if (failure) throw new SpeedTestError(failure);
      onActivity();
    } catch (error) {
      if (headerFailure) throw new SpeedTestError(headerFailure);
      const wasStopped = isCancel(error) && !signal.aborted;
      if (!wasStopped) throw error;
    } finally {
      signal.removeEventListener('abort', abortRequest);
    }
  };

  // The global fetch is Expo's. React Native's XMLHttpRequest writes a request body one byte per call.
  const uploadPayload: SpeedTestHttpClient['uploadPayload'] = async (payload) => {
    const { status, data } = await client.post<string>('/__up', payload, {
      adapter: 'fetch',
      env: FETCH_ENV,
      responseType: 'text',
      params: { nonce: createNonce() },
      headers: { 'Content-Type': 'application/octet-stream' },
      // A followed redirect would drop the body or send it twice.
      maxRedirects: 0,
    });
    const isMarkup = data.trimStart().startsWith('<');
    const failure = findStatusFailure(status) ?? (isMarkup ? UNEXPECTED_RESPONSE : null);
    if (failure) throw new SpeedTestError(failure);
    onActivity();
  };

  return { downloadBytes, uploadPayload };
}
