// Usage: npm run fault-simulation -- SEQUENCE_COUNT SEED
import * as fc from 'fast-check';

import { createFaultProperty } from './property';

const [numRuns = 10_000, seed = 1] = process.argv.slice(2).map(Number);

fc.assert(createFaultProperty(), { numRuns, seed }).then(() =>
  console.log(`${numRuns} sequences passed with seed ${seed}`),
);
