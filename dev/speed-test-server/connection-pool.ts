import http, { type ClientRequest, type RequestOptions } from 'node:http';
import https from 'node:https';

/**
 * Models one OkHttp client, which sends sequential requests over one connection. React Native and Expo
 * each have their own. Returns a function that opens a request.
 */
export function createConnectionPool(): (url: string, options: RequestOptions) => ClientRequest {
  const httpAgent = new http.Agent({ keepAlive: true, maxSockets: 1 });
  const httpsAgent = new https.Agent({ keepAlive: true, maxSockets: 1 });
  return (url, options) =>
    url.startsWith('https:')
      ? https.request(url, { ...options, agent: httpsAgent })
      : http.request(url, { ...options, agent: httpAgent });
}
