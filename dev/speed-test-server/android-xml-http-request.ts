import type { ClientRequest, IncomingMessage } from 'node:http';

import { createConnectionPool } from './connection-pool';

const PROGRESS_INTERVAL_MS = 100;

const openRequest = createConnectionPool();

/**
 * A model of React Native's XMLHttpRequest on Android, over Node's HTTP client, for requests without a
 * body. Progress is reported on the first read 100 ms after the previous report and at the end of the
 * body, and `loaded` advances only for a binary `responseType`.
 */
export class AndroidXmlHttpRequest extends EventTarget {
  status = 0;
  responseHeaders: IncomingMessage['headers'] = {};
  responseType = '';
  responseText = '';
  /** Like React Native's Blob, a handle without the bytes. */
  response: { size: number } | null = null;
  onloadend: ((event: Event) => void) | null = null;
  onerror: ((event: Event) => void) | null = null;

  private method = 'GET';
  private url = '';
  private requestHeaders: Record<string, string> = { 'accept-encoding': 'gzip' };
  private request: ClientRequest | null = null;

  constructor() {
    super();
    this.addEventListener('loadend', (event) => this.onloadend?.(event));
    this.addEventListener('error', (event) => this.onerror?.(event));
  }

  open(method: string, url: string): void {
    this.method = method;
    this.url = url;
  }

  setRequestHeader(name: string, value: string): void {
    this.requestHeaders[name.toLowerCase()] = value;
  }

  getResponseHeader(name: string): string | null {
    return this.responseHeaders[name.toLowerCase()]?.toString() ?? null;
  }

  getAllResponseHeaders(): string {
    return Object.entries(this.responseHeaders)
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join('');
  }

  send(body: unknown): void {
    if (body) throw new Error('AndroidXmlHttpRequest.send: body must be null');
    this.request = openRequest(this.url, { method: this.method, headers: this.requestHeaders })
      .on('response', (response) => this.readResponse(response))
      .on('error', () => this.finish('error'))
      .end();
  }

  abort(): void {
    this.request?.destroy();
    this.finish('abort');
  }

  private readResponse(response: IncomingMessage): void {
    this.status = response.statusCode ?? 0;
    this.responseHeaders = response.headers;
    this.dispatchEvent(new Event('readystatechange'));
    let receivedBytes = 0;
    let lastProgressTime = performance.now();

    response.on('data', (chunk: Buffer) => {
      receivedBytes += chunk.length;
      if (performance.now() - lastProgressTime <= PROGRESS_INTERVAL_MS) return;
      lastProgressTime = performance.now();
      this.dispatchProgress(receivedBytes);
    });
    response.on('end', () => {
      this.dispatchProgress(receivedBytes);
      if (this.request && this.responseType === 'blob') this.response = { size: receivedBytes };
      this.finish('load');
    });
    response.on('error', () => this.finish('error'));
  }

  private dispatchProgress(receivedBytes: number): void {
    if (!this.request) return;
    const loaded = ['blob', 'arraybuffer'].includes(this.responseType) ? receivedBytes : 0;
    const total = Number(this.getResponseHeader('Content-Length') ?? -1);
    this.dispatchEvent(Object.assign(new Event('progress'), { loaded, total, lengthComputable: total >= 0 }));
  }

  private finish(eventType: 'load' | 'error' | 'abort'): void {
    if (!this.request) return;
    this.request = null;
    this.dispatchEvent(new Event(eventType));
    this.dispatchEvent(new Event('loadend'));
  }
}
