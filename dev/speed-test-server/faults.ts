import type { ServerResponse } from 'node:http';

export type Fault =
  /** With `isEndless`, the error page never ends. */
  | { kind: 'httpError'; status: number; isEndless?: boolean }
  /** A captive portal's page, with status 200. */
  | { kind: 'signInPage'; isEndless?: boolean }
  | { kind: 'redirect'; location: string }
  /** No response at all. */
  | { kind: 'hang' }
  /** Correct headers, then a body that arrives at 1.3 Mbps. */
  | { kind: 'trickle' }
  /** Correct headers and one chunk, then silence. */
  | { kind: 'stall' }
  /** A well-formed response that has fewer bytes than requested. */
  | { kind: 'shortBody' }
  /** Correct headers and one chunk, then a closed connection. */
  | { kind: 'disconnect' };

const TRICKLE_INTERVAL_MS = 10;
const TRICKLE_CHUNK = Buffer.alloc(1_600);
const SIGN_IN_PAGE = '<!doctype html><title>Sign in</title><h1>Sign in to use this network</h1>';

function sendTrickle(response: ServerResponse): void {
  const timer = setInterval(() => response.write(TRICKLE_CHUNK), TRICKLE_INTERVAL_MS);
  response.on('close', () => clearInterval(timer));
}

function sendPage(response: ServerResponse, page: string, isEndless = false): void {
  response.write(page);
  if (isEndless) sendTrickle(response);
  else response.end();
}

export function sendFault(response: ServerResponse, fault: Fault, byteCount: number): void {
  switch (fault.kind) {
    case 'httpError':
      return sendPage(response.writeHead(fault.status), `Error ${fault.status}`, fault.isEndless);
    case 'signInPage':
      return sendPage(
        response.writeHead(200, { 'Content-Type': 'text/html' }),
        SIGN_IN_PAGE,
        fault.isEndless,
      );
    case 'redirect':
      return sendPage(response.writeHead(302, { Location: fault.location }), '');
    case 'hang':
      return;
    case 'trickle':
      return sendTrickle(response.writeHead(200, { 'Content-Length': byteCount }));
    case 'stall':
      response.writeHead(200, { 'Content-Length': byteCount }).write(TRICKLE_CHUNK);
      return;
    case 'shortBody':
      response.writeHead(200).end(TRICKLE_CHUNK);
      return;
    case 'disconnect':
      response.writeHead(200, { 'Content-Length': byteCount }).write(TRICKLE_CHUNK, () => response.destroy());
  }
}
