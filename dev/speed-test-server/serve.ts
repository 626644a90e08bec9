// Usage: npm run speed-test:server -- [--host ADDRESS] [--port PORT] [--fault JSON]
// The fault, such as '{"kind":"httpError","status":429}', replaces every response; see faults.ts.
import { parseArgs } from 'node:util';

import type { Fault } from './faults';
import { startSpeedTestServer } from './server';

const { values } = parseArgs({
  options: { host: { type: 'string' }, port: { type: 'string', default: '8080' }, fault: { type: 'string' } },
});
const fault: Fault | undefined = values.fault ? JSON.parse(values.fault) : undefined;

void startSpeedTestServer({ host: values.host, port: Number(values.port), onRequest: () => fault }).then(
  ({ url }) => console.log(`Speed test server listening on ${url}`),
);
