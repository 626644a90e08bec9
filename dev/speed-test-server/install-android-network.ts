// Gives Node the phone's two HTTP clients. Import this before axios, which reads the globals when it loads.
import { androidFetch } from './android-fetch';
import { AndroidXmlHttpRequest } from './android-xml-http-request';

Object.assign(globalThis, { XMLHttpRequest: AndroidXmlHttpRequest, fetch: androidFetch });
