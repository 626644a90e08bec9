// Runs the app's speed test service in Node and prints the measurement, or the failure, as one JSON line.
import './install-android-network';

import { createSpeedTestService } from '@/services/speed-test-service';

async function runSpeedTest(baseUrl = ''): Promise<number> {
  if (!/^https?:\/\//.test(baseUrl) || !URL.canParse(baseUrl)) {
    console.error('Usage: npm run -s speed-test -- BASE_URL\nBASE_URL must start with http:// or https://');
    return 2;
  }
  const outcome = await createSpeedTestService().start(baseUrl, () => {});
  console.log(JSON.stringify('measurement' in outcome ? outcome.measurement : outcome));
  return 'measurement' in outcome ? 0 : 1;
}

void runSpeedTest(process.argv[2]).then((exitCode) => (process.exitCode = exitCode));
