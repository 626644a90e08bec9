// Installs React Native's XMLHttpRequest, Blob, Request and AbortController and Expo's fetch as they ship.
// Only the Kotlin modules beneath them are replaced, by the models in dev/speed-test-server.
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { androidFetch } from '@/dev/speed-test-server/android-fetch';
import { AndroidXmlHttpRequest } from '@/dev/speed-test-server/android-xml-http-request';

/** One entry per request that reached a native module. */
export const nativeRequests = [];
export const openBlobIds = new Set();

const requestsById = new Map();

function sendRequest(method, url, id, headers, body, responseType, isIncremental, _timeout, sendsCookies) {
  nativeRequests.push({ client: 'xhr', method, responseType, sendsCookies });
  const emit = (eventName, ...values) => DeviceEventEmitter.emit(eventName, [id, ...values]);
  const request = Object.assign(new AndroidXmlHttpRequest(), { responseType });
  requestsById.set(id, request);

  request.addEventListener('readystatechange', () =>
    emit('didReceiveNetworkResponse', request.status, request.responseHeaders, url),
  );
  request.addEventListener('progress', ({ loaded, total }) => {
    if (isIncremental) emit('didReceiveNetworkDataProgress', loaded, total);
  });
  request.addEventListener('load', () => {
    const blobId = `blob-${id}`;
    openBlobIds.add(blobId);
    emit('didReceiveNetworkData', { blobId, offset: 0, size: request.response.size });
    emit('didCompleteNetworkResponse', null);
  });
  request.addEventListener('error', () => emit('didCompleteNetworkResponse', 'Connection failed'));

  request.open(method, url);
  headers.forEach(([name, value]) => request.setRequestHeader(name, value));
  request.send(body.string ?? body.base64 ?? body.blob);
}

class NativeResponse {
  addListener() {}

  get status() {
    return this.source.status;
  }

  get _rawHeaders() {
    return Object.entries(this.source.headers);
  }

  text() {
    return this.source.text();
  }
}

class NativeRequest {
  controller = new NodeAbortController();

  constructor(response) {
    this.response = response;
  }

  async start(url, { method, headers, credentials, redirect }, body) {
    nativeRequests.push({ client: 'fetch', method, redirect, sendsCookies: credentials === 'include' });
    this.response.source = await androidFetch(url, {
      method,
      headers: Object.fromEntries(headers),
      body,
      signal: this.controller.signal,
    });
  }

  cancel() {
    this.controller.abort();
  }
}

const NodeAbortController = AbortController;

Object.assign(NativeModules.Networking, { sendRequest, abortRequest: (id) => requestsById.get(id).abort() });
Object.assign(NativeModules.BlobModule, { release: (blobId) => openBlobIds.delete(blobId) });
Object.assign(globalThis.expo.modules.ExpoFetchModule, { NativeRequest, NativeResponse });

const { Headers, Request, Response } = require('whatwg-fetch');
Object.assign(globalThis, {
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
  Blob: require('react-native/Libraries/Blob/Blob').default,
  AbortController: require('abort-controller/dist/abort-controller').AbortController,
  fetch: require('expo/fetch').fetch,
  Headers,
  Request,
  Response,
});
