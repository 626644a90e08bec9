import { createConnectionPool } from './connection-pool';

type AndroidFetchInit = {
  method: string;
  headers: Record<string, string>;
  body: ArrayBuffer;
  signal?: AbortSignal;
};

type AndroidFetchResponse = { status?: number; headers: object; text(): Promise<string> };

const openRequest = createConnectionPool();

/**
 * A model of Expo's fetch on Android, for a binary request and a text response. Node's own fetch differs
 * in two ways that change an upload's timing: it copies the body several times, and it can move to a
 * second connection, which is in slow start again.
 */
export function androidFetch(url: string, init: AndroidFetchInit): Promise<AndroidFetchResponse> {
  const { method, headers, body, signal } = init;
  return new Promise((resolve, reject) => {
    openRequest(url, { method, headers, signal })
      .on('error', reject)
      .on('response', (response) =>
        resolve({
          status: response.statusCode,
          headers: response.headers,
          text: async () => Buffer.concat(await response.toArray()).toString(),
        }),
      )
      // Expo copies the body once, into a Java array.
      .end(Buffer.from(body.slice(0)));
  });
}
