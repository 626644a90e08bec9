import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';

import { type Fault, sendFault } from './faults';

export type RequestRecord = {
  direction: 'download' | 'upload';
  url: string;
  headers: IncomingHttpHeaders;
  /** The `bytes` parameter of a download, or the `Content-Length` of an upload. */
  byteCount: number;
  receivedBytes: number;
  /** Resolves when the response ends or the client disconnects. */
  ended: Promise<'completed' | 'aborted'>;
};

export type ServerOptions = {
  host?: string;
  /** The default, 0, picks a free port. */
  port?: number;
  /** Called once per request, after its body has arrived. A returned fault replaces the normal response. */
  onRequest?: (request: RequestRecord) => Fault | void;
};

export type SpeedTestServer = { url: string; close(): Promise<void> };

/** The largest request of @cloudflare/speedtest, which the benchmark runs against this server. */
const MAX_DOWNLOAD_BYTES = 250_000_000;
const DIRECTION_BY_ROUTE: Record<string, RequestRecord['direction']> = {
  'GET /__down': 'download',
  'POST /__up': 'upload',
};
const COMMON_HEADERS = new Map([
  ['Cache-Control', 'no-store'],
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Headers', '*'],
]);
const USAGE = 'GET /__down?bytes=N returns N bytes. POST /__up discards its body.\n';
const CHUNK_BYTES = 65_536;
const RANDOM_CHUNK = randomBytes(CHUNK_BYTES);

function* generateChunks(byteCount: number): Generator<Buffer> {
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
    yield RANDOM_CHUNK.subarray(0, byteCount - offset);
  }
}

function sendDownload(response: ServerResponse, byteCount: number): void {
  if (!Number.isInteger(byteCount) || byteCount < 0 || byteCount > MAX_DOWNLOAD_BYTES) {
    response.writeHead(400).end(`bytes must be an integer from 0 to ${MAX_DOWNLOAD_BYTES}`);
    return;
  }
  response.writeHead(200, { 'Content-Type': 'application/octet-stream', 'Content-Length': byteCount });
  Readable.from(generateChunks(byteCount)).pipe(response);
}

export async function startSpeedTestServer(options: ServerOptions = {}): Promise<SpeedTestServer> {
  const { host = '127.0.0.1', port = 0, onRequest } = options;

  const server = createServer((request, response) => {
    const { url = '', method, headers } = request;
    const [path, query] = url.split('?');
    const direction = DIRECTION_BY_ROUTE[`${method} ${path}`];
    response.setHeaders(COMMON_HEADERS);
    if (!direction) {
      response
        .writeHead(path === '/' || method === 'OPTIONS' ? 200 : 404, { 'Content-Type': 'text/plain' })
        .end(USAGE);
      return;
    }

    const size =
      direction === 'download' ? new URLSearchParams(query).get('bytes') : headers['content-length'];
    const record: RequestRecord = {
      direction,
      url,
      headers,
      byteCount: Number(size ?? 0),
      receivedBytes: 0,
      ended: new Promise((resolve) => {
        response.on('close', () => resolve(response.writableEnded ? 'completed' : 'aborted'));
      }),
    };
    request.on('data', (chunk: Buffer) => (record.receivedBytes += chunk.length));
    request.on('end', () => {
      const fault = onRequest?.(record);
      if (fault) sendFault(response, fault, record.byteCount);
      else if (direction === 'download') sendDownload(response, record.byteCount);
      else response.end();
    });
  });

  await once(server.listen(port, host), 'listening');
  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => server.close(() => resolve()).closeAllConnections()),
  };
}
