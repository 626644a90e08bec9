import type { IconName } from '@/components/ui/icon';
import { SPEED_TEST_TIMEOUT_MS } from '@/domain/speed-test';
import type { SpeedTestError } from '@/store/speed-test-store';

export type FailureDescription = {
  icon: IconName;
  title: string;
  message: string;
  /** True when another server address may help. */
  isServerRelated: boolean;
};

function describeHttpStatus(status: number): Pick<FailureDescription, 'title' | 'message'> {
  if (status === 401 || status === 403) {
    return {
      title: 'The server refused the test',
      message: `It doesn’t allow tests from this app or network (error ${status}). Try another server.`,
    };
  }
  if (status === 429) {
    return {
      title: 'Too many tests for now',
      message: 'The server limits how often you can test (error 429). Wait a few minutes.',
    };
  }
  if (status === 404 || status === 405) {
    return {
      title: 'Not a speed test server',
      message: `There’s no speed test at this address (error ${status}). Check the address.`,
    };
  }
  return {
    title: 'The server had a problem',
    message: `It couldn’t run the test (error ${status}). Try later, or use another server.`,
  };
}

/** Null for a test that the owner cancelled, which is not a failure. */
export function describeFailure(error: SpeedTestError): FailureDescription | null {
  switch (error.reason) {
    case 'cancelled':
      return null;
    case 'httpError':
      return { icon: 'server-outline', ...describeHttpStatus(error.status), isServerRelated: true };
    case 'offline':
      return {
        icon: 'cloud-offline-outline',
        title: 'No internet connection',
        message: 'Turn off airplane mode, or turn on mobile data or Wi-Fi.',
        isServerRelated: false,
      };
    case 'timeout':
      return {
        icon: 'hourglass-outline',
        title: 'The test took too long',
        message: `It didn’t finish in ${SPEED_TEST_TIMEOUT_MS / 1000} seconds. Try where the signal is stronger.`,
        isServerRelated: false,
      };
    case 'stalled':
      return {
        icon: 'pause-outline',
        title: 'The connection stalled',
        message: 'Data stopped moving during the test. Try where the signal is stronger.',
        isServerRelated: false,
      };
    case 'unreachable':
      return {
        icon: 'unlink-outline',
        title: 'Can’t reach the server',
        message: 'Check its address, and that other apps can get online.',
        isServerRelated: true,
      };
    case 'unexpectedResponse':
      return {
        icon: 'help-outline',
        title: 'Unexpected answer',
        message: 'This network may need you to sign in, or the address isn’t a speed test server.',
        isServerRelated: true,
      };
    case 'backgrounded':
      return {
        icon: 'exit-outline',
        title: 'The test was stopped',
        message: 'It stops when you leave Spotkeeper or the screen turns off. Keep the app open.',
        isServerRelated: false,
      };
    case 'unexpectedError':
      return {
        icon: 'construct-outline',
        title: 'Something went wrong',
        message: 'If it happens again, copy the diagnostics in Settings, under About.',
        isServerRelated: false,
      };
  }
}
